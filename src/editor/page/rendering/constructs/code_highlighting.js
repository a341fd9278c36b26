import {highlightTree, tagHighlighter, tags} from '@lezer/highlight';
import {findCodeParser} from '../../language/code_languages';

// A block is tokenized again on each edit in it, so a longer one stays plain.
const MAX_HIGHLIGHTED_LENGTH = 30000;

const HIGHLIGHTER = tagHighlighter([
  {tag: [tags.keyword, tags.tagName, tags.heading], class: 'code-keyword'},
  {tag: [tags.string, tags.regexp, tags.inserted], class: 'code-string'},
  {tag: [tags.number, tags.atom, tags.bool, tags.null], class: 'code-constant'},
  {
    tag: [
      tags.typeName,
      tags.className,
      tags.attributeName,
      tags.definition(tags.variableName),
      tags.definition(tags.propertyName),
      tags.standard(tags.variableName),
    ],
    class: 'code-name',
  },
  {tag: [tags.comment, tags.meta], class: 'code-comment'},
  {tag: tags.deleted, class: 'code-deleted'},
]);

// An unedited block keeps its Tree from one parse to the next.
const tokensByTree = new WeakMap();

export function getLanguageName(node, context) {
  const info = node.getChild('CodeInfo');
  return info ? /^[\w+#-]*/.exec(context.getText(info))[0] : '';
}

// Returns tokens with offsets relative to the block.
function tokenizeBlock(node, context) {
  const parser = findCodeParser(getLanguageName(node, context));
  if (!parser || node.to - node.from > MAX_HIGHLIGHTED_LENGTH) {
    return [];
  }
  // Fences and container prefixes become spaces, which keeps every offset.
  let code = '';
  for (const codeText of node.getChildren('CodeText')) {
    code = code.padEnd(codeText.from - node.from) + context.getText(codeText);
  }
  const codeStart = (node.getChild('CodeText')?.from ?? node.from) - node.from;
  const tokens = [];
  highlightTree(
    parser.parse(code.slice(codeStart)),
    HIGHLIGHTER,
    (from, to, className) =>
      tokens.push({from: codeStart + from, to: codeStart + to, className}),
  );
  return tokens;
}

export function highlightCode(node, context) {
  if (!tokensByTree.has(node.tree)) {
    tokensByTree.set(node.tree, tokenizeBlock(node, context));
  }
  for (const {from, to, className} of tokensByTree.get(node.tree)) {
    context.addMark({from: node.from + from, to: node.from + to}, className);
  }
}
