// A collection is what the Library lists: {kind, name}. `name` is a group's path
// or a tag's comparison key, and '' for the kinds all, pinned and deleted.
import {flattenTree} from '../../files/indexing/trees';

const MAX_TAG_CHIP_COUNT = 8;
const MAX_GROUP_CHIP_COUNT = 20;
// A larger tree starts collapsed.
const MAX_EXPANDED_TREE_SIZE = 24;

export const ALL_SHEETS = {kind: 'all', name: ''};

export const FIXED_COLLECTIONS = {
  all: {title: 'All Sheets', icon: 'layers'},
  pinned: {title: 'Pinned', icon: 'pin'},
  deleted: {title: 'Recently Deleted', icon: 'trash-2'},
};

export function getCollectionKey({kind, name}) {
  return `${kind}:${name}`;
}

function getNodeCollection(kind, node) {
  return {kind, name: kind === 'group' ? node.path : node.key};
}

// `sheetCounts` has a count for each kind of fixed collection, or null while unknown.
export function listFixedRows(sheetCounts) {
  return Object.entries(FIXED_COLLECTIONS).map(([kind, {title, icon}]) => ({
    collection: {kind, name: ''},
    title,
    label: title,
    icon,
    depth: 0,
    sheetCount: sheetCounts[kind],
    hasChildren: false,
  }));
}

// The visible rows of the group tree or the tag tree.
export function listTreeRows(kind, tree, expansions) {
  const isSmallTree = flattenTree(tree).length <= MAX_EXPANDED_TREE_SIZE;
  const isExpanded = node =>
    node.children.length > 0 &&
    (expansions[getCollectionKey(getNodeCollection(kind, node))] ??
      isSmallTree);
  const getGroupIcon = node => (isExpanded(node) ? 'folder-open' : 'folder');
  return flattenTree(tree, isExpanded).map(node => ({
    collection: getNodeCollection(kind, node),
    title: node.name,
    label: kind === 'group' ? node.name : `#${node.fullName}`,
    icon: kind === 'group' ? getGroupIcon(node) : 'hash',
    depth: node.depth,
    sheetCount: node.sheetCount,
    hasChildren: node.children.length > 0,
    isExpanded: isExpanded(node),
    node,
  }));
}

export function listGroupChips(groups) {
  return groups.slice(0, MAX_GROUP_CHIP_COUNT).map(group => ({
    collection: getNodeCollection('group', group),
    title: group.name,
    label: group.name,
    icon: 'folder',
  }));
}

// The most used of `tags`.
export function listTagChips(tags) {
  return [...tags]
    .sort((first, second) => second.sheetCount - first.sheetCount)
    .slice(0, MAX_TAG_CHIP_COUNT)
    .map(tag => ({
      collection: getNodeCollection('tag', tag),
      title: tag.name,
      label: `#${tag.fullName}`,
      icon: 'hash',
    }));
}
