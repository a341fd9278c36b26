import {concatenateBytes} from '../bytes';

const JPEG_APP1 = 0xffe1;
const JPEG_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const EXIF_IDENTIFIER = 0x45786966;
const LITTLE_ENDIAN_MARK = 0x4949;
const ORIENTATION_TAG = 0x0112;
const EXIF_ENTRY_LENGTH = 12;

// By EXIF orientation: mirror horizontally, then rotate clockwise.
const DEFAULT_ORIENTATION = {rotation: 0, isMirrored: false};
const ORIENTATIONS = {
  2: {rotation: 0, isMirrored: true},
  3: {rotation: 180, isMirrored: false},
  4: {rotation: 180, isMirrored: true},
  5: {rotation: 270, isMirrored: true},
  6: {rotation: 90, isMirrored: false},
  7: {rotation: 90, isMirrored: true},
  8: {rotation: 270, isMirrored: false},
};

function readOrientation(view, tiffOffset) {
  const isLittleEndian = view.getUint16(tiffOffset) === LITTLE_ENDIAN_MARK;
  const tableOffset =
    tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  const entryCount = view.getUint16(tableOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = tableOffset + 2 + index * EXIF_ENTRY_LENGTH;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return ORIENTATIONS[view.getUint16(entryOffset + 8, isLittleEndian)];
    }
  }
  return DEFAULT_ORIENTATION;
}

function readJpegGeometry(view) {
  let exif = {};
  let offset = 2;
  while (!JPEG_FRAME_MARKERS.includes(view.getUint16(offset))) {
    const endOffset = offset + 2 + view.getUint16(offset + 2);
    if (
      view.getUint16(offset) === JPEG_APP1 &&
      view.getUint32(offset + 4) === EXIF_IDENTIFIER
    ) {
      exif = {
        ...readOrientation(view, offset + 10),
        exifRange: [offset, endOffset],
      };
    }
    offset = endOffset;
  }
  return {
    ...exif,
    width: view.getUint16(offset + 7),
    height: view.getUint16(offset + 5),
  };
}

// The npm packages that read these headers need TextDecoder, which Hermes
// lacks, or ignore the orientation.
const GEOMETRY_READERS = {
  'image/jpeg': readJpegGeometry,
  'image/png': view => ({
    width: view.getUint32(16),
    height: view.getUint32(20),
  }),
  'image/gif': view => ({
    width: view.getUint16(6, true),
    height: view.getUint16(8, true),
  }),
  'image/bmp': view => ({
    width: view.getInt32(18, true),
    height: Math.abs(view.getInt32(22, true)),
  }),
};

function removeRange(bytes, [startOffset, endOffset]) {
  return concatenateBytes([
    bytes.subarray(0, startOffset),
    bytes.subarray(endOffset),
  ]);
}

// Returns {bytesWithoutExif, width, height, rotation, isMirrored}, with the size in
// stored pixels, or null for a damaged header. Word processors differ in whether
// they apply the EXIF orientation, so the writers state the rotation themselves.
export function readImageGeometry(bytes, mimeType) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  try {
    const {exifRange, ...geometry} = GEOMETRY_READERS[mimeType](view);
    if (geometry.width <= 0 || geometry.height <= 0) {
      return null;
    }
    return {
      ...DEFAULT_ORIENTATION,
      ...geometry,
      bytesWithoutExif: exifRange ? removeRange(bytes, exifRange) : bytes,
    };
  } catch (error) {
    if (error.name === 'RangeError') {
      return null;
    }
    throw error;
  }
}
