import fontFaces from '../../../generated/font_faces';
import {getCssFontFamily} from '../../theme/fonts';
import {getPageNumberPrefix, PAPER_COLOR} from '../styles/page_layout';
import {
  CELL_PADDING,
  getBorderIndent,
  getCellBorders,
  getInlineCodeStyle,
  getParagraphBorders,
  getParagraphStyles,
  HIGHLIGHT_COLOR,
  LIST_INDENT,
} from '../styles/paragraph_styles';

// The line height of single spacing in the common office fonts.
const SINGLE_LINE_HEIGHT = 1.15;

const SELECTORS_BY_STYLE_ID = {
  Normal: 'body',
  FirstParagraph: 'main > p',
  BodyText: 'main > p:not(.figure) + p:not(.figure)',
  Heading1: 'h1',
  Heading2: 'h2',
  Heading3: 'h3',
  Heading4: 'h4',
  Heading5: 'h5',
  Heading6: 'h6',
  Quote: 'blockquote',
  SourceCode: 'pre',
  Figure: 'main > p.figure, figure',
  Caption: 'figcaption',
  SceneBreak: 'hr',
  TableText: 'td',
  TableHeading: 'th',
  FootnoteText: '.notes li',
};

function getFontFamily({fontId, officeName, prefersSystem}) {
  const systemFamily = prefersSystem ? `'${officeName}', ` : '';
  return systemFamily + getCssFontFamily(fontId);
}

// Escapes everything that could end the string or the <style> element.
function quoteCssString(text) {
  const escapeCharacter = character =>
    `\\${character.charCodeAt(0).toString(16)} `;
  return `"${text.replace(/["\\<\n\r\f]/g, escapeCharacter)}"`;
}

function formatBorder({side, width, color}) {
  return `border-${side}:${width}pt solid ${color};`;
}

export function formatTextDeclarations(properties) {
  const {font, size, color, lineSpacing, isBold, isItalic, alignment} =
    properties;
  const fontStyle = `${isItalic ? 'italic ' : ''}${isBold ? 700 : 400}`;
  const lineHeight = (lineSpacing * SINGLE_LINE_HEIGHT).toFixed(3);
  const fontFamily = getFontFamily(font);
  const textAlign = alignment.replace('left', 'start');
  return `font:${fontStyle} ${size}pt/${lineHeight} ${fontFamily};color:${color};text-align:${textAlign};`;
}

function formatParagraphRule(selector, properties) {
  const {background, spaceBefore, spaceAfter} = properties;
  const leftMargin = properties.indent - getBorderIndent(properties, 'left');
  const rightMargin =
    properties.rightIndent - getBorderIndent(properties, 'right');
  const declarations = [
    formatTextDeclarations(properties),
    `margin:${spaceBefore}pt ${rightMargin}pt ${spaceAfter}pt ${leftMargin}pt;`,
    `text-indent:${properties.firstLineIndent}pt;`,
    properties.isUppercase && 'text-transform:uppercase;',
    properties.letterSpacing && `letter-spacing:${properties.letterSpacing}pt;`,
    background && `background:${background};`,
    ...getParagraphBorders(properties).map(
      border =>
        `${formatBorder(border)}padding-${border.side}:${border.padding}pt;`,
    ),
    properties.isKeptWithNext && 'break-inside:avoid;break-after:avoid;',
  ];
  return `${selector}{${declarations.filter(Boolean).join('')}}`;
}

function formatTableRules(style) {
  const formatCellBorders = row =>
    getCellBorders(style, row).map(formatBorder).join('');
  const margin = `${style.blockSpacing}pt 0 ${style.blockSpacing * 1.5}pt`;
  const padding = `${CELL_PADDING.vertical}pt ${CELL_PADDING.horizontal}pt`;
  const headerBackground = style.tableHeader.background ?? 'none';
  const headerBorders = formatCellBorders({isHeader: true, isFirstRow: true});
  return `
table{width:100%;margin:${margin};border-collapse:collapse;table-layout:fixed}
tr{break-inside:avoid}
th,td{padding:${padding};vertical-align:top;${formatCellBorders({})}}
thead th{background:${headerBackground};${headerBorders}}
tbody tr:last-child>*{${formatCellBorders({isLastRow: true})}}`;
}

export function formatFontFaces(style) {
  const fontIds = Object.values(getParagraphStyles(style)).map(
    ({font}) => font.fontId,
  );
  return [...new Set(fontIds)].map(fontId => fontFaces[fontId]).join('\n');
}

export function formatContentCss(style) {
  const paragraphStyles = getParagraphStyles(style);
  const {blockSpacing, linkColor, ruleColor, sceneBreak} = style;
  const inlineCode = getInlineCodeStyle(style);
  const codeFontFamily = getFontFamily(inlineCode.font);
  const notesMargin = blockSpacing * 2.5;
  const sceneBreakRule = sceneBreak
    ? `hr::before{content:${quoteCssString(sceneBreak)};white-space:pre}`
    : '';
  const paragraphRules = Object.entries(SELECTORS_BY_STYLE_ID).map(
    ([styleId, selector]) =>
      formatParagraphRule(selector, paragraphStyles[styleId]),
  );
  return `
html{-webkit-text-size-adjust:100%;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{text-rendering:geometricPrecision;overflow-wrap:break-word;orphans:2;widows:2}
p{margin:6pt 0}
hr{border:0;overflow:visible}
${paragraphRules.join('\n')}
p,li,th,td,h1,h2,h3,h4,h5,h6{unicode-bidi:plaintext}
[align=center]{text-align:center!important}
[align=right]{text-align:right!important}
${sceneBreakRule}
a{color:${linkColor};text-decoration-thickness:.5pt;text-underline-offset:.15em}
mark{color:inherit;background:${HIGHLIGHT_COLOR}}
sup,sub{font-size:.72em;line-height:0}
code,kbd,samp,tt{font-family:${codeFontFamily};font-size:${inlineCode.scale}em}
code,pre{font-variant-ligatures:none}
pre{white-space:pre-wrap;tab-size:4}
pre code{font:inherit}
blockquote>:first-child,li>p:first-child{margin-top:0}
blockquote>:last-child{margin-bottom:0}
ul,ol{margin:${blockSpacing}pt 0;padding-inline-start:${LIST_INDENT}pt}
li>ul,li>ol{margin:0}
ul>.task{list-style:none}
ul>.task>.task-box,ul>.task>p>.task-box{display:inline-block;width:16pt;margin-inline-start:-16pt;line-height:1}
img{max-width:100%;object-fit:contain;vertical-align:middle}
.figure,figure,img{break-inside:avoid}
.note-reference a{color:inherit;text-decoration:none}
.notes{margin-top:${notesMargin}pt;padding-top:8pt;border-top:.5pt solid ${ruleColor}}
.notes p{margin:0 0 3pt}
${formatTableRules(style)}`;
}

// `breakValue` is what a chapter starts: a page in print, a column in the preview.
// WebKit ignores break-after:avoid, so each heading also reserves two lines below
// itself, which cannot be split from it.
export function formatPaginationCss({style, layout, breakValue}) {
  const reservedHeight = Math.round(
    style.body.size * style.body.lineSpacing * 3,
  );
  return `
img{max-height:${layout.maxImageHeight}pt}
${style.hasChapterBreaks ? `.chapter{break-before:${breakValue}}` : ''}
@supports (-webkit-touch-callout:none){
:is(h1,h2,h3,h4,h5,h6)::after{content:"";display:block;height:${reservedHeight}pt;margin-bottom:-${reservedHeight}pt}
}`;
}

export function formatPrintCss({style, layout, title}) {
  const {width, height, margins} = layout;
  const {edge, alignment} = style.pageNumber;
  const prefix = quoteCssString(getPageNumberPrefix(style, title));
  const margin = `${margins.top}pt ${margins.right}pt ${margins.bottom}pt ${margins.left}pt`;
  const declarations = formatTextDeclarations(
    getParagraphStyles(style).PageNumber,
  );
  return `
@page{size:${width}pt ${height}pt;margin:${margin};
@${edge}-${alignment}{content:${prefix} counter(page);${declarations}}}
@media print{${formatPaginationCss({style, layout, breakValue: 'page'})}}`;
}

// A browser shows the file as one column, enlarged to a screen's reading size.
export function formatScreenCss({contentWidth}) {
  const maxWidth = Math.round(contentWidth);
  return `
@media screen{
html{background:${PAPER_COLOR}}
main{max-width:${maxWidth}pt;margin:0 auto;padding:24pt 16pt 48pt}
main>:first-child{margin-top:0}
}
@media screen and (min-width:900px){main{zoom:1.2}}`;
}
