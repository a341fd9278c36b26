import {DomUtils} from 'htmlparser2';
import {hasClass, isBlankText, isHeading} from './dom';
import {numberFootnotes} from './footnotes';
import {createImageEmbedder} from './images';
import {resolveLinks} from './links';
import {renderSheet} from './render_sheet';
import {normalizeTable} from './tables';

function markTaskItem(box) {
  const item = box.parent.name === 'p' ? box.parent.parent : box.parent;
  item.attribs.class = 'task';
}

// A comment or a skipped image can leave a paragraph empty.
function isEmptyParagraph(element) {
  return element.name === 'p' && element.children.every(isBlankText);
}

// Chapters are level 1 headings, or level 2 where level 1 is only the title. A
// heading that opens the document or follows another starts no page.
function markChapters(bodyNodes) {
  const nodes = bodyNodes.filter(node => !isBlankText(node));
  const countNodes = tagName =>
    nodes.filter(node => node.name === tagName).length;
  const chapterTags =
    countNodes('h1') < 2 && countNodes('h2') > 1 ? ['h1', 'h2'] : ['h1'];
  nodes.forEach((node, index) => {
    if (
      index > 0 &&
      chapterTags.includes(node.name) &&
      !isHeading(nodes[index - 1])
    ) {
      node.attribs.class = 'chapter';
    }
  });
}

// Turns sheets into the one tree that every format is written from. `sheets` holds
// {path, readText}; a preview passes `maxLength` to get only the opening.
// Resolves to {bodyNodes, notes, imagesByElement, skippedImages, isTruncated}.
export async function buildContent({
  sheets,
  libraryFiles,
  findAttachment,
  officeImageTypes,
  maxLength = Infinity,
  task,
}) {
  const {embedImage, imagesByElement, skippedImages} = createImageEmbedder({
    libraryFiles,
    findAttachment,
    officeImageTypes,
  });
  const roots = [];
  const notes = [];
  let headingCount = 0;

  async function addSheet(path, {root, noteElements}, imageTask) {
    // A note's text belongs to the sheet only once it is cited.
    const firstNoteIndex = notes.length;
    numberFootnotes(root.children, noteElements, notes);
    const elements = DomUtils.findAll(
      () => true,
      [...root.children, ...notes.slice(firstNoteIndex)],
    );
    const filterByTag = tagName =>
      elements.filter(element => element.name === tagName);

    const headings = elements.filter(isHeading);
    headings.forEach(
      heading => (heading.attribs.id = `heading_${++headingCount}`),
    );
    resolveLinks(
      filterByTag('a').filter(link => !hasClass(link.parent, 'note-reference')),
      headings,
    );
    elements
      .filter(element => hasClass(element, 'task-box'))
      .forEach(markTaskItem);
    // A closed <details> is printed without its content.
    filterByTag('details').forEach(details => (details.attribs.open = ''));
    await imageTask.visitItems(filterByTag('img'), image =>
      embedImage(image, path),
    );
    elements.filter(isEmptyParagraph).forEach(DomUtils.removeElement);
    filterByTag('table').forEach(normalizeTable);
    roots.push(root);
  }

  let remainingLength = maxLength;
  let isTruncated = false;
  for (let index = 0; index < sheets.length && !isTruncated; index++) {
    const sheetTask = task.createSubtask(
      index / sheets.length,
      (index + 1) / sheets.length,
    );
    const rendering = await renderSheet({
      text: await sheets[index].readText(),
      maxLength: remainingLength,
      task: sheetTask.createSubtask(0, 0.8),
    });
    await addSheet(
      sheets[index].path,
      rendering,
      sheetTask.createSubtask(0.8, 1),
    );
    remainingLength -= rendering.length;
    isTruncated =
      rendering.isTruncated ||
      (remainingLength <= 0 && index < sheets.length - 1);
  }

  const bodyNodes = roots.flatMap(root => root.children);
  markChapters(bodyNodes);
  return {bodyNodes, notes, imagesByElement, skippedImages, isTruncated};
}
