import fc from 'fast-check';
import {listSourceParts} from '../../../src/files/comparison/source_parts';
import {
  listComparisonRows,
  listTextRows,
} from '../../../src/files/comparison/text_rows';
import {diffWords} from '../../../src/files/comparison/word_diff';

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'a 猫😀\n', 'one\n', 'two\n', 'long '.repeat(300)),
  maxLength: 30,
  size: 'max',
});

function joinSides(parts) {
  return ['oldText', 'newText'].map(side =>
    parts.map(part => part[side]).join(''),
  );
}

it.each([
  ['listComparisonRows', listComparisonRows],
  ['diffWords', diffWords],
])('%s covers both texts exactly', (_name, compareTexts) => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (oldText, newText) => {
      expect(joinSides(compareTexts(oldText, newText))).toEqual([
        oldText,
        newText,
      ]);
    }),
    {seed: 5, numRuns: 150},
  );
});

describe('diffWords', () => {
  it.each([
    ['left at six.', 'left at half past five.', [['six', 'half past five']]],
    ['a red hat', 'a blue cap', [['red hat', 'blue cap']]],
    ['это кот', 'это кит', [['кот', 'кит']]],
    ['我有一只猫。', '我有一只狗。', [['猫', '狗']]],
  ])('marks whole words between %j and %j', (oldText, newText, expected) => {
    const changes = diffWords(oldText, newText)
      .filter(segment => segment.oldText !== segment.newText)
      .map(segment => [segment.oldText, segment.newText]);

    expect(changes).toEqual(expected);
  });
});

describe('rows', () => {
  it('collapses a long run and keeps one line of context', () => {
    const sameText = 'a\nb\nc\nd\ne\n';

    expect(listComparisonRows(`${sameText}x`, `${sameText}y`)).toMatchObject([
      {kind: 'collapsed', lineCount: 4},
      {kind: 'same', oldText: 'e\n'},
      {kind: 'changed', oldText: 'x', newText: 'y'},
    ]);
  });

  it('shows a short run in full', () => {
    const rows = listComparisonRows('x\na\nb\nx', 'y\na\nb\ny');

    expect(rows.map(row => row.kind)).toEqual(['changed', 'same', 'changed']);
  });

  it('splits a text without spaces between its characters', () => {
    const rows = listTextRows(`a${'😀'.repeat(3000)}`);

    expect(rows.map(row => row.oldText.length)).toEqual([3999, 2002]);
  });
});

it('distinguishes markup and strong text from other source', () => {
  expect(listSourceParts('a **b**')).toEqual([
    {text: 'a ', mark: null},
    {text: '**', mark: 'markup'},
    {text: 'b', mark: 'strong'},
    {text: '**', mark: 'markup'},
  ]);
});
