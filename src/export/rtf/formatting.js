import {convertLineSpacing, convertToTwips} from '../styles/page_layout';
import {getParagraphBorders} from '../styles/paragraph_styles';

const ALIGNMENT_WORDS = {
  left: '\\ql',
  center: '\\qc',
  right: '\\qr',
  justify: '\\qj',
};
const SCRIPT_WORDS = {superscript: '\\super', subscript: '\\sub'};
const ESCAPED_CHARACTER_PATTERN = /[\\{}]|[^\x20-\x7e]/g;
const FIRST_PRINTABLE_CODE = 0x20;

// \u takes a signed 16-bit UTF-16 code unit. The ? is for readers without
// Unicode, and \uc1 in the header tells the others to skip it.
function escapeCharacter(character) {
  const code = character.charCodeAt(0);
  if (code < FIRST_PRINTABLE_CODE) {
    return '';
  }
  if ('\\{}'.includes(character)) {
    return `\\${character}`;
  }
  return `\\u${code > 0x7fff ? code - 0x10000 : code}\\'3f`;
}

export function escapeRtf(text) {
  return text.replace(ESCAPED_CHARACTER_PATTERN, escapeCharacter);
}

export function joinControlWords(words) {
  return words.filter(Boolean).join('');
}

// Turns properties into control words, and gathers the fonts and colors that
// they use for the header's tables.
export function createFormatter() {
  const fonts = [];
  const colors = [];

  function getFontIndex(font) {
    const index = fonts.findIndex(
      ({officeName}) => officeName === font.officeName,
    );
    return index >= 0 ? index : fonts.push(font) - 1;
  }

  // Index 0 is the reader's automatic color.
  function getColorIndex(color) {
    return colors.indexOf(color) + 1 || colors.push(color);
  }

  function formatBorderLine({width, color}) {
    return `\\brdrs\\brdrw${convertToTwips(width)}\\brdrcf${getColorIndex(
      color,
    )}`;
  }

  function formatParagraphBorder(border) {
    const padding = convertToTwips(border.padding);
    return `\\brdr${border.side[0]}${formatBorderLine(border)}\\brsp${padding}`;
  }

  function formatCharacters(properties) {
    const {font, size, color, highlightColor, letterSpacing, script} =
      properties;
    return joinControlWords([
      font && `\\f${getFontIndex(font)}`,
      size && `\\fs${Math.round(size * 2)}`,
      color && `\\cf${getColorIndex(color)}`,
      properties.isBold && '\\b',
      properties.isItalic && '\\i',
      properties.isUppercase && '\\caps',
      properties.isUnderlined && '\\ul',
      properties.isStruck && '\\strike',
      highlightColor && `\\highlight${getColorIndex(highlightColor)}`,
      letterSpacing && `\\expndtw${convertToTwips(letterSpacing)}`,
      script && SCRIPT_WORDS[script],
    ]);
  }

  function formatParagraph(properties) {
    const {background, outlineLevel, alignment} = properties;
    return joinControlWords([
      properties.isRightToLeft && '\\rtlpar',
      ALIGNMENT_WORDS[
        properties.isRightToLeft && alignment === 'left' ? 'right' : alignment
      ],
      `\\fi${convertToTwips(properties.firstLineIndent)}`,
      `\\li${convertToTwips(properties.indent)}`,
      `\\ri${convertToTwips(properties.rightIndent)}`,
      `\\sb${convertToTwips(properties.spaceBefore)}`,
      `\\sa${convertToTwips(properties.spaceAfter)}`,
      `\\sl${convertLineSpacing(properties.lineSpacing)}\\slmult1\\widctlpar`,
      properties.isCompact && '\\contextualspace',
      properties.isKeptWithNext && '\\keep\\keepn',
      properties.startsPage && '\\pagebb',
      outlineLevel !== undefined && `\\outlinelevel${outlineLevel}`,
      ...getParagraphBorders(properties).map(formatParagraphBorder),
      background && `\\cbpat${getColorIndex(background)}`,
    ]);
  }

  function formatResourceTables() {
    const fontEntries = fonts.map(
      ({family, officeName}, index) =>
        `{\\f${index}\\f${family}\\fcharset0 ${officeName};}`,
    );
    const colorEntries = colors.map(color => {
      const [red, green, blue] = color
        .match(/\w\w/g)
        .map(digits => parseInt(digits, 16));
      return `\\red${red}\\green${green}\\blue${blue};`;
    });
    return `{\\fonttbl${fontEntries.join('')}}\n{\\colortbl;${colorEntries.join(
      '',
    )}}\n`;
  }

  return {
    formatCharacters,
    formatParagraph,
    formatBorderLine,
    getColorIndex,
    formatResourceTables,
  };
}
