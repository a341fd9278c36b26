import {
  DEFAULT_APPEARANCE,
  DOCUMENT_ID,
  waitUntil,
} from '../../support/editor_page';
import {
  createLongText,
  expectLastMessage,
  getCursorY,
  getTopParagraphIndex,
  setUpEditorSuite,
} from '../../support/editor_suite';

const TEXT = createLongText(400);
const MIDDLE_OFFSET = TEXT.indexOf('P200 ');

const openEditor = setUpEditorSuite();

function openAtMiddle(options) {
  return openEditor(`‸${TEXT}`, {scrollAnchor: MIDDLE_OFFSET, ...options});
}

function expectTopParagraph(editor, expectedIndex) {
  return waitUntil(async () =>
    expect(await getTopParagraphIndex(editor)).toBe(expectedIndex),
  );
}

it('opens at the saved scroll anchor', async () => {
  await expectTopParagraph(await openAtMiddle(), 200);
});

it('keeps the first line whole when its fonts load after opening', async () => {
  const editor = await openEditor('‸Plain');
  await editor.openDocument({text: TEXT, scrollAnchor: MIDDLE_OFFSET});
  const line = editor.page.locator('.cm-line', {hasText: 'P200 '});

  await waitUntil(async () =>
    expect((await line.boundingBox()).y).toBeCloseTo(0, -1),
  );
});

it('reports the offset at the top after scrolling', async () => {
  const editor = await openEditor(`‸${TEXT}`);

  await editor.page.getByText('P5 ').evaluate(line => line.scrollIntoView());

  await expectLastMessage(editor, 'editorStateChanged', {
    scrollAnchor: TEXT.indexOf('P5 '),
  });
});

it('survives repeated view switches', async () => {
  const editor = await openAtMiddle();

  for (const view of ['raw', 'dual', 'formatted', 'raw', 'formatted']) {
    await editor.setViewOptions({view});
    await expectTopParagraph(editor, 200);
  }
});

it('keeps the selected text selected and visible from Raw to Formatted', async () => {
  const editor = await openAtMiddle({view: 'raw'});
  const offset = TEXT.indexOf('left', TEXT.indexOf('P300 '));
  await editor.selectRange(offset, offset + 4);

  await editor.setViewOptions({view: 'formatted'});

  expect(await editor.page.evaluate(() => getSelection().toString())).toBe(
    'left',
  );
  expect(await getCursorY(editor)).toBeGreaterThan(0);
  expect(await getCursorY(editor)).toBeLessThan(700);
});

it('keeps a cursor near the bottom visible in a taller view', async () => {
  const offset = TEXT.indexOf('P208 ');
  const editor = await openAtMiddle({
    cursorOffset: offset,
    selectionEnd: offset,
  });
  expect(await getCursorY(editor)).toBeLessThan(700);

  await editor.setViewOptions({view: 'raw'});

  expect(await getCursorY(editor)).toBeLessThan(700);
});

it('survives a rotation', async () => {
  const editor = await openAtMiddle();

  await editor.page.setViewportSize({width: 700, height: 390});
  await editor.waitForRender();

  await expectTopParagraph(editor, 200);
});

it('survives a change of text size', async () => {
  const editor = await openAtMiddle();

  await editor.sendMessage('setAppearance', {...DEFAULT_APPEARANCE, size: 28});

  await expectTopParagraph(editor, 200);
});

it('survives a document switch', async () => {
  const editor = await openAtMiddle();
  await editor.openDocument({documentId: 'other', text: 'Short'});

  await editor.sendMessage('showDocument', {documentId: DOCUMENT_ID});

  await expectTopParagraph(editor, 200);
});

it.each([
  ['with', 'focusEditor'],
  ['without', 'blurEditor'],
])('survives a reload that adds text above, %s the focus', async (_, type) => {
  const editor = await openAtMiddle();
  await editor.sendMessage(type);

  await editor.sendRequest('applyChanges', {
    documentId: DOCUMENT_ID,
    expectedRevision: 0,
    changes: [{from: 0, to: 0, insert: 'Added\n\n'.repeat(50)}],
    isUndoable: false,
  });
  await editor.waitForRender();

  await expectTopParagraph(editor, 200);
});

it('keeps the cursor above a keyboard that shortens the page', async () => {
  const offset = TEXT.indexOf('P206 ');
  const editor = await openAtMiddle({
    cursorOffset: offset,
    selectionEnd: offset,
  });

  await editor.page.setViewportSize({width: 390, height: 300});

  await waitUntil(async () =>
    expect(await getCursorY(editor)).toBeLessThan(300),
  );
});

it('reveals a range at the start of the viewport', async () => {
  const editor = await openEditor(`‸${TEXT}`);

  await editor.sendMessage('revealRange', {
    documentId: DOCUMENT_ID,
    from: MIDDLE_OFFSET,
    to: MIDDLE_OFFSET,
    alignment: 'start',
  });

  await expectTopParagraph(editor, 200);
});
