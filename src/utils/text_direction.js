// The Unicode blocks of Hebrew, Arabic and the other right-to-left scripts.
const RIGHT_TO_LEFT_PATTERN =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

export function hasRightToLeftText(text) {
  return RIGHT_TO_LEFT_PATTERN.test(text);
}

// The first letter decides, as with HTML's dir="auto".
export function isRightToLeft(text) {
  return hasRightToLeftText(/\p{L}/u.exec(text)?.[0] ?? '');
}
