import {documentContext} from '../../context';

const MAX_CACHE_SIZE = 100 * 1000 * 1000;

// Entries in order of last use. An entry is {request, result, isStale}.
const entriesByKey = new Map();

function getKey(state, {source, isWikiEmbed}) {
  return `${
    state.facet(documentContext).documentId
  }\n${isWikiEmbed}\n${source}`;
}

function createBlobUrl(base64, mimeType) {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return URL.createObjectURL(new Blob([bytes], {type: mimeType}));
}

// Resolves with the natural size, or null if the web view can't decode the image.
function measureImage(url) {
  return new Promise(resolve => {
    const image = new Image();
    image.onload = () =>
      resolve({width: image.naturalWidth, height: image.naturalHeight});
    image.onerror = () => resolve(null);
    image.src = url;
  });
}

async function requestImage(state, {source, isWikiEmbed}) {
  const {documentId, host} = state.facet(documentContext);
  const {status, mimeType, base64, size} = await host.sendRequest('loadImage', {
    documentId,
    source,
    isWikiEmbed,
  });
  if (status !== 'loaded') {
    return {status, size};
  }
  const url = createBlobUrl(base64, mimeType);
  const dimensions = await measureImage(url);
  if (!dimensions) {
    URL.revokeObjectURL(url);
    return {status: 'unsupported'};
  }
  return {status, url, byteCount: (base64.length * 3) / 4, ...dimensions};
}

// An element that already shows a revoked URL keeps its image.
function releaseResult(result) {
  if (result?.url) {
    URL.revokeObjectURL(result.url);
  }
}

function evictLeastRecentlyUsed() {
  let cacheSize = 0;
  for (const [key, {result}] of [...entriesByKey].reverse()) {
    cacheSize += result?.byteCount ?? 0;
    if (cacheSize > MAX_CACHE_SIZE && result?.url) {
      releaseResult(result);
      entriesByKey.delete(key);
    }
  }
}

// Returns the last result of `loadImage`, which may be stale, or undefined.
export function getCachedImage(state, image) {
  return entriesByKey.get(getKey(state, image))?.result;
}

// Resolves with {status, size}, and with {url, width, height} when loaded.
export function loadImage(state, image) {
  const key = getKey(state, image);
  const entry = entriesByKey.get(key) ?? {isStale: true};
  entriesByKey.delete(key);
  entriesByKey.set(key, entry);
  if (entry.isStale) {
    entry.isStale = false;
    entry.request = requestImage(state, image).then(result => {
      releaseResult(entry.result);
      entry.result = result;
      evictLeastRecentlyUsed();
      return result;
    });
  }
  return entry.request;
}

export function markImagesStale() {
  for (const entry of entriesByKey.values()) {
    entry.isStale = true;
  }
}
