// Lezer builds trees recursively, so thousands of nested spans overflow the
// stack. Returns `parseText()`, or `plainTree` for such text.
export function catchStackOverflow(parseText, plainTree) {
  try {
    return parseText();
  } catch (error) {
    if (error instanceof RangeError && /call stack/i.test(error.message)) {
      return plainTree;
    }
    throw error;
  }
}
