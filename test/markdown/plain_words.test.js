import {parser} from '@lezer/markdown';
import fastCheck from 'fast-check';
import {DIALECT_EXTENSIONS, lezerParser} from '../../src/markdown/lezer_parser';
import {PLAIN_WORDS_EXTENSION} from '../../src/markdown/plain_words';
import {listNodes} from './lezer_support';

const FRAGMENTS = [
  ...[
    'one ',
    'two. ',
    'x',
    '.',
    ' ',
    '  ',
    '\n',
    '\t',
    '> ',
    '|',
    '(',
    ')',
    '"',
  ],
  ...['*', '**', '_', '`', '~~', '==', '%%', '\\', '&amp;', '#tag', '<b>', '<'],
  ...['[', ']', '![', '[[', ']]', '](u ', '[^1]', ':', '@', '!', '-', '+'],
  ...['www.a.org', 'https://a.org', 'me@a.org', 'mailto:me@a.org'],
];

it('changes no node of the tree', () => {
  const fullParser = parser.configure(
    DIALECT_EXTENSIONS.filter(extension => extension !== PLAIN_WORDS_EXTENSION),
  );
  const unit = fastCheck.constantFrom(...FRAGMENTS);

  fastCheck.assert(
    fastCheck.property(fastCheck.string({unit, size: 'medium'}), text => {
      expect(listNodes(lezerParser.parse(text))).toEqual(
        listNodes(fullParser.parse(text)),
      );
    }),
    {seed: 1, numRuns: 2000},
  );
});
