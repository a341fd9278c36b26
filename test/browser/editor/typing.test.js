import {DOCUMENT_ID} from '../../support/editor_page';
import {
  expectLastMessage,
  expectMarkedText,
  setUpEditorSuite,
} from '../../support/editor_suite';

const openEditor = setUpEditorSuite();

function pasteText({page}, text) {
  return page.getByLabel('Sheet text').evaluate((element, data) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', data);
    element.dispatchEvent(
      new ClipboardEvent('paste', {
        clipboardData,
        bubbles: true,
        cancelable: true,
      }),
    );
  }, text);
}

describe.each(['raw', 'formatted'])('in %s', view => {
  it.each([
    ['# Title\nText', '# Title\nText‸'],
    ['- a\nb\n\nText', '- a\n- b\n\nText‸'],
    ['1. a\n\tb\n\nc', '1. a\n   1. b\n2. c‸'],
    ['- [ ] a\nb', '- [ ] a\n- [ ] b‸'],
    ['> a\nb\n\nText', '> a\n> b\n\nText‸'],
    ['```\n- a\nb\n```\nText', '```\n- a\nb\n```\nText‸'],
  ])('typing %j gives %j', async (keys, expected) => {
    const editor = await openEditor('‸', {view});

    for (const key of keys) {
      await editor.page.keyboard.press(
        {'\n': 'Enter', '\t': 'Tab'}[key] ?? key,
      );
    }

    await expectMarkedText(editor, expected);
  });

  it('Backspace removes a task marker', async () => {
    const editor = await openEditor('- [ ] ‸a', {view});

    await editor.page.keyboard.press('Backspace');

    await expectMarkedText(editor, '‸a');
  });
});

it('makes a link of a URL pasted over a selection', async () => {
  const editor = await openEditor('the «site»');

  await pasteText(editor, 'https://example.org');

  await expectMarkedText(editor, 'the [site](https://example.org)‸');
});

it('pastes CRLF as LF and NUL as U+FFFD', async () => {
  const editor = await openEditor('‸');

  await pasteText(editor, 'a\r\nb\0');

  await expectMarkedText(editor, 'a\nb\uFFFD‸');
});

it.each([
  ['ControlOrMeta+b', '**«a»**'],
  ['ControlOrMeta+i', '*«a»*'],
  ['ControlOrMeta+k', '[a](‸)'],
  ['ControlOrMeta+3', '### «a»'],
])('%s formats the selection', async (shortcut, expected) => {
  const editor = await openEditor('«a»');

  await editor.page.keyboard.press(shortcut);

  await expectMarkedText(editor, expected);
});

it.each([
  ['ControlOrMeta+f', 'find'],
  ['ControlOrMeta+Alt+1', 'showRaw'],
  ['ControlOrMeta+Shift+F', 'toggleComposition'],
])('%s requests the host command %s', async (shortcut, commandId) => {
  const editor = await openEditor('a‸');

  await editor.page.keyboard.press(shortcut);

  await expectLastMessage(editor, 'commandRequested', {commandId});
});

it('types a bold word between two taps on Bold', async () => {
  const editor = await openEditor('‸');

  await editor.runCommand('bold');
  await editor.page.keyboard.type('one ');
  await editor.runCommand('bold');
  await editor.page.keyboard.type('two');

  await expectMarkedText(editor, '**one** two‸');
});

it('undoes a command apart from the typing before it', async () => {
  const editor = await openEditor('‸');
  await editor.page.keyboard.type('a');
  await editor.runCommand('quote');

  await editor.runCommand('undo');

  await expectMarkedText(editor, 'a‸');
});

it('reports the formats at the cursor', async () => {
  const editor = await openEditor('‸a\n\n- **bold**');

  await editor.selectRange(9);

  await expectLastMessage(editor, 'commandStateChanged', {
    activeCommandIds: ['bold', 'bulletList'],
    disabledCommandIds: ['undo', 'redo'],
  });
});

it('inserts an image as its own paragraph', async () => {
  const editor = await openEditor('a‸');

  await editor.sendMessage('insertImage', {
    documentId: DOCUMENT_ID,
    markdown: '![](assets/a.png)',
  });

  await expectMarkedText(editor, 'a\n\n![](assets/a.png)\n\n‸');
});

it('moves the cursor to the end on a tap below the text', async () => {
  const editor = await openEditor('‸one\n\ntwo');

  await editor.page.mouse.click(40, 600);

  await expectMarkedText(editor, 'one\n\ntwo‸');
});

it('lays out each line in the direction of its first letter', async () => {
  const editor = await openEditor('‸Hello שלום\n\n- [x] שלום Hello');

  const directions = await editor.page
    .locator('.cm-line')
    .evaluateAll(lines => lines.map(line => getComputedStyle(line).direction));

  expect(directions).toEqual(['ltr', 'ltr', 'rtl']);
});
