import {isRightToLeft} from '../../utils/text_direction';
import {getParagraphOverrides} from '../blocks/paragraph_collector';
import {groupRunsByLink} from '../blocks/runs';
import {createDrawing} from './drawing';
import {createParagraphProperties, createRunProperties} from './properties';
import {listTableWriters} from './tables';
import {createXml, serializeXml} from './xml';

const REFERENCE_FORMAT = {styleId: 'FootnoteReference'};
const PRESERVED_SPACE = {'xml:space': 'preserve'};

export function createRun(child, properties) {
  return createXml('w:r', {}, [
    properties && createRunProperties(properties),
    child,
  ]);
}

export function createTextRun(text, properties) {
  return createRun(createXml('w:t', PRESERVED_SPACE, [text]), properties);
}

// `text` is what the field shows until the word processor updates it.
export function createFieldRuns(instruction, text, properties) {
  const createBoundary = type =>
    createRun(createXml('w:fldChar', {'w:fldCharType': type}), properties);
  return [
    createBoundary('begin'),
    createRun(
      createXml('w:instrText', PRESERVED_SPACE, [` ${instruction} `]),
      properties,
    ),
    createBoundary('separate'),
    createTextRun(text, properties),
    createBoundary('end'),
  ];
}

// A run has one character style, so code in a link takes the code font directly.
function getRunProperties({format, text}, style, isInRightToLeftParagraph) {
  const properties = {...format};
  if (format.url) {
    properties.styleId = 'Hyperlink';
    properties.font = format.isCode && style.code.font;
  } else if (format.isCode) {
    properties.styleId = 'VerbatimChar';
  }
  properties.isRightToLeft =
    isInRightToLeftParagraph && isRightToLeft(text ?? '');
  return properties;
}

// Builds the XML of blocks for one part, whose links and images are added to
// `relationships`. `getNextId` is shared by all parts.
export function createContentWriter({
  style,
  paragraphStyles,
  relationships,
  getNextId,
}) {
  function addBookmark(name, elements) {
    const id = getNextId();
    return [
      createXml('w:bookmarkStart', {'w:id': id, 'w:name': name}),
      ...elements,
      createXml('w:bookmarkEnd', {'w:id': id}),
    ];
  }

  // A repeated citation is a cross-reference, so the note keeps one number.
  function createCitation({number, isFirst}) {
    // The _Ref prefix hides a bookmark from Word's list.
    const bookmark = `_RefNote${number}`;
    if (!isFirst) {
      return createFieldRuns(
        `NOTEREF ${bookmark} \\f \\h`,
        String(number),
        REFERENCE_FORMAT,
      );
    }
    const reference = createXml('w:footnoteReference', {'w:id': number});
    return addBookmark(bookmark, [createRun(reference, REFERENCE_FORMAT)]);
  }

  function createRunElements(run, paragraph) {
    switch (run.type) {
      case 'text':
        return createTextRun(
          run.text,
          getRunProperties(run, style, paragraph.isRightToLeft),
        );
      case 'break':
        return createRun(createXml('w:br'));
      case 'tab':
        return createRun(createXml('w:tab'));
      case 'image':
        return createRun(
          createDrawing({
            run,
            drawingId: getNextId(),
            relationshipId: relationships.addImage(run.image),
          }),
        );
      default:
        return createCitation(run);
    }
  }

  function createLinkGroup({url, runs}, paragraph) {
    const elements = runs.flatMap(run => createRunElements(run, paragraph));
    if (!url) {
      return elements;
    }
    const target = url.startsWith('#')
      ? {'w:anchor': url.slice(1)}
      : {'r:id': relationships.addLink(url)};
    return createXml('w:hyperlink', target, elements);
  }

  function createParagraph(paragraph, leadingRuns = []) {
    const {styleId, marker, startsPage, bookmark} = paragraph;
    const elements = groupRunsByLink(paragraph.runs).flatMap(group =>
      createLinkGroup(group, paragraph),
    );
    return createXml('w:p', {}, [
      createParagraphProperties({
        ...getParagraphOverrides(paragraph, paragraphStyles[styleId]),
        styleId,
        marker,
        startsPage,
        isRightToLeft: paragraph.isRightToLeft,
      }),
      ...leadingRuns,
      ...(bookmark ? addBookmark(bookmark, elements) : elements),
    ]);
  }

  function listBlockWriters(block) {
    return block.type === 'table'
      ? listTableWriters(block, style, createParagraph)
      : [() => serializeXml(createParagraph(block))];
  }

  function createFootnote([firstParagraph, ...otherParagraphs], number) {
    const numberRuns = [
      createRun(createXml('w:footnoteRef'), REFERENCE_FORMAT),
      createTextRun(' '),
    ];
    return createXml('w:footnote', {'w:id': number}, [
      createParagraph(firstParagraph, numberRuns),
      ...otherParagraphs.map(paragraph => createParagraph(paragraph)),
    ]);
  }

  function createNoteWriter(paragraphs, index) {
    return () => serializeXml(createFootnote(paragraphs, index + 1));
  }

  return {listBlockWriters, createNoteWriter};
}
