import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {
  pressButton,
  pressControl,
  pressSystemBack,
  selectMenuItem,
  setWindowSize,
  TABLET_WINDOW,
  WIDE_TABLET_WINDOW,
} from '../support/interactions';
import {renderApp} from '../support/render_app';

const PORTRAIT_TABLET_WINDOW = {width: 834, height: 1194};
const SPLIT_SCREEN_WINDOW = {width: 375, height: 834};

async function openNotes(windowSize) {
  const app = await renderApp({files: {'Notes.md': 'text'}, windowSize});
  await app.openSheet('Notes');
  return app;
}

function isLibraryShown() {
  return screen.queryByRole('button', {name: 'New sheet'}) !== null;
}

it('covers the Library with the editor on a phone', async () => {
  await openNotes();

  expect(isLibraryShown()).toBe(false);
});

it('opens a phone on the Library even when a sheet was open', async () => {
  const app = await openNotes();

  await app.relaunchApp();

  expect(isLibraryShown()).toBe(true);
});

it('shows the Library beside the editor on a tablet', async () => {
  const app = await openNotes(TABLET_WINDOW);

  expect(isLibraryShown()).toBe(true);
  expect(app.editorPage.getText()).toBe('text');
});

it('hides the Library on a tablet on request', async () => {
  await openNotes(TABLET_WINDOW);

  await pressButton('Hide library');

  expect(isLibraryShown()).toBe(false);
});

it.each([
  ['a phone in landscape', false, {width: 844, height: 390}],
  ['a tablet window under 700 pt', false, {width: 678, height: 834}],
  ['a tablet in portrait', true, PORTRAIT_TABLET_WINDOW],
])('offers Dual on %s: %p', async (_description, isExpected, windowSize) => {
  await openNotes(windowSize);

  expect(screen.queryByRole('tab', {name: 'Dual'}) !== null).toBe(isExpected);
});

it.each([
  [PORTRAIT_TABLET_WINDOW, false],
  [WIDE_TABLET_WINDOW, true],
])(
  'keeps the Library beside Dual in %j: %p',
  async (windowSize, isExpected) => {
    const app = await openNotes(windowSize);

    await pressControl('tab', 'Dual');

    expect(app.editorPage.getLastMessage('setViewOptions').view).toBe('dual');
    expect(isLibraryShown()).toBe(isExpected);
  },
);

it('shows Formatted while the window is too narrow for Dual', async () => {
  const app = await openNotes(WIDE_TABLET_WINDOW);
  await pressControl('tab', 'Dual');

  await setWindowSize(SPLIT_SCREEN_WINDOW);

  expect(app.editorPage.getLastMessage('setViewOptions').view).toBe(
    'formatted',
  );
});

it('keeps the same editor page when the layout changes', async () => {
  const app = await openNotes(WIDE_TABLET_WINDOW);

  await setWindowSize(SPLIT_SCREEN_WINDOW);

  expect(app.editorPage.getMessages('openDocument')).toHaveLength(1);
});

describe("the platform's back navigation", () => {
  const goBack = () =>
    Platform.OS === 'android' ? pressSystemBack() : pressButton('Back');

  it('returns from the editor to the Library', async () => {
    await openNotes();

    await goBack();

    expect(isLibraryShown()).toBe(true);
  });

  it('closes Find before it leaves the editor', async () => {
    await openNotes();
    await selectMenuItem('More', 'Find and Replace');

    await goBack();

    expect(screen.queryByLabelText('Find')).toBeNull();
    expect(isLibraryShown()).toBe(false);
  });
});
