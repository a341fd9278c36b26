import {findSentenceRanges} from '../../src/markdown/sentences';

it.each([
  [' ', []],
  [' One. Two!\nThree?! Four ', ['One.', 'Two!', 'Three?!', 'Four']],
  ['Wait… Go... Now', ['Wait…', 'Go...', 'Now']],
  ['Pi is 3.14 at example.org.', ['Pi is 3.14 at example.org.']],
  [
    'Mr. Li met Dr. Wu, e.g. here. Yes',
    ['Mr. Li met Dr. Wu, e.g. here.', 'Yes'],
  ],
  [
    '“Stop!” she said. “Go.” He went.',
    ['“Stop!” she said.', '“Go.”', 'He went.'],
  ],
  ['猫です。「犬？」はい！', ['猫です。', '「犬？」', 'はい！']],
  ['**One.** Two.[^n] Three', ['**One.**', 'Two.[^n]', 'Three']],
  ['See ![a](b.png) here.', ['See ![a](b.png) here.']],
])('splits %j', (text, expectedSentences) => {
  const ranges = findSentenceRanges(text);

  expect(ranges.map(({from, to}) => text.slice(from, to))).toEqual(
    expectedSentences,
  );
});
