import {
  deleteBlockMarker,
  insertLineBreak,
} from '../../../src/editor/page/input/block_markers';
import {
  nulFilter,
  smartDashFilter,
} from '../../../src/editor/page/input/text_filters';
import {
  applyCommand,
  createMarkedState,
  formatMarkedState,
} from '../../support/editor_state';

it.each([
  ['continues a bullet list', '* a‸', '* a\n* ‸'],
  ['splits an item', '- a‸b', '- a\n- ‸b'],
  ['continues a task unchecked', '1. [x] a‸', '1. [x] a\n2. [ ] ‸'],
  ['continues a list in a quote', '> - a‸', '> - a\n> - ‸'],
  ['continues a quote', '> a‸', '> a\n> ‸'],
  [
    'renumbers the following items',
    '1) a‸\n   - x\n2) b',
    '1) a\n2) ‸\n   - x\n3) b',
  ],
  ['keeps a repeated number', '1. a\n1. b‸', '1. a\n1. b\n1. ‸'],
  [
    'keeps numbers that do not count on',
    '1990. a‸\n1995. b',
    '1990. a\n1991. ‸\n1995. b',
  ],
  ['ends a list with a blank line', '- a\n- ‸', '- a\n\n‸'],
  ['ends a task list', '- [ ] a\n- [ ] ‸', '- [ ] a\n\n‸'],
  ['ends a quote', '> a\n> ‸', '> a\n\n‸'],
  ['ends a list but not its quote', '> - a\n> - ‸', '> - a\n>\n> ‸'],
  [
    'outdents an empty nested item',
    '1. a\n   - b\n   - ‸',
    '1. a\n   - b\n2. ‸',
  ],
  ['does not continue a heading', '# a‸', '# a\n‸'],
  ['moves a heading down from its first character', '# ‸a', '\n# ‸a'],
  ['keeps a line of spaces', '  ‸', '  \n‸'],
  ['does not continue a rule', '* * *‸', '* * *\n‸'],
  ['keeps only the indent in code', '```\n  - a‸\n```', '```\n  - a\n  ‸\n```'],
  ['keeps the spaces of a hard break', '- a  ‸', '- a  \n- ‸'],
  ['moves an item down from its start', '‸- a', '\n‸- a'],
])('Return %s', (_, input, expected) => {
  expect(applyCommand(insertLineBreak, input)).toBe(expected);
});

it.each([
  ['## ‸a', '‸a'],
  ['- ‸a', '‸a'],
  ['- [x] ‸a', '‸a'],
  ['> > ‸a', '> ‸a'],
  ['> - ‸a', '> ‸a'],
  ['1. a\n2. ‸b\n3. c', '1. a\n‸b\n2. c'],
  ['- a‸', null],
  ['##‸', null],
  ['```\n- ‸a\n```', null],
])('Backspace in %j gives %j', (input, expected) => {
  expect(applyCommand(deleteBlockMarker, input)).toBe(expected);
});

function typeText(markedText, text) {
  const state = createMarkedState(markedText, [nulFilter, smartDashFilter]);
  const transaction = state.update(state.replaceSelection(text), {
    userEvent: 'input.type',
  });
  return formatMarkedState(transaction.state);
}

it('replaces each inserted NUL with U+FFFD', () => {
  expect(typeText('a‸', '\0b\0')).toBe('a\uFFFDb\uFFFD‸');
});

it.each([
  ['a rule', '—‸', '-', '---‸'],
  ['a longer rule', '--«-»', '—', '----‸'],
  ['a delimiter row', '| a |\n| :«-»', '—', '| a |\n| :--‸'],
  ['a comment opening', '<!«-»', '—', '<!--‸'],
  ['a comment closing', '<!-- a —‸', '>', '<!-- a -->‸'],
  ['code', '`ls «-»`', '—', '`ls --‸`'],
])('restores the hyphens of %s', (_, input, text, expected) => {
  expect(typeText(input, text)).toBe(expected);
});

it.each([
  ['prose', 'wait«-»', 'wait—‸'],
  ['dialogue', '«-»', '—‸'],
  ['a table cell', '| a |\n| - |\n| ‸', '| a |\n| - |\n| —‸'],
])('keeps a dash in %s', (_, input, expected) => {
  expect(typeText(input, '—')).toBe(expected);
});
