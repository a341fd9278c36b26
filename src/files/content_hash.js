// Identifies a file's content by its length and the CRC-32 of each chunk.
import {crc32} from '@exodus/bytes/crc.js';

const CHUNK_SIZE = 128 * 1024;

// The journal, the index and the Android adapter all hash each saved content.
const checksumsByContent = new WeakMap();

function getChecksums(bytes) {
  if (!checksumsByContent.has(bytes)) {
    checksumsByContent.set(bytes, []);
  }
  return checksumsByContent.get(bytes);
}

// Returns false when every chunk already has its checksum.
function hashNextChunk(bytes) {
  const checksums = getChecksums(bytes);
  const start = checksums.length * CHUNK_SIZE;
  if (start >= bytes.length) {
    return false;
  }
  checksums.push(crc32(bytes.subarray(start, start + CHUNK_SIZE)).toString(16));
  return true;
}

// `bytes` must not change afterwards.
export function getContentHash(bytes) {
  let isIncomplete = true;
  while (isIncomplete) {
    isIncomplete = hashNextChunk(bytes);
  }
  return [bytes.length, ...getChecksums(bytes)].join('-');
}

// The same hash, with a call of `yieldIfDue` after each chunk.
export async function getContentHashInSlices(bytes, yieldIfDue) {
  while (hashNextChunk(bytes)) {
    await yieldIfDue();
  }
  return getContentHash(bytes);
}
