import {act, screen} from '@testing-library/react-native';
import {allowWarnings} from '../../support/console_output';
import {renderWithSheet} from '../../support/failures';
import {
  delayFileCalls,
  failFileCalls,
  restoreFileCalls,
} from '../../support/fault_injection';
import {
  advanceTime,
  performAction,
  pressButton,
  setAppState,
  TABLET_WINDOW,
} from '../../support/interactions';
import {changeAppStateWithoutTimers} from '../../support/paused_timers';

const TWO_SHEETS = {'Plan.md': 'one', 'Notes.md': 'notes'};

describe('timing', () => {
  it('writes 1 s after the last keystroke, and no sooner', async () => {
    const app = await renderWithSheet();
    await app.typeText('!');

    await advanceTime(700);
    expect(app.getFileText()).toBe('one');
    await advanceTime(100);
    expect(app.getFileText()).toBe('one!');
  });

  it('writes within 5 s under continuous typing', async () => {
    const app = await renderWithSheet();

    for (let keystroke = 0; keystroke < 10; keystroke++) {
      await app.typeText('a');
      await advanceTime(300);
    }

    expect(app.getFileText()).toMatch(/^onea+$/);
  });

  it('writes on backgrounding while timers are paused', async () => {
    const app = await renderWithSheet();
    await app.typeText('!');

    await changeAppStateWithoutTimers('background');

    expect(app.getFileText()).toBe('one!');
  });

  it('shows Saving until the write has finished', async () => {
    const app = await renderWithSheet();
    delayFileCalls(app, 'replaceFile', 2000);

    await app.typeAndWaitForAutosave('!');
    expect(screen.getByText(/Saving$/)).toBeOnTheScreen();
    await advanceTime(2000);
    expect(screen.getByText(/Saved$/)).toBeOnTheScreen();
  });

  it('also writes what is typed during a write', async () => {
    const app = await renderWithSheet();
    delayFileCalls(app, 'replaceFile', 2000);
    await app.typeAndWaitForAutosave('!');

    await app.typeText('?');
    await advanceTime(5000);

    expect(app.getFileText()).toBe('one!?');
  });
});

describe('content', () => {
  it('leaves 2 bytes after a longer text is replaced by "hi"', async () => {
    const app = await renderWithSheet({files: {'Plan.md': ''}});
    await app.typeAndWaitForAutosave('long sentence');

    await performAction(() =>
      app.editorPage.editText({from: 0, to: 13, insert: 'hi'}),
    );
    await advanceTime(1000);

    expect(app.libraryFiles.getFileBytes('Plan.md')).toEqual(
      Uint8Array.of(0x68, 0x69),
    );
  });

  it('saves to the edited sheet only when another opens during slow writes', async () => {
    const app = await renderWithSheet({files: TWO_SHEETS});
    delayFileCalls(app, 'replaceFile', 3000);

    await app.typeText('!');
    await pressButton('Back');
    await app.openSheet('Notes');
    await advanceTime(5000);

    expect(app.getFileText()).toBe('one!');
    expect(app.getFileText('Notes.md')).toBe('notes');
    expect(app.editorPage.getText()).toBe('notes');
  });

  it('never writes a sheet that is only viewed', async () => {
    const app = await renderWithSheet({
      files: {'Plan.md': "* a\n+ b\n\n__c__\n\n[r]: u 't'"},
      windowSize: TABLET_WINDOW,
    });

    for (const commandId of ['showRaw', 'showDual', 'showFormatted']) {
      await app.runShortcut(commandId);
    }
    await advanceTime(6000);
    await setAppState('background');

    expect(app.countWrites()).toBe(0);
  });
});

describe('a revision gap', () => {
  async function typeWithLostMessage({editorPage}) {
    await act(async () => {
      editorPage.appendText(' lost', {isDelivered: false});
      editorPage.appendText(' found');
    });
  }

  it('saves the whole text of the page', async () => {
    const app = await renderWithSheet();

    await typeWithLostMessage(app);
    await advanceTime(1000);

    expect(app.getFileText()).toBe('one lost found');
  });

  it('keeps the whole text while the file is unreadable', async () => {
    allowWarnings();
    const app = await renderWithSheet();
    failFileCalls(app, 'readFile');

    await typeWithLostMessage(app);
    await advanceTime(1000);
    restoreFileCalls(app);
    await app.killAndRelaunchApp();

    expect(app.getFileText()).toBe('one lost found');
  });
});

describe('slow and failed I/O', () => {
  it('shows a spinner during a slow read', async () => {
    const app = await renderWithSheet({sheetName: null});
    delayFileCalls(app, 'readFile', 3000);

    await app.openSheet('Plan');
    await advanceTime(500);
    expect(screen.getByLabelText('Opening…')).toBeOnTheScreen();
    await advanceTime(3000);
    expect(screen.queryByLabelText('Opening…')).toBeNull();
    expect(app.editorPage.getText()).toBe('one');
  });

  it('says that a write failed', async () => {
    allowWarnings();
    const app = await renderWithSheet();
    failFileCalls(app, 'replaceFile');

    await app.typeAndWaitForAutosave('!');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save");
  });

  it('retries a failed write without another keystroke', async () => {
    allowWarnings();
    const app = await renderWithSheet();
    failFileCalls(app, 'replaceFile');
    await app.typeAndWaitForAutosave('!');

    restoreFileCalls(app);
    await advanceTime(5000);

    expect(app.getFileText()).toBe('one!');
    expect(screen.queryByText("Couldn't save")).toBeNull();
  });

  it('never treats an unreadable file as empty', async () => {
    allowWarnings();
    const app = await renderWithSheet();
    failFileCalls(app, 'readFile');

    await advanceTime(5000);

    expect(screen.getByText("Couldn't read this sheet")).toBeOnTheScreen();
    expect(app.editorPage.getText()).toBe('one');
  });
});
