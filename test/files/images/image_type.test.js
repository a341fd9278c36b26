import {detectImageType} from '../../../src/files/images/image_type';
import {encodeLatin1} from '../../export/support/image_files';

it.each([
  ['\x89PNG\r\n\x1a\n', 'image/png', '.png'],
  ['\xff\xd8\xff\xe0', 'image/jpeg', '.jpg'],
  ['GIF89a', 'image/gif', '.gif'],
  ['RIFF\n\0\0\0WEBP', 'image/webp', '.webp'],
  ['\0\0\0\x1cftypavif', 'image/avif', '.avif'],
  ['BM\x46\0\0\0\0\0\0\0', 'image/bmp', '.bmp'],
  ['<svg width="1">', 'image/svg+xml', '.svg'],
  ['<?xml version="1.0"?>\n<!-- c -->\n<svg>', 'image/svg+xml', '.svg'],
])('detects %j as %s', (header, mimeType, extension) => {
  expect(detectImageType(encodeLatin1(header))).toEqual({mimeType, extension});
});

it.each([
  ['HEIC', '\0\0\0\x18ftypheic'],
  ['an empty file', ''],
  ['text that starts with BM', 'BMW service notes'],
  ['HTML that contains an SVG', '<html><svg></svg></html>'],
])('detects no type in %s', (_name, header) => {
  expect(detectImageType(encodeLatin1(header))).toBeNull();
});
