import {formatImageTag} from '../../../../markdown/images';
import {getContinuationPrefix, getLineBlocks} from '../syntax';

const ATTRIBUTE_PATTERN =
  /\s+([^\s=<>/]+)(?:\s*=\s*(?:"[^"]*"|'[^']*'|[^\s>]+))?/g;
const WIKI_SIZE_PATTERN = /(?:\|\s*\d+(?:x\d+)?)?\]\]$/;

// Keeps the tag's other attributes. A height would distort the new size.
function setTagWidth(tag, width) {
  const remainingTag = tag.replace(ATTRIBUTE_PATTERN, (attribute, name) =>
    /^(?:width|height)$/i.test(name) ? '' : attribute,
  );
  return remainingTag.replace(/\s*\/?>$/, ` width="${width}"$&`);
}

// In other Markdown apps, an `<img>` alone on a block's first line makes HTML of
// every line up to the next blank one.
function getBlockSeparator(state, range) {
  const line = state.doc.lineAt(range.to);
  const block = getLineBlocks(state, line).pop();
  const isFollowedByText =
    block.parent.to > line.to &&
    /[^\s>]/.test(state.doc.line(line.number + 1).text);
  const isAloneOnLine =
    block.name === 'Paragraph' &&
    block.from === range.from &&
    state.sliceDoc(range.to, line.to).trim() === '';
  return isAloneOnLine && isFollowedByText
    ? `\n${getContinuationPrefix(state, range.from).trimEnd()}`
    : '';
}

// Returns the changes that give the image at `range` a width in pixels.
export function createResizeChanges(
  state,
  range,
  {source, alt, isWikiEmbed, width},
) {
  const markup = state.sliceDoc(range.from, range.to);
  // A wiki embed is found by name, which the `src` of a tag is not.
  if (isWikiEmbed) {
    return [
      {...range, insert: markup.replace(WIKI_SIZE_PATTERN, `|${width}]]`)},
    ];
  }
  if (markup.startsWith('<')) {
    return [{...range, insert: setTagWidth(markup, width)}];
  }
  return [
    {...range, insert: formatImageTag({source, alt, width})},
    {
      from: state.doc.lineAt(range.to).to,
      insert: getBlockSeparator(state, range),
    },
  ];
}
