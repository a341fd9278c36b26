// The markdown-it counterpart of Lezer's GFM task list.

const TASK_BOX_PATTERN = /^\[([ xX])\](?:[ \t]+|$)/;

// Removes the box from the inline token at `index` and returns its state as
// {isChecked}, or returns null if that token does not start a task.
export function extractTaskBox(tokens, index) {
  const match =
    tokens[index - 2]?.type === 'list_item_open' &&
    tokens[index - 1].type === 'paragraph_open' &&
    TASK_BOX_PATTERN.exec(tokens[index].content);
  if (!match) {
    return null;
  }
  tokens[index].content = tokens[index].content.slice(match[0].length);
  return {isChecked: match[1] !== ' '};
}

export function installTaskBoxes(markdownIt) {
  // A box is removed before inline parsing, where `[x]` could be a link.
  markdownIt.core.ruler.before('inline', 'task_box_source', ({tokens}) => {
    tokens.forEach((token, index) => {
      if (token.type === 'inline') {
        token.meta = extractTaskBox(tokens, index);
      }
    });
  });
  markdownIt.core.ruler.after('inline', 'task_box', state => {
    for (const token of state.tokens) {
      if (token.type === 'inline' && token.meta) {
        const boxToken = new state.Token('task_box', '', 0);
        boxToken.meta = token.meta;
        token.children.unshift(boxToken);
      }
    }
  });
}
