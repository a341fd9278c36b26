import {
  getComparisonKey,
  getParentPath,
  getSheetName,
  isSheetPath,
  removeSheetExtension,
  resolveRelativePath,
} from '../utils/paths';
import {decodeUrlPart, isAbsoluteUrl, splitUrl} from './urls';

const ALLOWED_URL_PATTERN = /^(?:https?:\/\/|mailto:|tel:)\S/i;
// A wiki name that starts with `/`, `./` or `../` is a path, not a suffix.
const EXPLICIT_PATH_PATTERN = /^\.{0,2}\//;

export function isExternalUrlAllowed(url) {
  return ALLOWED_URL_PATTERN.test(url);
}

// The decoded {name, heading} of a link. `name` is '' for the sheet itself.
export function getLinkTarget(link) {
  if (link.kind === 'wiki') {
    return {name: link.name, heading: link.heading ?? null};
  }
  const {path, suffix} = splitUrl(link.url);
  const fragment = suffix.replace(/^[^#]*#?/, '');
  return {name: decodeUrlPart(path), heading: decodeUrlPart(fragment) || null};
}

export function isSheetLink(link) {
  if (link.kind === 'wiki') {
    return true;
  }
  const {name, heading} = getLinkTarget(link);
  return (
    !isAbsoluteUrl(link.url) &&
    (name === '' ? heading !== null : isSheetPath(name))
  );
}

function getNameKey(path) {
  return getComparisonKey(getSheetName(path));
}

function getPathKey(path) {
  return getComparisonKey(removeSheetExtension(path));
}

export function getLinkTargetKey(link, fromPath) {
  return getNameKey(getLinkTarget(link).name || fromPath);
}

// Sorts ascending: directories to go up, directories to go down, then a spelling
// that differs from `name` in case or extension.
function getRank(path, fromPath, name) {
  const segments = path.split('/').slice(0, -1);
  const fromSegments = fromPath.split('/').slice(0, -1);
  let sharedCount = 0;
  while (
    sharedCount < segments.length &&
    segments[sharedCount] === fromSegments[sharedCount]
  ) {
    sharedCount++;
  }
  const isExact =
    path.endsWith(name) || removeSheetExtension(path).endsWith(name);
  return [
    fromSegments.length - sharedCount,
    segments.length - sharedCount,
    isExact ? 0 : 1,
  ];
}

function isRankLower(rank, otherRank) {
  const index = rank.findIndex(
    (value, valueIndex) => value !== otherRank[valueIndex],
  );
  return index >= 0 && rank[index] < otherRank[index];
}

function findNearestPath(candidates, fromPath, name) {
  let nearest = null;
  for (const {path} of candidates) {
    const rank = getRank(path, fromPath, name);
    if (
      !nearest ||
      isRankLower(rank, nearest.rank) ||
      (!isRankLower(nearest.rank, rank) && path < nearest.path)
    ) {
      nearest = {path, rank};
    }
  }
  return nearest?.path ?? null;
}

export function createLinkResolver(sheetPaths) {
  const sheetsByNameKey = new Map();
  for (const path of sheetPaths) {
    const nameKey = getNameKey(path);
    if (!sheetsByNameKey.has(nameKey)) {
      sheetsByNameKey.set(nameKey, []);
    }
    sheetsByNameKey.get(nameKey).push({path, pathKey: getPathKey(path)});
  }

  function findSheet(name, fromPath, matchesPathKey) {
    const sheets = sheetsByNameKey.get(getNameKey(name)) ?? [];
    const candidates = sheets.filter(sheet => matchesPathKey(sheet.pathKey));
    return findNearestPath(candidates, fromPath, name);
  }

  function findByPath(relativePath, fromPath) {
    const path = resolveRelativePath(getParentPath(fromPath), relativePath);
    if (path === null) {
      return null;
    }
    const expectedKey = getPathKey(path);
    return findSheet(path, fromPath, pathKey => pathKey === expectedKey);
  }

  function findByWikiName(name, fromPath) {
    if (EXPLICIT_PATH_PATTERN.test(name)) {
      return findByPath(name, fromPath);
    }
    const suffix = `/${getPathKey(name)}`;
    return (
      (name.includes('/') ? findByPath(`/${name}`, fromPath) : null) ??
      findSheet(name, fromPath, pathKey => `/${pathKey}`.endsWith(suffix))
    );
  }

  function resolveLink(link, fromPath) {
    if (!isSheetLink(link)) {
      return null;
    }
    const {name, heading} = getLinkTarget(link);
    const findPath = link.kind === 'wiki' ? findByWikiName : findByPath;
    const path = name === '' ? fromPath : findPath(name, fromPath);
    return path === null ? null : {path, heading};
  }

  // The result has at least as many segments as `previousName`, if it can.
  function getLinkName(path, fromPath, previousName = '') {
    const segments = removeSheetExtension(path).split('/');
    const suffixes = segments.map((segment, index) =>
      segments.slice(-index - 1).join('/'),
    );
    const segmentCount = Math.min(
      previousName.split('/').length,
      segments.length,
    );
    const names = [
      ...suffixes.slice(segmentCount - 1),
      `/${segments.join('/')}`,
      `/${path}`,
    ];
    return (
      names.find(name => findByWikiName(name, fromPath) === path) ?? names[0]
    );
  }

  return {resolveLink, getLinkName};
}
