import fc from 'fast-check';
import {EDIT_COMMANDS} from '../../../src/editor/page/commands/edit_commands';
import {getCommandState} from '../../../src/editor/page/commands/command_state';
import {
  deleteBlockMarker,
  insertLineBreak,
} from '../../../src/editor/page/input/block_markers';
import {createMarkedState} from '../../support/editor_state';
import {formatMarkedText} from '../../support/marked_text';

// The writer's words are "word"; everything else is markup.
const FRAGMENTS = [
  ...['word', 'word', ' ', '  ', '\t', '\n', '\n', '\n\n'],
  ...['- ', '1. ', '2. ', '> ', '# ', '[ ] ', '```\n', '---', '===', '|', '#'],
  ...['*', '**', '`', '==', '~~', '[', ']', '](u)', '[^1]', '[[', ']]'],
];

const markedTextArbitrary = fc
  .tuple(
    fc.array(fc.constantFrom(...FRAGMENTS), {maxLength: 20, size: 'max'}),
    fc.nat(),
    fc.nat(),
  )
  .map(([fragments, anchorSeed, headSeed]) => {
    const text = fragments.join('');
    const anchor = anchorSeed % (text.length + 1);
    const head = headSeed % 2 ? anchor : headSeed % (text.length + 1);
    return formatMarkedText({text, cursorOffset: anchor, selectionEnd: head});
  });

function getWordLetters({doc}) {
  return doc.toString().replace(/Column|[^word]/g, '');
}

function expectWordsKept(command, state) {
  const spec = command(state);
  const nextState = spec ? state.update(spec).state : state;
  expect(getWordLetters(nextState)).toBe(getWordLetters(state));
}

const OPTIONS = {seed: 3, numRuns: 300};

it.each(Object.keys(EDIT_COMMANDS))(
  '%s never deletes or repeats a word',
  commandId => {
    fc.assert(
      fc.property(markedTextArbitrary, markedText => {
        const state = createMarkedState(markedText);
        fc.pre(!getCommandState(state).disabledCommandIds.includes(commandId));
        expectWordsKept(EDIT_COMMANDS[commandId], state);
      }),
      OPTIONS,
    );
  },
);

it.each([
  ['Return', insertLineBreak],
  ['Backspace after a marker', deleteBlockMarker],
])('%s at a cursor never deletes a word', (_, command) => {
  fc.assert(
    fc.property(markedTextArbitrary, markedText => {
      const state = createMarkedState(markedText);
      fc.pre(state.selection.main.empty);
      expectWordsKept(command, state);
    }),
    OPTIONS,
  );
});
