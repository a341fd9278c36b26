import fastCheck from 'fast-check';
import MarkdownIt from 'markdown-it';
import {installBlockState} from '../../src/markdown/block_state';

function createState(markdownIt, source) {
  return {...new markdownIt.block.State(source, null, {}, [])};
}

it("equals markdown-it's own block state for any lines", () => {
  const stockParser = new MarkdownIt();
  const parser = new MarkdownIt().use(installBlockState);
  const unit = fastCheck.constantFrom('a', ' ', '\t', '\n', '\u00a0');

  fastCheck.assert(
    fastCheck.property(fastCheck.string({unit}), source => {
      expect(createState(parser, source)).toEqual(
        createState(stockParser, source),
      );
    }),
    {seed: 1, numRuns: 1000},
  );
});
