import {screen} from '@testing-library/react-native';
import {allowWarnings} from '../../support/console_output';
import {injectSqlFailures} from '../../support/fault_injection';
import {
  advanceTime,
  performAction,
  pressButton,
  pressControl,
  selectMenuItem,
  TABLET_WINDOW,
} from '../../support/interactions';
import {renderApp} from '../../support/render_app';

const FILES = {'One.md': 'first text', 'Two.md': 'second text'};

async function openBothSheets() {
  const app = await renderApp({files: FILES, windowSize: TABLET_WINDOW});
  await app.openSheet('One');
  await app.openSheet('Two');
  return app;
}

it('switches sheets from the tab strip without reopening them', async () => {
  const app = await openBothSheets();

  await pressControl('tab', 'One');

  expect(app.editorPage.getText()).toBe('first text');
  expect(app.editorPage.getMessages('openDocument')).toHaveLength(2);
});

it('shows the adjacent tab after the active one closes', async () => {
  const app = await openBothSheets();

  await pressButton('Close Two');

  expect(app.editorPage.getText()).toBe('first text');
});

it('saves a tab at once when it closes', async () => {
  const app = await openBothSheets();
  await app.typeText('!');

  await pressButton('Close Two');

  expect(app.libraryFiles.getFileText('Two.md')).toBe('second text!');
});

it('keeps a view for each tab', async () => {
  await openBothSheets();
  await pressControl('tab', 'Raw');

  await pressControl('tab', 'One');

  expect(screen.getByRole('tab', {name: 'Formatted'})).toBeSelected();
});

it('restores the tabs at launch', async () => {
  const app = await openBothSheets();
  await pressControl('tab', 'One');

  await app.relaunchApp();

  expect(screen.getByRole('tab', {name: 'One'})).toBeSelected();
  expect(screen.getByRole('tab', {name: 'Two'})).toBeOnTheScreen();
});

it("restores a sheet's selection, position, folds and view at launch", async () => {
  const app = await openBothSheets();
  const position = {
    cursorOffset: 2,
    selectionEnd: 5,
    scrollAnchor: 1,
    foldedHeadingOffsets: [0],
  };
  await pressControl('tab', 'Raw');
  await performAction(() =>
    app.editorPage.sendDocumentMessage('editorStateChanged', position),
  );
  await advanceTime(1000);

  await app.relaunchApp();

  expect(
    app.editorPage.getLastMessage('openDocument').editorState,
  ).toMatchObject({...position, view: 'raw'});
});

it('opens a sheet whose stored editor state cannot be read', async () => {
  allowWarnings();
  const app = await renderApp({
    files: FILES,
    prepareServices: services =>
      injectSqlFailures(services, {pattern: /FROM editor_states/}),
  });

  await app.openSheet('One');

  expect(app.editorPage.getText()).toBe('first text');
});

it('lists the open sheets on a phone', async () => {
  const app = await renderApp({files: FILES});
  await app.openSheet('One');
  await pressButton('Back');
  await app.openSheet('Two');

  await selectMenuItem('More', 'Open Sheets');
  await pressButton('One');

  expect(app.editorPage.getText()).toBe('first text');
});

it('closes the least recently opened tab past twelve', async () => {
  const names = [...'ABCDEFGHIJKLM'];
  const files = Object.fromEntries(
    names.map(name => [`${name}.md`, `[[${name}]]`]),
  );
  const app = await renderApp({files, windowSize: TABLET_WINDOW});
  await app.openSheet('M');

  for (const name of names.slice(0, 12)) {
    const link = {kind: 'wiki', name, heading: null};
    await performAction(() =>
      app.editorPage.sendDocumentMessage('linkTapped', {link}),
    );
  }

  expect(screen.queryByRole('tab', {name: 'M'})).toBeNull();
  expect(screen.getByRole('tab', {name: 'A'})).toBeOnTheScreen();
});
