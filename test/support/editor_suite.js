/* eslint-env browser */
import {launchChromium} from './chromium';
import {openEditorPage, waitUntil} from './editor_page';
import {formatMarkedText, parseMarkedText} from './marked_text';

// Registers the Jest hooks of a browser suite: one Chromium, and a check that
// no page logged an error. Returns `openEditor(markedText, options)`, which
// takes the options of openEditorPage and focuses the text.
export function setUpEditorSuite() {
  let browser;
  let editors = [];

  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterAll(() => browser.close());
  afterEach(async () => {
    const errors = editors.flatMap(editor => editor.errors);
    await Promise.all(editors.map(editor => editor.closePage()));
    editors = [];
    expect(errors).toEqual([]);
  });

  return async function openEditor(markedText, options) {
    const editor = await openEditorPage(browser, {
      ...parseMarkedText(markedText),
      ...options,
    });
    editors.push(editor);
    await editor.focusEditor();
    return editor;
  };
}

// Waits until the host's replica and the reported selection read `expected`.
export function expectMarkedText(editor, expected) {
  return waitUntil(() => {
    const editorState = editor.getLastMessage('editorStateChanged');
    const text = editor.getReplicaText(editorState.documentId);
    expect(formatMarkedText({text, ...editorState})).toBe(expected);
  });
}

export function expectLastMessage(editor, type, expected) {
  return waitUntil(() =>
    expect(editor.getLastMessage(type)).toMatchObject(expected),
  );
}

// Numbered paragraphs that wrap, so that Raw and Formatted differ in height.
export function createLongText(paragraphCount) {
  const sentence =
    'The **ferry** left at [six](https://example.org/timetable).';
  return Array.from(
    {length: paragraphCount},
    (_, index) => `P${index} ${sentence} ${sentence}`,
  ).join('\n\n');
}

// Runs in the page: the number of the first paragraph on screen in a pane.
export function readTopParagraphIndex(paneSelector) {
  const line = [...document.querySelectorAll(`${paneSelector} .cm-line`)].find(
    element =>
      element.textContent && element.getBoundingClientRect().bottom > 14,
  );
  return Number(/P(\d+)/.exec(line.textContent)[1]);
}

export function getTopParagraphIndex({page}, paneSelector = '') {
  return page.evaluate(readTopParagraphIndex, paneSelector);
}

// The vertical middle of the line box that holds the cursor.
export function getCursorY({page}) {
  return page.evaluate(() => {
    const selection = getSelection();
    const {top, bottom} =
      selection.getRangeAt(0).getClientRects()[0] ??
      selection.focusNode.getBoundingClientRect();
    return (top + bottom) / 2;
  });
}
