import {convertLineSpacing, convertToTwips} from '../styles/page_layout';
import {getParagraphBorders} from '../styles/paragraph_styles';
import {createOptionalXml, createValueXml, createXml, formatColor} from './xml';

// Word rejects a file whose property elements are out of schema order, so the
// arrays in this module are ordered.

const BORDER_UNITS_PER_POINT = 8;

function convertOptionalLength(points) {
  return points === undefined ? undefined : convertToTwips(points);
}

export function createShading(color) {
  return createXml('w:shd', {
    'w:val': 'clear',
    'w:color': 'auto',
    'w:fill': formatColor(color),
  });
}

export function createBorder({side, width, color, padding = 0}) {
  return createXml(`w:${side}`, {
    'w:val': 'single',
    'w:sz': Math.round(width * BORDER_UNITS_PER_POINT),
    'w:space': padding,
    'w:color': formatColor(color),
  });
}

function createFonts({officeName}) {
  return createXml('w:rFonts', {
    'w:ascii': officeName,
    'w:hAnsi': officeName,
    'w:cs': officeName,
  });
}

export function createRunProperties(properties) {
  const {styleId, font, isBold, isItalic, color, letterSpacing, size, script} =
    properties;
  const halfPoints = size && Math.round(size * 2);
  return createOptionalXml('w:rPr', [
    styleId && createValueXml('w:rStyle', styleId),
    font && createFonts(font),
    isBold && createXml('w:b'),
    isBold && createXml('w:bCs'),
    isItalic && createXml('w:i'),
    isItalic && createXml('w:iCs'),
    properties.isUppercase && createXml('w:caps'),
    properties.isStruck && createXml('w:strike'),
    color && createValueXml('w:color', formatColor(color)),
    letterSpacing && createValueXml('w:spacing', convertToTwips(letterSpacing)),
    size && createValueXml('w:sz', halfPoints),
    size && createValueXml('w:szCs', halfPoints),
    properties.isHighlighted && createValueXml('w:highlight', 'yellow'),
    properties.isUnderlined && createValueXml('w:u', 'single'),
    script && createValueXml('w:vertAlign', script),
    properties.isRightToLeft && createXml('w:rtl'),
  ]);
}

function createSpacing({spaceBefore, spaceAfter, lineSpacing}) {
  if ((spaceBefore ?? spaceAfter ?? lineSpacing) === undefined) {
    return null;
  }
  return createXml('w:spacing', {
    'w:before': convertOptionalLength(spaceBefore),
    'w:after': convertOptionalLength(spaceAfter),
    'w:line': lineSpacing && convertLineSpacing(lineSpacing),
    'w:lineRule': lineSpacing && 'auto',
  });
}

function createIndentation({indent, rightIndent, firstLineIndent}) {
  if (indent === undefined) {
    return null;
  }
  return createXml('w:ind', {
    'w:left': convertToTwips(indent),
    'w:right': convertOptionalLength(rightIndent),
    [firstLineIndent < 0 ? 'w:hanging' : 'w:firstLine']: convertToTwips(
      Math.abs(firstLineIndent),
    ),
  });
}

export function createParagraphProperties(properties) {
  const {styleId, marker, background, alignment, outlineLevel} = properties;
  return createOptionalXml('w:pPr', [
    styleId && createValueXml('w:pStyle', styleId),
    properties.isKeptWithNext && createXml('w:keepNext'),
    properties.isKeptWithNext && createXml('w:keepLines'),
    properties.startsPage && createXml('w:pageBreakBefore'),
    properties.hasWidowControl && createXml('w:widowControl'),
    marker &&
      createXml('w:numPr', {}, [
        createValueXml('w:ilvl', marker.level),
        createValueXml('w:numId', marker.listId),
      ]),
    createOptionalXml(
      'w:pBdr',
      getParagraphBorders(properties).map(createBorder),
    ),
    background && createShading(background),
    properties.isRightToLeft && createXml('w:bidi'),
    createSpacing(properties),
    createIndentation(properties),
    properties.isCompact && createXml('w:contextualSpacing'),
    alignment &&
      createValueXml('w:jc', alignment === 'justify' ? 'both' : alignment),
    outlineLevel !== undefined && createValueXml('w:outlineLvl', outlineLevel),
  ]);
}
