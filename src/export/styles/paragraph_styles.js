export const HIGHLIGHT_COLOR = '#FFF0A3';
const INLINE_CODE_SCALE = 0.9;
export const LIST_INDENT = 24;
export const CELL_PADDING = {horizontal: 6, vertical: 4};

const BACKGROUND_PADDING = 6;
const SIDES = ['top', 'left', 'bottom', 'right'];
const HEADING_LEVELS = [1, 2, 3, 4, 5, 6];

// Every paragraph property that CSS, Word and RTF translate, besides `font`,
// `size`, `color` and `lineSpacing`.
const DEFAULT_PROPERTIES = {
  isBold: false,
  isItalic: false,
  isUppercase: false,
  letterSpacing: 0,
  alignment: 'left',
  spaceBefore: 0,
  spaceAfter: 0,
  // Consecutive paragraphs of the style have no space between them.
  isCompact: false,
  indent: 0,
  rightIndent: 0,
  firstLineIndent: 0,
  // {side, width, color, padding}
  border: null,
  background: null,
  isKeptWithNext: false,
};

function createHeadingStyle(style, normal, level) {
  // Levels 4 to 6 are set at body size.
  const levelProperties = style.headingLevels[level - 1] ?? {
    isItalic: level > 4 || !style.heading.isBold,
  };
  const size = levelProperties.size ?? normal.size;
  return {
    ...normal,
    name: `heading ${level}`,
    outlineLevel: level - 1,
    lineSpacing: 1.1,
    spaceBefore: Math.round(size * 1.4),
    spaceAfter: Math.round(size * 0.5),
    isKeptWithNext: true,
    ...style.heading,
    ...levelProperties,
  };
}

// In the order that Word requires. A background gets its padding from borders in
// its own color, since word processors have no other.
export function getParagraphBorders({border, background}) {
  return SIDES.flatMap(side => {
    if (border?.side === side) {
      return border;
    }
    return background
      ? {side, width: 0.5, color: background, padding: BACKGROUND_PADDING}
      : [];
  });
}

export function getBorderIndent(properties, side) {
  const border = getParagraphBorders(properties).find(
    candidate => candidate.side === side,
  );
  return border ? border.width + border.padding : 0;
}

// Word processors draw borders outside the indents, so each indent grows by its border.
function addBorderIndents(properties) {
  return {
    ...properties,
    indent: properties.indent + getBorderIndent(properties, 'left'),
    rightIndent: properties.rightIndent + getBorderIndent(properties, 'right'),
  };
}

// Expands an export style into its paragraph styles, keyed by Word style id.
export function getParagraphStyles(style) {
  const {font, size, color, lineSpacing} = style.body;
  const normal = {...DEFAULT_PROPERTIES, font, size, color, lineSpacing};
  const body = {...normal, ...style.body};
  const block = {
    ...normal,
    spaceBefore: style.blockSpacing,
    spaceAfter: style.blockSpacing,
  };
  const small = {...normal, size: size - 1, lineSpacing: 1.15};

  return {
    Normal: {...normal, name: 'Normal'},
    BodyText: {...body, name: 'Body Text'},
    FirstParagraph: {
      ...body,
      name: 'First Paragraph',
      firstLineIndent: style.indentsFirstParagraph ? body.firstLineIndent : 0,
    },
    ...Object.fromEntries(
      HEADING_LEVELS.map(level => [
        `Heading${level}`,
        createHeadingStyle(style, normal, level),
      ]),
    ),
    Quote: addBorderIndents({...block, name: 'Quote', ...style.quote}),
    SourceCode: addBorderIndents({
      ...block,
      name: 'Source Code',
      lineSpacing: 1.25,
      ...style.code,
    }),
    ListParagraph: {
      ...block,
      name: 'List Paragraph',
      spaceBefore: body.spaceAfter ? 0 : style.blockSpacing,
      isCompact: true,
    },
    ListText: {...normal, name: 'List Text', spaceBefore: 6, spaceAfter: 6},
    Figure: {...block, name: 'Figure', alignment: 'center', lineSpacing: 1},
    Caption: {
      ...small,
      name: 'caption',
      isItalic: true,
      alignment: 'center',
      spaceAfter: style.blockSpacing,
    },
    SceneBreak: style.sceneBreak
      ? {
          ...block,
          name: 'Scene Break',
          alignment: 'center',
          isKeptWithNext: true,
        }
      : {
          ...block,
          name: 'Scene Break',
          size: 4,
          spaceBefore: style.blockSpacing * 1.5,
          spaceAfter: style.blockSpacing * 2,
          border: {
            side: 'bottom',
            width: 0.5,
            color: style.ruleColor,
            padding: 0,
          },
        },
    TableText: {...small, name: 'Table Text'},
    TableHeading: {
      ...small,
      name: 'Table Heading',
      isBold: true,
      isKeptWithNext: true,
      ...style.tableHeader,
      // The cell carries the background.
      background: null,
    },
    FootnoteText: {
      ...small,
      name: 'footnote text',
      size: size - 2,
      spaceAfter: 3,
    },
    PageNumber: {
      ...small,
      name: style.pageNumber.edge === 'top' ? 'header' : 'footer',
      size: style.indentsFirstParagraph ? size : size - 2,
      alignment: style.pageNumber.alignment,
    },
  };
}

function getCellBorderSides(style, {isHeader, isFirstRow, isLastRow}) {
  switch (style.tableLines) {
    case 'grid':
      return SIDES;
    case 'open':
      return [
        ...(isFirstRow ? ['top'] : []),
        ...(isHeader || isLastRow ? ['bottom'] : []),
      ];
    default:
      return ['bottom'];
  }
}

// Returns {side, width, color} for each line around a cell of `row`.
export function getCellBorders(style, row) {
  return getCellBorderSides(style, row).map(side => ({
    side,
    width: 0.75,
    color: style.ruleColor,
  }));
}

export function getInlineCodeStyle({body, code}) {
  const scale = code.font === body.font ? 1 : INLINE_CODE_SCALE;
  return {font: code.font, size: body.size * scale, scale};
}
