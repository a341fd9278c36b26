import {isolateHistory} from '@codemirror/commands';
import {Transaction} from '@codemirror/state';

const COMPOSITION_POLL_INTERVAL_MS = 50;

function waitForInterval(interval) {
  return new Promise(resolve => setTimeout(resolve, interval));
}

// Handles the `applyChanges` request.
export async function applyHostChanges(
  {documents, workspace},
  {documentId, expectedRevision, changes, isUndoable},
) {
  const record = documents.getRecord(documentId);
  const isCurrent = () =>
    documents.isRecordOpen(record) && record.revision === expectedRevision;
  const isComposing = () =>
    record === workspace.getShownRecord() &&
    workspace.getViews().some(view => view.composing);

  if (!isUndoable && isComposing()) {
    // Further typing ends the wait with a refusal, so the host can keep saving.
    while (isCurrent() && isComposing()) {
      await waitForInterval(COMPOSITION_POLL_INTERVAL_MS);
    }
    // On Android, CodeMirror reads the committed text a frame later.
    await waitForInterval(COMPOSITION_POLL_INTERVAL_MS);
  }
  if (!isCurrent() || (isUndoable && record.state.readOnly)) {
    return {isApplied: false};
  }
  workspace.updateRecordKeepingPosition(record, {
    changes,
    annotations: isUndoable
      ? isolateHistory.of('full')
      : Transaction.addToHistory.of(false),
    // A reload must match the file exactly, so no input filter may rewrite it.
    filter: Boolean(isUndoable),
  });
  return {isApplied: true};
}
