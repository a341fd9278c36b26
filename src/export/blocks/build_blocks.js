import {isTag, isText} from 'domhandler';
import {DomUtils} from 'htmlparser2';
import {hasClass, isHeading} from '../document/dom';
import {getTableParts} from '../document/tables';
import {
  CELL_PADDING,
  getParagraphStyles,
  LIST_INDENT,
} from '../styles/paragraph_styles';
import {createListTable} from './lists';
import {createParagraphCollector} from './paragraph_collector';
import {createCitationRun, createImageRun, getInnerFormat} from './runs';

const CONTAINER_TAGS = new Set(
  'center dd details div dl dt figure li p section summary td th tr'.split(' '),
);
const ALIGNMENTS = ['left', 'center', 'right', 'justify'];

// Deep nesting stops indenting when this much of the line is left.
const MIN_LINE_WIDTH = 120;
// Word's limit. The cells of a wider table become paragraphs.
const MAX_COLUMN_COUNT = 63;

function getAlignment(element, context) {
  const alignment =
    element.name === 'center' ? 'center' : element.attribs.align;
  return ALIGNMENTS.includes(alignment) ? alignment : context.alignment;
}

function addIndent(context, indent) {
  const maxIndent = Math.max(context.width - MIN_LINE_WIDTH, LIST_INDENT);
  return Math.min(context.indent + indent, maxIndent);
}

// Flattens the HTML tree into the paragraphs and tables that Word and RTF share.
// A `context` is what a node inherits: `styleId` (null for body text), `indent`,
// `width`, `alignment`, `format`, `listDepth`, and `isNested` in a cell or note.
function createBlockBuilder(options) {
  const {imagesByElement, style, paragraphStyles, layout, listTable} = options;
  const collector = createParagraphCollector(style);

  function visitChildren(element, context) {
    for (const child of element.children) {
      visitNode(child, context);
    }
  }

  function visitBlock(element, context) {
    collector.closeParagraph();
    visitChildren(element, context);
    collector.closeParagraph();
  }

  function visitList(element, context) {
    const getMarker = listTable.createMarkerGenerator(
      element,
      context.listDepth,
    );
    const isLoose = element.children.some(item =>
      item.children?.some(child => child.name === 'p'),
    );
    const listStyleId = isLoose ? 'ListText' : 'ListParagraph';
    const itemContext = {
      ...context,
      styleId: context.styleId ?? listStyleId,
      indent: addIndent(context, LIST_INDENT),
      listDepth: context.listDepth + 1,
    };
    for (const child of element.children) {
      if (child.name === 'li') {
        const marker = getMarker(child);
        collector.collectListItem(marker, itemContext, () =>
          visitBlock(child, {...itemContext, hasTaskMarker: marker.isTask}),
        );
      } else {
        visitNode(child, itemContext);
      }
    }
  }

  function buildCell(cell, width, isHeader) {
    const context = createContext({
      styleId: isHeader ? 'TableHeading' : 'TableText',
      width: Math.max(width - 2 * CELL_PADDING.horizontal, 1),
      isNested: true,
    });
    return createBlockBuilder(options).buildNestedBlocks(cell, context);
  }

  function visitTable(element, context) {
    const {widthRatios, headerRowCount, rows} = getTableParts(element);
    if (context.isNested || widthRatios.length > MAX_COLUMN_COUNT) {
      rows.forEach(row => visitBlock(row, context));
      return;
    }
    const columnWidths = widthRatios.map(
      ratio => ratio * (context.width - context.indent),
    );
    collector.addTable({
      type: 'table',
      indent: context.indent,
      columnWidths,
      rows: rows.map((row, rowIndex) => {
        const isHeader = rowIndex < headerRowCount;
        return {
          isHeader,
          isFirstRow: rowIndex === 0,
          isLastRow: rowIndex === rows.length - 1,
          cells: row.children.map((cell, columnIndex) =>
            buildCell(cell, columnWidths[columnIndex], isHeader),
          ),
        };
      }),
    });
  }

  function visitCodeBlock(element, context) {
    const codeContext = {
      ...context,
      styleId: 'SourceCode',
      indent: addIndent(context, paragraphStyles.SourceCode.indent),
    };
    // Raw HTML can put more than text in a <pre>.
    if (
      DomUtils.existsOne(
        child => child.name === 'img' || hasClass(child, 'note-reference'),
        element.children,
      )
    ) {
      visitBlock(element, codeContext);
    } else {
      collector.addParagraph(
        DomUtils.textContent(element).replace(/\n$/, ''),
        codeContext,
      );
    }
  }

  function visitContainer(element, context) {
    const innerContext = {
      ...context,
      alignment: getAlignment(element, context),
    };
    if (isHeading(element)) {
      innerContext.styleId = `Heading${element.name[1]}`;
      innerContext.bookmark = element.attribs.id;
      innerContext.startsPage =
        style.hasChapterBreaks && hasClass(element, 'chapter');
    } else if (element.name === 'dd') {
      innerContext.indent = addIndent(context, LIST_INDENT);
    } else if (hasClass(element, 'figure') && !context.isNested) {
      innerContext.styleId = 'Figure';
    }
    visitBlock(element, innerContext);
  }

  function visitElement(element, context) {
    switch (element.name) {
      case 'br':
        return collector.addBreak(context);
      case 'img':
        return collector.addRun(
          createImageRun({
            element,
            image: imagesByElement.get(element),
            format: context.format,
            maxWidth: Math.max(context.width - context.indent, 1),
            maxHeight: layout.maxImageHeight,
          }),
          context,
        );
      case 'hr':
        return collector.addParagraph(style.sceneBreak ?? '', {
          ...context,
          styleId: 'SceneBreak',
        });
      case 'pre':
        return visitCodeBlock(element, context);
      case 'blockquote':
        return visitBlock(element, {
          ...context,
          styleId: 'Quote',
          indent: addIndent(context, paragraphStyles.Quote.indent),
        });
      case 'figcaption':
        return visitBlock(element, {...context, styleId: 'Caption'});
      case 'ol':
      case 'ul':
        return visitList(element, context);
      case 'table':
        return visitTable(element, context);
      default:
        return CONTAINER_TAGS.has(element.name) || isHeading(element)
          ? visitContainer(element, context)
          : visitChildren(element, context);
    }
  }

  function visitNode(node, context) {
    if (isText(node)) {
      collector.addText(node.data, context);
    } else if (hasClass(node, 'note-reference')) {
      collector.addRun(createCitationRun(node), context);
    } else if (
      isTag(node) &&
      !(context.hasTaskMarker && hasClass(node, 'task-box'))
    ) {
      const format = getInnerFormat(node, context.format);
      visitElement(
        node,
        format === context.format ? context : {...context, format},
      );
    }
  }

  // A cell or note has at least one paragraph.
  function buildNestedBlocks(element, context) {
    visitContainer(element, context);
    if (collector.blocks.length === 0) {
      collector.addParagraph('', context);
    }
    return collector.blocks;
  }

  return {visitNode, buildNestedBlocks, collector};
}

function createContext(values) {
  return {styleId: null, indent: 0, format: {}, listDepth: 0, ...values};
}

// Resolves to {blocks, notes, lists, paragraphStyles}. `notes` holds the blocks of
// each footnote.
export async function buildBlocks({content, style, layout}, task) {
  const paragraphStyles = getParagraphStyles(style);
  const listTable = createListTable();
  const {imagesByElement} = content;
  const options = {imagesByElement, style, paragraphStyles, layout, listTable};
  const width = layout.contentWidth;

  const {visitNode, collector} = createBlockBuilder(options);
  const bodyContext = createContext({width});
  await task.visitItems(content.bodyNodes, node =>
    visitNode(node, bodyContext),
  );
  collector.closeDocument();

  const noteContext = createContext({
    width,
    styleId: 'FootnoteText',
    isNested: true,
  });
  const notes = content.notes.map(note =>
    createBlockBuilder(options).buildNestedBlocks(note, noteContext),
  );
  return {
    blocks: collector.blocks,
    notes,
    lists: listTable.lists,
    paragraphStyles,
  };
}
