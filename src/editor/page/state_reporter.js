import {getCommandState} from './commands/command_state';
import {getFoldedHeadingOffsets} from './rendering';

const EDITOR_STATE_INTERVAL_MS = 300;
const COMMAND_STATE_INTERVAL_MS = 80;
// Typing rarely changes the active commands, and a report parses the paragraph.
const TYPING_INTERVAL_MS = 500;

// Returns {scheduleReport, flushReport} for one message type. A report is
// sent when `getPayload` returns a payload that differs from the last one.
export function createReporter({host, type, interval, getPayload}) {
  let timer = null;
  let lastPayloadJson = null;

  function flushReport() {
    clearTimeout(timer);
    timer = null;
    const payload = getPayload();
    const payloadJson = JSON.stringify(payload);
    if (payload && payloadJson !== lastPayloadJson) {
      lastPayloadJson = payloadJson;
      host.sendMessage(type, payload);
    }
  }

  function scheduleReport(delay = interval) {
    timer ??= setTimeout(flushReport, delay);
  }

  return {scheduleReport, flushReport};
}

function getEditorState({documentId, state, readingPosition}) {
  return {
    documentId,
    cursorOffset: state.selection.main.anchor,
    selectionEnd: state.selection.main.head,
    scrollAnchor: readingPosition.offset,
    foldedHeadingOffsets: getFoldedHeadingOffsets(state),
  };
}

// Tells the host about the shown document, outside the keystroke's own task.
export function createStateReporter(host, workspace) {
  const editorStateReporter = createReporter({
    host,
    type: 'editorStateChanged',
    interval: EDITOR_STATE_INTERVAL_MS,
    getPayload() {
      const record = workspace.getShownRecord();
      return record && getEditorState(record);
    },
  });
  const commandStateReporter = createReporter({
    host,
    type: 'commandStateChanged',
    interval: COMMAND_STATE_INTERVAL_MS,
    getPayload() {
      const record = workspace.getShownRecord();
      return record && getCommandState(record.state);
    },
  });
  let hadFocus = false;

  function flushEditorState() {
    workspace.captureReadingPosition();
    editorStateReporter.flushReport();
  }

  function reportFocus() {
    const hasFocus = workspace.getViews().some(view => view.hasFocus);
    if (hasFocus === hadFocus) {
      return;
    }
    hadFocus = hasFocus;
    if (!hasFocus) {
      flushEditorState();
    }
    host.sendMessage('focusChanged', {hasFocus});
  }

  // Focus that moves between the Dual panes has arrived by the next task.
  for (const eventType of ['focus', 'blur']) {
    window.addEventListener(eventType, () => setTimeout(reportFocus), true);
  }
  document.addEventListener('visibilitychange', flushEditorState);

  return {
    flushEditorState,
    flushCommandState: commandStateReporter.flushReport,
    reportFocus,

    scheduleReports({isTyping = false} = {}) {
      const delay = isTyping ? TYPING_INTERVAL_MS : undefined;
      editorStateReporter.scheduleReport(delay);
      commandStateReporter.scheduleReport(delay);
    },
  };
}
