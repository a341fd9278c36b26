import {screen} from '@testing-library/react-native';
import {renderWithSheet} from '../../support/failures';
import {
  advanceTime,
  performAction,
  pressButton,
  setAppState,
} from '../../support/interactions';

const LATIN1_BYTES = Uint8Array.of(0x6e, 0x61, 0xef, 0x76, 0x65);

describe('a file that is not valid text', () => {
  it('opens read-only with a message, and is never written', async () => {
    const app = await renderWithSheet({files: {'Plan.md': LATIN1_BYTES}});

    await advanceTime(6000);
    await setAppState('background');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "This file isn't UTF-8 text",
    );
    expect(app.editorPage.isReadOnly()).toBe(true);
    expect(app.libraryFiles.getFileBytes('Plan.md')).toEqual(LATIN1_BYTES);
  });

  it('names null characters as the cause', async () => {
    await renderWithSheet({files: {'Plan.md': 'a\0b'}});

    expect(screen.getByRole('alert')).toHaveTextContent(/null characters/);
  });

  it('becomes editable once another app saves it as UTF-8', async () => {
    const app = await renderWithSheet({files: {'Plan.md': LATIN1_BYTES}});

    app.libraryFiles.setFile('Plan.md', 'naïve');
    await advanceTime(5000);

    expect(app.editorPage.getText()).toBe('naïve');
    expect(app.editorPage.isReadOnly()).toBe(false);
  });

  it('offers to save unsaved text as a copy', async () => {
    const app = await renderWithSheet();
    app.libraryFiles.setFile('Plan.md', LATIN1_BYTES);
    await app.typeAndWaitForAutosave('!');

    await pressButton('Save My Text as a Copy');

    expect(app.getFileText('Plan (unsaved).md')).toBe('one!');
    expect(app.libraryFiles.getFileBytes('Plan.md')).toEqual(LATIN1_BYTES);
  });
});

describe('encodings', () => {
  it('hides a BOM from the editor and writes it once', async () => {
    const app = await renderWithSheet({files: {'Plan.md': '\uFEFF# Hi'}});

    await app.typeAndWaitForAutosave('!');

    expect(app.editorPage.getText()).toBe('# Hi!');
    expect(app.getFileText()).toBe('\uFEFF# Hi!');
  });

  it('keeps UTF-16', async () => {
    const app = await renderWithSheet({
      files: {'Plan.md': Uint8Array.of(0xff, 0xfe, 0x48, 0, 0x69, 0)},
    });

    await app.typeAndWaitForAutosave('!');

    expect(app.libraryFiles.getFileBytes('Plan.md')).toEqual(
      Uint8Array.of(0xff, 0xfe, 0x48, 0, 0x69, 0, 0x21, 0),
    );
  });

  it('changes one byte of a file with mixed line endings', async () => {
    const app = await renderWithSheet({
      files: {'Plan.md': '# T\n\nx\r\ny\r\n'},
    });

    await performAction(() =>
      app.editorPage.editText({from: 7, to: 8, insert: 'z'}),
    );
    await advanceTime(1000);

    expect(app.getFileText()).toBe('# T\n\nx\r\nz\r\n');
  });
});

describe('names', () => {
  it.each([
    ['NOTES.MD', 'NOTES'],
    ['draft.markdown', 'draft'],
    ['Cafe\u0301.md', 'Cafe\u0301'],
  ])('saves %s under its name on disk', async (path, sheetName) => {
    const app = await renderWithSheet({files: {[path]: 'one'}, sheetName});

    await app.typeAndWaitForAutosave('!');

    expect(app.libraryFiles.listFilePaths()).toEqual([path]);
    expect(app.getFileText(path)).toBe('one!');
  });
});

describe('the size limit', () => {
  it('gives the size and the limit instead of opening a larger file', async () => {
    const app = await renderWithSheet({
      files: {'Plan.md': new Uint8Array(10500000).fill(0x61)},
    });

    expect(
      screen.getByText('It is 10.5 MB, and the limit is 10 MB.'),
    ).toBeOnTheScreen();
    expect(app.editorPage.getText()).toBeNull();
  });

  it('keeps text that exceeds the limit without writing it', async () => {
    const app = await renderWithSheet();

    await app.typeAndWaitForAutosave('a'.repeat(10000000));

    expect(screen.getByText('This sheet is too large')).toBeOnTheScreen();
    expect(app.getFileText()).toBe('one');
    expect(
      await app.queryDatabase(
        'SELECT length(text) AS size FROM pending_writes',
      ),
    ).toEqual([{size: 10000003}]);
  });
});
