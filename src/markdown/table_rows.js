import {LABELED_WIKI_LINK_PATTERN} from './wiki_links';

export const BODY_ROW_PREFIX_PATTERN = /^[ \t>]*/;
// An escaped pipe, a wiki link, a cell separator, or other text.
const ROW_PART_PATTERN = new RegExp(
  String.raw`\\\||${LABELED_WIKI_LINK_PATTERN.source}|\||[^\\[|]+|[\\[]`,
  'g',
);

// The cells of a row without its prefix, with pipes unescaped. The pipe of
// `[[Name|label]]` separates no cells, even where it is not escaped.
export function splitTableRow(rowText) {
  const parts = rowText.trim().match(ROW_PART_PATTERN) ?? [];
  const cells = [''];
  parts.forEach((part, index) => {
    if (part !== '|') {
      cells[cells.length - 1] += part.replace('\\|', '|');
    } else if (index > 0 && index < parts.length - 1) {
      cells.push('');
    }
  });
  return cells.map(cell => cell.trim());
}

// markdown-it splits a body row at the pipe of `[[Name|label]]` and drops the
// row's last cell. This splits those rows of `source` again.
export function repairTableRows(tokens, source) {
  let lines = null;
  let cells = null;
  tokens.forEach((token, index) => {
    if (token.type === 'tr_open' && tokens[index + 1].type === 'td_open') {
      lines = lines ?? source.split('\n');
      const line = lines[token.map[0]];
      cells = line.includes('[[')
        ? splitTableRow(line.replace(BODY_ROW_PREFIX_PATTERN, ''))
        : null;
    } else if (cells && token.type === 'td_open') {
      tokens[index + 1].content = cells.shift() ?? '';
    }
  });
}

export function installTableRows(markdownIt) {
  markdownIt.core.ruler.after('block', 'table_rows', state =>
    repairTableRows(state.tokens, state.src),
  );
}
