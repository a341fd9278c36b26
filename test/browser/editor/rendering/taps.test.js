import {waitUntil} from '../../../support/editor_page';
import {
  expectDocumentText,
  getStyle,
  hasEditorFocus,
  setUpRenderingSuite,
  waitForMessage,
} from './support';

const {openAtCursor, openEditor} = setUpRenderingSuite();
const FILLER = 'Filler.\n\n'.repeat(300);

function expectOnScreen(locator) {
  return waitUntil(async () => {
    const {y} = await locator.boundingBox();
    expect(y).toBeGreaterThan(0);
    expect(y).toBeLessThan(700);
  });
}

function expectUnderlines(editor, expected) {
  return waitUntil(async () => {
    const links = await editor.page.getByRole('link').all();
    const styles = links.map(link => getStyle(link, 'textDecorationStyle'));
    expect(await Promise.all(styles)).toEqual(expected);
  });
}

describe('links', () => {
  it.each([
    ['[a](<my notes.md>)', {kind: 'url', url: 'my notes.md'}],
    ['[a][r]\n\n[r]: https://a.org', {kind: 'url', url: 'https://a.org'}],
    ['https://a.org/b', {kind: 'url', url: 'https://a.org/b'}],
    ['www.a.org', {kind: 'url', url: 'http://www.a.org'}],
    ['<me@a.org>', {kind: 'url', url: 'mailto:me@a.org'}],
    ['[[Plan#Budget|b]]', {kind: 'wiki', name: 'Plan', heading: 'Budget'}],
  ])('reports a tap on %j', async (text, link) => {
    const editor = await openEditor(text);

    await editor.page.getByRole('link').tap();

    expect(await waitForMessage(editor, 'linkTapped')).toEqual({
      documentId: 'sheet',
      link,
    });
  });

  it.each(['tap', 'click'])(
    'opens once, without focus, on a %s',
    async action => {
      const editor = await openEditor('See [[Plan]].');

      await editor.page.getByRole('link')[action]();
      await editor.waitForRender();

      expect(editor.getMessages('linkTapped')).toHaveLength(1);
      expect(await hasEditorFocus(editor)).toBe(false);
    },
  );

  it('does not open a link that holds the cursor', async () => {
    const editor = await openAtCursor('[[Pl‸an]]');

    await editor.page.getByText('Plan').tap();
    await editor.waitForRender();

    expect(editor.getMessages('linkTapped')).toEqual([]);
  });

  it('dashes unresolved sheet links, in tables too', async () => {
    const editor = await openEditor(
      '[[A]] [b](b.md) [c](https://a.org)\n\n| [[D]] |\n| - |',
      {
        requestHandlers: {
          resolveLinks: ({links}) => links.map(link => link.name === 'A'),
        },
      },
    );

    await expectUnderlines(editor, ['solid', 'dashed', 'solid', 'dashed']);
  });

  it('resolves links again after invalidateLinks', async () => {
    let isResolved = false;
    const editor = await openEditor('[[A]]', {
      requestHandlers: {resolveLinks: () => [isResolved]},
    });
    await expectUnderlines(editor, ['dashed']);

    isResolved = true;
    await editor.sendMessage('invalidateLinks');

    await expectUnderlines(editor, ['solid']);
  });
});

it('reports a tap on a tag', async () => {
  const editor = await openEditor('A #novel/draft');

  await editor.page.getByText('#novel/draft').tap();

  expect(await waitForMessage(editor, 'tagTapped')).toEqual({
    tagName: 'novel/draft',
  });
});

describe('task boxes', () => {
  it.each([
    ['- [ ] a', '- [x] a'],
    ['> 1. [X] a', '> 1. [ ] a'],
  ])('toggles %j without focus', async (text, expected) => {
    const editor = await openEditor(text);

    await editor.page.getByRole('checkbox').tap();

    await expectDocumentText(editor, expected);
    expect(await hasEditorFocus(editor)).toBe(false);
  });

  it('leaves a read-only sheet unchanged', async () => {
    const editor = await openEditor('- [ ] a', {isReadOnly: true});

    await editor.page.getByRole('checkbox').tap();

    expect(await editor.getText()).toBe('- [ ] a');
  });
});

it('goes to a footnote and back to the tapped reference', async () => {
  const {page} = await openEditor(
    `First[^n]\n\n${FILLER}Second[^n]\n\n${FILLER}[^n]: The note.`,
    {
      scrollAnchor: FILLER.length - 20,
    },
  );

  await page.getByRole('link', {name: 'Footnote 1'}).tap();
  await expectOnScreen(page.getByText('The note.'));
  await page.getByRole('link', {name: 'Back to reference 1'}).tap();

  await expectOnScreen(page.getByText('Second'));
});
