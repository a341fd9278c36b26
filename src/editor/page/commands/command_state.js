import {redoDepth, undoDepth} from '@codemirror/commands';
import {PAGE_COMMANDS} from '../../protocol/command_table';
import {getLineAt, getListKind} from '../syntax/line_prefix';
import {getEnclosingNodes} from '../syntax/nodes';
import {INLINE_FORMATS, isInEmptyPair} from './inline_formats';
import {isCompleteLink} from './links';

const COMMAND_IDS = Object.keys(PAGE_COMMANDS);
const COMMAND_IDS_IN_CODE_BLOCK = ['code', 'indent', 'outdent', 'undo', 'redo'];

// Active when the cursor is inside the node or at either of its ends.
const COMMAND_ID_BY_NODE_NAME = {
  FencedCode: 'code',
  FootnoteDefinition: 'footnote',
  FootnoteReference: 'footnote',
  SetextHeading1: 'heading1',
  SetextHeading2: 'heading2',
  Table: 'table',
  Tag: 'tag',
};

function getSpanCommandIds(state, nodes) {
  const {empty, head} = state.selection.main;
  // Text typed beside a span's outer edge does not take its format.
  const spans = nodes.filter(
    node => !empty || (head > node.from && head < node.to),
  );
  const formatIds = Object.entries(INLINE_FORMATS)
    .filter(
      ([, format]) =>
        spans.some(node => node.name === format.nodeName) ||
        isInEmptyPair(state, format),
    )
    .map(([commandId]) => commandId);
  return spans.some(isCompleteLink) ? [...formatIds, 'link'] : formatIds;
}

function getLineCommandIds(line) {
  return [
    getListKind(line),
    line.quote && 'quote',
    line.heading && `heading${line.headingLevel}`,
  ];
}

// The payload of commandStateChanged. `state` holds the undo history.
export function getCommandState(state) {
  const {from, to} = state.selection.main;
  const nodes = getEnclosingNodes(state, from, to);
  const nodeCommandIds = nodes.map(node => COMMAND_ID_BY_NODE_NAME[node.name]);
  const isInCodeBlock = nodes.some(node => node.name === 'FencedCode');
  const activeIds = isInCodeBlock
    ? ['code']
    : [
        ...nodeCommandIds,
        ...getSpanCommandIds(state, nodes),
        ...getLineCommandIds(getLineAt(state.doc, from)),
      ];
  const isUnavailableById = {
    undo: undoDepth(state) === 0,
    redo: redoDepth(state) === 0,
    table: nodeCommandIds.includes('table'),
  };
  return {
    activeCommandIds: COMMAND_IDS.filter(id => activeIds.includes(id)),
    disabledCommandIds: COMMAND_IDS.filter(
      id =>
        state.readOnly ||
        isUnavailableById[id] ||
        (isInCodeBlock && !COMMAND_IDS_IN_CODE_BLOCK.includes(id)),
    ),
  };
}
