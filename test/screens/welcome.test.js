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

it.each([
  ['writes the unsaved text', 'The Same Folder', 'text!'],
  ['writes nothing', 'A Different Folder', 'text'],
])(
  '%s to a directory of another name after "%s"',
  async (_outcome, answer, expectedText) => {
    const app = await loseAccessWhileTyping();
    app.libraryFiles.setAccessible(true);
    app.directoryPicker.pickDirectory.mockResolvedValue({
      rootUri: 'file:///Drafts',
      bookmark: 'new',
      name: 'Drafts',
    });

    await pressButton('Choose a Folder');
    await app.answerDialog(answer);

    expect(app.libraryFiles.getFileText('Notes.md')).toBe(expectedText);
  },
);
