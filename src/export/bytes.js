export function concatenateBytes(chunks) {
  const bytes = new Uint8Array(
    chunks.reduce((size, chunk) => size + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function splitBytes(bytes, chunkSize) {
  return Array.from({length: Math.ceil(bytes.length / chunkSize)}, (_, index) =>
    bytes.subarray(index * chunkSize, (index + 1) * chunkSize),
  );
}
