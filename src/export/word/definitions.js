import {
  getBullet,
  getLevelIndent,
  LIST_KINDS,
  LIST_LEVELS,
  MARKER_INDENT,
} from '../blocks/lists';
import {getInlineCodeStyle} from '../styles/paragraph_styles';
import {createParagraphProperties, createRunProperties} from './properties';
import {createValueXml, createXml, WORD_NAMESPACES} from './xml';

export const SEPARATOR_NOTES = [
  {id: -1, type: 'separator'},
  {id: 0, type: 'continuationSeparator'},
];

// Without this setting, Word opens the file in compatibility mode.
const WORD_2013_COMPATIBILITY = {
  'w:name': 'compatibilityMode',
  'w:uri': 'http://schemas.microsoft.com/office/word',
  'w:val': 15,
};

function createParagraphStyle([styleId, properties]) {
  const isDefault = styleId === 'Normal';
  return createXml(
    'w:style',
    {
      'w:type': 'paragraph',
      'w:default': isDefault ? 1 : undefined,
      'w:styleId': styleId,
    },
    [
      createValueXml('w:name', properties.name),
      !isDefault && createValueXml('w:basedOn', 'Normal'),
      properties.outlineLevel !== undefined &&
        createValueXml('w:next', 'FirstParagraph'),
      createXml('w:qFormat'),
      createParagraphProperties({...properties, hasWidowControl: true}),
      createRunProperties(properties),
    ],
  );
}

function createCharacterStyle(styleId, name, properties) {
  return createXml('w:style', {'w:type': 'character', 'w:styleId': styleId}, [
    createValueXml('w:name', name),
    createRunProperties(properties),
  ]);
}

export function createStylesPart(style, paragraphStyles) {
  const {font, size} = style.body;
  return createXml('w:styles', WORD_NAMESPACES, [
    createXml('w:docDefaults', {}, [
      createXml('w:rPrDefault', {}, [createRunProperties({font, size})]),
    ]),
    ...Object.entries(paragraphStyles).map(createParagraphStyle),
    createCharacterStyle('Hyperlink', 'Hyperlink', {
      color: style.linkColor,
      isUnderlined: true,
    }),
    createCharacterStyle(
      'VerbatimChar',
      'Verbatim Char',
      getInlineCodeStyle(style),
    ),
    createCharacterStyle('FootnoteReference', 'footnote reference', {
      script: 'superscript',
    }),
  ]);
}

function createListLevel(kind, level) {
  const bullet = getBullet(kind, level);
  return createXml('w:lvl', {'w:ilvl': level}, [
    createValueXml('w:start', 1),
    createValueXml('w:numFmt', bullet ? 'bullet' : 'decimal'),
    createValueXml('w:lvlText', bullet ?? `%${level + 1}.`),
    createValueXml('w:lvlJc', 'left'),
    createParagraphProperties({
      indent: getLevelIndent(level),
      firstLineIndent: -MARKER_INDENT,
    }),
  ]);
}

function createListInstance({id, kind, level, start}) {
  return createXml('w:num', {'w:numId': id}, [
    createValueXml('w:abstractNumId', LIST_KINDS.indexOf(kind)),
    kind === 'decimal' &&
      createXml('w:lvlOverride', {'w:ilvl': level}, [
        createValueXml('w:startOverride', start),
      ]),
  ]);
}

export function createNumberingPart(lists) {
  return createXml('w:numbering', WORD_NAMESPACES, [
    ...LIST_KINDS.map((kind, index) =>
      createXml('w:abstractNum', {'w:abstractNumId': index}, [
        createValueXml('w:multiLevelType', 'multilevel'),
        ...LIST_LEVELS.map(level => createListLevel(kind, level)),
      ]),
    ),
    ...lists.map(createListInstance),
  ]);
}

export function createSettingsPart() {
  return createXml('w:settings', WORD_NAMESPACES, [
    createXml(
      'w:footnotePr',
      {},
      SEPARATOR_NOTES.map(({id}) => createXml('w:footnote', {'w:id': id})),
    ),
    createXml('w:compat', {}, [
      // Leaves a justified line that ends in a line break ragged.
      createXml('w:doNotExpandShiftReturn'),
      createXml('w:compatSetting', WORD_2013_COMPATIBILITY),
    ]),
  ]);
}
