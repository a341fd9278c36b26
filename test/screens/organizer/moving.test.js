import {screen} from '@testing-library/react-native';
import {allowWarnings} from '../../support/console_output';
import {delayFileCalls, failFileCalls} from '../../support/fault_injection';
import {
  advanceTime,
  enterText,
  pressButton,
  selectMenuItem,
} from '../../support/interactions';
import {
  getAlertText,
  getLastToast,
  moveItem,
  readLibrary,
} from '../../support/organizing';
import {renderApp} from '../../support/render_app';

describe('moving a sheet', () => {
  it('puts it in the chosen group', async () => {
    const app = await renderApp({files: {'N.md': 'n', 'a/b/M.md': ''}});

    await moveItem('N', 'a › b');

    expect(readLibrary(app)).toEqual({'a/b/N.md': 'n', 'a/b/M.md': ''});
    expect(getLastToast(app)).toBe('Moved to a › b');
  });

  it('needs a group other than its own', async () => {
    await renderApp({files: {'N.md': ''}});

    await selectMenuItem('N', 'Move');

    expect(screen.getByRole('button', {name: 'Move'})).toBeDisabled();
  });

  it('can create the group from the Move screen', async () => {
    const app = await renderApp({files: {'N.md': ''}});
    await selectMenuItem('N', 'Move');
    await pressButton('New group');
    await enterText('Name', 'Drafts');
    await pressButton('Create');

    await pressButton('Move');

    expect(readLibrary(app)).toEqual({'Drafts/N.md': ''});
  });

  it('refuses a group that has a sheet of that name', async () => {
    const files = {'a/N.md': 'a', 'b/n.markdown': 'b'};
    const app = await renderApp({files});

    await moveItem('N', 'b');

    expect(getAlertText()).toBe('A sheet with this name exists');
    expect(readLibrary(app)).toEqual(files);
  });

  it('moves nothing when cancelled while the group is being checked', async () => {
    const files = {'N.md': 'n', 'a/M.md': ''};
    const app = await renderApp({files});
    delayFileCalls(app, 'listDirectory', 2000);
    await moveItem('N', 'a');
    app.libraryFiles.setInterceptor(null);

    await pressButton('Cancel');
    await advanceTime(3000);

    expect(readLibrary(app)).toEqual(files);
  });

  it('keeps its own relative links working, without asking', async () => {
    const app = await renderApp({
      files: {'a/N.md': '[m](M.md) [f](f.pdf)', 'a/M.md': ''},
    });

    await moveItem('N', 'Writing');

    expect(app.libraryFiles.getFileText('N.md')).toBe(
      '[m](a/M.md) [f](a/f.pdf)',
    );
  });

  it('offers to update only the links that would break', async () => {
    const app = await renderApp({
      files: {'a/N.md': '', 'a/M.md': '[[N]] [n](N.md)'},
    });
    await moveItem('N', 'Writing');

    await app.answerDialog('Update Links');

    expect(app.libraryFiles.getFileText('a/M.md')).toBe('[[N]] [n](../N.md)');
  });
});

describe('the images of a moved sheet', () => {
  const sharedFiles = {
    'a/M.md': '![](assets/p.png)',
    'a/assets/p.png': 'original',
  };

  it('are copied beside it without overwriting another', async () => {
    const otherFiles = {...sharedFiles, 'b/assets/p.png': 'other'};
    const app = await renderApp({
      files: {...otherFiles, 'a/N.md': '![](assets/p.png)'},
    });

    await moveItem('N', 'b');

    expect(readLibrary(app)).toEqual({
      ...otherFiles,
      'b/N.md': '![](assets/p-2.png)',
      'b/assets/p-2.png': 'original',
    });
  });

  it.each([
    ['has none', {'b/X.md': ''}],
    ['has an identical one', {'b/assets/p.png': 'original'}],
  ])(
    'keep their source when the group %s',
    async (_description, groupFiles) => {
      const otherFiles = {...sharedFiles, ...groupFiles};
      const text = '<img src="assets/p.png" width="80">';
      const app = await renderApp({files: {...otherFiles, 'a/N.md': text}});

      await moveItem('N', 'b');

      expect(readLibrary(app)).toEqual({
        ...otherFiles,
        'b/N.md': text,
        'b/assets/p.png': 'original',
      });
    },
  );

  it.each([
    ['![](img/q.png)', '![](../a/img/q.png)'],
    ['![[p.png]]', '![[../a/assets/p.png]]'],
    ['![[q.png]]', '![[q.png]]'],
  ])('written as %s become %s', async (text, expectedText) => {
    const app = await renderApp({
      files: {
        ...sharedFiles,
        'a/img/q.png': 'q',
        'b/assets/p.png': 'other',
        'a/N.md': text,
      },
    });

    await moveItem('N', 'b');

    expect(app.libraryFiles.getFileText('b/N.md')).toBe(expectedText);
  });

  it('keep the sheet where it is when one cannot be copied', async () => {
    allowWarnings();
    const files = {...sharedFiles, 'b/X.md': ''};
    const app = await renderApp({files});
    failFileCalls(app, 'createFile');

    await moveItem('M', 'b');

    expect(getLastToast(app)).toMatch(/^Couldn't move “M”/);
    expect(readLibrary(app)).toEqual(files);
  });
});

describe('moving a group', () => {
  it('keeps the references inside it and out of it working', async () => {
    const app = await renderApp({
      files: {
        'a/N.md': '![](assets/p.png) [x](../b/X.md)',
        'a/assets/p.png': 'p',
        'b/X.md': '',
      },
    });
    await pressButton('a');

    await moveItem('Group actions', 'b');

    expect(readLibrary(app)).toEqual({
      'b/a/N.md': '![](assets/p.png) [x](../X.md)',
      'b/a/assets/p.png': 'p',
      'b/X.md': '',
    });
  });

  it('offers neither itself nor its subgroups', async () => {
    await renderApp({files: {'a/inner/N.md': '', 'b/X.md': ''}});
    await pressButton('a');

    await selectMenuItem('Group actions', 'Move');

    expect(
      screen.getAllByRole('radio').map(({props}) => props.accessibilityLabel),
    ).toEqual(['Writing', 'b']);
  });

  it('refuses to pass the depth limit', async () => {
    await renderApp({files: {[`${'a/'.repeat(32)}N.md`]: '', 'b/X.md': ''}});
    await pressButton('a');

    await moveItem('Group actions', 'b');

    expect(getAlertText()).toBe("Groups can't be more than 32 levels deep");
  });
});
