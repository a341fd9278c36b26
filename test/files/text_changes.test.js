import {ChangeSet, Text} from '@codemirror/state';
import fc from 'fast-check';
import {computeChanges} from '../../src/files/text_changes';

const PROPERTY_OPTIONS = {seed: 5, numRuns: 1000};

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'ab\n😀😁🈀', 'one\n', 'two\n', 'three\n'),
  maxLength: 30,
  size: 'max',
});

it.each([
  ['same', 'same', []],
  ['', 'new', [{from: 0, to: 0, insert: 'new'}]],
  ['aa', 'a', [{from: 1, to: 2, insert: ''}]],
  ['left at six.', 'left at ten.', [{from: 8, to: 11, insert: 'ten'}]],
  ['😀', '😁', [{from: 0, to: 2, insert: '😁'}]],
])('turns %j into %j with %j', (oldText, newText, expected) => {
  expect(computeChanges(oldText, newText)).toEqual(expected);
});

it('leaves the lines between 1,000 scattered changes untouched', () => {
  const createText = word =>
    Array.from({length: 1000}, (_value, index) => `${index}\n${word}\n`).join(
      '',
    );

  const changes = computeChanges(createText('x'), createText('y'));

  expect(changes.map(({from, to, insert}) => [to - from, insert])).toEqual(
    Array(1000).fill([1, 'y']),
  );
});

it('gives changes that lead from any text to any other', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (oldText, newText) => {
      const changes = computeChanges(oldText, newText);
      const oldDocument = Text.of(oldText.split('\n'));

      expect(
        ChangeSet.of(changes, oldDocument.length).apply(oldDocument).toString(),
      ).toBe(newText);
    }),
    PROPERTY_OPTIONS,
  );
});

it('never splits a surrogate pair', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (oldText, newText) => {
      const substrings = computeChanges(oldText, newText).flatMap(change => [
        oldText.slice(0, change.from),
        oldText.slice(change.to),
        change.insert,
      ]);

      expect(substrings.filter(substring => !substring.isWellFormed())).toEqual(
        [],
      );
    }),
    PROPERTY_OPTIONS,
  );
});
