import {syntaxTree} from '@codemirror/language';
import {EditorState} from '@codemirror/state';
import fc from 'fast-check';
import {markdownSupport} from '../../src/editor/page/language';
import {getReparsedRange} from '../../src/editor/page/language/reparsed_range';
import {lezerParser} from '../../src/markdown/lezer_parser';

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
const PROPERTY_OPTIONS = {seed: 11, numRuns: 300};

function createTextArbitrary(constraints) {
  return fc
    .array(fc.constantFrom(...SNIPPETS), constraints)
    .map(snippets => snippets.join(''));
}

const textArbitrary = createTextArbitrary({maxLength: 600, size: 'max'});
const editsArbitrary = fc.array(
  fc.record({
    offset: fc.nat(),
    deletedLength: fc.nat(6),
    insert: createTextArbitrary({maxLength: 2}),
  }),
  {minLength: 1, maxLength: 8},
);

function listNodes(tree) {
  const nodes = [];
  tree.iterate({
    enter({name, from, to}) {
      nodes.push({name, from, to});
    },
  });
  return nodes.slice(1);
}

function createTransactions(text, edits) {
  let state = EditorState.create({doc: text, extensions: markdownSupport});
  return edits.map(({offset, deletedLength, insert}) => {
    const from = offset % (state.doc.length + 1);
    const to = Math.min(from + deletedLength, state.doc.length);
    const transaction = state.update({changes: {from, to, insert}});
    state = transaction.state;
    return transaction;
  });
}

function expectFreshTrees(text, edits) {
  for (const {state} of createTransactions(text, edits)) {
    expect(JSON.stringify(listNodes(syntaxTree(state)))).toBe(
      JSON.stringify(listNodes(lezerParser.parse(state.doc.toString()))),
    );
  }
}

it('has a tree for the end of a long document as soon as it opens', () => {
  const doc = `${'A paragraph.\n\n'.repeat(20000)}**end**`;
  const state = EditorState.create({doc, extensions: markdownSupport});

  expect(syntaxTree(state).resolve(doc.length - 3).name).toBe('StrongEmphasis');
});

it('keeps the tree equal to a fresh parse through any edits', () => {
  const property = fc.property(textArbitrary, editsArbitrary, expectFreshTrees);

  fc.assert(property, PROPERTY_OPTIONS);
});

it('keeps the tree equal to a fresh parse while letters and spaces are typed', () => {
  const keystrokesArbitrary = fc.array(
    fc.record({
      offset: fc.nat(),
      deletedLength: fc.constant(0),
      insert: fc.constantFrom('a', ' '),
    }),
    {minLength: 10, maxLength: 10},
  );
  const proseArbitrary = fc
    .array(createTextArbitrary({maxLength: 6}), {minLength: 40, maxLength: 40})
    .map(parts => parts.join('\n\nSome plain words'));
  const property = fc.property(
    proseArbitrary,
    keystrokesArbitrary,
    expectFreshTrees,
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

it('changes no node outside the reparsed range', () => {
  const property = fc.property(textArbitrary, editsArbitrary, (text, edits) => {
    for (const transaction of createTransactions(text, edits).filter(
      item => item.docChanged,
    )) {
      const {startState, state, changes} = transaction;
      const range = getReparsedRange(transaction);
      const isOutside = ({from}) => from < range.from || from > range.to;
      const oldNodes = listNodes(syntaxTree(startState)).map(
        ({name, from, to}) => ({
          name,
          from: changes.mapPos(from, -1),
          to: changes.mapPos(to, -1),
        }),
      );

      expect(
        JSON.stringify(listNodes(syntaxTree(state)).filter(isOutside)),
      ).toBe(JSON.stringify(oldNodes.filter(isOutside)));
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('reads spans nested too deeply for the stack as plain text', () => {
  const doc = `# ${'*a **b '.repeat(8000)}${'b** a* '.repeat(8000)}`;
  const state = EditorState.create({doc, extensions: markdownSupport});

  expect(listNodes(syntaxTree(state))).toEqual([]);
});
