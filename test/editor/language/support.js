import fc from 'fast-check';
import {
  getReparsedRange,
  getSyntaxTree,
  parseText,
} from '../../../src/editor/page/language/syntax_state';
import {lezerParser} from '../../../src/markdown/lezer_parser';

const SNIPPETS = [
  '\n',
  '\n',
  '\n\n',
  '\n\n',
  '    ',
  '  ',
  '# ',
  '> ',
  '- ',
  '1. ',
  '- [ ] ',
  '---',
  '---\n',
  '===',
  '```',
  '%%',
  '\n%%\n',
  '%',
  '<!--',
  '-->',
  '| a | b |\n',
  '|-|-|\n',
  '[^1]',
  '[^1]: ',
  '[r]: url',
  '**',
  '[[Name]]',
  'word',
  'A sentence that is long enough for the text around an edit to be reused.',
];
export const PROPERTY_OPTIONS = {seed: 11, numRuns: 300};

// The nodes below the top node, whose end includes trailing blank lines.
function listNodes(tree) {
  const nodes = [];
  tree.iterate({
    enter({name, from, to}) {
      nodes.push({name, from, to});
    },
  });
  return nodes.slice(1);
}

export function createTextArbitrary(constraints) {
  return fc
    .array(fc.constantFrom(...SNIPPETS), constraints)
    .map(snippets => snippets.join(''));
}

// A step with `isParseRequest` parses its range in place of changing it.
export function applySteps(initialState, steps) {
  let state = initialState;
  return steps.map(({offset, deletedLength, insert, isParseRequest}) => {
    const from = offset % (state.doc.length + 1);
    const to = Math.min(from + deletedLength, state.doc.length);
    const transaction = state.update(
      isParseRequest
        ? {effects: parseText.of({from, to})}
        : {changes: {from, to, insert}},
    );
    state = transaction.state;
    return transaction;
  });
}

export function expectFreshTree(state) {
  expect(JSON.stringify(listNodes(getSyntaxTree(state)))).toBe(
    JSON.stringify(listNodes(lezerParser.parse(state.doc.toString()))),
  );
}

export function expectChangesInReparsedRange(transaction) {
  const {startState, state, changes} = transaction;
  const range = getReparsedRange(transaction) ?? {from: Infinity};
  const isOutside = ({name, from}) =>
    name !== 'Unparsed' && (from < range.from || from > range.to);
  const oldNodes = listNodes(getSyntaxTree(startState)).map(
    ({name, from, to}) => ({
      name,
      from: changes.mapPos(from, -1),
      to: changes.mapPos(to, -1),
    }),
  );

  expect(
    JSON.stringify(listNodes(getSyntaxTree(state)).filter(isOutside)),
  ).toBe(JSON.stringify(oldNodes.filter(isOutside)));
}
