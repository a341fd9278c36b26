import {EditorState} from '@codemirror/state';
import fc from 'fast-check';
import {
  createDeferredSyntax,
  getSyntaxTree,
  getUnparsedRanges,
  parseText,
} from '../../../src/editor/page/language/syntax_state';
import {
  applySteps,
  createTextArbitrary,
  expectChangesInReparsedRange,
  expectFreshTree,
  PROPERTY_OPTIONS,
} from './support';

describe('a long document', () => {
  const doc = 'A **bold** word.\n\n'.repeat(20000);
  const getNodeName = (state, paragraphIndex) =>
    getSyntaxTree(state).resolve(paragraphIndex * 18 + 5).name;
  const createLongState = () =>
    EditorState.create({doc, extensions: createDeferredSyntax(10000 * 18)});

  it.each([
    ['the selection', 0, 'StrongEmphasis'],
    ['the reading position', 10000, 'StrongEmphasis'],
    ['distant text', 15000, 'Unparsed'],
  ])(
    'opens with %s, paragraph %i, read as %s',
    (_, paragraphIndex, expected) => {
      expect(getNodeName(createLongState(), paragraphIndex)).toBe(expected);
    },
  );

  it('parses the text that the selection moves to', () => {
    const {state} = createLongState().update({selection: {anchor: 15000 * 18}});

    expect(getNodeName(state, 15000)).toBe('StrongEmphasis');
  });

  it('leaves distant text unparsed after an edit', () => {
    const {state} = createLongState().update({
      changes: {from: 12000 * 18, insert: '> '},
    });

    expect(getNodeName(state, 15000)).toBe('Unparsed');
  });
});

describe('a partly parsed document', () => {
  const stepsArbitrary = fc.array(
    fc.record({
      offset: fc.nat(),
      deletedLength: fc.nat(40),
      insert: createTextArbitrary({maxLength: 2}),
      isParseRequest: fc.boolean(),
    }),
    {minLength: 1, maxLength: 12},
  );
  const longTextArbitrary = fc
    .array(createTextArbitrary({maxLength: 12}), {
      minLength: 200,
      maxLength: 200,
    })
    .map(parts => parts.join('\n\nWords'));

  // Long last paragraphs hold the cursor, and make the document open unparsed.
  function createPartialTransactions(text, steps) {
    const doc = text + `\n\n${'x'.repeat(25000)}`.repeat(4);
    const state = EditorState.create({
      doc,
      selection: {anchor: doc.length},
      extensions: createDeferredSyntax(doc.length),
    });
    return applySteps(
      state,
      steps.map(step => ({...step, offset: step.offset % text.length})),
    );
  }

  function parseRemainingText(partialState) {
    let state = partialState;
    while (getUnparsedRanges(state).length > 0) {
      const [{from}] = getUnparsedRanges(state);
      state = state.update({
        effects: parseText.of({from, to: from + 500}),
      }).state;
    }
    return state;
  }

  it('ends equal to a fresh parse after edits and parses in any order', () => {
    const property = fc.property(
      longTextArbitrary,
      stepsArbitrary,
      (text, steps) =>
        expectFreshTree(
          parseRemainingText(
            createPartialTransactions(text, steps).pop().state,
          ),
        ),
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('changes no node outside the reparsed range', () => {
    const property = fc.property(
      longTextArbitrary,
      stepsArbitrary,
      (text, steps) =>
        createPartialTransactions(text, steps).forEach(
          expectChangesInReparsedRange,
        ),
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
