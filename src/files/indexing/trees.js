import {
  ASSETS_DIRECTORY_NAME,
  getComparisonKey,
  getFileName,
  getParentPath,
  isPathWithin,
  joinPath,
} from '../../utils/paths';
import {sortByName} from './name_order';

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
  // A branch holds a node while the tree is being built.
  const rootBranch = {node: {depth: -1, children: []}, branches: new Map()};
  const allBranches = [];
  const branchChainsByTag = new Map();

  function findOrAddBranch(parentBranch, name) {
    const nameKey = getComparisonKey(name);
    if (!parentBranch.branches.has(nameKey)) {
      const parentNode = parentBranch.node;
      const node = {
        key: joinPath(parentNode.key ?? '', nameKey),
        fullName: joinPath(parentNode.fullName ?? '', name),
        name,
        parent: parentNode.key ?? null,
        depth: parentNode.depth + 1,
        sheetCount: 0,
        children: [],
      };
      const branch = {node, parentNode, branches: new Map(), lastSheet: null};
      parentBranch.branches.set(nameKey, branch);
      allBranches.push(branch);
    }
    return parentBranch.branches.get(nameKey);
  }

  // The branches from the top level down to `tag`.
  function getBranchChain(tag) {
    if (!branchChainsByTag.has(tag)) {
      const chain = [];
      for (const name of tag.split('/')) {
        chain.push(findOrAddBranch(chain.at(-1) ?? rootBranch, name));
      }
      branchChainsByTag.set(tag, chain);
    }
    return branchChainsByTag.get(tag);
  }

  for (const sheet of sheets) {
    for (const branch of sheet.tags.flatMap(getBranchChain)) {
      if (branch.lastSheet !== sheet) {
        branch.lastSheet = sheet;
        branch.node.sheetCount++;
      }
    }
  }
  sortByName(allBranches, ({node}) => node.name).forEach(({node, parentNode}) =>
    parentNode.children.push(node),
  );
  return rootBranch.node.children;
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
