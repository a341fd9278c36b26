// Front matter and `%%` comments are blocks only if a closing mark follows, which
// may be many blocks below. Each function returns `range`, or a wider range that
// starts at the block that the text in `range` may close.
import {DocInput} from '@codemirror/language';
import {readFrontMatter} from '../../../markdown/front_matter';
import {COMMENT_MARK} from '../../../markdown/percent_comments';

export function includeFrontMatter(doc, oldTree, range) {
  const firstBlock = oldTree.topNode.firstChild;
  if (firstBlock?.name === 'FrontMatter' && range.from > firstBlock.to) {
    return range;
  }
  const frontMatter = readFrontMatter(new DocInput(doc));
  return frontMatter && range.from <= frontMatter.to
    ? {from: 0, to: Math.max(range.to, frontMatter.to)}
    : range;
}

// Only the last mark of a document can be unclosed.
export function includeOpeningCommentMark(doc, range) {
  const touchedText = doc.sliceString(
    Math.max(0, range.from - 1),
    range.to + 1,
  );
  if (!touchedText.includes(COMMENT_MARK)) {
    return range;
  }
  const {from} = doc.lineAt(range.from);
  const markIndex = doc.sliceString(0, from).lastIndexOf(COMMENT_MARK);
  const isAtLineStart =
    markIndex >= 0 &&
    doc.lineAt(markIndex).text.trimStart().startsWith(COMMENT_MARK);
  return {from: isAtLineStart ? markIndex : range.from, to: range.to};
}
