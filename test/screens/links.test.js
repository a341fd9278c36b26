import {screen} from '@testing-library/react-native';
import {allowWarnings} from '../support/console_output';
import {
  advanceTime,
  performAction,
  pressButton,
  TABLET_WINDOW,
} from '../support/interactions';
import {getLastToast, readLibrary} from '../support/organizing';
import {renderApp} from '../support/render_app';

const FILES = {
  'b/X.md': 'start\n\n# Intro',
  'Plan.md': 'plan\n\n# The Budget',
  'a/Map.md': 'map a #place/north',
  'b/Map.md': 'map b #place #workplace',
  'b/Roadmap.md': 'roadmap',
  'Cafe\u0301.md': 'café',
};

let app;

async function openStartSheet(options) {
  app = await renderApp({files: FILES, ...options});
  await app.openSheet('X');
}

function createWikiLink(name, heading = null) {
  return {kind: 'wiki', name, heading};
}

function createUrlLink(url) {
  return {kind: 'url', url};
}

function tapLink(link) {
  return performAction(() =>
    app.editorPage.sendDocumentMessage('linkTapped', {link}),
  );
}

async function sendRequest(type, payload) {
  let response;
  await performAction(() => {
    response = app.editorPage.sendDocumentRequest(type, payload);
  });
  return response;
}

describe('a link to a sheet', () => {
  beforeEach(() => openStartSheet());

  it.each([
    [createWikiLink('map'), 'map b #place #workplace'],
    [createWikiLink('a/Map'), 'map a #place/north'],
    [createWikiLink('Caf\u00e9'), 'café'],
    [createUrlLink('../a/Map.md'), 'map a #place/north'],
  ])('%j opens the sheet with "%s"', async (link, text) => {
    await tapLink(link);

    expect(app.editorPage.getText()).toBe(text);
  });

  it.each([
    [createWikiLink('Plan', 'The Budget'), 6],
    [createUrlLink('../Plan.md#the-budget'), 6],
    [createWikiLink('', 'Intro'), 7],
  ])('%j reveals the heading at offset %i', async (link, from) => {
    await tapLink(link);

    expect(app.editorPage.getLastMessage('revealRange')).toMatchObject({from});
    expect(app.dialogs.getOpenDialog()).toBeNull();
  });

  it('opens the sheet without a message for a block anchor', async () => {
    await tapLink(createWikiLink('Plan', '^a1b2'));

    expect(app.editorPage.getText()).toBe(FILES['Plan.md']);
    expect(getLastToast(app)).toBeUndefined();
  });

  it('says when the heading is missing', async () => {
    await tapLink(createWikiLink('Plan', 'Costs'));

    expect(getLastToast(app)).toBe('“Plan” has no heading “Costs”');
  });
});

describe('an unresolved link', () => {
  beforeEach(() => openStartSheet());

  it.each([
    [createWikiLink('Log'), 'b/Log.md'],
    [createWikiLink('A/Log'), 'a/Log.md'],
    [createWikiLink('c/d/Log'), 'c/d/Log.md'],
    [createUrlLink('../My%20log.markdown'), 'My log.markdown'],
  ])('%j creates and opens %s', async (link, path) => {
    await tapLink(link);

    await app.answerDialog('Create sheet');
    await app.typeText('new');
    await advanceTime(1000);

    expect(readLibrary(app)).toEqual({...FILES, [path]: 'new'});
  });

  it('creates nothing on Cancel', async () => {
    await tapLink(createWikiLink('Log'));

    await app.answerDialog('Cancel');

    expect(readLibrary(app)).toEqual(FILES);
  });

  it('explains a name that no file can have', async () => {
    await tapLink(createWikiLink('Note: one'));

    await app.answerDialog('Create sheet');

    expect(app.dialogs.getOpenDialog().message).toBe(
      "A name can't contain “:”. Change the link and try again.",
    );
  });

  it('offers nothing outside the library', async () => {
    await tapLink(createUrlLink('../../Log.md'));

    expect(getLastToast(app)).toBe('This link points outside your library');
  });

  it('is reported to the page', async () => {
    const links = [createWikiLink('Log'), createWikiLink('Plan')];

    expect(await sendRequest('resolveLinks', {links})).toEqual([false, true]);
  });

  it('is checked again when a sheet appears', async () => {
    const countMessages = () =>
      app.editorPage.getMessages('invalidateLinks').length;
    const initialCount = countMessages();

    app.libraryFiles.setFile('Log.md', '');
    await performAction(app.libraryFiles.emitChange);
    await advanceTime(3000);

    expect(countMessages()).toBe(initialCount + 1);
  });
});

describe('an external link', () => {
  beforeEach(() => openStartSheet());

  it.each(['https://a.example/', 'mailto:a@a.example', 'tel:123'])(
    '%s is opened by the system',
    async url => {
      await tapLink(createUrlLink(url));

      expect(app.systemLinks.openUrl).toHaveBeenCalledWith(url);
    },
  );

  // eslint-disable-next-line no-script-url
  it.each(['javascript:void(0)', 'file:///a.md', 'notes.pdf'])(
    '%s is refused',
    async url => {
      await tapLink(createUrlLink(url));

      expect(app.systemLinks.openUrl).not.toHaveBeenCalled();
      expect(getLastToast(app)).toMatch(/^Deckle opens only links to/);
    },
  );

  it('reports a URL that no app handles', async () => {
    allowWarnings();
    app.systemLinks.openUrl.mockRejectedValue(new Error('No handler'));

    await tapLink(createUrlLink('tel:123'));

    expect(getLastToast(app)).toBe("Couldn't open this link");
  });
});

describe('Back', () => {
  it('retraces each link, then shows the Library', async () => {
    await openStartSheet();
    await tapLink(createWikiLink('Plan'));
    await tapLink(createWikiLink('Roadmap'));

    await pressButton('Back');
    expect(app.editorPage.getText()).toBe(FILES['Plan.md']);
    await pressButton('Back');
    expect(app.editorPage.getText()).toBe(FILES['b/X.md']);
    await pressButton('Back');
    expect(screen.getByRole('button', {name: 'Sort'})).toBeOnTheScreen();
  });

  it('returns to the reading position within one sheet', async () => {
    await openStartSheet();
    await performAction(() =>
      app.editorPage.sendDocumentMessage('editorStateChanged', {
        scrollAnchor: 2,
      }),
    );
    await tapLink(createWikiLink('', 'Intro'));

    await pressButton('Back');

    expect(app.editorPage.getLastMessage('revealRange')).toMatchObject({
      from: 2,
    });
  });

  it('is unavailable on a sheet that no link led to', async () => {
    await openStartSheet({windowSize: TABLET_WINDOW});
    await tapLink(createWikiLink('Plan'));
    expect(screen.getByRole('button', {name: 'Back'})).toBeOnTheScreen();

    await app.openSheet('Roadmap');

    expect(screen.queryByRole('button', {name: 'Back'})).toBeNull();
  });
});

describe('suggestions', () => {
  beforeEach(() => openStartSheet());

  it.each([
    ['sheet', 'map', ['Map', 'a/Map', 'Roadmap']],
    ['sheet', 'a/m', ['a/Map']],
    ['tag', 'PLA', ['place', 'place/north', 'workplace']],
  ])('for the %s "%s" are %j', async (kind, query, expectedTexts) => {
    const completions = await sendRequest('suggestCompletions', {kind, query});

    expect(completions.map(({insertText}) => insertText)).toEqual(
      expectedTexts,
    );
  });

  it('list the other sheets, latest first, before anything is typed', async () => {
    const completions = await sendRequest('suggestCompletions', {
      kind: 'sheet',
      query: '',
    });

    expect(completions.map(({label}) => label)).toEqual([
      'Cafe\u0301',
      'Roadmap',
      'Map',
      'Map',
      'Plan',
    ]);
  });
});
