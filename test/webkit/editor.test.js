import {By, Key} from 'selenium-webdriver';
import {DOCUMENT_ID, waitUntil} from '../support/editor_host';
import {createLongText, readTopParagraphIndex} from '../support/editor_suite';
import {launchWebKit} from './webkit_editor';

const TABLET_WIDTH = 1000;
const SAMPLE_TEXT = `# The Lighthouse Road

The island was only *a rumour* in the fog. [[Marit]] counted the buoys, ==aloud and backwards==.[^1] #novel/draft

> No one arrives here by accident.

She had brought **one bag**. Everything else was waiting.‸

| Crossing | Minutes |
| -------- | ------: |
| Morning  |      75 |

- [x] Tide tables
- [ ] Who keeps the \`logbook\`?

[^1]: A habit of her father's.`;

let browser;

beforeAll(async () => {
  browser = await launchWebKit();
});
afterAll(() => browser.closeBrowser());
afterEach(async () => expect(await browser.getPageErrors()).toEqual([]));

function expectMarkedText(editor, expected) {
  return waitUntil(async () =>
    expect(await editor.getMarkedText()).toBe(expected),
  );
}

function findPaneContent({driver}, view) {
  return driver.findElement(By.css(`.pane-${view} [aria-label="Sheet text"]`));
}

function expectPaneText(editor, view, expectedText) {
  return waitUntil(async () =>
    expect(await findPaneContent(editor, view).getText()).toContain(
      expectedText,
    ),
  );
}

it.each(['raw', 'formatted'])('types blocks in %s', async view => {
  const editor = await browser.openEditor('‸', {view});

  await editor.sendKeys(
    '# Title',
    Key.RETURN,
    '1. a',
    Key.RETURN,
    '**b**',
    Key.RETURN,
    Key.RETURN,
    '> c',
  );

  await expectMarkedText(editor, '# Title\n1. a\n2. **b**\n\n> c‸');
});

it('removes a list marker with Backspace', async () => {
  const editor = await browser.openEditor('- ‸a');

  await editor.sendKeys(Key.BACK_SPACE);

  await expectMarkedText(editor, '‸a');
});

it('autocorrects inside bold text', async () => {
  const editor = await browser.openEditor('**teh‸**');

  await editor.driver.executeScript(`
    getSelection().modify('extend', 'backward', 'word');
    document.execCommand('insertText', false, 'the');
  `);

  await expectMarkedText(editor, '**the‸**');
});

it('hides markup away from the cursor in Formatted', async () => {
  const editor = await browser.openEditor(SAMPLE_TEXT);

  await expectPaneText(editor, 'formatted', 'She had brought one bag.');
});

it('checks a task box on a click', async () => {
  const editor = await browser.openEditor('‸a\n\n- [ ] b');

  await editor.driver.findElement(By.css('[role="checkbox"]')).click();

  await expectMarkedText(editor, '‸a\n\n- [x] b');
});

it('formats a selection made with the keyboard', async () => {
  const editor = await browser.openEditor('one two‸');
  await editor.driver
    .actions()
    .keyDown(Key.SHIFT)
    .sendKeys(Key.ARROW_LEFT.repeat(3))
    .keyUp(Key.SHIFT)
    .perform();
  await expectMarkedText(editor, 'one «two»');

  await editor.sendMessage('runCommand', {commandId: 'bold'});

  await expectMarkedText(editor, 'one **«two»**');
});

it('runs a shortcut', async () => {
  const editor = await browser.openEditor('«a»');

  await editor.driver
    .actions()
    .keyDown(Key.CONTROL)
    .sendKeys('i')
    .keyUp(Key.CONTROL)
    .perform();

  await expectMarkedText(editor, '*«a»*');
});

it('keeps the selection from Raw to Formatted', async () => {
  const editor = await browser.openEditor('a **«bold»** word', {view: 'raw'});

  await editor.sendMessage('setViewOptions', {
    documentId: DOCUMENT_ID,
    view: 'formatted',
  });

  await waitUntil(async () =>
    expect(
      await editor.driver.executeScript('return String(getSelection())'),
    ).toBe('bold'),
  );
});

it('keeps the reading position from Formatted to Raw', async () => {
  const text = createLongText(200);
  const editor = await browser.openEditor(`‸${text}`, {
    scrollAnchor: text.indexOf('P100 '),
  });

  await editor.sendMessage('setViewOptions', {
    documentId: DOCUMENT_ID,
    view: 'raw',
  });

  await waitUntil(async () =>
    expect(await editor.driver.executeScript(readTopParagraphIndex, '')).toBe(
      100,
    ),
  );
});

it('dims the other sentences in Focus', async () => {
  const editor = await browser.openEditor(SAMPLE_TEXT, {focusMode: 'sentence'});
  await editor.sendMessage('setViewOptions', {
    documentId: DOCUMENT_ID,
    typewriter: true,
    composition: true,
  });

  await waitUntil(async () => {
    const dimmedText = await editor.driver
      .findElement(By.css('.dimmed-text'))
      .getText();
    expect(dimmedText.trim()).toBe('She had brought one bag.');
  });
});

describe('Dual', () => {
  const options = {view: 'dual', width: TABLET_WIDTH};

  it('shows in Raw what is typed in Formatted', async () => {
    const editor = await browser.openEditor(SAMPLE_TEXT, options);

    await editor.sendKeys(' *Late*.');

    await expectPaneText(editor, 'raw', 'waiting. *Late*.');
  });

  it('has one undo history', async () => {
    const editor = await browser.openEditor('a‸', options);
    await findPaneContent(editor, 'raw').click();
    await editor.sendKeys('b');
    await expectMarkedText(editor, 'ab‸');
    await findPaneContent(editor, 'formatted').click();

    await editor.sendMessage('runCommand', {commandId: 'undo'});

    await expectMarkedText(editor, 'a‸');
  });

  it('scrolls together', async () => {
    const editor = await browser.openEditor(`‸${createLongText(200)}`, options);

    await editor.driver.executeScript(
      "document.querySelector('.pane-formatted .cm-scroller').scrollTop = 4000",
    );

    await waitUntil(async () => {
      const getIndex = paneSelector =>
        editor.driver.executeScript(readTopParagraphIndex, paneSelector);
      const formattedIndex = await getIndex('.pane-formatted');
      expect(formattedIndex).toBeGreaterThan(20);
      expect(
        Math.abs((await getIndex('.pane-raw')) - formattedIndex),
      ).toBeLessThanOrEqual(1);
    });
  });
});
