import {RangeSet, RangeValue, StateField} from '@codemirror/state';
import {normalizeReference} from 'markdown-it/lib/common/utils.mjs';
import {parseDestination} from '../../../markdown/urls';
import {
  getParsedRanges,
  getReparsedRange,
  getSyntaxTree,
} from '../language/syntax_state';
import {iterateBlocks} from './syntax';

class IndexEntry extends RangeValue {
  constructor(kind, label, destination) {
    super();
    this.kind = kind;
    this.label = label;
    this.destination = destination;
  }
}

function collectEntries(state, range) {
  const entries = [];

  function addEntry(node, kind, label, destination) {
    entries.push(new IndexEntry(kind, label, destination).range(node.from));
  }

  function getChildText(node, childName) {
    const child = node.getChild(childName);
    return child ? state.sliceDoc(child.from, child.to) : '';
  }

  iterateBlocks(state, range, ({name, node}) => {
    if (name === 'LinkReference') {
      const label = getChildText(node, 'LinkLabel').slice(1, -1);
      addEntry(node, 'link', label, getChildText(node, 'URL'));
    } else if (name === 'FootnoteDefinition') {
      addEntry(node, 'note', getChildText(node, 'FootnoteLabel'));
    }
  });
  // Searching the text leaves paragraphs without a reference unparsed.
  const text = state.sliceDoc(range.from, range.to);
  for (const {index} of text.matchAll(/\[\^/g)) {
    const {parent} = getSyntaxTree(state).resolve(range.from + index, 1);
    if (parent?.name === 'FootnoteReference') {
      addEntry(parent, 'reference', getChildText(parent, 'FootnoteLabel'));
    }
  }
  return entries.sort((first, second) => first.from - second.from);
}

function listEntries(entrySet, from = 0, to = Infinity) {
  const entries = [];
  const cursor = entrySet.iter(from);
  for (; cursor.value && cursor.from <= to; cursor.next()) {
    entries.push({from: cursor.from, value: cursor.value});
  }
  return entries;
}

function createDefinitions(entrySet) {
  const entries = listEntries(entrySet).map(entry => entry.value);
  const noteLabels = new Set(
    entries.filter(entry => entry.kind === 'note').map(entry => entry.label),
  );
  const linkDestinations = new Map();
  const footnoteNumbers = new Map();
  for (const {kind, label, destination} of entries) {
    if (kind === 'link' && !linkDestinations.has(normalizeReference(label))) {
      linkDestinations.set(normalizeReference(label), destination);
    } else if (
      kind === 'reference' &&
      noteLabels.has(label) &&
      !footnoteNumbers.has(label)
    ) {
      footnoteNumbers.set(label, footnoteNumbers.size + 1);
    }
  }
  return {linkDestinations, footnoteNumbers};
}

function serializeEntries(entries) {
  return JSON.stringify(entries.map(entry => entry.value));
}

// Link definitions, footnotes and footnote references: the constructs that
// affect the rendering of text elsewhere in the document.
export const definitionIndex = StateField.define({
  create(state) {
    const entrySet = RangeSet.of(
      getParsedRanges(state).flatMap(range => collectEntries(state, range)),
    );
    return {entrySet, definitions: createDefinitions(entrySet)};
  },

  update(value, transaction) {
    const range = getReparsedRange(transaction);
    if (!range) {
      return value;
    }
    const {from, to} = range;
    const oldTo = to + transaction.changes.length - transaction.newDoc.length;
    const oldEntries = listEntries(value.entrySet, from, oldTo);
    const newEntries = collectEntries(transaction.state, range);
    const entrySet = value.entrySet.map(transaction.changes).update({
      filterFrom: from,
      filterTo: to,
      filter: () => false,
      add: newEntries,
    });
    const isUnchanged =
      serializeEntries(oldEntries) === serializeEntries(newEntries);
    return {
      entrySet,
      definitions: isUnchanged
        ? value.definitions
        : createDefinitions(entrySet),
    };
  },
});

// The result keeps its identity until a definition or reference changes.
export function getDefinitions(state) {
  return state.field(definitionIndex).definitions;
}

function findLinkDestination(state, label) {
  return getDefinitions(state).linkDestinations.get(normalizeReference(label));
}

// Returns the range of the text and the URL of a Link or Image node. The URL is
// null for a reference that has no definition.
export function readLink(node, context) {
  const [opening, closing, parenthesis] = node.getChildren('LinkMark');
  const textRange = {from: opening.to, to: closing.from};
  let destination;
  if (parenthesis) {
    const urlNode = node.getChildren('URL').find(url => url.from >= closing.to);
    destination = urlNode ? context.getText(urlNode) : '';
  } else {
    const labelNode = node.getChild('LinkLabel');
    const label = labelNode && context.getText(labelNode).slice(1, -1);
    destination = findLinkDestination(
      context.state,
      label || context.getText(textRange),
    );
  }
  return {
    textRange,
    url: destination === undefined ? null : parseDestination(destination),
  };
}

// Returns undefined for a footnote that lacks its note or a reference.
export function getFootnoteNumber(state, label) {
  return getDefinitions(state).footnoteNumbers.get(label);
}

// `kind` is 'note' or 'reference'. Returns offsets in document order.
export function findFootnoteOffsets(state, kind, label) {
  return listEntries(state.field(definitionIndex).entrySet)
    .filter(({value}) => value.kind === kind && value.label === label)
    .map(entry => entry.from);
}
