import {fireEvent, screen} from '@testing-library/react-native';
import {Platform, RefreshControl} from 'react-native';
import {allowWarnings} from '../support/console_output';
import {
  advanceTime,
  enterText,
  performAction,
  pressButton,
  pressSystemBack,
  selectMenuItem,
  setAppState,
  WIDE_TABLET_WINDOW,
} from '../support/interactions';
import {
  listSheetNames,
  openCollections,
  selectCollection,
} from '../support/library_pane';
import {renderApp} from '../support/render_app';

const NESTED_FILES = {
  'Ideas.md': '#idea',
  'Novel/Outline.md': '#novel',
  'Novel/Part One/Ferry.md': '#novel/draft',
};

function countListings({libraryFiles}) {
  return libraryFiles.calls.filter(call => call.method === 'listDirectory')
    .length;
}

describe('a card', () => {
  it('shows the excerpt, the word count and the tags', async () => {
    await renderApp({
      files: {'Road.md': '---\ntags: [draft]\n---\nThe *ferry*'},
    });

    expect(screen.getByText('The ferry')).toBeOnTheScreen();
    expect(screen.getByText(/ · 2 words · #draft$/)).toBeOnTheScreen();
  });

  it('shows the text of the last save after going back', async () => {
    const app = await renderApp({files: {'Road.md': 'one'}});
    await app.openSheet('Road');
    await app.typeText(' two');

    await pressButton('Back');

    expect(screen.getByText('one two')).toBeOnTheScreen();
  });

  it.each([
    [
      "Read-only: this file isn't plain UTF-8 text.",
      files => files.setFile('a.md', Uint8Array.of(0x6e, 0xef, 0x76)),
    ],
    [
      'Not downloaded. Tap to download.',
      files => files.setPlaceholder('a.md', 'text'),
    ],
    [
      'Too large to open: 10.5 MB. The limit is 10 MB.',
      files => files.setFile('a.md', new Uint8Array(10500000)),
    ],
    [
      'A conflicting copy from sync. Tap to compare.',
      files => {
        files.setFile('a.md', 'one');
        files.setFile('a.sync-conflict-20270102-030405-AAAAAAA.md', 'two');
      },
    ],
  ])('says %j', async (expectedText, prepareFiles) => {
    await renderApp({
      prepareServices: ({libraryFiles}) => prepareFiles(libraryFiles),
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers its menu as screen reader actions', async () => {
    await renderApp({files: {'Road.md': ''}});

    await performAction(() =>
      fireEvent(screen.getByLabelText('Road'), 'accessibilityAction', {
        nativeEvent: {actionName: 'Pin'},
      }),
    );

    expect(screen.getByRole('heading', {name: 'Pinned'})).toBeOnTheScreen();
  });
});

describe('the order', () => {
  function prepareServices({libraryFiles}) {
    const setDates = (path, modifiedAt, createdAt) =>
      Object.assign(libraryFiles.setFile(path, ''), {modifiedAt, createdAt});
    setDates('Part 10.md', 3000, 1000);
    setDates('part 2.md', 2000, 2000);
    setDates('Part 3.md', 1000, 3000);
  }

  it.each([
    ['Date Modified', ['Part 10', 'part 2', 'Part 3']],
    ['Name', ['part 2', 'Part 3', 'Part 10']],
    ['Date Created', ['Part 3', 'part 2', 'Part 10']],
  ])('can be %s, also after a relaunch', async (label, expectedNames) => {
    const app = await renderApp({prepareServices});

    await selectMenuItem('Sort', label);
    await app.relaunchApp();

    expect(listSheetNames()).toEqual(expectedNames);
  });

  it('puts a pinned sheet first, also after a relaunch', async () => {
    const app = await renderApp({prepareServices});

    await selectMenuItem('Part 3', 'Pin');
    await app.relaunchApp();

    expect(listSheetNames()).toEqual(['Part 3', 'Part 10', 'part 2']);
  });
});

describe('a collection', () => {
  it('lists a group with its subgroups', async () => {
    await renderApp({files: NESTED_FILES});

    await pressButton('Novel');

    expect(listSheetNames().sort()).toEqual(['Ferry', 'Outline']);
  });

  it('has chips for its own subgroups and tags', async () => {
    await renderApp({files: NESTED_FILES});

    await pressButton('Novel');

    expect(screen.getByRole('button', {name: 'Part One'})).toBeOnTheScreen();
    expect(screen.getByLabelText('#novel')).toBeOnTheScreen();
    expect(screen.queryByLabelText('#idea')).toBeNull();
  });

  it('receives new sheets', async () => {
    const app = await renderApp({files: NESTED_FILES});
    await pressButton('Novel');

    await pressButton('New sheet');
    await enterText('Name', 'Cast');
    await pressButton('Create');

    expect(app.libraryFiles.listFilePaths()).toContain('Novel/Cast.md');
  });

  it('goes up one level', async () => {
    await renderApp({files: NESTED_FILES});
    await pressButton('Novel');
    await pressButton('Part One');

    await (Platform.OS === 'android'
      ? pressSystemBack()
      : pressButton('Up one level'));

    expect(screen.getByLabelText('Showing Novel')).toBeOnTheScreen();
  });

  it('stays selected when its group is renamed', async () => {
    await renderApp({files: NESTED_FILES});
    await pressButton('Novel');

    await selectMenuItem('Group actions', 'Rename');
    await enterText('Name', 'Book');
    await pressButton('Rename');

    expect(screen.getByLabelText('Showing Book')).toBeOnTheScreen();
  });

  it('falls back to All Sheets when its group is gone', async () => {
    const app = await renderApp({files: NESTED_FILES});
    await pressButton('Novel');

    app.libraryFiles.removeItem('Novel');
    await advanceTime(10000);

    expect(screen.getByLabelText('Showing All Sheets')).toBeOnTheScreen();
  });

  it('says how to pin when nothing is pinned', async () => {
    await renderApp({files: NESTED_FILES});
    await openCollections();

    await selectCollection('Pinned, 0 sheets');

    expect(screen.getByText('No pinned sheets')).toBeOnTheScreen();
  });
});

describe('the tree column of a wide tablet', () => {
  it('filters the list', async () => {
    await renderApp({files: NESTED_FILES, windowSize: WIDE_TABLET_WINDOW});

    await pressButton('#novel/draft, 1 sheet');

    expect(listSheetNames()).toEqual(['Ferry']);
  });

  it('hides the children of a collapsed group', async () => {
    await renderApp({files: NESTED_FILES, windowSize: WIDE_TABLET_WINDOW});

    await pressButton('Collapse Novel');

    expect(screen.queryByLabelText('Part One, 1 sheet')).toBeNull();
  });
});

describe('a sheet from another device', () => {
  it.each([
    [
      'a watch event',
      async app => {
        app.libraryFiles.emitChange();
        await advanceTime(500);
      },
    ],
    [
      'a resume',
      async () => {
        await setAppState('background');
        await setAppState('active');
      },
    ],
    [
      'a pull to refresh',
      () =>
        performAction(screen.UNSAFE_getByType(RefreshControl).props.onRefresh),
    ],
    ['10 s', () => advanceTime(10000)],
  ])('appears after %s', async (_cause, triggerRescan) => {
    const app = await renderApp({files: {'Old.md': ''}});
    app.libraryFiles.setFile('New.md', 'text');

    await triggerRescan(app);

    expect(listSheetNames().sort()).toEqual(['New', 'Old']);
  });

  it('is not polled for while the editor covers the Library', async () => {
    const app = await renderApp({files: {'Old.md': ''}});
    await app.openSheet('Old');
    const listingCount = countListings(app);

    await advanceTime(30000);

    expect(countListings(app)).toBe(listingCount);
  });
});

describe('a scan', () => {
  it('shows its progress above a usable list', async () => {
    const paths = Array.from({length: 30}, (_element, index) => `${index}.md`);
    await renderApp({
      files: Object.fromEntries(paths.map(path => [path, 'text'])),
      prepareServices: ({libraryFiles}) =>
        libraryFiles.setInterceptor(
          ({path}) => path === '0.md' && new Promise(() => {}),
        ),
    });

    await advanceTime(1000);

    expect(screen.getByText('Reading sheets: 29 of 30')).toBeOnTheScreen();
    expect(listSheetNames()).toContain('29');
  });

  it('shows no sheet count or hint before the first listing ends', async () => {
    await renderApp({
      files: NESTED_FILES,
      windowSize: WIDE_TABLET_WINDOW,
      prepareServices: ({libraryFiles}) =>
        libraryFiles.setInterceptor(
          ({method}) => method === 'listDirectory' && new Promise(() => {}),
        ),
    });

    expect(
      screen.getByRole('button', {name: 'All Sheets'}),
    ).not.toHaveTextContent(/0/);
    expect(screen.queryByText('Subfolders appear here as groups.')).toBeNull();
  });

  it('can be tried again after it failed', async () => {
    allowWarnings();
    const app = await renderApp({
      files: {'Ideas.md': ''},
      prepareServices: ({libraryFiles}) =>
        libraryFiles.setInterceptor(({method}) => {
          if (method === 'listDirectory') {
            throw new Error('EIO');
          }
        }),
    });
    app.libraryFiles.setInterceptor(null);

    await pressButton('Try Again');

    expect(listSheetNames()).toEqual(['Ideas']);
  });
});
