// Each pattern is matched against the file's first bytes, read as Latin-1.
const IMAGE_TYPES = [
  {mimeType: 'image/png', extension: '.png', pattern: /^\x89PNG\r\n/},
  {mimeType: 'image/jpeg', extension: '.jpg', pattern: /^\xff\xd8\xff/},
  {mimeType: 'image/gif', extension: '.gif', pattern: /^GIF8[79]a/},
  {mimeType: 'image/webp', extension: '.webp', pattern: /^RIFF[^]{4}WEBP/},
  {mimeType: 'image/avif', extension: '.avif', pattern: /^[^]{4}ftypavi[fs]/},
  {mimeType: 'image/bmp', extension: '.bmp', pattern: /^BM[^]{4}\0{4}/},
  {
    mimeType: 'image/svg+xml',
    extension: '.svg',
    pattern: /^(\xef\xbb\xbf)?\s*(<(\?xml|!--|!DOCTYPE svg)[^]*)?<svg[\s>]/,
  },
];

// An SVG's root element may follow a long prolog.
const HEADER_LENGTH = 4096;

// Returns null for a type that a web view cannot be relied on to show, such as
// HEIC. File names are not consulted, because pickers mislabel images.
export function detectImageType(bytes) {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_LENGTH));
  const imageType = IMAGE_TYPES.find(({pattern}) => pattern.test(header));
  return imageType
    ? {mimeType: imageType.mimeType, extension: imageType.extension}
    : null;
}
