import {TABLET_VIEWPORT, waitUntil} from '../../support/editor_page';
import {
  createLongText,
  expectLastMessage,
  expectMarkedText,
  getTopParagraphIndex,
  setUpEditorSuite,
} from '../../support/editor_suite';

const RAW_PANE = '.pane-raw';
const FORMATTED_PANE = '.pane-formatted';

const openEditor = setUpEditorSuite();

function openDual(markedText, options) {
  return openEditor(markedText, {
    view: 'dual',
    viewport: TABLET_VIEWPORT,
    ...options,
  });
}

function getPaneContent({page}, paneSelector) {
  return page.locator(paneSelector).getByLabel('Sheet text');
}

async function typeInPane(editor, paneSelector, text) {
  await getPaneContent(editor, paneSelector).click();
  await editor.page.keyboard.type(text);
}

async function scrollPane(editor, paneSelector, distance) {
  await editor.page.locator(paneSelector).hover();
  await editor.page.mouse.wheel(0, distance);
}

function expectSelectionMarks({page}, containerSelector, expectedTexts) {
  const marks = page.locator(`${containerSelector} .unfocused-selection`);
  return waitUntil(async () =>
    expect(await marks.allTextContents()).toEqual(expectedTexts),
  );
}

it('shows Raw to the left of Formatted', async () => {
  const {page} = await openDual('a‸');

  expect(await page.locator(RAW_PANE).boundingBox()).toMatchObject({x: 0});
  expect((await page.locator(FORMATTED_PANE).boundingBox()).x).toBeCloseTo(
    500,
    -1,
  );
});

it('shows what is typed in either pane in both', async () => {
  const editor = await openDual('‸');

  await typeInPane(editor, RAW_PANE, 'a');
  await typeInPane(editor, FORMATTED_PANE, 'b');

  expect(await editor.page.getByLabel('Sheet text').allInnerTexts()).toEqual([
    'ab',
    'ab',
  ]);
  await expectMarkedText(editor, 'ab‸');
});

it.each([RAW_PANE, FORMATTED_PANE])(
  'gives the focus to %s on a click in it',
  async paneSelector => {
    const editor = await openDual('‸one two');

    await getPaneContent(editor, paneSelector).click();

    await expectMarkedText(editor, 'one two‸');
    expect(await editor.page.locator(`${paneSelector} :focus`).count()).toBe(1);
  },
);

it('undoes in Raw what was done in Formatted', async () => {
  const editor = await openDual('«a»');
  await editor.runCommand('bold');
  await getPaneContent(editor, RAW_PANE).click();

  await editor.page.keyboard.press('ControlOrMeta+z');

  await expectMarkedText(editor, '«a»');
  expect(await getPaneContent(editor, RAW_PANE).innerText()).toBe('a');
});

it('keeps the history and focus of the Raw pane after leaving Dual', async () => {
  const editor = await openDual('a‸');
  await typeInPane(editor, RAW_PANE, 'b');

  await editor.setViewOptions({view: 'formatted'});
  await editor.page.keyboard.press('ControlOrMeta+z');

  await expectMarkedText(editor, 'a‸');
});

it('shares the selection', async () => {
  const editor = await openDual('‸one two');
  await getPaneContent(editor, RAW_PANE).click();
  await editor.page.keyboard.press('Shift+ArrowLeft');

  await getPaneContent(editor, FORMATTED_PANE).focus();

  await waitUntil(async () =>
    expect(await editor.page.evaluate(() => getSelection().toString())).toBe(
      'o',
    ),
  );
});

it.each([
  [RAW_PANE, FORMATTED_PANE],
  [FORMATTED_PANE, RAW_PANE],
])(
  'marks a selection made in %s only in %s',
  async (focusedPane, otherPane) => {
    const editor = await openDual('‸one two');
    await getPaneContent(editor, focusedPane).click();

    await editor.page.keyboard.press('Shift+ArrowLeft');

    await expectSelectionMarks(editor, otherPane, ['o']);
    await expectSelectionMarks(editor, focusedPane, []);
  },
);

it('types where a tap lands in the pane that marks the selection', async () => {
  const editor = await openDual('«one» two', {
    contextOptions: {hasTouch: true},
  });
  await expectSelectionMarks(editor, RAW_PANE, ['one']);

  await getPaneContent(editor, RAW_PANE).tap();
  await expectMarkedText(editor, 'one two‸');
  await editor.page.keyboard.type('s');

  await expectMarkedText(editor, 'one twos‸');
});

it('marks no selection after leaving Dual', async () => {
  const editor = await openDual('«one» two');
  await editor.page.evaluate(() => document.activeElement.blur());
  await expectSelectionMarks(editor, 'body', ['one', 'one']);

  await editor.setViewOptions({view: 'formatted'});

  await expectSelectionMarks(editor, 'body', []);
});

it('shares folds', async () => {
  const editor = await openDual('‸# Title\n\nHidden');

  await editor.page.locator(FORMATTED_PANE).getByLabel('Fold section').click();

  await expectLastMessage(editor, 'editorStateChanged', {
    foldedHeadingOffsets: [0],
  });
  expect(await getPaneContent(editor, RAW_PANE).innerText()).not.toContain(
    'Hidden',
  );
});

it.each([
  [RAW_PANE, FORMATTED_PANE],
  [FORMATTED_PANE, RAW_PANE],
])('scrolling %s takes %s to the same text', async (sourcePane, targetPane) => {
  const editor = await openDual(`‸${createLongText(400)}`);

  await scrollPane(editor, sourcePane, 9000);

  await waitUntil(async () => {
    const sourceIndex = await getTopParagraphIndex(editor, sourcePane);
    const targetIndex = await getTopParagraphIndex(editor, targetPane);
    expect(sourceIndex).toBeGreaterThan(50);
    expect(Math.abs(sourceIndex - targetIndex)).toBeLessThanOrEqual(1);
  });
});

it('reaches the end in both panes', async () => {
  const editor = await openDual(`‸${createLongText(40)}`);

  await editor.page.keyboard.press('ControlOrMeta+End');

  await waitUntil(async () => {
    const {y, height} = await editor.page
      .locator(`${RAW_PANE} .cm-line`, {hasText: 'P39 '})
      .boundingBox();
    expect(y + height).toBeLessThanOrEqual(TABLET_VIEWPORT.height);
  });
});
