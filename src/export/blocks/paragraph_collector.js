import {isRightToLeft} from '../../utils/text_direction';
import {MARKER_INDENT} from './lists';
import {
  collapseWhitespace,
  createPreformattedRuns,
  trimTrailingSpace,
} from './runs';

const BODY_STYLE_IDS = ['BodyText', 'FirstParagraph'];
const SPACED_STYLE_PATTERN = /^(Heading|SceneBreak)/;
const SPACER_CONTEXT = {styleId: 'Normal', indent: 0};

// Gathers runs into paragraphs, opening one whenever content arrives outside
// any. A paragraph is {type, styleId, runs, indent, alignment, marker, bookmark,
// startsPage, spaceBefore, isRightToLeft}.
export function createParagraphCollector(style) {
  const blocks = [];
  const usedBookmarks = new Set();
  let paragraph = null;
  let pendingItem = null;

  function getLastBlock() {
    return blocks[blocks.length - 1];
  }

  function getBodyStyleId() {
    return BODY_STYLE_IDS.includes(getLastBlock()?.styleId)
      ? 'BodyText'
      : 'FirstParagraph';
  }

  function openParagraph(context) {
    const styleId = context.styleId ?? getBodyStyleId();
    // A table has no spacing of its own.
    const needsSpace =
      getLastBlock()?.type === 'table' && !SPACED_STYLE_PATTERN.test(styleId);
    paragraph = {
      type: 'paragraph',
      styleId,
      runs: [],
      indent: context.indent,
      alignment: context.alignment,
      marker: pendingItem?.marker,
      spaceBefore: needsSpace ? style.blockSpacing * 1.5 : undefined,
    };
    if (context.bookmark && !usedBookmarks.has(context.bookmark)) {
      usedBookmarks.add(context.bookmark);
      paragraph.bookmark = context.bookmark;
      paragraph.startsPage = context.startsPage;
    }
    pendingItem = null;
    blocks.push(paragraph);
  }

  function closeParagraph() {
    if (paragraph) {
      trimTrailingSpace(paragraph.runs);
      const firstText = paragraph.runs.find(run => run.text)?.text ?? '';
      paragraph.isRightToLeft = isRightToLeft(firstText);
      paragraph = null;
    }
  }

  function addRun(run, context) {
    if (!paragraph) {
      openParagraph(context);
    }
    paragraph.runs.push(run);
  }

  function addText(text, context) {
    const collapsedText = collapseWhitespace(text, paragraph?.runs ?? []);
    if (collapsedText !== '') {
      addRun(
        {type: 'text', text: collapsedText, format: context.format},
        context,
      );
    }
  }

  function addBreak(context) {
    addRun({type: 'break', format: context.format}, context);
  }

  // Adds a whole paragraph, keeping the white space of `text`.
  function addParagraph(text, context) {
    closeParagraph();
    openParagraph(context);
    paragraph.runs = createPreformattedRuns(text, {});
    paragraph = null;
  }

  // An item that is empty, or starts with a list or table, still shows its marker.
  function flushListItem() {
    if (pendingItem) {
      addParagraph('', pendingItem.context);
    }
  }

  function collectListItem(marker, context, visitContent) {
    closeParagraph();
    flushListItem();
    pendingItem = {marker, context};
    visitContent();
    flushListItem();
  }

  function addTable(table) {
    closeParagraph();
    flushListItem();
    const lastBlock = getLastBlock();
    if (lastBlock?.type === 'table') {
      // Word processors merge adjacent tables.
      addParagraph('', SPACER_CONTEXT);
    } else if (lastBlock) {
      lastBlock.spaceAfter = style.blockSpacing;
    }
    blocks.push(table);
  }

  // A document must end with a paragraph.
  function closeDocument() {
    closeParagraph();
    if (getLastBlock()?.type !== 'paragraph') {
      addParagraph('', SPACER_CONTEXT);
    }
  }

  return {
    blocks,
    addRun,
    addText,
    addBreak,
    addParagraph,
    addTable,
    collectListItem,
    closeParagraph,
    closeDocument,
  };
}

// The properties in which `paragraph` departs from its style.
export function getParagraphOverrides(paragraph, paragraphStyle) {
  const {alignment, spaceBefore, spaceAfter, marker, indent} = paragraph;
  const overrides = {
    ...(alignment && {alignment}),
    ...(spaceBefore && {spaceBefore}),
    ...(spaceAfter > paragraphStyle.spaceAfter && {spaceAfter}),
  };
  if (marker || indent !== paragraphStyle.indent) {
    overrides.indent = indent;
    overrides.firstLineIndent = marker ? -MARKER_INDENT : 0;
  }
  return overrides;
}
