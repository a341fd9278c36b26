import fc from 'fast-check';
import {PAGE_COMMANDS} from '../../../src/editor/protocol/command_table';
import {DOCUMENT_ID, TABLET_VIEWPORT} from '../../support/editor_page';
import {setUpEditorSuite} from '../../support/editor_suite';

const INITIAL_TEXT = [
  '---\ntags: [a]\n---',
  '# Title',
  'Some **bold**, *italic*, [[Link]] and #tag text.[^1] 😀',
  '1. One\n2. Two\n   - [ ] Three',
  '> Quote',
  '| a | b |\n| - | - |\n| 1 | 2 |',
  '![Image](a.png)',
  '```js\ncode\n```',
  '[^1]: Note',
].join('\n\n');

const openEditor = setUpEditorSuite();

const offsetArbitrary = fc.nat(INITIAL_TEXT.length);

// The host sends these without waiting for a frame, as a fast writer would.
const ACTIONS = {
  type: {
    arbitrary: fc.constantFrom(
      'a',
      ' ',
      '# ',
      '- ',
      '**',
      '`',
      '|',
      '猫',
      '😀',
    ),
    runAction: ({page}, text) => page.keyboard.insertText(text),
  },
  press: {
    arbitrary: fc.constantFrom(
      'Enter',
      'Backspace',
      'Delete',
      'Tab',
      'ArrowUp',
      'Shift+ArrowRight',
      'ControlOrMeta+z',
    ),
    runAction: ({page}, key) => page.keyboard.press(key),
  },
  command: {
    arbitrary: fc.constantFrom(...Object.keys(PAGE_COMMANDS)),
    runAction: ({host}, commandId) =>
      host.sendMessage('runCommand', {commandId}),
  },
  select: {
    arbitrary: fc.tuple(offsetArbitrary, fc.nat(20)),
    runAction: ({host}, [from, length]) =>
      host.sendMessage('revealRange', {
        documentId: DOCUMENT_ID,
        from,
        to: from + length,
        alignment: 'center',
      }),
  },
  switchView: {
    arbitrary: fc.record({
      view: fc.constantFrom('raw', 'dual', 'formatted'),
      focusMode: fc.constantFrom('off', 'paragraph', 'sentence'),
      typewriter: fc.boolean(),
    }),
    runAction: ({host}, options) =>
      host.sendMessage('setViewOptions', {documentId: DOCUMENT_ID, ...options}),
  },
  focusFirstPane: {
    arbitrary: fc.constant(null),
    runAction: ({page}) => page.getByLabel('Sheet text').first().focus(),
  },
  applyChanges: {
    arbitrary: fc.boolean(),
    runAction: ({host}, isUndoable) =>
      host.sendRequest('applyChanges', {
        documentId: DOCUMENT_ID,
        expectedRevision: host.getRevision(),
        changes: [{from: 0, to: 0, insert: 'x\n'}],
        isUndoable,
      }),
  },
};

const stepArbitrary = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, {arbitrary}]) =>
    fc.tuple(fc.constant(name), arbitrary),
  ),
);

it('keeps the replica equal to the page through any sequence of actions', async () => {
  const editor = await openEditor('‸', {viewport: TABLET_VIEWPORT});

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 25, maxLength: 40}),
      async steps => {
        await editor.openDocument({text: INITIAL_TEXT, view: 'dual'});
        for (const [name, value] of steps) {
          await ACTIONS[name].runAction(editor, value);
          const pageText = await editor.getText();
          expect(editor.getReplicaText()).toBe(pageText);
        }
        expect(editor.errors).toEqual([]);
      },
    ),
    {seed: 3, numRuns: 15, endOnFailure: true},
  );
});
