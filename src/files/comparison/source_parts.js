import {lezerParser} from '../../markdown/lezer_parser';

const MARKUP_NODE_PATTERN = /Mark$|^(URL|FrontMatter|TableDelimiter)$/;
const STRONG_NODE_PATTERN = /^(ATXHeading\d|StrongEmphasis)$/;

function getNodeMark(nodeName) {
  if (MARKUP_NODE_PATTERN.test(nodeName)) {
    return 'markup';
  }
  return STRONG_NODE_PATTERN.test(nodeName) ? 'strong' : null;
}

// Splits Markdown source into parts {text, mark}, so that a preview can dim the
// 'markup' and embolden what is 'strong'. Other text has a null mark.
export function listSourceParts(sourceText) {
  const marks = Array(sourceText.length).fill(null);
  lezerParser.parse(sourceText).iterate({
    enter({name, from, to}) {
      const mark = getNodeMark(name);
      if (mark !== null) {
        marks.fill(mark, from, to);
      }
    },
  });
  const parts = [];
  let partStart = 0;
  marks.forEach((mark, index) => {
    if (marks[index + 1] !== mark) {
      parts.push({text: sourceText.slice(partStart, index + 1), mark});
      partStart = index + 1;
    }
  });
  return parts;
}
