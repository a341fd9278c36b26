// The Lezer counterpart of markdown-it-footnote.
import {matchFrom} from './scanning';

const LABEL_PATTERN = /\[\^[^[\]^ \t\n]+\]/y;
const CONTINUATION_INDENT = 4;
const LEFT_BRACKET = 91;

// The index after the `[^label]` that starts at `index`, or -1.
function findLabelEnd(text, index) {
  const match = matchFrom(LABEL_PATTERN, text, index);
  return match ? index + match[0].length : -1;
}

function createLabelElements(context, from, labelTo, to) {
  return [
    context.elt('FootnoteMark', from, from + 2),
    context.elt('FootnoteLabel', from + 2, labelTo),
    context.elt('FootnoteMark', labelTo, to),
  ];
}

function parseReference(context, characterCode, from) {
  if (characterCode !== LEFT_BRACKET) {
    return -1;
  }
  const endIndex = findLabelEnd(context.text, from - context.offset);
  if (endIndex < 0 || context.text[endIndex] === '(') {
    return -1;
  }
  const to = context.offset + endIndex;
  const children = createLabelElements(context, from, to - 1, to);
  return context.addElement(
    context.elt('FootnoteReference', from, to, children),
  );
}

// The index after the `[^label]:` that starts `line`, or -1.
function findDefinitionMarkEnd(line) {
  const endIndex =
    line.next === LEFT_BRACKET ? findLabelEnd(line.text, line.pos) : -1;
  return line.text[endIndex] === ':' ? endIndex + 1 : -1;
}

function parseDefinition(context, line) {
  const endIndex = findDefinitionMarkEnd(line);
  if (endIndex < 0) {
    return false;
  }
  const from = context.lineStart + line.pos;
  const to = context.lineStart + endIndex;
  context.startComposite('FootnoteDefinition', line.pos);
  for (const element of createLabelElements(context, from, to - 2, to)) {
    context.addElement(element);
  }
  line.moveBase(line.skipSpace(endIndex));
  return null;
}

function continueDefinition(context, line) {
  const contentIndent = line.baseIndent + CONTINUATION_INDENT;
  const isBlank = line.next < 0;
  if (!isBlank && line.indent < contentIndent) {
    return false;
  }
  line.moveBaseColumn(contentIndent);
  return true;
}

export const FOOTNOTE_EXTENSION = {
  defineNodes: [
    {name: 'FootnoteDefinition', block: true, composite: continueDefinition},
    'FootnoteReference',
    'FootnoteMark',
    'FootnoteLabel',
  ],
  parseBlock: [
    {
      name: 'FootnoteDefinition',
      parse: parseDefinition,
      endLeaf: (context, line) => findDefinitionMarkEnd(line) >= 0,
    },
  ],
  parseInline: [
    {name: 'FootnoteReference', parse: parseReference, before: 'Link'},
  ],
};
