import {crc32, deflateSync} from 'node:zlib';

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function createPngChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

export function encodeLatin1(text) {
  return new Uint8Array(Buffer.from(text, 'latin1'));
}

// A valid RGB image in one shade of gray.
export function createPng(width, height, shade = 128) {
  const row = Buffer.alloc(1 + 3 * width, shade).fill(0, 0, 1);
  const header = Buffer.concat([
    encodeUint32(width),
    encodeUint32(height),
    Buffer.from([8, 2, 0, 0, 0]),
  ]);
  return new Uint8Array(
    Buffer.concat([
      encodeLatin1('\x89PNG\r\n\x1a\n'),
      createPngChunk('IHDR', header),
      createPngChunk(
        'IDAT',
        deflateSync(Buffer.concat(Array(height).fill(row))),
      ),
      createPngChunk('IEND', Buffer.alloc(0)),
    ]),
  );
}

// The headers of a JPEG of 40 by 20 stored pixels, without image data.
export function createJpegHeader(orientation) {
  const exif = `\xff\xe1\0\x22Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0${String.fromCharCode(
    orientation,
  )}\0\0\0\0\0\0`;
  return encodeLatin1(
    `\xff\xd8${
      orientation ? exif : ''
    }\xff\xc0\0\x0b\x08\0\x14\0\x28\x01\x01\x11\0`,
  );
}

export const GIF_HEADER = encodeLatin1('GIF89a\x1e\0\x0a\0');
export const SVG_IMAGE =
  '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>';
