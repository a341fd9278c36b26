import {history} from '@codemirror/commands';
import {createDeferredSyntax, syntaxField} from './language/syntax_state';
import {createPaneState} from './pane_state';

const DEFAULT_VIEW_OPTIONS = {
  view: 'formatted',
  focusMode: 'off',
  typewriter: false,
  composition: false,
};

export function clampOffset(offset, textLength) {
  return Math.max(0, Math.min(offset ?? 0, textLength));
}

// Returns `viewOptions` with the options that `overrides` defines replaced.
export function mergeViewOptions(viewOptions, overrides) {
  return Object.fromEntries(
    Object.entries(viewOptions).map(([name, value]) => [
      name,
      overrides[name] ?? value,
    ]),
  );
}

// The open documents. A record's `state` is the one that holds its undo history.
export function createDocumentStore(host) {
  const records = new Map();

  return {
    // `extensions` are added to the document's state.
    addRecord(
      {documentId, revision, text, isReadOnly, editorState},
      extensions,
    ) {
      const savedState = editorState ?? {};
      const viewOptions = mergeViewOptions(DEFAULT_VIEW_OPTIONS, savedState);
      const anchor = clampOffset(savedState.cursorOffset, text.length);
      const head = clampOffset(savedState.selectionEnd ?? anchor, text.length);
      const readingOffset = clampOffset(savedState.scrollAnchor, text.length);
      const foldedHeadingOffsets = (
        savedState.foldedHeadingOffsets ?? []
      ).filter(offset => offset >= 0 && offset <= text.length);
      const record = {
        documentId,
        revision,
        viewOptions,
        readingPosition: {offset: readingOffset},
        state: createPaneState({
          context: {documentId, host, getRevision: () => record.revision},
          text,
          // Only a parsed section shows where its fold ends.
          syntax:
            foldedHeadingOffsets.length > 0
              ? syntaxField
              : createDeferredSyntax(readingOffset),
          selection: {anchor, head},
          foldedHeadingOffsets,
          isReadOnly,
          viewOptions,
          extensions: [extensions, history()],
        }),
      };
      records.set(documentId, record);
      return record;
    },

    getRecord(documentId) {
      if (!records.has(documentId)) {
        throw new Error(`Document is not open: documentId=${documentId}`);
      }
      return records.get(documentId);
    },

    isRecordOpen: record => records.get(record.documentId) === record,

    deleteRecord: documentId => records.delete(documentId),

    // Advances `record` by a transaction of its state, and reports a text change.
    commitTransaction(record, {state, changes, docChanged}) {
      record.state = state;
      if (!docChanged) {
        return;
      }
      record.readingPosition = {
        ...record.readingPosition,
        offset: changes.mapPos(record.readingPosition.offset),
      };
      host.sendMessage('documentChanged', {
        documentId: record.documentId,
        baseRevision: record.revision++,
        changes: changes.toJSON(),
      });
    },
  };
}
