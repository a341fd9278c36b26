import {
  getComparisonKey,
  getFileName,
  getParentPath,
  isPathWithin,
} from '../../utils/paths';
import {sortByName} from './name_order';

const ASSETS_DIRECTORY_NAME = 'assets';

// `nodes` and all their descendants, each parent before its children.
export function flattenTree(nodes, isExpanded = () => true) {
  const flatNodes = [];
  const stack = [...nodes].reverse();
  while (stack.length > 0) {
    const node = stack.pop();
    flatNodes.push(node);
    if (isExpanded(node)) {
      for (let index = node.children.length - 1; index >= 0; index--) {
        stack.push(node.children[index]);
      }
    }
  }
  return flatNodes;
}

function isImageDirectory({path, sheetCount}) {
  return (
    sheetCount === 0 &&
    path.toLowerCase().split('/').includes(ASSETS_DIRECTORY_NAME)
  );
}

// The top-level `{path, name, parentPath, depth, sheetCount, children}`. The count
// includes subgroups. `directoryPaths` holds every ancestor of every path.
export function buildGroupTree(directoryPaths, sheetPaths) {
  const groups = new Map(
    directoryPaths.map(path => [
      path,
      {
        path,
        name: getFileName(path),
        parentPath: getParentPath(path) || null,
        depth: path.split('/').length - 1,
        sheetCount: 0,
        children: [],
      },
    ]),
  );
  for (const sheetPath of sheetPaths) {
    let group = groups.get(getParentPath(sheetPath));
    while (group) {
      group.sheetCount++;
      group = groups.get(group.parentPath);
    }
  }
  const roots = [];
  for (const group of sortByName([...groups.values()])) {
    if (!isImageDirectory(group)) {
      (groups.get(group.parentPath)?.children ?? roots).push(group);
    }
  }
  return roots;
}

// The top-level `{key, fullName, name, parent, depth, sheetCount, children}`.
// Spellings that differ in case share a node, which shows the first one found. The
// count includes the sheets of descendants, each once.
export function buildTagTree(sheets) {
  const nodesByKey = new Map();
  const lineagesByTag = new Map();
  const lastCountedSheets = new Map();

  function createLineage(tag) {
    let parentNode = null;
    return tag.split('/').map((name, depth) => {
      const fullName = parentNode ? `${parentNode.fullName}/${name}` : name;
      const key = getComparisonKey(fullName);
      if (!nodesByKey.has(key)) {
        nodesByKey.set(key, {
          key,
          fullName,
          name,
          parent: parentNode?.key ?? null,
          depth,
          sheetCount: 0,
          children: [],
        });
      }
      parentNode = nodesByKey.get(key);
      return parentNode;
    });
  }

  for (const sheet of sheets) {
    for (const tag of sheet.tags) {
      if (!lineagesByTag.has(tag)) {
        lineagesByTag.set(tag, createLineage(tag));
      }
      for (const node of lineagesByTag.get(tag)) {
        if (lastCountedSheets.get(node) !== sheet) {
          lastCountedSheets.set(node, sheet);
          node.sheetCount++;
        }
      }
    }
  }
  const roots = [];
  for (const node of sortByName([...nodesByKey.values()])) {
    (nodesByKey.get(node.parent)?.children ?? roots).push(node);
  }
  return roots;
}

// The sheets with `tagName` or a tag nested in it.
export function filterSheetsByTag(sheets, tagName) {
  const key = getComparisonKey(tagName);
  const resultsByTag = new Map();

  function isSelectedTag(tag) {
    if (!resultsByTag.has(tag)) {
      resultsByTag.set(tag, isPathWithin(getComparisonKey(tag), key));
    }
    return resultsByTag.get(tag);
  }

  return sheets.filter(sheet => sheet.tags.some(isSelectedTag));
}
