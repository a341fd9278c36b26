import {buildBlocks} from '../blocks/build_blocks';
import {concatenateBytes} from '../bytes';
import {
  convertToTwips,
  getPageNumberDistance,
  getPageNumberPrefix,
} from '../styles/page_layout';
import {createContentWriter, formatField} from './content';
import {createFormatter, escapeRtf} from './formatting';
import {formatListTables} from './list_tables';

const NOTE_SEPARATOR = '{\\*\\ftnsep\\pard\\plain\\chftnsep\\par}';

const textEncoder = new TextEncoder();

function formatPageSetup({width, height, margins}) {
  const lengths = {
    paperw: width,
    paperh: height,
    margl: margins.left,
    margr: margins.right,
    margt: margins.top,
    margb: margins.bottom,
    headery: getPageNumberDistance(margins.top),
    footery: getPageNumberDistance(margins.bottom),
  };
  const words = Object.entries(lengths).map(
    ([word, points]) => `\\${word}${convertToTwips(points)}`,
  );
  // \ftnbj puts notes at the foot of the page.
  return `\\ftnbj${words.join('')}${NOTE_SEPARATOR}\n`;
}

// Resolves to the bytes of an .rtf file, all of them ASCII.
export async function writeRtf(input) {
  const {title, style, layout, task} = input;
  const {blocks, notes, lists, paragraphStyles} = await buildBlocks(
    input,
    task.createSubtask(0, 0.2),
  );
  const formatter = createFormatter();
  const {formatStyle, formatBlock} = createContentWriter({
    style,
    paragraphStyles,
    notes,
    formatter,
  });

  const styleEntries = Object.entries(paragraphStyles).map(
    ([styleId, {name}]) => `{${formatStyle(styleId)} ${name};}\n`,
  );
  const bodyChunks = [];
  await task
    .createSubtask(0.2, 1)
    .visitItems(blocks, block =>
      bodyChunks.push(textEncoder.encode(formatBlock(block))),
    );

  const pageNumber =
    escapeRtf(getPageNumberPrefix(style, title)) + formatField('PAGE', '1');
  const header = [
    '{\\rtf1\\ansi\\ansicpg1252\\deff0\\uc1\n',
    formatter.formatResourceTables(),
    `{\\stylesheet\n${styleEntries.join('')}}\n`,
    formatListTables(lists),
    `{\\info{\\title ${escapeRtf(title)}}}\n`,
    formatPageSetup(layout),
    `{\\${paragraphStyles.PageNumber.name}\\pard\\plain${formatStyle(
      'PageNumber',
    )} ${pageNumber}\\par}\n`,
  ].join('');
  return concatenateBytes([
    textEncoder.encode(header),
    ...bodyChunks,
    textEncoder.encode('}'),
  ]);
}
