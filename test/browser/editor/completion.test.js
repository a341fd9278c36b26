import {DOCUMENT_ID, waitUntil} from '../../support/editor_page';
import {
  expectLastMessage,
  expectMarkedText,
  setUpEditorSuite,
} from '../../support/editor_suite';

const SUGGESTIONS = {
  sheet: [
    {label: 'Marit', detail: 'People', insertText: 'Marit'},
    {label: 'Map', detail: 'Research', insertText: 'Research/Map'},
  ],
  tag: [{label: '#novel/draft', detail: '3 sheets', insertText: 'novel/draft'}],
};

const openEditor = setUpEditorSuite();

async function typeWithSuggestions(markedText, text) {
  const editor = await openEditor(markedText, {
    requestHandlers: {suggestCompletions: ({kind}) => SUGGESTIONS[kind]},
  });
  await editor.page.keyboard.type(text);
  return editor;
}

it.each([
  ['[[ma', {kind: 'sheet', query: 'ma'}],
  ['a #', {kind: 'tag', query: ''}],
  ['#猫/b', {kind: 'tag', query: '猫/b'}],
])('typing %j asks the host for %j', async (text, expected) => {
  const editor = await typeWithSuggestions('‸', text);

  await expectLastMessage(editor, 'suggestCompletions', {
    documentId: DOCUMENT_ID,
    ...expected,
  });
});

it.each([
  ['‸', '[[m', 'Research', '[[Research/Map]]‸'],
  ['[[‸ld]] a', 'm', 'Marit', '[[Marit]]‸ a'],
  ['[[‸|label]]', 'm', 'Marit', '[[Marit|‸label]]'],
  ['a ‸', '#n', 'novel', 'a #novel/draft ‸'],
])(
  'in %j, typing %j and tapping %j gives %j',
  async (markedText, text, name, expected) => {
    const editor = await typeWithSuggestions(markedText, text);

    await editor.page.getByRole('option', {name}).click();

    await expectMarkedText(editor, expected);
  },
);

it.each([
  ['accepts the first sheet', '[[m', '[[Marit]]‸'],
  ['keeps a tag as it was typed', 'a #no', 'a #no\n‸'],
])('Return %s', async (_, text, expected) => {
  const editor = await typeWithSuggestions('‸', text);
  await editor.page.getByRole('option').first().waitFor();
  // CodeMirror ignores keys for a moment after the list opens.
  await editor.page.clock.setSystemTime(Date.now() + 1000);

  await editor.page.keyboard.press('Enter');

  await expectMarkedText(editor, expected);
});

it.each([
  ['a heading', '‸', '#', '#‸'],
  ['code', '```\n‸\n```', '#a', '```\n#a‸\n```'],
])('suggests nothing for %s', async (_, markedText, text, expected) => {
  const editor = await typeWithSuggestions(markedText, text);

  // The editor state is reported later than suggestions are requested.
  await expectMarkedText(editor, expected);

  expect(editor.getMessages('suggestCompletions')).toEqual([]);
});

it('suggests tags after the Tag command, in rows of 44 points', async () => {
  const editor = await typeWithSuggestions('‸', '');

  await editor.runCommand('tag');

  await waitUntil(async () =>
    expect(await editor.page.getByRole('option').boundingBox()).toMatchObject({
      height: 44,
    }),
  );
});
