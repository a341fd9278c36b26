// Each `get…Changes` function returns {from, to, insert}[], ascending and without
// overlaps, in offsets of the given text.
import {
  getComparisonKey,
  getExtension,
  getMovedPath,
  getParentPath,
  getRelativePath,
  isSheetPath,
  resolveRelativePath,
} from '../utils/paths';
import {findFrontMatter} from './front_matter';
import {findFrontMatterTags} from './front_matter_data';
import {escapeLinkText} from './images';
import {createLinkResolver, getLinkTarget} from './link_resolution';
import {findReferences} from './references';
import {encodeUrlPath, isAbsoluteUrl, splitUrl} from './urls';
import {getWikiLinkText, isValidWikiName} from './wiki_links';

export function applyChanges(text, changes) {
  let result = '';
  let offset = 0;
  for (const {from, to, insert} of changes) {
    result += text.slice(offset, from) + insert;
    offset = to;
  }
  return result + text.slice(offset);
}

// Writes `path` in the encoding style of the URL that it replaces.
function formatUrlPath(path, {source, syntax, hasAngleBrackets}) {
  const oldPath = splitUrl(source).path;
  const encodedPath = encodeUrlPath(path);
  if (/%[89a-f][\da-f]/i.test(oldPath)) {
    return encodedPath.replace(/[^ -~]+/g, encodeURIComponent);
  }
  const hasLiteralSpaces = hasAngleBrackets
    ? !oldPath.includes('%20')
    : syntax === 'html' && oldPath.includes(' ');
  return hasLiteralSpaces
    ? encodedPath.replace(/%2[089]/g, decodeURIComponent)
    : encodedPath;
}

// Replaces the path of a link or an image and keeps its query and fragment.
function createPathChange(text, reference, path) {
  const {syntax, from, to} = reference;
  if (syntax === 'wiki') {
    return {from, to, insert: path};
  }
  // The `#` of a numeric character reference starts no fragment.
  const pathLength = text.slice(from, to).search(/\?|#(?!x?[\da-f]+;)|$/i);
  return {from, to: from + pathLength, insert: formatUrlPath(path, reference)};
}

// The path from a sheet to `targetPath`, in the form that `oldPath` has.
function formatPathInStyleOf(oldPath, sheetPath, targetPath) {
  if (oldPath.startsWith('/')) {
    return `/${targetPath}`;
  }
  const path = getRelativePath(getParentPath(sheetPath), targetPath);
  return oldPath.startsWith('./') && !path.startsWith('../')
    ? `./${path}`
    : path;
}

// A name with `#`, `|` or brackets can only be the target of a Markdown link.
function convertToMarkdownLink({wikiLink}, relativePath) {
  const {from, to, heading} = wikiLink;
  const label = escapeLinkText(getWikiLinkText(wikiLink));
  const fragment = heading === null ? '' : `#${encodeUrlPath(heading)}`;
  const url = encodeUrlPath(relativePath) + fragment;
  return {from, to, insert: `[${label}](${url})`};
}

// Each image of `text` as {syntax: 'markdown'|'html'|'wiki', source, from, to}.
// `source` is what resolveImageSource takes, or the name in `![[name.png]]`.
export function findImageSources(text) {
  return findReferences(text).images;
}

// `getNewPath(image)` takes an element of findImageSources and returns its new
// path, unencoded and relative to the sheet, or null to keep the source.
export function getImageSourceChanges(text, getNewPath) {
  return findImageSources(text).flatMap(image => {
    const path = getNewPath(image);
    const change = path ? createPathChange(text, image, path) : null;
    return change && change.insert !== text.slice(change.from, change.to)
      ? [change]
      : [];
  });
}

// For the rename or move of the sheet or group at `fromPath` to `toPath`.
// `sheetPaths`, and the `sheetPath` that each method takes with that sheet's
// text, are paths from before the move. The changes keep every reference on the
// file that it had, whether the target moved, the sheet moved, or both.
export function createMoveRewriter({sheetPaths, fromPath, toPath}) {
  const getNewPath = path => getMovedPath(path, fromPath, toPath);
  const oldResolver = createLinkResolver(sheetPaths);
  const newResolver = createLinkResolver(sheetPaths.map(getNewPath));

  function rewriteWikiLink(text, reference, sheetPath) {
    const name = reference.source;
    const link = {kind: 'wiki', name, heading: null};
    const oldTarget = oldResolver.resolveLink(link, sheetPath);
    const targetPath = oldTarget && getNewPath(oldTarget.path);
    const newSheetPath = getNewPath(sheetPath);
    if (
      !targetPath ||
      newResolver.resolveLink(link, newSheetPath)?.path === targetPath
    ) {
      return [];
    }
    const newName = newResolver.getLinkName(targetPath, newSheetPath, name);
    if (!isValidWikiName(newName)) {
      const path = formatPathInStyleOf('', newSheetPath, targetPath);
      return [convertToMarkdownLink(reference, path)];
    }
    const extension =
      isSheetPath(name) && !isSheetPath(newName)
        ? getExtension(targetPath)
        : '';
    return [createPathChange(text, reference, newName + extension)];
  }

  function rewriteUrl(text, reference, sheetPath) {
    const link = {kind: 'url', url: reference.source};
    const {name} = getLinkTarget(link);
    const writtenPath = resolveRelativePath(getParentPath(sheetPath), name);
    const isFileLink =
      !isAbsoluteUrl(link.url) &&
      !name.startsWith('www.') &&
      getExtension(name) !== '';
    if (!isFileLink || writtenPath === null) {
      return [];
    }
    const oldTargetPath =
      oldResolver.resolveLink(link, sheetPath)?.path ?? writtenPath;
    const oldPath = formatPathInStyleOf(name, sheetPath, oldTargetPath);
    const newPath = formatPathInStyleOf(
      name,
      getNewPath(sheetPath),
      getNewPath(oldTargetPath),
    );
    return newPath === oldPath
      ? []
      : [createPathChange(text, reference, newPath)];
  }

  // `![[name.png]]` is found by name, so only a path from the root can change.
  function rewriteWikiImage(text, reference) {
    const newPath = getNewPath(reference.source);
    return newPath === reference.source
      ? []
      : [createPathChange(text, reference, newPath)];
  }

  function rewriteReferences(text, sheetPath, references, rewriteWiki) {
    return references.flatMap(reference =>
      reference.syntax === 'wiki'
        ? rewriteWiki(text, reference, sheetPath)
        : rewriteUrl(text, reference, sheetPath),
    );
  }

  return {
    getLinkChanges(text, sheetPath) {
      const {links} = findReferences(text);
      return rewriteReferences(text, sheetPath, links, rewriteWikiLink);
    },
    getImageChanges(text, sheetPath) {
      const {images} = findReferences(text);
      return rewriteReferences(text, sheetPath, images, rewriteWikiImage);
    },
  };
}

function findFrontMatterTagRanges(text) {
  const {contentFrom, contentTo} = findFrontMatter(text) ?? {};
  const yamlText = contentFrom ? text.slice(contentFrom, contentTo) : '';
  return findFrontMatterTags(yamlText).map(({name, from, to}) => ({
    name,
    from: contentFrom + from,
    to: contentFrom + to,
  }));
}

// Renames the tag `oldName` and its descendants, in the text and in the front
// matter. Names have no `#`; `newName` must pass isValidTagName.
export function getTagRenameChanges(text, oldName, newName) {
  const oldKey = getComparisonKey(oldName);
  const segmentCount = oldName.split('/').length;
  const prefixPattern = new RegExp(`^(?:/*[^/]+){${segmentCount}}`);
  return [...findFrontMatterTagRanges(text), ...findReferences(text).tags]
    .filter(({name}) => `${getComparisonKey(name)}/`.startsWith(`${oldKey}/`))
    .map(({from, to}) => ({
      from,
      to: from + prefixPattern.exec(text.slice(from, to))[0].length,
      insert: newName,
    }))
    .filter(({from, to}) => text.slice(from, to) !== newName);
}
