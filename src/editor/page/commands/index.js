import {startCompletion} from '@codemirror/autocomplete';
import {isolateHistory, redo, undo} from '@codemirror/commands';
import {EditorView, keymap} from '@codemirror/view';
import {COMMANDS, HOST_COMMANDS} from '../../protocol/command_table';
import {getCommandState} from './command_state';
import {EDIT_COMMANDS} from './edit_commands';

const HISTORY_COMMANDS = {undo, redo};
const COMMAND_ID_BY_INPUT_TYPE = {
  historyUndo: 'undo',
  historyRedo: 'redo',
  formatBold: 'bold',
  formatItalic: 'italic',
};
const EXTRA_SHORTCUTS = {
  'Mod-y': 'redo',
  Tab: 'indent',
  'Shift-Tab': 'outdent',
};

// Makes `spec` one undo step that shows its result.
export function createUndoStep(spec) {
  return {
    ...spec,
    annotations: isolateHistory.of('full'),
    scrollIntoView: true,
  };
}

export function runPageCommand(workspace, commandId) {
  const historyView = workspace.getPrimaryView();
  if (
    getCommandState(historyView.state).disabledCommandIds.includes(commandId)
  ) {
    return;
  }
  if (commandId in HISTORY_COMMANDS) {
    HISTORY_COMMANDS[commandId](historyView);
    return;
  }
  const view = workspace.getActiveView();
  const spec = EDIT_COMMANDS[commandId](view.state);
  if (spec) {
    view.dispatch(createUndoStep(spec));
  }
  if (commandId === 'tag') {
    startCompletion(view);
  }
}

// Keyboard shortcuts, and the system's own undo and format actions.
export function createCommandBindings({host, runCommand}) {
  function handleShortcut(commandId) {
    if (commandId in HOST_COMMANDS) {
      host.sendMessage('commandRequested', {commandId});
    } else {
      runCommand(commandId);
    }
    return true;
  }

  const shortcuts = Object.entries(COMMANDS)
    .filter(([, {shortcut}]) => shortcut)
    .map(([commandId, {shortcut}]) => [shortcut, commandId]);
  return [
    keymap.of(
      [...shortcuts, ...Object.entries(EXTRA_SHORTCUTS)].map(
        ([key, commandId]) => ({key, run: () => handleShortcut(commandId)}),
      ),
    ),
    EditorView.domEventHandlers({
      beforeinput({inputType}) {
        const commandId = COMMAND_ID_BY_INPUT_TYPE[inputType];
        return commandId !== undefined && handleShortcut(commandId);
      },
    }),
  ];
}
