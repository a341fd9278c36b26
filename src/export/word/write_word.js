import {buildBlocks} from '../blocks/build_blocks';
import {
  convertToTwips,
  getPageNumberDistance,
  getPageNumberPrefix,
} from '../styles/page_layout';
import {
  createContentWriter,
  createFieldRuns,
  createRun,
  createTextRun,
} from './content';
import {
  createNumberingPart,
  createSettingsPart,
  createStylesPart,
  SEPARATOR_NOTES,
} from './definitions';
import {createWordPackage} from './package';
import {createParagraphProperties} from './properties';
import {
  createXml,
  serializePart,
  WORD_NAMESPACES,
  wrapWriters,
  XML_DECLARATION,
} from './xml';

function createPageNumberPart(style, title) {
  const prefix = getPageNumberPrefix(style, title);
  return createXml(
    style.pageNumber.edge === 'top' ? 'w:hdr' : 'w:ftr',
    WORD_NAMESPACES,
    [
      createXml('w:p', {}, [
        createParagraphProperties({styleId: 'PageNumber'}),
        prefix && createTextRun(prefix),
        ...createFieldRuns('PAGE', '1'),
      ]),
    ],
  );
}

function createSectionProperties(layout, pageNumberReference) {
  const {width, height, margins} = layout;
  return createXml('w:sectPr', {}, [
    pageNumberReference,
    createXml('w:pgSz', {
      'w:w': convertToTwips(width),
      'w:h': convertToTwips(height),
    }),
    createXml('w:pgMar', {
      'w:top': convertToTwips(margins.top),
      'w:right': convertToTwips(margins.right),
      'w:bottom': convertToTwips(margins.bottom),
      'w:left': convertToTwips(margins.left),
      'w:header': convertToTwips(getPageNumberDistance(margins.top)),
      'w:footer': convertToTwips(getPageNumberDistance(margins.bottom)),
      'w:gutter': 0,
    }),
  ]);
}

function createSeparatorNote({id, type}) {
  return createXml('w:footnote', {'w:type': type, 'w:id': id}, [
    createXml('w:p', {}, [createRun(createXml(`w:${type}`))]),
  ]);
}

// Resolves to the bytes of a .docx file.
export async function writeWord(input) {
  const {title, style, layout, task} = input;
  const {blocks, notes, lists, paragraphStyles} = await buildBlocks(
    input,
    task.createSubtask(0, 0.1),
  );
  const wordPackage = createWordPackage();
  const documentRelationships = wordPackage.openRelationships('document');
  const noteRelationships = wordPackage.openRelationships('footnotes');
  let lastId = 0;

  function createWriter(relationships) {
    return createContentWriter({
      style,
      paragraphStyles,
      relationships,
      getNextId: () => ++lastId,
    });
  }

  function addPart(name, rootElement) {
    wordPackage.openPart(name).closeEntry(serializePart(rootElement));
    return documentRelationships.addPart(name);
  }

  async function addLongPart({name, createRoot, childWriters, subtask}) {
    const part = wordPackage.openPart(name);
    part.writeText(XML_DECLARATION);
    await subtask.visitItems(wrapWriters(createRoot, childWriters), writeXml =>
      part.writeText(writeXml()),
    );
    part.closeEntry('');
  }

  const pageNumberPartName = paragraphStyles.PageNumber.name;
  const pageNumberReference = createXml(`w:${pageNumberPartName}Reference`, {
    'w:type': 'default',
    'r:id': addPart(pageNumberPartName, createPageNumberPart(style, title)),
  });
  addPart('styles', createStylesPart(style, paragraphStyles));
  addPart('numbering', createNumberingPart(lists));
  addPart('settings', createSettingsPart());

  await addLongPart({
    name: 'document',
    createRoot: children =>
      createXml('w:document', WORD_NAMESPACES, [
        createXml('w:body', {}, [
          ...children,
          createSectionProperties(layout, pageNumberReference),
        ]),
      ]),
    childWriters: blocks.flatMap(
      createWriter(documentRelationships).listBlockWriters,
    ),
    subtask: task.createSubtask(0.1, 0.95),
  });
  await addLongPart({
    name: 'footnotes',
    createRoot: children =>
      createXml('w:footnotes', WORD_NAMESPACES, [
        ...SEPARATOR_NOTES.map(createSeparatorNote),
        ...children,
      ]),
    childWriters: notes.map(createWriter(noteRelationships).createNoteWriter),
    subtask: task.createSubtask(0.95, 1),
  });
  documentRelationships.addPart('footnotes');
  await wordPackage.writeMedia(task.createSubtask(1, 1));

  documentRelationships.closeRelationships();
  noteRelationships.closeRelationships();
  return wordPackage.closePackage(title);
}
