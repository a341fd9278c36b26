import {EditorSelection} from '@codemirror/state';
import {EditorView} from '@codemirror/view';
import {applyAppearance} from './appearance';
import {
  createCommandBindings,
  createUndoStep,
  runPageCommand,
} from './commands';
import {insertBlock} from './commands/insertions';
import {clampOffset, createDocumentStore, mergeViewOptions} from './documents';
import {applyHostChanges} from './host_changes';
import {renderingHandlers} from './rendering';
import {createSearchController} from './search/controller';
import {createStateReporter} from './state_reporter';
import {createWorkspace} from './view/workspace';

const REVEAL_MARGIN = 16;

// Returns the handler of each message and request in docs/editor-protocol.md.
export function createEditorHandlers(host, parent) {
  const documents = createDocumentStore(host);
  const workspace = createWorkspace({
    parent,
    documents,
    extensions: createCommandBindings({host, runCommand}),
    onUpdate({docChanged}) {
      reporter.scheduleReports({isTyping: docChanged});
      search.scheduleRecount();
    },
    onScroll: () => reporter.scheduleReports(),
  });
  const reporter = createStateReporter(host, workspace);
  const search = createSearchController(host, workspace);

  function runCommand(commandId) {
    runPageCommand(workspace, commandId);
    reporter.flushCommandState();
  }

  function isShown(documentId) {
    return workspace.getShownRecord()?.documentId === documentId;
  }

  function showRecord(record) {
    workspace.showRecord(record);
    search.updatePanes();
    reporter.flushCommandState();
  }

  // Messages for the shown document can cross a closeDocument in flight.
  function requireShownDocument(handlers) {
    return Object.fromEntries(
      Object.entries(handlers).map(([type, handler]) => [
        type,
        payload => workspace.getShownRecord() && handler(payload),
      ]),
    );
  }

  // Scrolling needs the active view; a hidden document only has its state.
  function editDocument(documentId, createSpec) {
    const record = documents.getRecord(documentId);
    const spec = createSpec(record.state);
    if (isShown(documentId)) {
      workspace.getActiveView().dispatch(spec);
    } else {
      workspace.updateRecord(record, spec);
      record.readingPosition = {offset: record.state.selection.main.from};
    }
  }

  const primaryViewHandlers = Object.fromEntries(
    Object.entries(renderingHandlers).map(([type, handler]) => [
      type,
      payload => handler(workspace.getPrimaryView(), payload),
    ]),
  );

  return {
    setAppearance(appearance) {
      workspace.preservePosition(() => applyAppearance(appearance));
    },

    openDocument(payload) {
      const record = documents.addRecord(payload, workspace.paneExtensions);
      if (isShown(payload.documentId)) {
        showRecord(record);
      }
    },

    showDocument({documentId}) {
      if (!isShown(documentId)) {
        reporter.flushEditorState();
        showRecord(documents.getRecord(documentId));
      }
    },

    closeDocument({documentId}) {
      if (isShown(documentId)) {
        reporter.flushEditorState();
        workspace.hideRecord();
        reporter.reportFocus();
      }
      documents.deleteRecord(documentId);
    },

    setViewOptions({documentId, ...overrides}) {
      const record = documents.getRecord(documentId);
      const viewOptions = mergeViewOptions(record.viewOptions, overrides);
      if (JSON.stringify(viewOptions) !== JSON.stringify(record.viewOptions)) {
        workspace.setViewOptions(record, viewOptions);
        search.updatePanes();
      }
    },

    applyChanges: payload => applyHostChanges({documents, workspace}, payload),

    getText({documentId}) {
      const {state, revision} = documents.getRecord(documentId);
      return {text: state.doc.toString(), revision};
    },

    revealRange({documentId, from, to, alignment}) {
      editDocument(documentId, ({doc}) => {
        const range = EditorSelection.range(
          clampOffset(from, doc.length),
          clampOffset(to, doc.length),
        );
        const scrollOptions = {y: alignment, yMargin: REVEAL_MARGIN};
        return {
          selection: EditorSelection.create([range]),
          effects: EditorView.scrollIntoView(range, scrollOptions),
          // Formatted shows the markup around a search selection.
          userEvent: range.empty ? undefined : 'select.search',
        };
      });
    },

    insertImage({documentId, markdown}) {
      editDocument(documentId, state =>
        createUndoStep(insertBlock(state, markdown)),
      );
    },

    ...search.handlers,

    ...requireShownDocument({
      ...search.shownDocumentHandlers,
      runCommand: ({commandId}) => runCommand(commandId),
      ...primaryViewHandlers,
      focusEditor() {
        // The keyboard's resize keeps the cursor in view if it is in view now.
        workspace.captureReadingPosition();
        workspace.getActiveView().focus();
      },
      blurEditor: () => document.activeElement.blur(),
    }),
  };
}
