import {waitUntil} from '../../support/editor_page';
import {
  createLongText,
  expectLastMessage,
  getTopParagraphIndex,
  setUpEditorSuite,
} from '../../support/editor_suite';

// Long enough to open with most of its text unparsed.
const FILLER = createLongText(4000);
const TABLE = '| Name | Source |\n| - | - |\n| Ferry | [log] |';

const openEditor = setUpEditorSuite();

function expectTexts({page}, selector, expectedTexts) {
  return waitUntil(async () =>
    expect(await page.locator(selector).allTextContents()).toEqual(
      expectedTexts,
    ),
  );
}

it('numbers a footnote whose note is at the far end', async () => {
  const editor = await openEditor(`‸Ferry[^a]\n\n${FILLER}\n\n[^a]: Late`);

  await waitUntil(async () =>
    expect(await editor.page.locator('.cm-line').first().textContent()).toBe(
      'Ferry1',
    ),
  );
});

it('links a table cell whose definition is at the far end', async () => {
  const editor = await openEditor(`‸\n${TABLE}\n\n${FILLER}\n\n[log]: log.md`);

  await expectTexts(editor, 'td', ['Ferry', 'log']);
});

it('draws a table that is scrolled to', async () => {
  const editor = await openEditor(`‸${FILLER}\n\n${TABLE}`);

  await editor.page.locator('.cm-scroller').evaluate(element => {
    element.scrollTop = element.scrollHeight;
  });

  await expectTexts(editor, 'th', ['Name', 'Source']);
});

it('corrects the text at the reading position when it proves to be code', async () => {
  const text = `\`\`\`\n${FILLER}`;
  const editor = await openEditor(`${text}‸`, {
    scrollAnchor: text.length - 500,
  });

  await editor.page.getByText('**ferry**').nth(2).waitFor();
  await expectLastMessage(editor, 'commandStateChanged', {
    activeCommandIds: ['code'],
  });
});

it('keeps the reading position while tables above it are drawn', async () => {
  const text = FILLER.replace(/^P\d*0 /gm, `${TABLE}\n\n$&`);
  const editor = await openEditor(`‸${text}\n\n[log]: log.md`, {
    scrollAnchor: text.indexOf('P3000 '),
  });

  await editor.page
    .getByRole('cell', {name: 'log', exact: true})
    .first()
    .waitFor();

  expect(await getTopParagraphIndex(editor)).toBe(3000);
});

it('opens with a saved fold that ends far from its heading', async () => {
  const editor = await openEditor(
    `‸\n# One\n\n${FILLER}\n\n# Two\n\n${FILLER}`,
    {foldedHeadingOffsets: [1]},
  );

  expect(await editor.page.locator('.cm-line').nth(3).textContent()).toBe(
    'Two',
  );
});
