import {screen} from '@testing-library/react-native';
import {allowWarnings} from '../support/console_output';
import {injectSqlFailures} from '../support/fault_injection';
import {advanceTime, performAction, pressButton} from '../support/interactions';
import {renderApp} from '../support/render_app';

const CHAPTERS = '# Book\n\n## One\n\ntext\n\n## Two\n\ntext';

async function openDashboard(text, {files, editorState, ...options} = {}) {
  const app = await renderApp({files: {'Road.md': text, ...files}, ...options});
  await app.openSheet('Road');
  await performAction(() =>
    app.editorPage.sendDocumentMessage('editorStateChanged', editorState),
  );
  await pressButton('Dashboard');
  return app;
}

function getSelectedHeading() {
  return screen.getByRole('button', {selected: true});
}

describe('the counts', () => {
  it('leave out markup', async () => {
    await openDashboard('# Go\n\nIt **was** late. We left.');

    expect(screen.getByLabelText('Words: 6')).toBeOnTheScreen();
    expect(screen.getByLabelText('Characters: 23')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sentences: 3')).toBeOnTheScreen();
  });

  it('follow text that is not saved yet', async () => {
    const app = await openDashboard('one');

    await app.typeText(' two');

    expect(app.libraryFiles.getFileText('Road.md')).toBe('one');
    expect(screen.getByLabelText('Words: 2')).toBeOnTheScreen();
  });

  it.each([
    [230, '1 min'],
    [231, '2 min'],
    [14000, '1 h 1 min'],
  ])('give %i words a reading time of %s', async (wordCount, time) => {
    await openDashboard('word '.repeat(wordCount));

    expect(screen.getByLabelText(`Reading: ${time}`)).toBeOnTheScreen();
  });

  it('include those of a backward selection', async () => {
    await openDashboard('one two three', {
      editorState: {cursorOffset: 13, selectionEnd: 4},
    });

    expect(
      screen.getByText('2 words · 9 characters · 1 sentence'),
    ).toBeOnTheScreen();
  });
});

describe('the outline', () => {
  it('scrolls the editor to a heading and closes', async () => {
    const app = await openDashboard(CHAPTERS);

    await pressButton('Two');

    expect(app.editorPage.getLastMessage('revealRange')).toMatchObject({
      from: 22,
      alignment: 'start',
    });
    expect(screen.queryByText('Outline')).toBeNull();
  });

  it('marks the section of the cursor', async () => {
    await openDashboard(CHAPTERS, {
      editorState: {cursorOffset: 17, selectionEnd: 17},
    });

    expect(getSelectedHeading()).toHaveTextContent('One');
  });

  it('marks the visible section when the cursor is scrolled away', async () => {
    await openDashboard(CHAPTERS, {editorState: {scrollAnchor: 22}});

    expect(getSelectedHeading()).toHaveTextContent('Two');
  });

  describe('of a novel', () => {
    const text = Array.from(
      {length: 500},
      (_element, index) => `# C${index + 100}\n`,
    ).join('');

    it('starts around the current section', async () => {
      await openDashboard(text, {editorState: {scrollAnchor: 2100}});

      expect(getSelectedHeading()).toHaveTextContent('C400');
      expect(screen.queryByText('C100')).toBeNull();
    });

    it('renders only the first rows of all its headings', async () => {
      await openDashboard(text);

      await pressButton('Show all 500 headings');

      expect(screen.getByText('C108')).toBeOnTheScreen();
      expect(screen.queryByText('C599')).toBeNull();
    });
  });
});

it('filters the Library by a tapped tag', async () => {
  await openDashboard('#draft');

  await pressButton('#draft');

  expect(
    screen.getByRole('button', {name: 'Showing #draft'}),
  ).toBeOnTheScreen();
});

describe('the links', () => {
  it('list each other sheet once', async () => {
    await openDashboard('[[Map]] [m](Map.md) [[#Top]] [w](https://a.example)', {
      files: {'Map.md': ''},
    });

    expect(
      screen.getAllByRole('button', {name: /^(Open|Create sheet) /}),
    ).toHaveLength(1);
  });

  it('open their sheet', async () => {
    const app = await openDashboard('[[Map]]', {files: {'Map.md': 'north'}});

    await pressButton('Open Map');

    expect(app.editorPage.getText()).toBe('north');
  });

  it('create a missing sheet', async () => {
    const app = await openDashboard('[[Log]]');

    await pressButton('Create sheet Log');

    expect(app.libraryFiles.getFileText('Log.md')).toBe('');
  });
});

describe('the backlinks', () => {
  it('open the linking sheet at its link', async () => {
    const app = await openDashboard('', {files: {'Plan.md': '[[x]] [[Road]]'}});

    await pressButton('Backlink from Plan');

    expect(app.editorPage.getText()).toBe('[[x]] [[Road]]');
    expect(app.editorPage.getLastMessage('revealRange')).toMatchObject({
      from: 8,
      to: 12,
    });
  });

  it.each([
    ['a whole word', 'broad roads and [[road]]', 'broad roads and '],
    ['part of a word without one', 'two [[road]]s', 'two '],
  ])(
    'highlight the label as %s',
    async (_description, text, expectedPrefix) => {
      await openDashboard('', {files: {'Plan.md': text}});

      const [prefix, highlight] = screen.getByText(text.replace(/[[\]]/g, ''))
        .props.children;

      expect([prefix, highlight.props.children]).toEqual([
        expectedPrefix,
        'road',
      ]);
    },
  );

  it('gain a link that another device adds', async () => {
    const app = await openDashboard('');

    app.libraryFiles.setFile('Plan.md', '[r](Road.md)');
    await performAction(app.libraryFiles.emitChange);
    await advanceTime(3000);

    expect(screen.getByLabelText('Backlink from Plan')).toBeOnTheScreen();
  });

  it('can be looked up again after a failure', async () => {
    allowWarnings();
    const failure = {pattern: /SELECT[^;]+backlinks/};
    await openDashboard('', {
      files: {'Plan.md': 'See [[Road]]'},
      prepareServices: services => injectSqlFailures(services, failure),
    });
    failure.pattern = null;

    await pressButton('Try Again');

    expect(screen.getByLabelText('Backlink from Plan')).toBeOnTheScreen();
  });
});

it('explains each empty section', async () => {
  await openDashboard('');

  expect(screen.getAllByText(/^No /).map(({props}) => props.children)).toEqual([
    'No headings yet. Start a line with # and a space.',
    'No tags yet. Type one anywhere, like #draft.',
    'No links yet. Type [[ to link to another sheet.',
    'No sheet links here yet.',
  ]);
});
