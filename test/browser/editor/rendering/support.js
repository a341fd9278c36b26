import {waitUntil} from '../../../support/editor_page';
import {setUpEditorSuite} from '../../../support/editor_suite';

// Both functions open marked text on a touch screen: `openAtCursor` with the
// keyboard up, and `openEditor` as for reading.
export function setUpRenderingSuite() {
  const openFocusedEditor = setUpEditorSuite();

  function openAtCursor(markedText, options) {
    return openFocusedEditor(markedText, {
      contextOptions: {hasTouch: true},
      ...options,
    });
  }

  async function openEditor(markedText, options) {
    const editor = await openAtCursor(markedText, options);
    await editor.sendMessage('blurEditor');
    return editor;
  }

  return {openAtCursor, openEditor};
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
