import {
  expectDocumentText,
  expectShownText,
  getStyle,
  setUpRenderingSuite,
  waitForMessage,
} from './support';

const {openAtCursor, openEditor} = setUpRenderingSuite();
const TABLE = '| a | b |\n| - | -: |\n| 1 | 2 |';

it('formats the text of cells', async () => {
  const {page} = await openEditor(
    '| a | b |\n|-|-|\n| **x**\\|y | [[Plan|the plan]] |',
  );

  expect(await page.locator('td').allTextContents()).toEqual([
    'x|y',
    'the plan',
  ]);
  expect(await getStyle(page.getByText('x', {exact: true}), 'fontWeight')).toBe(
    '700',
  );
});

it('aligns a column', async () => {
  const {page} = await openEditor(TABLE);

  expect(await getStyle(page.getByText('2'), 'textAlign')).toBe('right');
});

it('scrolls a wide table within the column', async () => {
  const {page} = await openEditor(
    `${'| header '.repeat(12)}|\n${'|-'.repeat(12)}|`,
  );
  const table = page.locator('.md-table');

  expect((await table.boundingBox()).width).toBeLessThan(335);
  expect(await table.evaluate(element => element.scrollWidth)).toBeGreaterThan(
    600,
  );
});

it.each([
  ['at the top level', `x\n\n${TABLE}\n\ny`, 3, 33],
  ['in a quote', TABLE.replace(/^/gm, '> '), 0, 36],
  ['in a list', `- ${TABLE.replace(/\n/g, '\n  ')}`, 0, 36],
])('reports a tapped cell of a table %s', async (name, text, from, to) => {
  const editor = await openEditor(text);

  await editor.page.getByRole('cell', {name: '2'}).tap();

  expect(await waitForMessage(editor, 'tableCellTapped')).toEqual({
    documentId: 'sheet',
    revision: 0,
    from,
    to,
    rowIndex: 1,
    columnIndex: 1,
  });
});

it('draws only the nearby rows of a 2,000-row table, and reports their index', async () => {
  const rows = Array.from({length: 2000}, (_, index) => `| row ${index + 1} |`);
  const text = `| a |\n|-|\n${rows.join('\n')}`;
  const editor = await openEditor(text, {
    scrollAnchor: text.indexOf('row 1000'),
  });

  await editor.page.getByRole('cell', {name: 'row 1001'}).tap();

  expect(await editor.page.locator('tr').count()).toBeLessThan(200);
  expect(await waitForMessage(editor, 'tableCellTapped')).toMatchObject({
    from: 0,
    to: text.length,
    rowIndex: 1001,
  });
});

it.each([
  ['before', `‸${TABLE}`, `xy\n\n${TABLE}`],
  ['after', `${TABLE}‸`, `${TABLE}\n\nxy`],
  ['below', `${TABLE}\n‸`, `${TABLE}\n\nxy`],
])(
  'starts a paragraph for text typed %s a table',
  async (name, text, expected) => {
    const editor = await openAtCursor(text);

    await editor.page.keyboard.type('xy');

    await expectDocumentText(editor, expected);
  },
);

it('shows the source of a table while it is typed', async () => {
  const editor = await openAtCursor('| a |\n‸');

  await editor.page.keyboard.type('| - |\n| 1 |');

  await expectShownText(editor, '| a |\n| - |\n| 1 |');
});

it('selects a table on Backspace and deletes it on the next', async () => {
  const editor = await openAtCursor(`x\n\n${TABLE}‸`);

  await editor.page.keyboard.press('Backspace');
  expect(await editor.getText()).toBe(`x\n\n${TABLE}`);
  await editor.page.keyboard.press('Backspace');

  await expectDocumentText(editor, 'x\n\n');
});

it('shows an edit that the host applies', async () => {
  const editor = await openEditor(TABLE);

  await editor.sendRequest('applyChanges', {
    documentId: 'sheet',
    expectedRevision: 0,
    changes: [{from: 23, to: 24, insert: 'new'}],
    isUndoable: true,
  });

  expect(await editor.page.locator('td').allTextContents()).toEqual([
    'new',
    '2',
  ]);
});
