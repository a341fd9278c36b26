import {
  createLongText,
  expectLastMessage,
  expectMarkedText,
  setUpEditorSuite,
} from '../../support/editor_suite';

const openEditor = setUpEditorSuite();

async function openSearch(markedText, query, options) {
  const editor = await openEditor(markedText, options);
  await editor.sendMessage('setSearchQuery', {
    query,
    isCaseSensitive: false,
    isWholeWord: false,
  });
  return editor;
}

function expectSearchState(editor, matchIndex, matchCount) {
  return expectLastMessage(editor, 'searchStateChanged', {
    matchIndex,
    matchCount,
  });
}

it('selects the first match from the cursor', async () => {
  const editor = await openSearch('sea, ‸a Sea, sea', 'sea');

  await expectMarkedText(editor, 'sea, a «Sea», sea');
  await expectSearchState(editor, 1, 3);
});

it.each([
  ['findNext', 'sea ‸sea', '«sea» sea'],
  ['findPrevious', '‸sea sea', 'sea «sea»'],
])('%s wraps around', async (type, markedText, expected) => {
  const editor = await openSearch(markedText, 'sea');

  await editor.sendMessage(type);

  await expectMarkedText(editor, expected);
});

it('reports a query without matches', async () => {
  await expectSearchState(await openSearch('‸sea', 'fog'), -1, 0);
});

it('marks the matches in both panes until the query is cleared', async () => {
  const editor = await openSearch('‸sea sea', 'sea');
  await editor.setViewOptions({view: 'dual'});
  expect(await editor.page.locator('.search-match').count()).toBe(4);

  await editor.sendMessage('setSearchQuery', {query: ''});

  expect(await editor.page.locator('.search-match').count()).toBe(0);
});

it('replaces one match literally and selects the next', async () => {
  const editor = await openSearch('‸sea sea', 'sea');

  await editor.sendMessage('replaceMatch', {replacement: '$& sea\\n'});

  await expectMarkedText(editor, '$& sea\\n «sea»');
});

it('replaces all matches as one undo step', async () => {
  const editor = await openSearch('‸sea, Sea', 'sea');

  await editor.sendMessage('replaceAllMatches', {replacement: 'fog'});
  const replacedText = await editor.getText();
  await editor.runCommand('undo');

  expect(replacedText).toBe('fog, fog');
  expect(await editor.getText()).toBe('sea, Sea');
});

it('counts again after typing', async () => {
  const editor = await openSearch('‸sea', 'sea');

  await editor.page.keyboard.press('End');
  await editor.page.keyboard.type(' sea');

  await expectSearchState(editor, -1, 2);
});

it('searches the document that is shown next', async () => {
  const editor = await openSearch('‸sea', 'sea');

  await editor.openDocument({documentId: 'other', text: 'sea sea sea'});

  await expectSearchState(editor, -1, 3);
});

it('opens the fold that hides a match', async () => {
  const editor = await openSearch('‸# Title\n\nThe sea is calm', 'sea', {
    foldedHeadingOffsets: [0],
  });

  expect(await editor.page.locator('.search-match-current').isVisible()).toBe(
    true,
  );
});

it('scrolls to a match at the end of a 1 MB sheet', async () => {
  const editor = await openSearch(`‸${createLongText(8000)}`, 'P7999 ');

  await expectSearchState(editor, 0, 1);
  const {y} = await editor.page.locator('.search-match-current').boundingBox();
  expect(y).toBeGreaterThan(0);
  expect(y).toBeLessThan(700);
});
