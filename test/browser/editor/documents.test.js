import {DEFAULT_APPEARANCE, DOCUMENT_ID} from '../../support/editor_page';
import {
  expectLastMessage,
  expectMarkedText,
  setUpEditorSuite,
} from '../../support/editor_suite';

const openEditor = setUpEditorSuite();

function requestChanges(editor, options) {
  return editor.sendRequest('applyChanges', {
    documentId: DOCUMENT_ID,
    expectedRevision: 0,
    changes: [{from: 0, to: 0, insert: 'new '}],
    isUndoable: false,
    ...options,
  });
}

it('sends a keystroke as a change set', async () => {
  const editor = await openEditor('ab‸c');

  await editor.page.keyboard.type('x');

  await expectLastMessage(editor, 'documentChanged', {
    documentId: DOCUMENT_ID,
    baseRevision: 0,
    changes: [2, [0, 'x'], 1],
  });
});

it('handles a message on the document, as Android delivers it', async () => {
  const editor = await openEditor('«a»');

  await editor.page.evaluate(() => {
    const data = JSON.stringify({
      type: 'runCommand',
      payload: {commandId: 'bold'},
    });
    document.dispatchEvent(new MessageEvent('message', {data}));
  });

  await expectMarkedText(editor, '**«a»**');
});

describe('after an edit and a switch to another document', () => {
  async function editAndSwitch() {
    const editor = await openEditor('A‸');
    await editor.page.keyboard.type('1');
    await editor.openDocument({documentId: 'other', text: 'B'});
    return editor;
  }

  it('undo leaves the hidden document unchanged', async () => {
    const editor = await editAndSwitch();

    await editor.runCommand('undo');

    expect(await editor.getText()).toBe('A1');
  });

  it('undo works when the first document shows again', async () => {
    const editor = await editAndSwitch();
    await editor.sendMessage('showDocument', {documentId: DOCUMENT_ID});

    await editor.runCommand('undo');

    expect(await editor.getText()).toBe('A');
  });
});

it('reports the selection before another document shows', async () => {
  const editor = await openEditor('‸abc');
  await editor.selectRange(1, 2);

  await editor.openDocument({documentId: 'other'});

  expect(editor.getMessages('editorStateChanged')).toContainEqual(
    expect.objectContaining({
      documentId: DOCUMENT_ID,
      cursorOffset: 1,
      selectionEnd: 2,
    }),
  );
});

it('clamps a saved selection to the text', async () => {
  const editor = await openEditor('‸abc', {
    cursorOffset: 1,
    selectionEnd: 99,
    scrollAnchor: 99,
  });

  await expectMarkedText(editor, 'a«bc»');
});

it('shows a document that replaces the shown one', async () => {
  const editor = await openEditor('old‸');

  await editor.openDocument({text: 'new'});

  expect(await editor.page.getByLabel('Sheet text').innerText()).toBe('new');
});

it('removes the text of a closed document', async () => {
  const editor = await openEditor('a‸');

  await editor.sendMessage('closeDocument', {documentId: DOCUMENT_ID});

  expect(await editor.page.getByLabel('Sheet text').count()).toBe(0);
  await expect(editor.getText()).rejects.toThrow('Document is not open');
});

describe('applyChanges', () => {
  it('keeps the cursor at its text', async () => {
    const editor = await openEditor('ab‸c');

    expect(await requestChanges(editor)).toEqual({isApplied: true});
    await expectMarkedText(editor, 'new ab‸c');
  });

  it('is refused at another revision', async () => {
    const editor = await openEditor('a‸');
    await editor.page.keyboard.type('b');

    expect(await requestChanges(editor)).toEqual({isApplied: false});
    expect(await editor.getText()).toBe('ab');
  });

  it.each([
    [true, 'a'],
    [false, 'new a'],
  ])(
    'with isUndoable=%s leaves %j after undo',
    async (isUndoable, expected) => {
      const editor = await openEditor('a‸');
      await requestChanges(editor, {isUndoable});

      await editor.runCommand('undo');

      expect(await editor.getText()).toBe(expected);
    },
  );

  it('reports the change of a hidden document before it answers', async () => {
    const editor = await openEditor('a‸');
    await editor.openDocument({documentId: 'other'});

    await requestChanges(editor);

    expect(editor.getReplicaText()).toBe('new a');
  });
});

it('changes nothing in a read-only document', async () => {
  const editor = await openEditor('«a»', {isReadOnly: true});

  await editor.page.keyboard.type('x\n');
  await editor.runCommand('bold');
  await editor.sendMessage('insertImage', {
    documentId: DOCUMENT_ID,
    markdown: '![](a.png)',
  });

  expect(await editor.getText()).toBe('a');
});

it('reports gaining and losing focus', async () => {
  const editor = await openEditor('a‸');
  await expectLastMessage(editor, 'focusChanged', {hasFocus: true});

  await editor.sendMessage('blurEditor');

  await expectLastMessage(editor, 'focusChanged', {hasFocus: false});
});

it('removes an element color that is no longer overridden', async () => {
  const editor = await openEditor('a‸', {
    appearance: {elementColors: {code: '#112233'}},
  });
  const getCodeTextColor = () =>
    editor.page.evaluate(() =>
      document.documentElement.style.getPropertyValue('--color-code-text'),
    );
  expect(await getCodeTextColor()).toBe('#112233');

  await editor.sendMessage('setAppearance', DEFAULT_APPEARANCE);

  expect(await getCodeTextColor()).toBe('');
});

it('cancels the navigation of a clicked anchor', async () => {
  const editor = await openEditor('a‸');

  await editor.page.evaluate(() => {
    const anchor = Object.assign(document.createElement('a'), {
      href: 'about:blank#moved',
    });
    document.body.appendChild(anchor).click();
  });

  expect(await editor.page.evaluate(() => location.hash)).toBe('');
});

it('shows a prompt only while the sheet is empty', async () => {
  const editor = await openEditor('‸');
  const getPrompt = () =>
    editor.page
      .locator('.cm-line')
      .evaluate(line => getComputedStyle(line, '::before').content);
  expect(await getPrompt()).toBe('"Start writing…"');

  await editor.page.keyboard.type('a');

  expect(await getPrompt()).toBe('none');
});
