import {getParagraphOverrides} from '../blocks/paragraph_collector';
import {groupRunsByLink} from '../blocks/runs';
import {convertToTwips} from '../styles/page_layout';
import {
  CELL_PADDING,
  getCellBorders,
  getInlineCodeStyle,
  HIGHLIGHT_COLOR,
} from '../styles/paragraph_styles';
import {escapeRtf, joinControlWords} from './formatting';
import {formatImage} from './images';

const NOTE_NUMBER = '{\\super\\chftn}';

export function formatField(instruction, result) {
  return `{\\field{\\*\\fldinst{${escapeRtf(
    instruction,
  )}}}{\\fldrslt{${result}}}}`;
}

function addBookmark(name, rtf) {
  return `{\\*\\bkmkstart ${name}}${rtf}{\\*\\bkmkend ${name}}`;
}

export function createContentWriter({
  style,
  paragraphStyles,
  notes,
  formatter,
}) {
  const styleIds = Object.keys(paragraphStyles);
  const inlineCodeStyle = getInlineCodeStyle(style);

  // RTF readers do not apply a style by its number; each paragraph repeats it.
  function formatStyle(styleId, overrides = {}) {
    const properties = {...paragraphStyles[styleId], ...overrides};
    return `\\s${styleIds.indexOf(styleId)}${formatter.formatParagraph(
      properties,
    )}${formatter.formatCharacters(properties)}`;
  }

  function formatText({text, format}) {
    const words = formatter.formatCharacters({
      ...format,
      ...(format.isCode && inlineCodeStyle),
      ...(format.url && {color: style.linkColor, isUnderlined: true}),
      highlightColor: format.isHighlighted && HIGHLIGHT_COLOR,
    });
    return words ? `{${words} ${escapeRtf(text)}}` : escapeRtf(text);
  }

  // A repeated citation is plain text, because some readers drop a NOTEREF field.
  function formatCitation({number, isFirst}) {
    if (!isFirst) {
      return `{\\super ${number}}`;
    }
    const paragraphs = notes[number - 1].map((paragraph, index) =>
      formatParagraph(paragraph, {
        prefix: index === 0 ? `${NOTE_NUMBER} ` : '',
      }),
    );
    return `{\\super\\chftn{\\footnote${paragraphs.join('\\par\n')}}}`;
  }

  function formatRun(run) {
    switch (run.type) {
      case 'text':
        return formatText(run);
      case 'break':
        return '\\line ';
      case 'tab':
        return '\\tab ';
      case 'image':
        return formatImage(run);
      default:
        return formatCitation(run);
    }
  }

  function formatLinkGroup({url, runs}) {
    const rtf = runs.map(formatRun).join('');
    if (!url) {
      return rtf;
    }
    const target = url.startsWith('#') ? `\\l "${url.slice(1)}"` : `"${url}"`;
    return formatField(`HYPERLINK ${target}`, rtf);
  }

  // The caller ends the paragraph with \par or \cell.
  function formatParagraph(paragraph, {prefix = '', isInTable = false} = {}) {
    const {styleId, marker, bookmark, startsPage, isRightToLeft} = paragraph;
    const overrides = getParagraphOverrides(
      paragraph,
      paragraphStyles[styleId],
    );
    const rtf = groupRunsByLink(paragraph.runs).map(formatLinkGroup).join('');
    return joinControlWords([
      '\\pard\\plain',
      isInTable && '\\intbl',
      formatStyle(styleId, {...overrides, startsPage, isRightToLeft}),
      // \listtext is for readers that do not number lists themselves.
      marker &&
        `\\ls${marker.listId}\\ilvl${marker.level}{\\listtext ${escapeRtf(
          marker.text,
        )}\\tab}`,
      marker ? '' : ' ',
      prefix,
      bookmark ? addBookmark(bookmark, rtf) : rtf,
    ]);
  }

  function formatRow(row, {indent, columnWidths}) {
    const background = row.isHeader && style.tableHeader.background;
    const cellWords = joinControlWords([
      ...getCellBorders(style, row).map(
        border =>
          `\\clbrdr${border.side[0]}${formatter.formatBorderLine(border)}`,
      ),
      background && `\\clcbpat${formatter.getColorIndex(background)}`,
    ]);
    const verticalPadding = convertToTwips(CELL_PADDING.vertical);
    let rightEdge = indent;
    return joinControlWords([
      `\\trowd\\trgaph${convertToTwips(
        CELL_PADDING.horizontal,
      )}\\trleft${convertToTwips(indent)}`,
      `\\trpaddt${verticalPadding}\\trpaddft3\\trpaddb${verticalPadding}\\trpaddfb3`,
      row.isHeader && '\\trhdr',
      ...columnWidths.map(
        width => `${cellWords}\\cellx${convertToTwips((rightEdge += width))}`,
      ),
      ...row.cells.map(paragraphs => {
        const parts = paragraphs.map(paragraph =>
          formatParagraph(paragraph, {isInTable: true}),
        );
        return `\n${parts.join('\\par\n')}\\cell`;
      }),
      '\\row\n',
    ]);
  }

  function formatBlock(block) {
    return block.type === 'table'
      ? block.rows.map(row => formatRow(row, block)).join('')
      : `${formatParagraph(block)}\\par\n`;
  }

  return {formatStyle, formatBlock};
}
