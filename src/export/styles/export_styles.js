// `fontId` is the bundled font that HTML and PDF embed. `officeName` is a font
// that recipients of Word and RTF files have installed.
const SANS = {fontId: 'inter', officeName: 'Arial', family: 'swiss'};
const OFFICE_SANS = {...SANS, officeName: 'Calibri'};
const LEGIBLE_SANS = {
  fontId: 'atkinson-hyperlegible',
  officeName: 'Trebuchet MS',
  family: 'swiss',
};
const SERIF = {fontId: 'literata', officeName: 'Georgia', family: 'roman'};
const OFFICE_SERIF = {...SERIF, officeName: 'Cambria'};
const TIMES = {...SERIF, officeName: 'Times New Roman', prefersSystem: true};
const TYPEWRITER = {
  fontId: 'courier-prime',
  officeName: 'Courier New',
  family: 'modern',
};
const MONOSPACE = {...TYPEWRITER, fontId: 'jetbrains-mono'};

const TEXT_COLOR = '#1C1C1E';
const BLACK = '#000000';

// Lengths are in points. `lineSpacing` is a word processor's multiple of single
// spacing. `body`, `heading`, `headingLevels`, `quote`, `code` and `tableHeader`
// hold paragraph properties; paragraph_styles.js lists them.
const DEFAULTS = {
  margins: {top: 72, right: 72, bottom: 72, left: 72},
  blockSpacing: 10,
  linkColor: TEXT_COLOR,
  ruleColor: '#CFCFD2',
  hasChapterBreaks: false,
  indentsFirstParagraph: false,
  // The text that stands for a thematic break; null draws a line.
  sceneBreak: null,
  pageNumber: {edge: 'bottom', alignment: 'center', hasTitle: false},
  // rows: a line under each row. grid: all lines. open: only the outer lines
  // and the header's.
  tableLines: 'rows',
  code: {font: MONOSPACE, size: 9, background: '#F4F4F5'},
  tableHeader: {},
};

const STYLE_TABLE = {
  clean: {
    label: 'Clean',
    body: {
      font: SANS,
      size: 10.5,
      color: TEXT_COLOR,
      lineSpacing: 1.35,
      spaceAfter: 10,
    },
    heading: {isBold: true},
    headingLevels: [{size: 22}, {size: 15}, {size: 12}],
    quote: {
      color: '#55565A',
      border: {side: 'left', width: 2, color: '#CFCFD2', padding: 12},
    },
    linkColor: '#1F5FBF',
  },
  classic: {
    label: 'Classic',
    margins: {top: 80, right: 84, bottom: 80, left: 84},
    body: {
      font: OFFICE_SERIF,
      size: 11,
      color: TEXT_COLOR,
      lineSpacing: 1.3,
      spaceAfter: 9,
    },
    heading: {color: '#7A1F1F'},
    headingLevels: [
      {
        size: 20,
        alignment: 'center',
        isUppercase: true,
        letterSpacing: 2,
        spaceAfter: 22,
        border: {side: 'bottom', width: 0.75, color: '#7A1F1F', padding: 10},
      },
      {size: 12, isUppercase: true, letterSpacing: 1.2, spaceBefore: 24},
      {size: 13, isItalic: true},
    ],
    quote: {isItalic: true, indent: 28, rightIndent: 28},
    linkColor: '#7A1F1F',
    sceneBreak: '*   *   *',
  },
  modern: {
    label: 'Modern',
    margins: {top: 72, right: 64, bottom: 72, left: 120},
    blockSpacing: 12,
    body: {
      font: SANS,
      size: 10,
      color: '#2A2A2E',
      lineSpacing: 1.45,
      spaceAfter: 12,
    },
    heading: {isBold: true, color: BLACK},
    headingLevels: [
      {size: 36, letterSpacing: -1, lineSpacing: 0.95, spaceAfter: 24},
      {size: 18, letterSpacing: -0.3, color: '#C8371A', spaceBefore: 28},
      {size: 9.5, isUppercase: true, letterSpacing: 1.2},
    ],
    quote: {
      size: 13,
      lineSpacing: 1.25,
      color: BLACK,
      border: {side: 'left', width: 4, color: '#C8371A', padding: 14},
    },
    tableHeader: {color: '#C8371A'},
    linkColor: '#C8371A',
    pageNumber: {edge: 'bottom', alignment: 'left', hasTitle: false},
  },
  book: {
    label: 'Book',
    margins: {top: 88, right: 92, bottom: 96, left: 92},
    blockSpacing: 12,
    body: {
      font: SERIF,
      size: 12,
      color: TEXT_COLOR,
      lineSpacing: 1.3,
      alignment: 'justify',
      firstLineIndent: 18,
    },
    heading: {alignment: 'center'},
    headingLevels: [
      {size: 26, spaceBefore: 64, spaceAfter: 36},
      {size: 18, spaceBefore: 40, spaceAfter: 24},
      {size: 13, isItalic: true, spaceAfter: 10},
    ],
    quote: {size: 11, indent: 28, rightIndent: 28},
    code: {font: MONOSPACE, size: 9, indent: 18},
    tableLines: 'open',
    hasChapterBreaks: true,
    sceneBreak: '*   *   *',
  },
  report: {
    label: 'Report',
    margins: {top: 72, right: 68, bottom: 72, left: 68},
    body: {
      font: OFFICE_SERIF,
      size: 10.5,
      color: TEXT_COLOR,
      lineSpacing: 1.25,
      spaceAfter: 8,
    },
    heading: {font: OFFICE_SANS, isBold: true, color: '#17365D'},
    headingLevels: [
      {
        size: 25,
        spaceAfter: 18,
        border: {side: 'bottom', width: 3, color: '#17365D', padding: 8},
      },
      {
        size: 15,
        border: {side: 'bottom', width: 0.5, color: '#B8C4D6', padding: 3},
      },
      {size: 12, color: '#2F5F9E'},
    ],
    quote: {
      background: '#EEF3F9',
      border: {side: 'left', width: 3, color: '#2F5F9E', padding: 10},
    },
    tableHeader: {font: OFFICE_SANS, color: '#FFFFFF', background: '#17365D'},
    linkColor: '#2F5F9E',
    ruleColor: '#B8C4D6',
    pageNumber: {edge: 'bottom', alignment: 'right', hasTitle: true},
  },
  academic: {
    label: 'Academic',
    body: {
      font: TIMES,
      size: 12,
      color: BLACK,
      lineSpacing: 1.5,
      firstLineIndent: 36,
    },
    heading: {isBold: true},
    headingLevels: [
      {size: 16, alignment: 'center', spaceAfter: 18},
      {size: 13.5},
      {size: 12, isItalic: true},
    ],
    quote: {size: 11, lineSpacing: 1.1, indent: 36, rightIndent: 36},
    code: {font: TYPEWRITER, size: 10, indent: 36},
    tableLines: 'open',
    linkColor: BLACK,
    ruleColor: BLACK,
    pageNumber: {edge: 'top', alignment: 'right', hasTitle: false},
  },
  technical: {
    label: 'Technical',
    margins: {top: 60, right: 56, bottom: 64, left: 56},
    blockSpacing: 8,
    body: {
      font: LEGIBLE_SANS,
      size: 10.5,
      color: TEXT_COLOR,
      lineSpacing: 1.25,
      spaceAfter: 7,
    },
    heading: {font: MONOSPACE, isBold: true, color: '#0B5D57'},
    headingLevels: [
      {
        size: 20,
        color: TEXT_COLOR,
        border: {side: 'bottom', width: 1, color: TEXT_COLOR, padding: 6},
      },
      {size: 14},
      {size: 11},
    ],
    quote: {
      background: '#FBF6E4',
      border: {side: 'left', width: 3, color: '#C99700', padding: 10},
    },
    code: {
      font: MONOSPACE,
      size: 9,
      background: '#EFF5F4',
      border: {side: 'left', width: 3, color: '#0B5D57', padding: 10},
    },
    tableLines: 'grid',
    tableHeader: {background: '#EFF5F4'},
    linkColor: '#0B5D57',
    pageNumber: {edge: 'top', alignment: 'right', hasTitle: true},
  },
  manuscript: {
    label: 'Manuscript',
    blockSpacing: 12,
    body: {
      font: TYPEWRITER,
      size: 12,
      color: BLACK,
      lineSpacing: 2,
      firstLineIndent: 36,
    },
    heading: {alignment: 'center', lineSpacing: 2},
    headingLevels: [
      {size: 12, isUppercase: true, spaceBefore: 144, spaceAfter: 24},
      {size: 12, spaceBefore: 24, spaceAfter: 12},
      {size: 12, isItalic: true},
    ],
    quote: {indent: 36},
    code: {font: TYPEWRITER, size: 10, indent: 36},
    tableLines: 'open',
    linkColor: BLACK,
    ruleColor: BLACK,
    hasChapterBreaks: true,
    indentsFirstParagraph: true,
    sceneBreak: '#',
    pageNumber: {edge: 'top', alignment: 'right', hasTitle: true},
  },
};

export const EXPORT_STYLES = Object.fromEntries(
  Object.entries(STYLE_TABLE).map(([id, style]) => [
    id,
    {...DEFAULTS, ...style, id},
  ]),
);
