import {
  findEnclosingNode,
  findOverlappingNodes,
  isInCode,
} from '../syntax/nodes';
import {getTargetRange} from './specs';

const URL_PATTERN = /^(https?:\/\/|mailto:|tel:)\S+$/i;
const LINK_NODE_NAMES = ['Link', 'Image', 'WikiLink', 'WikiImage', 'URL'];

// Lezer also calls "[text]" a Link, though it has no destination.
export function isCompleteLink(node) {
  return node.name === 'Link' && node.getChildren('LinkMark')[1].to < node.to;
}

function formatDestination(url) {
  return /[()]/.test(url) ? `<${url}>` : url;
}

function removeLink(node) {
  const [opening, closing] = node.getChildren('LinkMark');
  return {
    changes: [
      {from: opening.from, to: opening.to},
      {from: closing.from, to: node.to},
    ],
  };
}

// At the end of a finished part, the writer moves on: from the label to an empty
// address, and from the address to the text after the link. Otherwise null.
function getNextPartOffset(node, {empty, head}) {
  const [opening, labelEnd, addressStart, addressEnd] =
    node.getChildren('LinkMark');
  if (!empty || !addressEnd) {
    return null;
  }
  if (addressStart.to < addressEnd.from) {
    return head === addressEnd.from ? node.to : null;
  }
  return head === labelEnd.from && head > opening.to ? addressStart.to : null;
}

// The cursor lands in the part that is still empty: the label or the address.
export function toggleLink(state) {
  const {main} = state.selection;
  const linkNode = findEnclosingNode(state, ['Link'], main.from, main.to);
  if (linkNode && isCompleteLink(linkNode)) {
    const anchor = getNextPartOffset(linkNode, main);
    return anchor === null ? removeLink(linkNode) : {selection: {anchor}};
  }
  const {from, to} =
    findEnclosingNode(state, ['URL'], main.from, main.to) ??
    getTargetRange(state);
  const text = state.sliceDoc(from, to);
  if (text === '' || URL_PATTERN.test(text)) {
    return {
      changes: {from, to, insert: `[](${formatDestination(text)})`},
      selection: {anchor: from + '['.length},
    };
  }
  return {
    changes: [
      {from, insert: '['},
      {from: to, insert: ']()'},
    ],
    selection: {anchor: to + '[]('.length},
  };
}

// Links the selected text to `pastedText`. Null when it should be replaced.
export function linkSelectionToUrl(state, pastedText) {
  const url = pastedText.trim();
  if (state.selection.main.empty || !URL_PATTERN.test(url)) {
    return null;
  }
  const {from, to} = getTargetRange(state);
  const canBeLabel =
    from < to &&
    to <= state.doc.lineAt(from).to &&
    !isInCode(state, from) &&
    LINK_NODE_NAMES.every(
      name => findOverlappingNodes(state, name, from, to).length === 0,
    );
  if (!canBeLabel) {
    return null;
  }
  const suffix = `](${formatDestination(url)})`;
  return {
    changes: [
      {from, insert: '['},
      {from: to, insert: suffix},
    ],
    selection: {anchor: to + '['.length + suffix.length},
  };
}
