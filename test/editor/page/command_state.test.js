import {EditorState} from '@codemirror/state';
import {getCommandState} from '../../../src/editor/page/commands/command_state';
import {createMarkedState} from '../../support/editor_state';

it.each([
  ['plain‸', []],
  ['***a‸b***', ['bold', 'italic']],
  ['**a**‸', []],
  ['a **‸**', ['bold']],
  ['«==a==»', ['highlight']],
  ['[a‸](b)', ['link']],
  ['[a‸]', []],
  ['> ### a‸', ['heading3', 'quote']],
  ['a‸\n---', ['heading2']],
  ['- [x] a‸', ['task']],
  ['1. `a‸b`', ['orderedList', 'code']],
  ['| a‸ |\n| - |', ['table']],
  ['#ta‸g', ['tag']],
  ['```\n# a‸\n```', ['code']],
])('in %j the active commands are %j', (markedText, expected) => {
  expect(
    getCommandState(createMarkedState(markedText)).activeCommandIds,
  ).toEqual(expected);
});

it('disables formatting in a code block', () => {
  const {disabledCommandIds} = getCommandState(
    createMarkedState('```\n‸\n```'),
  );

  expect(disabledCommandIds).toContain('bold');
  expect(disabledCommandIds).not.toContain('code');
});

it('disables editing in a read-only document', () => {
  const state = createMarkedState('a‸', EditorState.readOnly.of(true));

  expect(getCommandState(state).disabledCommandIds).toEqual(
    expect.arrayContaining(['bold', 'code', 'indent']),
  );
});
