import {getSyntaxTree} from '../language/syntax_state';

const VERBATIM_BLOCK_NAMES = [
  'CodeBlock',
  'CommentBlock',
  'FencedCode',
  'FrontMatter',
  'HorizontalRule',
  'PercentCommentBlock',
];

// The syntax nodes that contain or touch all of from..to, outermost first.
export function getEnclosingNodes(state, from, to = from) {
  const nodes = [];
  getSyntaxTree(state).iterate({
    from,
    to: from,
    enter(node) {
      const isEnclosing = node.from <= from && node.to >= to;
      if (isEnclosing && !node.type.isTop) {
        nodes.push(node.node);
      }
      return isEnclosing || node.type.isTop;
    },
  });
  return nodes;
}

// The innermost of getEnclosingNodes that has one of `names`, or undefined.
export function findEnclosingNode(state, names, from, to = from) {
  return getEnclosingNodes(state, from, to)
    .filter(node => names.includes(node.name))
    .pop();
}

// The nodes named `name` that overlap from..to.
export function findOverlappingNodes(state, name, from, to) {
  const nodes = [];
  getSyntaxTree(state).iterate({
    from,
    to,
    enter(node) {
      if (node.name === name && node.from < to && node.to > from) {
        nodes.push(node.node);
      }
    },
  });
  return nodes;
}

// Whether Markdown markers at `offset` are plain characters.
export function isInVerbatimBlock(state, offset) {
  return findEnclosingNode(state, VERBATIM_BLOCK_NAMES, offset) !== undefined;
}

export function isInCode(state, offset) {
  const node = findEnclosingNode(
    state,
    ['CodeBlock', 'FencedCode', 'InlineCode'],
    offset,
  );
  return node?.name === 'InlineCode'
    ? offset > node.from && offset < node.to
    : node !== undefined;
}
