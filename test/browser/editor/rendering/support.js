import {launchChromium} from '../../../support/chromium';
import {openEditorPage, waitUntil} from '../../../support/editor_page';

// Registers the suite's hooks, and returns a function that opens a touch-screen
// editor on `text`. Every test also asserts that the page logged no error.
export function setUpEditorSuite() {
  let browser;
  let editor;

  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(async () => {
    await editor.closePage();
    expect(editor.errors).toEqual([]);
  });
  afterAll(() => browser.close());

  return async (text, options) => {
    editor = await openEditorPage(browser, {
      text,
      contextOptions: {hasTouch: true},
      ...options,
    });
    return editor;
  };
}

// Opens `text` with the keyboard up and the cursor at its "‸".
export async function openAtCursor(openEditor, text, options) {
  const cursorOffset = text.indexOf('‸');
  const editor = await openEditor(text.replace('‸', ''), {
    cursorOffset,
    ...options,
  });
  await editor.focusEditor();
  return editor;
}

export function expectShownText(editor, expected) {
  return waitUntil(async () => {
    const lines = await editor.page.locator('.cm-line').allTextContents();
    expect(lines.join('\n')).toBe(expected);
  });
}

export function expectDocumentText(editor, expected) {
  return waitUntil(() => expect(editor.getReplicaText()).toBe(expected));
}

export function waitForMessage(editor, type) {
  return waitUntil(() => {
    expect(editor.getLastMessage(type)).toBeDefined();
    return editor.getLastMessage(type);
  });
}

export function getStyle(locator, property) {
  return locator.evaluate(
    (element, name) => getComputedStyle(element)[name],
    property,
  );
}

export function hasEditorFocus(editor) {
  return editor.page.evaluate(() => document.activeElement.isContentEditable);
}
