// Parses lines that a Lezer block parser has consumed as a document of their own.

// The ranges of `source`, which joins `lines`, outside their container prefixes.
function listContentRanges(source, lines) {
  const ranges = [{from: 0, to: source.length}];
  let lineStart = 0;
  for (const {text, prefixLength} of lines) {
    if (prefixLength > 0) {
      ranges[ranges.length - 1].to = lineStart;
      ranges.push({from: lineStart + prefixLength, to: source.length});
    }
    lineStart += text.length + 1;
  }
  return ranges;
}

function copyNode(context, node, offset) {
  const children = [];
  for (let child = node.firstChild; child; child = child.nextSibling) {
    children.push(copyNode(context, child, offset));
  }
  return context.elt(node.name, node.from + offset, node.to + offset, children);
}

// Returns a Document element that starts at `from`. Each of `lines` is
// {text, prefixLength}, where the prefix continues a quote, list item or footnote.
export function parseNestedDocument(context, from, lines) {
  const source = lines.map(({text}) => text).join('\n');
  const ranges = listContentRanges(source, lines);
  const tree = context.parser.parse(source, [], ranges);
  // Incremental parsing reuses the blocks of `tree` at the top level, which is
  // wrong for lines with a prefix. It never reuses those of a copy.
  return ranges.length > 1
    ? copyNode(context, tree.topNode, from)
    : context.elt(tree, from);
}
