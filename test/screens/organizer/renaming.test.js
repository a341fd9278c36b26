import {screen} from '@testing-library/react-native';
import {allowWarnings} from '../../support/console_output';
import {failFileCalls} from '../../support/fault_injection';
import {advanceTime, pressButton} from '../../support/interactions';
import {
  getAlertText,
  getLastToast,
  readLibrary,
  renameItem,
  setGoal,
} from '../../support/organizing';
import {renderApp} from '../../support/render_app';

const LINKED_FILES = {
  'Old.md': '',
  'A.md': '[[Old]] [o](Old.md)',
  'B.md': '[[old]]',
};

describe('renaming a sheet', () => {
  it.each([
    ['Dog.md', 'Dog', 'Wolf', 'Wolf.md'],
    ['Dog.md', 'Dog', 'dog', 'dog.md'],
    ['NOTES.MD', 'NOTES', 'Log', 'Log.MD'],
    ['draft.markdown', 'draft', 'final.md', 'final.markdown'],
    ['Cafe\u0301.md', 'Cafe\u0301', 'Bar', 'Bar.md'],
  ])(
    'turns %s (%s), given "%s", into %s',
    async (path, name, text, newPath) => {
      const app = await renderApp({files: {[path]: 'text'}});

      await renameItem(name, text);

      expect(readLibrary(app)).toEqual({[newPath]: 'text'});
    },
  );

  it('refuses the name of another sheet', async () => {
    const files = {'Cat.md': 'cat', 'Dog.md': 'dog'};
    const app = await renderApp({files});

    await renameItem('Dog', 'cat');

    expect(getAlertText()).toBe('A sheet with this name exists');
    expect(readLibrary(app)).toEqual(files);
  });

  it('keeps its tab and its unsaved text', async () => {
    const app = await renderApp({files: {'Old.md': 'one'}});
    await app.openSheet('Old');
    await app.typeText(' two');

    await renameItem('More', 'New');
    await app.typeText(' three');
    await advanceTime(1000);

    expect(readLibrary(app)).toEqual({'New.md': 'one two three'});
  });

  it('keeps its goal', async () => {
    const app = await renderApp({files: {'Old.md': 'one'}});
    await app.openSheet('Old');
    await pressButton('Dashboard');
    await setGoal({target: '10'});
    await pressButton('Done');

    await renameItem('More', 'New');
    await pressButton('Dashboard');

    expect(screen.getByText('1 of 10 words')).toBeOnTheScreen();
  });

  it('changes no link when the rename fails', async () => {
    allowWarnings();
    const app = await renderApp({files: LINKED_FILES});
    failFileCalls(app, 'moveItem');
    await renameItem('Old', 'New');

    await app.answerDialog('Update Links');

    expect(getLastToast(app)).toMatch(/^Couldn't rename “Old”/);
    expect(readLibrary(app)).toEqual(LINKED_FILES);
  });

  it('shows Welcome when access to the directory is lost', async () => {
    const app = await renderApp({files: LINKED_FILES});
    await renameItem('Old', 'New');
    app.libraryFiles.setAccessible(false);

    await app.answerDialog('Update Links');

    expect(
      screen.getByText("Can't open this folder — choose again"),
    ).toBeOnTheScreen();
  });
});

describe('the links to a renamed sheet', () => {
  it('are counted in the offer', async () => {
    const app = await renderApp({files: LINKED_FILES});

    await renameItem('Old', 'New');

    expect(app.dialogs.getOpenDialog().title).toBe(
      'Update 3 links in 2 sheets?',
    );
  });

  it.each([
    [
      'Update Links',
      {'New.md': '', 'A.md': '[[New]] [o](New.md)', 'B.md': '[[New]]'},
    ],
    [
      "Don't Update",
      {'New.md': '', 'A.md': '[[Old]] [o](Old.md)', 'B.md': '[[old]]'},
    ],
    ['Cancel', LINKED_FILES],
  ])('follow the answer "%s"', async (answer, expectedFiles) => {
    const app = await renderApp({files: LINKED_FILES});
    await renameItem('Old', 'New');

    await app.answerDialog(answer);

    expect(readLibrary(app)).toEqual(expectedFiles);
  });

  it.each([
    [
      'only outside code',
      {'Old.md': '[[old#H|x]] [[Older]] `[[Old]]`'},
      'New.md',
      '[[New#H|x]] [[Older]] `[[Old]]`',
    ],
    [
      'with a path where the new name is ambiguous',
      {'a/Old.md': '', 'b/New.md': '', 'b/X.md': 'See [[Old]]'},
      'b/X.md',
      'See [[a/New]]',
    ],
    [
      'so that the new name captures no other link',
      {'b/Old.md': '', 'a/New.md': '', 'b/X.md': '[[New]]'},
      'b/X.md',
      '[[a/New]]',
    ],
  ])('change %s', async (_description, files, path, expectedText) => {
    const app = await renderApp({files});
    await renameItem('Old', 'New');

    await app.answerDialog('Update Links');

    expect(app.libraryFiles.getFileText(path)).toBe(expectedText);
  });

  it('change when percent-encoded in another normalization form', async () => {
    const app = await renderApp({
      files: {'Le cafe\u0301.md': '', 'A.md': '[c](Le%20caf%C3%A9.md)'},
    });
    await renameItem('Le cafe\u0301', 'Bar');

    await app.answerDialog('Update Links');

    expect(app.libraryFiles.getFileText('A.md')).toBe('[c](Bar.md)');
  });

  it('change without touching the BOM or line endings', async () => {
    const app = await renderApp({
      files: {'Old.md': '', 'A.md': '\ufeffa\r\n[[Old]]\nb\r\n'},
    });
    await renameItem('Old', 'Newer');

    await app.answerDialog('Update Links');

    expect(Buffer.from(app.libraryFiles.getFileBytes('A.md')).toString()).toBe(
      '\ufeffa\r\n[[Newer]]\nb\r\n',
    );
  });

  it('change in files that the index has not seen', async () => {
    const app = await renderApp({files: {'Old.md': '', 'A.md': 'no link'}});
    app.libraryFiles.setFile('A.md', '[[Old]]');
    app.libraryFiles.setFile('new/B.md', '[[Old]]');
    await renameItem('Old', 'New');

    await app.answerDialog('Update Links');

    expect(readLibrary(app)).toEqual({
      'New.md': '',
      'A.md': '[[New]]',
      'new/B.md': '[[New]]',
    });
  });

  it('change in unsaved text in the editor', async () => {
    const app = await renderApp({files: {'Old.md': ''}});
    await app.openSheet('Old');
    await app.typeText('[[Old]]');
    await renameItem('More', 'New');

    await app.answerDialog('Update Links');

    expect(app.editorPage.getText()).toBe('[[New]]');
  });

  it('are reported in a read-only sheet', async () => {
    allowWarnings();
    const bytes = Uint8Array.from(Buffer.from('na\xefve [[Old]]', 'latin1'));
    const app = await renderApp({files: {...LINKED_FILES, 'C.md': bytes}});
    await renameItem('Old', 'New');

    await app.answerDialog('Update Links');

    expect(app.dialogs.getOpenDialog().message).toBe('Not updated:\n• C');
    expect(app.libraryFiles.getFileBytes('C.md')).toEqual(bytes);
  });

  it('are reported as unchecked in a sheet that cannot be read', async () => {
    const app = await renderApp({files: {'Old.md': ''}});
    app.libraryFiles.setFile('C.md', '[[Old]]');
    failFileCalls(app, 'readFile', 'C.md');

    await renameItem('Old', 'New');

    expect(app.dialogs.getOpenDialog().message).toBe(
      "Couldn't be read, so not checked:\n• C",
    );
  });

  it('change on Try Again after a failed write', async () => {
    allowWarnings();
    const app = await renderApp({files: LINKED_FILES});
    failFileCalls(app, 'replaceFile', 'B.md');
    await renameItem('Old', 'New');
    await app.answerDialog('Update Links');
    app.libraryFiles.setInterceptor(null);

    await app.answerDialog('Try Again');

    expect(app.libraryFiles.getFileText('B.md')).toBe('[[New]]');
  });
});
