import {EDIT_COMMANDS} from '../../../src/editor/page/commands/edit_commands';
import {insertBlock} from '../../../src/editor/page/commands/insertions';
import {linkSelectionToUrl} from '../../../src/editor/page/commands/links';
import {PAGE_COMMANDS} from '../../../src/editor/protocol/command_table';
import {applyCommand} from '../../support/editor_state';

function expectCommandResult(commandId, input, expected) {
  expect(applyCommand(EDIT_COMMANDS[commandId], input)).toBe(expected);
}

it('implements every page command of the command table', () => {
  expect([...Object.keys(EDIT_COMMANDS), 'undo', 'redo'].sort()).toEqual(
    Object.keys(PAGE_COMMANDS).sort(),
  );
});

describe.each([
  ['bold', '«word»', '**«word»**'],
  ['bold', 'wo‸rd', '**wo‸rd**'],
  ['bold', '‸', '**‸**'],
  ['bold', 'a *«b»*', 'a ***«b»***'],
  ['bold', '- «a\n- b»', '- **«a**\n- **b»**'],
  ['italic', 'a «b» c', 'a *«b»* c'],
  ['italic', '**«b»**', '***«b»***'],
  ['italic', 'a **‸**', 'a ***‸***'],
  ['highlight', '«word»', '==«word»=='],
  ['strikethrough', '«word»', '~~«word»~~'],
  ['code', '«word»', '`«word»`'],
  ['code', '‸', '```\n‸\n```'],
  ['code', '«a\nb»', '```\n«a\nb»\n```'],
  ['heading1', '‸', '# ‸'],
  ['heading6', 'a‸b', '###### a‸b'],
  ['heading2', '> a‸', '> ## a‸'],
  ['bulletList', '«a\n\nb»', '- «a\n\n- b»'],
  ['orderedList', '«a\nb\nc»', '1. «a\n2. b\n3. c»'],
  ['orderedList', '1. a\nb‸', '1. a\n2. b‸'],
  ['task', 'a‸', '- [ ] a‸'],
  ['quote', '«a\n\nb»', '> «a\n>\n> b»'],
])('%s on %j', (commandId, plain, formatted) => {
  it('adds the format', () => expectCommandResult(commandId, plain, formatted));

  it('removes the format', () =>
    expectCommandResult(commandId, formatted, plain));
});

it.each([
  ['leaves a selected space outside', '«word »', '**«word»** '],
  ['steps out at the end of a span', '**word‸** a', '**word**‸ a'],
  ['closes a span that ends in a space', '**word ‸**', '**word** ‸'],
  ['removes underscores', '__wo‸rd__', 'wo‸rd'],
  ['removes selected markers', '«**word**»', '«word»'],
  ['removes the format from part of a span', '**a «b» c**', '**a** «b» **c**'],
  ['removes a span of two lines', '**«a\nb»**', '«a\nb»'],
  ['merges with a span in the selection', '«a **b** c»', '**«a b c»**'],
  ['leaves a heading marker outside', '«# Title»', '# **«Title»**'],
  ['ignores selected whitespace', 'a« »b', null],
])('bold %s', (_, input, expected) =>
  expectCommandResult('bold', input, expected),
);

it.each([
  ['heading2', '# a‸', '## a‸'],
  ['heading2', 'a‸\n===', '## a‸'],
  ['heading1', 'a‸\n===', 'a‸'],
  ['bulletList', '1. a‸', '- a‸'],
  ['bulletList', '* [x] a‸', '* a‸'],
  ['task', '* a‸', '* [ ] a‸'],
  ['code', '- ```js\n  a‸\n  ```', '- a‸'],
  ['quote', '> > a‸', '> a‸'],
])('%s converts %j', expectCommandResult);

it('delimits code that holds a backtick with two', () =>
  expectCommandResult('code', '«a`b»', '`` «a`b» ``'));

it.each([
  ['link', '«site»', '[site](‸)'],
  ['link', 'a ‸', 'a [‸]()'],
  ['link', '«https://example.org»', '[‸](https://example.org)'],
  ['link', '[si‸te](https://example.org)', 'si‸te'],
  ['link', '[site‸]()', '[site](‸)'],
  ['link', '[site](https://example.org‸)', '[site](https://example.org)‸'],
  ['link', '[site](‸)', 'site‸'],
  ['footnote', 'a[^n] b\n\n[^n]: c‸', 'a[^n]‸ b\n\n[^n]: c'],
  ['footnote', 'a‸', 'a[^1]\n\n[^1]: ‸'],
  ['footnote', 'a‸ b[^7]\n\n[^7]: c\n', 'a[^8] b[^7]\n\n[^7]: c\n\n[^8]: ‸'],
  ['footnote', 'a[^1]‸\n\n[^1]: b', 'a‸\n\n[^1]: b'],
  ['tag', 'a dra‸ft', 'a #draft‸'],
  ['tag', 'a.‸', 'a. #‸'],
  ['tag', 'a #dra‸ft', 'a dra‸ft'],
  [
    'table',
    'a‸',
    'a\n\n| Column 1 | Column 2 |\n| -------- | -------- |\n|          |          |\n|          |          |\n\n‸',
  ],
])('%s edits %j', expectCommandResult);

it.each([
  ['indent', '- a\n- b‸\n  - c', '- a\n  - b‸\n    - c'],
  ['indent', '1. a\n2. b‸\n3. c', '1. a\n   1. b‸\n2. c'],
  ['indent', '1. a\n   1. b\n2. c‸', '1. a\n   1. b\n   2. c‸'],
  ['indent', '- a\n\t- b\n- c‸', '- a\n\t- b\n\t- c‸'],
  ['indent', '- a\n- «b\n- c»', '- a\n  - «b\n  - c»'],
  ['indent', '> - a\n> - b‸', '> - a\n>   - b‸'],
  ['indent', '- a‸', null],
  ['indent', 'a‸', '  a‸'],
  ['outdent', '- a\n  - b‸\n    - c', '- a\n- b‸\n  - c'],
  ['outdent', '1. a\n   1. b‸\n   2. c\n2. d', '1. a\n2. b‸\n   1. c\n3. d'],
  ['outdent', '- a‸', null],
  ['outdent', '  a‸', 'a‸'],
])('%s moves %j', expectCommandResult);

it.each([
  ['‸', 'IMAGE\n\n‸'],
  ['a‸b\nc', 'ab\n\nIMAGE\n\n‸\n\nc'],
  ['a\n\n‸\n\nb', 'a\n\nIMAGE\n\n‸\n\nb'],
  ['«a»\n\n# b', 'a\n\nIMAGE\n\n‸\n\n# b'],
  ['a‸\n', 'a\n\nIMAGE\n\n‸'],
  ['```\na‸\n```', '```\na\n```\n\nIMAGE\n\n‸'],
])('inserts a block between blank lines in %j', (input, expected) => {
  expect(applyCommand(state => insertBlock(state, 'IMAGE'), input)).toBe(
    expected,
  );
});

it.each([
  ['«site»', 'https://example.org', '[site](https://example.org)‸'],
  ['«site»', 'https://example.org/a)', '[site](<https://example.org/a)>)‸'],
  ['«site»', 'two words', null],
  ['site‸', 'https://example.org', null],
  ['[a](«b»)', 'https://example.org', null],
  ['`«code»`', 'https://example.org', null],
])('pasting over %j the text %j gives %j', (input, text, expected) => {
  expect(applyCommand(state => linkSelectionToUrl(state, text), input)).toBe(
    expected,
  );
});
