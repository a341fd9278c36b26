// Lezer's table rule looks for a pipe in every line of every paragraph a character
// at a time, which is half of block parsing without a JIT. Here the rule sees only
// the lines that have one.
import {Table} from '@lezer/markdown';

const [tableRule] = Table.parseBlock;

export const TABLE_EXTENSION = {
  ...Table,
  parseBlock: [
    {
      ...tableRule,
      leaf: (context, leaf) =>
        leaf.content.includes('|') ? tableRule.leaf(context, leaf) : null,
      endLeaf: (context, line, leaf) =>
        line.text.includes('|') && tableRule.endLeaf(context, line, leaf),
    },
  ],
};
