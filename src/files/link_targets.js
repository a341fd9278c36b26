// What a link can point to: the suggestions for one that is being typed, and the
// location of a target that does not exist yet.
import {getLinkTarget} from '../markdown/link_resolution';
import {findReferences} from '../markdown/references';
import {isValidWikiName} from '../markdown/wiki_links';
import {formatCount, formatGroupPath} from '../utils/formatting';
import {
  getComparisonKey,
  getExtension,
  getFileName,
  getParentPath,
  getSheetName,
  isSheetPath,
  joinPath,
  resolveRelativePath,
} from '../utils/paths';
import {sortByDate} from './indexing/date_order';
import {foldText} from './indexing/text_folding';

const MAX_COMPLETION_COUNT = 20;

function listMatchingSheets(catalog, query) {
  const name = getFileName(query).trim();
  const groupKey = foldText(getParentPath(query));
  const sheets =
    name === ''
      ? sortByDate(catalog.sheets)
      : catalog.matchSheetNames(name).map(match => match.sheet);
  return groupKey === ''
    ? sheets
    : sheets.filter(sheet => foldText(sheet.groupPath).includes(groupKey));
}

// The best matches of `query`, or the latest sheets while it is empty.
export function listSheetCompletions(catalog, {query, fromPath, libraryName}) {
  return listMatchingSheets(catalog, query)
    .filter(sheet => sheet.path !== fromPath)
    .slice(0, MAX_COMPLETION_COUNT)
    .map(sheet => ({
      label: sheet.name,
      detail: formatGroupPath(sheet.groupPath, libraryName),
      insertText: catalog.linkResolver.getLinkName(sheet.path, fromPath),
    }))
    .filter(completion => isValidWikiName(completion.insertText));
}

// Tags that start with `query` come first, and among equals the most used.
export function listTagCompletions(tags, query) {
  const queryKey = foldText(query);
  return tags
    .map(tag => ({tag, matchIndex: foldText(tag.fullName).indexOf(queryKey)}))
    .filter(({tag, matchIndex}) => matchIndex >= 0 && tag.fullName !== query)
    .sort(
      (first, second) =>
        Math.sign(first.matchIndex) - Math.sign(second.matchIndex) ||
        second.tag.sheetCount - first.tag.sheetCount,
    )
    .slice(0, MAX_COMPLETION_COUNT)
    .map(({tag}) => ({
      label: tag.fullName,
      detail: formatCount(tag.sheetCount, 'sheet'),
      insertText: tag.fullName,
    }));
}

// Spells the existing part of `groupPath` as it is on disk.
function matchGroupSpelling(groupPath, pathsByKey) {
  return groupPath.split('/').reduce((parentPath, name) => {
    const path = joinPath(parentPath, name);
    return pathsByKey.get(getComparisonKey(path)) ?? path;
  }, '');
}

// The {groupPath, name, extension} of a sheet that `link` would resolve to, or
// null outside the library. `[[group/Name]]` starts at the root, unless only the
// linking sheet's own group has such a subgroup.
export function getNewSheetLocation(link, fromPath, groups) {
  const {name} = getLinkTarget(link);
  const pathsByKey = new Map(
    groups.map(({path}) => [getComparisonKey(path), path]),
  );
  const hasGroup = path =>
    pathsByKey.has(getComparisonKey(getParentPath(path ?? '')));
  const relativePath = resolveRelativePath(getParentPath(fromPath), name);
  const rootPath = resolveRelativePath('', name);
  const startsAtRoot =
    link.kind === 'wiki' &&
    /^[^.].*\//.test(name) &&
    (hasGroup(rootPath) || !hasGroup(relativePath));
  const path = startsAtRoot ? rootPath : relativePath;
  return path === null
    ? null
    : {
        groupPath: matchGroupSpelling(getParentPath(path), pathsByKey),
        name: getSheetName(path),
        extension: isSheetPath(path) ? getExtension(path) : '.md',
      };
}

// The {from, to} of the target in the first link of `text` to toPath, or null.
export function findLinkRange(linkResolver, {text, fromPath, toPath}) {
  const reference = findReferences(text).links.find(({syntax, source}) => {
    const link =
      syntax === 'wiki'
        ? {kind: 'wiki', name: source}
        : {kind: 'url', url: source};
    return linkResolver.resolveLink(link, fromPath)?.path === toPath;
  });
  return reference ? {from: reference.from, to: reference.to} : null;
}
