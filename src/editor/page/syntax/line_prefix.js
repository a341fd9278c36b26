import {countColumn} from '@codemirror/state';

export const TAB_SIZE = 4;
const PREFIX_PATTERN =
  /^((?:[ \t]*> ?)*)([ \t]*)(?:([-+*]|\d{1,9}[.)])([ \t]+)(\[[ xX]\] )?)?(#{1,6}(?:[ \t]+|$))?/;

// Splits a line into its block markup, which is, in order: `quote`, `indent`,
// list `marker`, `gap`, task `box` and `heading`. An absent part is ''.
// The result extends CodeMirror's Line with those parts and their offsets.
function parseLine({from, to, number, text}) {
  const [prefix, quote, indent, marker = '', gap = '', box = '', heading = ''] =
    PREFIX_PATTERN.exec(text);
  const indentFrom = from + quote.length;
  const markerFrom = indentFrom + indent.length;
  const contentFrom = from + prefix.length;
  const isEmpty = !/\S/.test(text.slice(prefix.length));
  return {
    from,
    to,
    number,
    text,
    quote,
    indent,
    marker,
    gap,
    box,
    heading,
    indentFrom,
    markerFrom,
    headingFrom: contentFrom - heading.length,
    contentFrom,
    quoteDepth: quote.split('>').length - 1,
    indentWidth: countColumn(indent, TAB_SIZE),
    headingLevel: heading.trim().length,
    itemNumber: /\d/.test(marker) ? parseInt(marker, 10) : null,
    isEmpty,
    isBlank: isEmpty && !marker && !heading,
  };
}

export function getLineAt(doc, offset) {
  return parseLine(doc.lineAt(offset));
}

// Yields the parsed lines after `line` (step 1) or before it (step -1).
export function* iterateLines(doc, line, step) {
  for (
    let lineNumber = line.number + step;
    lineNumber >= 1 && lineNumber <= doc.lines;
    lineNumber += step
  ) {
    yield parseLine(doc.line(lineNumber));
  }
}

// A selection that ends at the start of a line does not include that line.
export function getSelectedLines({doc, selection}) {
  const {from, to} = selection.main;
  const lines = [getLineAt(doc, from)];
  for (const line of iterateLines(doc, lines[0], 1)) {
    if (line.from >= to) {
      break;
    }
    lines.push(line);
  }
  return lines;
}

export function getListKind(line) {
  if (line.box) {
    return 'task';
  }
  if (line.marker) {
    return line.itemNumber === null ? 'bulletList' : 'orderedList';
  }
  return null;
}
