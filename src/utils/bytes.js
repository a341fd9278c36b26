const WORD_SIZE = Uint32Array.BYTES_PER_ELEMENT;

// Compares four bytes at a time, since Hermes interprets every iteration.
export function areBytesEqual(firstBytes, secondBytes) {
  const {length} = firstBytes;
  if (length !== secondBytes.length) {
    return false;
  }
  const isAligned = [firstBytes, secondBytes].every(
    bytes => bytes.byteOffset % WORD_SIZE === 0,
  );
  const wordCount = isAligned ? Math.floor(length / WORD_SIZE) : 0;
  const getWords = bytes =>
    new Uint32Array(bytes.buffer, isAligned ? bytes.byteOffset : 0, wordCount);
  return (
    areElementsEqual(getWords(firstBytes), getWords(secondBytes), 0) &&
    areElementsEqual(firstBytes, secondBytes, wordCount * WORD_SIZE)
  );
}

function areElementsEqual(firstArray, secondArray, startIndex) {
  const {length} = firstArray;
  for (let index = startIndex; index < length; index++) {
    if (firstArray[index] !== secondArray[index]) {
      return false;
    }
  }
  return true;
}
