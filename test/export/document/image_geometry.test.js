import {readImageGeometry} from '../../../src/export/document/image_geometry';
import {createJpegHeader, createPng, GIF_HEADER} from '../support/image_files';

describe('readImageGeometry', () => {
  it.each([
    ['image/png', createPng(4, 2), {width: 4, height: 2, rotation: 0}],
    ['image/gif', GIF_HEADER, {width: 30, height: 10, rotation: 0}],
    ['image/jpeg', createJpegHeader(), {width: 40, height: 20, rotation: 0}],
    ['image/jpeg', createJpegHeader(6), {width: 40, height: 20, rotation: 90}],
  ])(
    'reads the size and rotation of %s',
    (mimeType, bytes, expectedGeometry) => {
      expect(readImageGeometry(bytes, mimeType)).toMatchObject(
        expectedGeometry,
      );
    },
  );

  it('removes the EXIF segment', () => {
    expect(
      readImageGeometry(createJpegHeader(6), 'image/jpeg').bytesWithoutExif,
    ).toEqual(createJpegHeader());
  });
});
