import {waitUntil} from '../../../support/editor_page';
import {expectShownText, hasEditorFocus, setUpRenderingSuite} from './support';

const {openAtCursor, openEditor} = setUpRenderingSuite();
const TEXT = '# A\none\n## B\ntwo\n\n# C\nthree';
const UNFOLDED_TEXT = 'A\none\nB\ntwo\n\nC\nthree';

function getChevron(editor) {
  return editor.page
    .getByRole('button', {name: 'Fold section', exact: true})
    .first();
}

function expectReportedFolds(editor, expected) {
  return waitUntil(() =>
    expect(
      editor.getLastMessage('editorStateChanged').foldedHeadingOffsets,
    ).toEqual(expected),
  );
}

it('folds up to the next heading of the same level, without focus', async () => {
  const editor = await openEditor(TEXT);

  await getChevron(editor).tap();

  await expectShownText(editor, 'A…\n\nC\nthree');
  await expectReportedFolds(editor, [0]);
  expect(await hasEditorFocus(editor)).toBe(false);
});

it('gives the chevron a 44-point target', async () => {
  const editor = await openEditor(TEXT);

  expect(await getChevron(editor).boundingBox()).toMatchObject({
    width: 44,
    height: 44,
  });
});

it('offers no chevron for an empty section or a "#" in code', async () => {
  const editor = await openEditor('```\n# A\na\n```\n# B\n# C');

  expect(await editor.page.getByRole('button').count()).toBe(0);
});

it.each(['Unfold section', 'Show folded section'])(
  'unfolds on "%s"',
  async name => {
    const editor = await openEditor(TEXT, {foldedHeadingOffsets: [0]});

    await editor.page.getByRole('button', {name}).tap();

    await expectShownText(editor, UNFOLDED_TEXT);
  },
);

it('keeps an inner fold when the outer one opens', async () => {
  const editor = await openEditor(TEXT, {foldedHeadingOffsets: [0, 8]});

  await editor.page.getByRole('button', {name: 'Unfold section'}).tap();

  await expectShownText(editor, 'A\none\nB…\n\nC\nthree');
});

it('folds a section that holds the cursor', async () => {
  const editor = await openAtCursor('# A\non‸e');

  await getChevron(editor).tap();

  await expectShownText(editor, '# A…');
});

it('opens the folds that the selection enters', async () => {
  const editor = await openEditor(TEXT, {foldedHeadingOffsets: [0, 8]});

  await editor.selectRange(13, 16);

  await expectShownText(editor, UNFOLDED_TEXT);
});

it('keeps a fold while its heading is edited', async () => {
  const editor = await openAtCursor('# A‸\none', {
    foldedHeadingOffsets: [0],
  });

  await editor.page.keyboard.type('bc');

  await expectShownText(editor, '# Abc…');
});

it('moves a fold with text typed above it', async () => {
  const editor = await openAtCursor('‸\n# A\none', {
    foldedHeadingOffsets: [1],
  });

  await editor.page.keyboard.type('xy');

  await expectReportedFolds(editor, [3]);
});

it('opens a fold whose heading marker is deleted', async () => {
  const editor = await openAtCursor('#‸ A\none', {
    foldedHeadingOffsets: [0],
  });

  await editor.page.keyboard.press('Backspace');

  await expectShownText(editor, ' A\none');
});

it('ignores a stored offset that is not on a heading', async () => {
  await expectShownText(
    await openEditor(TEXT, {foldedHeadingOffsets: [5]}),
    UNFOLDED_TEXT,
  );
});

it('restores a fold in the middle of a long sheet', async () => {
  const half = 'A paragraph.\n\n'.repeat(30000);
  const {page} = await openEditor(`${half}# A\nhidden\n# B\n${half}`, {
    scrollAnchor: half.length,
    foldedHeadingOffsets: [half.length],
  });

  await waitUntil(async () =>
    expect(await page.locator('.md-heading').allTextContents()).toEqual([
      'A…',
      'B',
    ]),
  );
});

it('folds both panes of Dual', async () => {
  const editor = await openEditor('# A\none', {
    view: 'dual',
    viewport: {width: 1000, height: 700},
  });

  await getChevron(editor).tap();

  await expectShownText(editor, '# A…\nA…');
});
