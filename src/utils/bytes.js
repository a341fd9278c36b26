export function areBytesEqual(firstBytes, secondBytes) {
  if (firstBytes.length !== secondBytes.length) {
    return false;
  }
  for (let index = 0; index < firstBytes.length; index++) {
    if (firstBytes[index] !== secondBytes[index]) {
      return false;
    }
  }
  return true;
}
