import {screen} from '@testing-library/react-native';
import {UnsupportedDirectory} from '../../src/files/errors';
import {advanceTime, pressButton, setAppState} from '../support/interactions';
import {renderApp} from '../support/render_app';

const FILES = {'Notes.md': 'text'};
const NO_ACCESS_MESSAGE = "Can't open this folder — choose again";

async function loseAccessWhileTyping() {
  const app = await renderApp({files: FILES});
  await app.openSheet('Notes');
  app.libraryFiles.setAccessible(false);
  await app.typeText('!');
  await advanceTime(1000);
  return app;
}

it('stays when the picker is cancelled', async () => {
  const app = await renderApp({shouldChooseDirectory: false});
  app.directoryPicker.pickDirectory.mockResolvedValue(null);

  await pressButton('Choose a Folder');

  expect(
    screen.getByRole('button', {name: 'Choose a Folder'}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('explains a directory that cannot be saved in', async () => {
  const app = await renderApp({shouldChooseDirectory: false});
  app.directoryPicker.pickDirectory.mockRejectedValue(
    new UnsupportedDirectory('probe failed'),
  );

  await pressButton('Choose a Folder');

  expect(
    screen.getByText("Deckle can't save in this folder"),
  ).toBeOnTheScreen();
});

it('is skipped at the next launch', async () => {
  const app = await renderApp({files: FILES});

  await app.relaunchApp();

  expect(screen.getByRole('button', {name: 'Notes'})).toBeOnTheScreen();
});

it('returns at launch when the directory is gone', async () => {
  const app = await renderApp({files: FILES});
  app.libraryFiles.setAccessible(false);

  await app.relaunchApp();

  expect(screen.getByText(NO_ACCESS_MESSAGE)).toBeOnTheScreen();
});

it('returns when access is lost during a save', async () => {
  await loseAccessWhileTyping();

  expect(screen.getByText(NO_ACCESS_MESSAGE)).toBeOnTheScreen();
});

it('reopens the library on resume once access is back', async () => {
  const app = await loseAccessWhileTyping();
  app.libraryFiles.setAccessible(true);

  await setAppState('active');

  expect(screen.getByRole('button', {name: 'Notes'})).toBeOnTheScreen();
});

it('brings unsaved text to a directory that was renamed', async () => {
  const app = await loseAccessWhileTyping();
  app.libraryFiles.setAccessible(true);
  app.directoryPicker.pickDirectory.mockResolvedValue({
    rootUri: 'file:///Drafts',
    bookmark: 'new',
    name: 'Drafts',
  });

  await pressButton('Choose a Folder');
  await app.answerDialog('The Same Folder');

  expect(app.libraryFiles.getFileText('Notes.md')).toBe('text!');
});

it('writes no unsaved text into a different directory', async () => {
  const app = await loseAccessWhileTyping();
  app.libraryFiles.setAccessible(true);
  app.directoryPicker.pickDirectory.mockResolvedValue({
    rootUri: 'file:///Other',
    bookmark: 'new',
    name: 'Other',
  });

  await pressButton('Choose a Folder');
  await app.answerDialog('A Different Folder');

  expect(app.libraryFiles.getFileText('Notes.md')).toBe('text');
});
