import {
  acceptCompletion,
  autocompletion,
  closeCompletion,
  insertCompletionText,
  selectedCompletion,
  selectedCompletionIndex,
} from '@codemirror/autocomplete';
import {EditorState, Prec} from '@codemirror/state';
import {keymap, tooltips} from '@codemirror/view';
import {matchTag} from '../../../markdown/tags';
import {documentContext} from '../context';
import {getLineAt} from '../syntax/line_prefix';
import {isInCode, isInVerbatimBlock} from '../syntax/nodes';
import './completion.css';

const SCREEN_MARGIN = 12;
const MAX_QUERY_LENGTH = 200;
const SHEET_QUERY_PATTERN = /(?:^|[^!])\[\[([^[\]|#]*)$/;
const LINK_REST_PATTERN = /^[^[\]|#]*(\]\]|[|#](?=[^[]*\]\]))/;
const TAG_QUERY_PATTERN = /(?:^|\s)(#\S*)$/;

// Returns {kind, query} for the text before the cursor, or null.
function findQuery({state, pos: offset, explicit}) {
  const line = state.doc.lineAt(offset);
  const from = Math.max(line.from, offset - MAX_QUERY_LENGTH);
  const textBefore = state.sliceDoc(from, offset);
  const sheetMatch = SHEET_QUERY_PATTERN.exec(textBefore);
  if (sheetMatch) {
    return {kind: 'sheet', query: sheetMatch[1]};
  }
  const [, tagText = ''] = TAG_QUERY_PATTERN.exec(textBefore) ?? [];
  if (tagText !== '#' && matchTag(tagText, 0)?.length !== tagText.length) {
    return null;
  }
  // A "#" that starts a block is a heading until a letter follows it.
  const mayBeHeading =
    !explicit && getLineAt(state.doc, offset).headingFrom === offset - 1;
  return mayBeHeading ? null : {kind: 'tag', query: tagText.slice(1)};
}

// Returns the text that ends the link or tag, and the length of `textAfter`
// that it replaces. In an existing link, that includes the rest of the old name.
function getEnding(kind, textAfter) {
  if (kind === 'tag') {
    return {suffix: textAfter === '' ? ' ' : '', replacedLength: 0};
  }
  const [replacedText, suffix] = LINK_REST_PATTERN.exec(textAfter) ?? [
    '',
    ']]',
  ];
  return {suffix, replacedLength: replacedText.length};
}

function applySuggestion(view, {kind, insertText}, from, to) {
  const {state} = view;
  const textAfter = state.sliceDoc(to, state.doc.lineAt(to).to);
  const {suffix, replacedLength} = getEnding(kind, textAfter);
  view.dispatch(
    insertCompletionText(state, insertText + suffix, from, to + replacedLength),
  );
}

async function requestSuggestions(context) {
  const {state, pos: offset} = context;
  const request = findQuery(context);
  if (!request || isInCode(state, offset) || isInVerbatimBlock(state, offset)) {
    return null;
  }
  const {documentId, host} = state.facet(documentContext);
  const suggestions = await host.sendRequest('suggestCompletions', {
    documentId,
    ...request,
  });
  return {
    from: offset - request.query.length,
    // The host has already matched and ranked them.
    filter: false,
    options: suggestions.map(({label, detail, insertText}) => ({
      label,
      detail: detail || undefined,
      kind: request.kind,
      insertText,
      apply: applySuggestion,
    })),
  };
}

function getTooltipSpace() {
  return {
    top: SCREEN_MARGIN,
    left: SCREEN_MARGIN,
    right: window.innerWidth - SCREEN_MARGIN,
    bottom: window.innerHeight - SCREEN_MARGIN,
  };
}

// A typed tag is complete as it stands, so Return takes only a suggestion that
// the writer has moved to. Returns false, so that the line break follows.
function dismissUnchosenTag(view) {
  const {state} = view;
  if (
    selectedCompletion(state)?.kind === 'tag' &&
    selectedCompletionIndex(state) === 0
  ) {
    closeCompletion(view);
  }
  return false;
}

// Without a source, a key outside a link or tag starts no timer and no update.
const completionSource = EditorState.languageData.of((state, offset) =>
  findQuery({state, pos: offset, explicit: true})
    ? [{autocomplete: requestSuggestions}]
    : [],
);

export const completionExtensions = [
  Prec.highest(keymap.of([{key: 'Enter', run: dismissUnchosenTag}])),
  tooltips({tooltipSpace: getTooltipSpace}),
  completionSource,
  autocompletion({icons: false}),
  Prec.highest(keymap.of([{key: 'Tab', run: acceptCompletion}])),
];
