import {analyzeSheet} from '../../src/markdown/analysis';
import {getNodeTexts, readWithLezer} from './lezer_support';

const DEEP_LIST = Array.from(
  {length: 60},
  (_, index) => `${'  '.repeat(index)}- item`,
).join('\n');

it.each([
  ['BulletList', DEEP_LIST, 49],
  ['Blockquote', `${'> '.repeat(5000)}text`, 98],
])('stops nesting %s nodes', (nodeName, text, expectedDepth) => {
  expect(getNodeTexts(text, nodeName)).toHaveLength(expectedDepth);
});

it('finds a link past the limit with both parsers', () => {
  const text = `${DEEP_LIST} [[Plan]]`;

  expect(readWithLezer(text).links).toEqual(['Plan']);
  expect(analyzeSheet(text).links).toMatchObject([{name: 'Plan'}]);
});
