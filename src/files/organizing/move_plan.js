// Computes which references a rename or move would break, before it happens.
import {
  createMoveRewriter,
  findImageSources,
  getImageSourceChanges,
} from '../../markdown/rewrites';
import {
  getComparisonKey,
  getMovedPath,
  getParentPath,
  getRelativePath,
  getSheetName,
  isPathWithin,
  resolveRelativePath,
} from '../../utils/paths';
import {createAttachmentFinder, isImagePath} from '../indexing/attachments';
import {listContents} from './directory_contents';
import {createSheetEdit, inspectSheets} from './sheet_edits';

const REFERENCE_PATTERN = /\[|<img/i;
const IMAGE_PATTERN = /!\[|<img/i;

// A reference from outside the item changes only if it spells the item's old or
// new name, or names a moved sheet or image that shares its name with another.
function listAffectedNames(filePaths, fromPath, toPath) {
  const getNameKey = path => getComparisonKey(getSheetName(path));
  const counts = new Map();
  for (const nameKey of filePaths.map(getNameKey)) {
    counts.set(nameKey, (counts.get(nameKey) ?? 0) + 1);
  }
  const sharedNames = filePaths
    .filter(path => isPathWithin(path, fromPath))
    .map(getNameKey)
    .filter(nameKey => counts.get(nameKey) > 1);
  return [
    ...new Set([getNameKey(fromPath), getNameKey(toPath), ...sharedNames]),
  ];
}

// Resolves `![[name.png]]` in the order that loadImage does.
function createEmbedResolver(filePaths) {
  const findAttachment = createAttachmentFinder(filePaths);
  const pathSet = new Set(filePaths);
  return function resolveEmbed(source, sheetPath) {
    const path = resolveRelativePath(getParentPath(sheetPath), source);
    return pathSet.has(path) ? path : findAttachment(source, sheetPath);
  };
}

function createRewriter({sheetPaths, otherPaths, fromPath, toPath}) {
  const getNewPath = path => getMovedPath(path, fromPath, toPath);
  const rewriter = createMoveRewriter({sheetPaths, fromPath, toPath});
  const resolveOldEmbed = createEmbedResolver(otherPaths);
  const resolveNewEmbed = createEmbedResolver(otherPaths.map(getNewPath));

  // The file to point at, for an image that was copied or for an embed whose
  // name would find another file.
  function findImageTarget({syntax, source}, path, copyPaths) {
    if (syntax !== 'wiki') {
      return copyPaths?.get(source) ?? null;
    }
    const oldTarget = resolveOldEmbed(source, path);
    const target = oldTarget && getNewPath(oldTarget);
    return resolveNewEmbed(source, getNewPath(path)) === target ? null : target;
  }

  function getImageChanges(text, path, copyPaths) {
    if (!IMAGE_PATTERN.test(text)) {
      return [];
    }
    const getSource = image => {
      const target = findImageTarget(image, path, copyPaths);
      return target && getRelativePath(getParentPath(getNewPath(path)), target);
    };
    const retargetedOffsets = new Set(
      findImageSources(text)
        .filter(getSource)
        .map(image => image.from),
    );
    return [
      ...getImageSourceChanges(text, getSource),
      ...rewriter
        .getImageChanges(text, path)
        .filter(change => !retargetedOffsets.has(change.from)),
    ];
  }

  // `required` keeps a moved sheet's own references working. `optional` holds the
  // links to the item, which the user is asked about.
  return function getChanges(text, path, copyPaths) {
    const links = rewriter.getLinkChanges(text, path);
    const images = getImageChanges(text, path, copyPaths);
    if (!isPathWithin(path, fromPath)) {
      return {required: [], optional: [...links, ...images]};
    }
    return getParentPath(fromPath) === getParentPath(toPath)
      ? {required: images, optional: links}
      : {required: [...links, ...images], optional: []};
  };
}

// Resolves to {linkCount, linkingSheetCount, unreadPaths, listEdits}.
// listEdits({updatesLinks, copyPaths}) gives the edits to apply after the move,
// where copyPaths is the result of copySheetImages for the sheet at fromPath.
export async function planMove(context, {fromPath, toPath, task}) {
  const contents = await listContents(context.libraryFiles, '', task);
  const sheetPaths = contents.sheets.map(sheet => sheet.path);
  const {otherPaths} = contents;
  const getChanges = createRewriter({sheetPaths, otherPaths, fromPath, toPath});
  const requiredPaths = [];
  const linkingPaths = [];
  let linkCount = 0;

  function inspectText(text, path) {
    if (!REFERENCE_PATTERN.test(text)) {
      return;
    }
    const {required, optional} = getChanges(text, path);
    if (required.length > 0) {
      requiredPaths.push(path);
    }
    if (optional.length > 0) {
      linkingPaths.push(path);
      linkCount += optional.length;
    }
  }

  function listEdits({updatesLinks, copyPaths}) {
    const paths = [...requiredPaths, ...(updatesLinks ? linkingPaths : [])];
    return [...new Set(paths)].map(path =>
      createSheetEdit(getMovedPath(path, fromPath, toPath), text => {
        const {required, optional} = getChanges(
          text,
          path,
          path === fromPath ? copyPaths : undefined,
        );
        return [...required, ...(updatesLinks ? optional : [])].sort(
          (first, second) => first.from - second.from,
        );
      }),
    );
  }

  const unreadPaths = await inspectSheets(context, {
    contents,
    names: listAffectedNames(
      [...sheetPaths, ...otherPaths.filter(isImagePath)],
      fromPath,
      toPath,
    ),
    isRequired: path => isPathWithin(path, fromPath),
    task,
    inspectText,
  });
  return {
    linkCount,
    linkingSheetCount: linkingPaths.length,
    unreadPaths: unreadPaths.map(path => getMovedPath(path, fromPath, toPath)),
    listEdits,
  };
}
