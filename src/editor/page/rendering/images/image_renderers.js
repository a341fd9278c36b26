import {unescapeAll} from 'markdown-it/lib/common/utils.mjs';
import {findImageTags} from '../../../../markdown/images';
import {
  getWikiImageWidth,
  parseWikiLink,
} from '../../../../markdown/wiki_links';
import {readLink} from '../definitions';
import {hasEndInside} from '../reveal';
import {ImageWidget} from './image_widget';

// An image stays rendered with the cursor beside it. Its source shows only when
// a selection is put inside, as by a search.
function renderImage(range, props, context) {
  const {revealedRange} = context;
  if (revealedRange && hasEndInside(revealedRange, range)) {
    context.addMark(range, 'md-source');
    return;
  }
  // A view plugin may not replace a line break.
  const lineEnd = Math.min(range.to, context.doc.lineAt(range.from).to);
  context.addWidget(
    {from: range.from, to: lineEnd},
    new ImageWidget({...props, length: range.to - range.from}),
    {isAtomic: true},
  );
  context.hideRange({from: lineEnd, to: range.to});
}

function renderMarkdownImage(node, context) {
  const {textRange, url} = readLink(node, context);
  if (url === null) {
    return true;
  }
  const alt = unescapeAll(context.getText(textRange));
  renderImage(
    node,
    {source: url, alt, width: null, isWikiEmbed: false},
    context,
  );
  return false;
}

function renderWikiImage(node, context) {
  const parsed = parseWikiLink(
    context.getText({from: node.firstChild.to, to: node.lastChild.from}),
  );
  const {name} = parsed;
  renderImage(
    node,
    {
      source: name,
      alt: name,
      width: getWikiImageWidth(parsed),
      isWikiEmbed: true,
    },
    context,
  );
  return false;
}

// Renders each `<img>` in an HTML node, and returns their ranges.
export function renderImageTags(node, context) {
  const html = context.getText(node);
  const imageTags = /<img\s/i.test(html) ? findImageTags(html) : [];
  return imageTags.map(({source, alt, width, from, to}) => {
    const range = {from: node.from + from, to: node.from + to};
    renderImage(range, {source, alt, width, isWikiEmbed: false}, context);
    return range;
  });
}

export const imageRenderers = {
  Image: renderMarkdownImage,
  WikiImage: renderWikiImage,
};
