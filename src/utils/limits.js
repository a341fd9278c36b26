const BYTES_PER_MEGABYTE = 1000 * 1000;

export const MAX_SHEET_SIZE = 10 * BYTES_PER_MEGABYTE;
export const MAX_IMAGE_SIZE = 25 * BYTES_PER_MEGABYTE;
export const MAX_SHEET_COUNT = 50000;
export const MAX_DIRECTORY_DEPTH = 32;

// Rounds up, so that a size just past a limit never reads as equal to it.
export function formatMegabytes(byteCount) {
  return `${Math.ceil((byteCount * 10) / BYTES_PER_MEGABYTE) / 10} MB`;
}

// Takes a FileTooLarge error, whose sizes are in bytes.
export function describeExcessSize({size, maxSize}) {
  const limit = formatMegabytes(maxSize);
  return `It is ${formatMegabytes(size)}, and the limit is ${limit}.`;
}
