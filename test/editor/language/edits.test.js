import {EditorState} from '@codemirror/state';
import fc from 'fast-check';
import {
  getSyntaxTree,
  syntaxField,
} from '../../../src/editor/page/language/syntax_state';
import {
  applySteps,
  createTextArbitrary,
  expectChangesInReparsedRange,
  expectFreshTree,
  PROPERTY_OPTIONS,
} from './support';

const textArbitrary = createTextArbitrary({maxLength: 600, size: 'max'});
const editsArbitrary = fc.array(
  fc.record({
    offset: fc.nat(),
    deletedLength: fc.nat(6),
    insert: createTextArbitrary({maxLength: 2}),
  }),
  {minLength: 1, maxLength: 8},
);

function createTransactions(text, edits) {
  return applySteps(
    EditorState.create({doc: text, extensions: syntaxField}),
    edits,
  );
}

function expectFreshTrees(text, edits) {
  for (const {state} of createTransactions(text, edits)) {
    expectFreshTree(state);
  }
}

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
  const openings = ['Some', '**Some**', '“Some”', '_ Some'];
  const proseArbitrary = fc
    .array(createTextArbitrary({maxLength: 6}), {minLength: 40, maxLength: 40})
    .map(parts =>
      parts
        .map(
          (part, index) =>
            `${openings[index % openings.length]} plain words${part}`,
        )
        .join('\n\n'),
    );
  const property = fc.property(
    proseArbitrary,
    keystrokesArbitrary,
    expectFreshTrees,
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

it('changes no node outside the reparsed range', () => {
  const property = fc.property(textArbitrary, editsArbitrary, (text, edits) =>
    createTransactions(text, edits).forEach(expectChangesInReparsedRange),
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

it('reads spans nested too deeply for the stack as plain text', () => {
  const doc = `# ${'*a **b '.repeat(8000)}${'b** a* '.repeat(8000)}`;
  const state = EditorState.create({doc, extensions: syntaxField});

  expect(getSyntaxTree(state).topNode.firstChild).toBeNull();
});

describe('a distant closing mark', () => {
  // Lezer reuses only fragments that are longer than 128 characters.
  const FILLER = 'A paragraph that is long enough to be reused.\n\n'.repeat(4);
  const markOffset = `---\n${FILLER}`.length;
  const frontMatter = `---\n${FILLER}---\n\n${FILLER}`;
  const comment = `%% \n${FILLER}%%\n\n${FILLER}`;

  function applyChanges(doc, changes) {
    return EditorState.create({doc, extensions: syntaxField}).update({changes})
      .state;
  }

  it.each([
    [
      'starts front matter when typed',
      `---\n${FILLER}--`,
      {from: markOffset, insert: '-'},
      'FrontMatter',
    ],
    [
      'starts front matter when the text before it is deleted',
      `a\n\n${frontMatter}`,
      {from: 0, to: 3},
      'FrontMatter',
    ],
    [
      'ends front matter when deleted',
      frontMatter,
      {from: markOffset, to: markOffset + 1},
      'HorizontalRule',
    ],
    [
      'starts a comment when typed',
      `%% \n${FILLER}%`,
      {from: markOffset, insert: '%'},
      'PercentCommentBlock',
    ],
    [
      'ends a comment when deleted',
      comment,
      {from: markOffset, to: markOffset + 1},
      'Paragraph',
    ],
  ])('%s', (title, doc, changes, expectedName) => {
    const tree = getSyntaxTree(applyChanges(doc, changes));

    expect(tree.topNode.firstChild.name).toBe(expectedName);
  });

  it('reuses no block that an unclosed comment held in a quote', () => {
    expectFreshTree(applyChanges('> %%\n> > b', {from: 0, to: 4, insert: 'a'}));
  });

  it('keeps the tree equal to a fresh parse when whole lines change', () => {
    const lineArbitrary = fc.constantFrom(
      '---\n',
      '%%\n',
      '%% a',
      'b %% c\n',
      '\n',
      '> ',
      '# h\n',
      '[^a]: b\n',
      FILLER,
    );
    const property = fc.property(
      fc.array(lineArbitrary, {minLength: 4, maxLength: 12}),
      fc.nat(12),
      fc.nat(3),
      fc.option(lineArbitrary, {nil: ''}),
      (lines, index, removedCount, insert) => {
        const from = lines.slice(0, index).join('').length;
        const to = lines.slice(0, index + removedCount).join('').length;

        expectFreshTree(applyChanges(lines.join(''), {from, to, insert}));
      },
    );

    fc.assert(property, {...PROPERTY_OPTIONS, numRuns: 500});
  });
});
