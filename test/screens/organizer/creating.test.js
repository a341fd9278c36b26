import {screen} from '@testing-library/react-native';
import {allowWarnings} from '../../support/console_output';
import {delayFileCalls, failFileCalls} from '../../support/fault_injection';
import {
  advanceTime,
  enterText,
  performAction,
  pressButton,
  selectMenuItem,
} from '../../support/interactions';
import {listSheetNames} from '../../support/library_pane';
import {
  getAlertText,
  getLastToast,
  readLibrary,
} from '../../support/organizing';
import {renderApp} from '../../support/render_app';

const FILES = {
  'NOTES.MD': 'a',
  'Cafe\u0301.markdown': 'b',
  'Novel/One.md': 'c',
};

async function createItem(buttonName, name) {
  await pressButton(buttonName);
  await enterText('Name', name);
  await pressButton('Create');
}

describe('New sheet', () => {
  it.each([
    ['  ', 'Enter a name'],
    ['a/b', "A name can't contain “/”"],
    ['a:b', "A name can't contain “:”"],
    ['Why?', "A name can't contain “?”"],
    ['.plan', "A name can't start with a dot"],
    ['猫'.repeat(76), 'This name is too long'],
    ['notes', 'A sheet with this name exists'],
    ['Caf\u00e9', 'A sheet with this name exists'],
  ])('refuses "%s" with "%s"', async (name, message) => {
    const app = await renderApp({files: FILES});
    app.libraryFiles.forbiddenNameCharacters = '?';

    await createItem('New sheet', name);

    expect(getAlertText()).toBe(message);
    expect(readLibrary(app)).toEqual(FILES);
  });

  it('refuses the name of a sheet that is not downloaded', async () => {
    await renderApp({
      prepareServices: ({libraryFiles}) =>
        libraryFiles.setPlaceholder('Plan.md', 'text'),
    });

    await createItem('New sheet', 'Plan');

    expect(getAlertText()).toBe('A sheet with this name exists');
  });

  it('does not double a typed extension', async () => {
    const app = await renderApp();

    await createItem('New sheet', 'Plan.md');

    expect(readLibrary(app)).toEqual({'Plan.md': ''});
  });

  it('lists a sheet that was created under a tag filter', async () => {
    const app = await renderApp({files: {'One.md': '#draft'}});
    await app.openSheet('One');
    await performAction(() =>
      app.editorPage.sendMessage('tagTapped', {tagName: 'draft'}),
    );

    await createItem('New sheet', 'Two');
    await pressButton('Back');

    expect(listSheetNames()).toContain('Two');
  });

  it('creates the sheet in the selected group', async () => {
    const app = await renderApp({files: FILES});
    await pressButton('Novel');

    await createItem('New sheet', 'Two');

    expect(readLibrary(app)).toEqual({...FILES, 'Novel/Two.md': ''});
  });

  it('is not confirmed by the late result of a cancelled prompt', async () => {
    const app = await renderApp({files: FILES});
    delayFileCalls(app, 'createFile', 2000);
    await createItem('New sheet', 'First');
    await pressButton('Cancel');
    await pressButton('New sheet');
    await enterText('Name', 'Second');

    await advanceTime(3000);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Second');
  });

  it('keeps the typed name when the file cannot be created', async () => {
    allowWarnings();
    failFileCalls(await renderApp(), 'createFile');

    await createItem('New sheet', 'Plan');

    expect(getAlertText()).toMatch(/^That didn't work/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Plan');
  });
});

describe('New group', () => {
  it('appears in the Library', async () => {
    await renderApp({files: FILES});

    await createItem('New group', 'Journal');

    expect(screen.getByRole('button', {name: 'Journal'})).toBeOnTheScreen();
  });

  it.each([
    ['novel', 'A group with this name exists'],
    ['notes.md', 'A file with this name exists'],
    ['a/b', "A name can't contain “/”"],
    ['Assets', '“Assets” is where pictures are kept. Choose another name'],
  ])('refuses "%s" with "%s"', async (name, message) => {
    await renderApp({files: FILES});

    await createItem('New group', name);

    expect(getAlertText()).toBe(message);
  });
});

describe('Duplicate', () => {
  it('copies the bytes, also of a file that is not UTF-8', async () => {
    const bytes = Uint8Array.of(0x6e, 0xef, 0x0d, 0x0a);
    const app = await renderApp({files: {'Old.markdown': bytes}});

    await selectMenuItem('Old', 'Duplicate');

    expect([...app.libraryFiles.getFileBytes('Old (copy).markdown')]).toEqual([
      0x6e, 0xef, 0x0d, 0x0a,
    ]);
  });

  it('numbers a second copy and lists it', async () => {
    await renderApp({files: {'Plan.md': 'new', 'Plan (copy).md': 'old'}});

    await selectMenuItem('Plan', 'Duplicate');

    expect(
      screen.getByRole('button', {name: 'Plan (copy 2)'}),
    ).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    allowWarnings();
    const app = await renderApp({files: {'Plan.md': ''}});
    failFileCalls(app, 'createFile');

    await selectMenuItem('Plan', 'Duplicate');

    expect(getLastToast(app)).toBe(
      "Couldn't duplicate “Plan”. Check the folder and try again.",
    );
  });
});
