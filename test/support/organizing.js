import {screen} from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  pressControl,
  selectMenuItem,
} from './interactions';

// `menuButtonName` is a sheet's card, More, Group actions or Tag actions.
export async function renameItem(menuButtonName, newName, item = 'Rename') {
  await selectMenuItem(menuButtonName, item);
  await enterText('Name', newName);
  await pressButton('Rename');
}

export async function moveItem(menuButtonName, groupLabel) {
  await selectMenuItem(menuButtonName, 'Move');
  await pressControl('radio', groupLabel);
  await pressButton('Move');
}

export async function setGoal({mode = 'At least', target}) {
  await pressButton('Set a Goal');
  await pressControl('tab', mode);
  await enterText('Target', target);
  await pressButton('Save');
}

export function getAlertText() {
  return screen.getByRole('alert').props.children;
}

export function getLastToast({toasts}) {
  return toasts.showToast.mock.lastCall?.[0];
}

// Every file of the library as {path: text}.
export function readLibrary({libraryFiles}) {
  return Object.fromEntries(
    libraryFiles
      .listFilePaths()
      .map(path => [path, libraryFiles.getFileText(path)]),
  );
}
