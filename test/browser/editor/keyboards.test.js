import {DOCUMENT_ID} from '../../support/editor_page';
import {expectMarkedText, setUpEditorSuite} from '../../support/editor_suite';

const ANDROID_OPTIONS = {
  hasTouch: true,
  isMobile: true,
  userAgent:
    'Mozilla/5.0 (Linux; Android 15; Pixel 9; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/130.0.0.0 Mobile Safari/537.36',
};

const openEditor = setUpEditorSuite();

// Drives Chromium's own input method, which fires real composition events.
async function openEditorWithIme(markedText, options) {
  const editor = await openEditor(markedText, {
    contextOptions: ANDROID_OPTIONS,
    ...options,
  });
  const session = await editor.page.context().newCDPSession(editor.page);
  return {
    ...editor,
    async composeText(...drafts) {
      for (const text of drafts) {
        await session.send('Input.imeSetComposition', {
          text,
          selectionStart: text.length,
          selectionEnd: text.length,
        });
        await editor.waitForRender();
      }
    },
    async commitText(text) {
      await session.send('Input.insertText', {text});
      await editor.waitForRender();
    },
    // Replaces the `length` characters before the cursor, as iOS does.
    async replacePrecedingText(length, text) {
      await editor.page.evaluate(count => {
        for (let index = 0; index < count; index++) {
          getSelection().modify('extend', 'backward', 'character');
        }
      }, length);
      await this.commitText(text);
    },
  };
}

function requestReload(editor) {
  return editor.sendRequest('applyChanges', {
    documentId: DOCUMENT_ID,
    expectedRevision: editor.host.getRevision(),
    changes: [{from: 0, to: 0, insert: 'new '}],
    isUndoable: false,
  });
}

describe.each([
  {view: 'raw'},
  {view: 'formatted'},
  {view: 'dual', focusMode: 'sentence', typewriter: true},
])('with %j', options => {
  // iOS edits without composing, so CodeMirror's Android handling must be off.
  const iosOptions = {...options, contextOptions: {hasTouch: true}};

  it('composes a tag', async () => {
    const editor = await openEditorWithIme('‸', options);

    await editor.commitText('#');
    await editor.composeText('m', 'ma', 'mao');
    await editor.commitText('猫');

    await expectMarkedText(editor, '#猫‸');
  });

  it('composes a word after bold text', async () => {
    const editor = await openEditorWithIme('**a** ‸', options);

    await editor.composeText('w', 'wo', 'wor', 'word');
    await editor.commitText('word');

    await expectMarkedText(editor, '**a** word‸');
  });

  it('commits a correction of a word composed inside bold text', async () => {
    const editor = await openEditorWithIme('**a ‸**', options);

    await editor.composeText('t', 'te', 'teh');
    await editor.commitText('the');

    await expectMarkedText(editor, '**a the‸**');
  });

  it('autocorrects inside bold text', async () => {
    const editor = await openEditorWithIme('**teh‸**', iosOptions);

    await editor.replacePrecedingText(3, 'the');

    await expectMarkedText(editor, '**the‸**');
  });

  it('writes hyphens for a smart dash in a rule', async () => {
    const editor = await openEditorWithIme('a\n\n‸', iosOptions);

    await editor.commitText('-');
    await editor.replacePrecedingText(1, '—');
    await editor.commitText('-');

    await expectMarkedText(editor, 'a\n\n---‸');
  });

  it('writes hyphens for a smart dash in a delimiter row', async () => {
    const editor = await openEditorWithIme('| a | b |\n| ‸', iosOptions);

    await editor.commitText('-');
    await editor.replacePrecedingText(1, '—');

    await expectMarkedText(editor, '| a | b |\n| --‸');
  });
});

it('keeps a selected space outside the bold markers', async () => {
  const editor = await openEditorWithIme('«word »');

  await editor.runCommand('bold');

  await expectMarkedText(editor, '**«word»** ');
});

it('formats a word that is still being composed', async () => {
  const editor = await openEditorWithIme('‸');
  await editor.composeText('w', 'word');

  await editor.runCommand('bold');

  await expectMarkedText(editor, '**word‸**');
});

it('continues a list after a composed word', async () => {
  const editor = await openEditorWithIme('- ‸');
  await editor.composeText('a', 'ab');
  await editor.commitText('ab');

  await editor.page.keyboard.press('Enter');

  await expectMarkedText(editor, '- ab\n- ‸');
});

it('reports text that is still being composed', async () => {
  const editor = await openEditorWithIme('‸');

  await editor.composeText('w', 'wo');

  await expectMarkedText(editor, 'wo‸');
});

it('holds a reload until the composition ends', async () => {
  const editor = await openEditorWithIme('a ‸');
  await editor.composeText('w', 'wo');
  await expectMarkedText(editor, 'a wo‸');

  const reload = requestReload(editor);
  const textDuringComposition = await editor.getText();
  await editor.commitText('wo');

  expect(textDuringComposition).toBe('a wo');
  expect(await reload).toEqual({isApplied: true});
  await expectMarkedText(editor, 'new a wo‸');
});

it('refuses a held reload when the writer types on', async () => {
  const editor = await openEditorWithIme('a ‸');
  await editor.composeText('w');
  await expectMarkedText(editor, 'a w‸');
  const reload = requestReload(editor);
  await editor.waitForRender();

  await editor.composeText('wo');

  expect(await reload).toEqual({isApplied: false});
});

it('asks the keyboard for prose features, without EditContext', async () => {
  const editor = await openEditorWithIme('‸');

  const features = await editor.page
    .getByRole('textbox', {name: 'Sheet text'})
    .evaluate(element => ({
      autocapitalize: element.autocapitalize,
      autocorrect: element.getAttribute('autocorrect'),
      spellcheck: element.spellcheck,
      editContext: element.editContext,
    }));

  expect(features).toEqual({
    autocapitalize: 'sentences',
    autocorrect: 'on',
    spellcheck: true,
    editContext: null,
  });
});
