import {
  getPageNumberDistance,
  getPageNumberPrefix,
  PAPER_COLOR,
} from '../styles/page_layout';
import {getParagraphStyles} from '../styles/paragraph_styles';
import {
  formatPaginationCss,
  formatScreenCss,
  formatTextDeclarations,
} from './css';
import {escapeHtml, formatHtmlPage} from './write_html';

const PAGE_GAP = 28;

// The text flows through CSS columns of a page's size. CSS cannot count those, so
// this script puts one sheet of paper behind each and scales them to the view.
const PAGINATION_SCRIPT = `
const [viewport, strip, papers] = ['viewport', 'strip', 'papers'].map(id => document.getElementById(id));
const firstPaper = papers.firstElementChild;
const main = document.querySelector('main');
const VIEW_MARGIN = 20;

function layOutPages() {
  const pageStride = main.offsetWidth + parseFloat(getComputedStyle(main).columnGap);
  const pageCount = Math.ceil(main.scrollWidth / pageStride);
  papers.replaceChildren(...Array.from({length: pageCount}, () => firstPaper.cloneNode(true)));
  const {offsetWidth, offsetHeight} = papers.firstElementChild;
  const scale = Math.min(
    (viewport.clientWidth - 2 * VIEW_MARGIN) / offsetWidth,
    (viewport.clientHeight - 2 * VIEW_MARGIN) / offsetHeight,
  );
  strip.firstElementChild.style.transform = 'scale(' + scale + ')';
  strip.style.width = papers.offsetWidth * scale + 'px';
  strip.style.height = offsetHeight * scale + 'px';
  strip.style.padding = '0 ' + (viewport.clientWidth - offsetWidth * scale) / 2 + 'px';
}

layOutPages();
for (const eventName of ['load', 'resize']) addEventListener(eventName, layOutPages);
document.fonts.ready.then(layOutPages);
`;

const PREVIEW_CSS = `
a{pointer-events:none}
.excerpt-end{margin:28pt 0;text-align:center;font:italic 11pt sans-serif;color:#66666B}`;

function formatPagedCss({style, layout, backgroundColor}) {
  const {width, height, margins, contentWidth, contentHeight} = layout;
  const {edge} = style.pageNumber;
  const numberDistance = getPageNumberDistance(margins[edge]);
  const numberDeclarations = formatTextDeclarations(
    getParagraphStyles(style).PageNumber,
  );
  const columnGap = width - contentWidth + PAGE_GAP;
  return `
html{background:${backgroundColor};overflow:hidden}
#viewport{position:fixed;inset:0;display:flex;align-items:center;overflow:auto hidden;scroll-snap-type:x mandatory;scrollbar-width:none}
#strip{position:relative;flex:none}
#strip>div{position:absolute;transform-origin:0 0}
#papers{display:flex;gap:${PAGE_GAP}pt;width:max-content;counter-reset:paper}
.paper{position:relative;width:${width}pt;height:${height}pt;background:${PAPER_COLOR};box-shadow:0 4pt 28pt #00000024;scroll-snap-align:center;counter-increment:paper}
.paper div{position:absolute;${edge}:${numberDistance}pt;left:${
    margins.left
  }pt;right:${margins.right}pt;${numberDeclarations}}
.paper div::after{content:counter(paper)}
main{position:absolute;top:${margins.top}pt;left:${
    margins.left
  }pt;width:${contentWidth}pt;height:${contentHeight}pt;column-width:${contentWidth}pt;column-gap:${columnGap}pt;column-fill:auto}
${formatPaginationCss({style, layout, breakValue: 'column'})}`;
}

// `excerpt` is the result of buildExcerpt. Without `isPaged`, the page shows what
// an HTML export looks like.
export function formatPreviewPage({
  excerpt,
  title,
  style,
  layout,
  isPaged,
  backgroundColor,
}) {
  const excerptEnd = excerpt.isTruncated
    ? '<div class="excerpt-end">The preview stops here. The export has the whole text.</div>'
    : '';
  const main = `<main>${excerpt.html}${excerptEnd}</main>`;
  if (!isPaged) {
    return formatHtmlPage({
      title,
      style,
      body: main,
      css: PREVIEW_CSS + formatScreenCss(layout),
    });
  }
  const scriptNonce = Math.random().toString(36).slice(2);
  const numberPrefix = escapeHtml(getPageNumberPrefix(style, title));
  const paper = `<div class="paper"><div>${numberPrefix}</div></div>`;
  return formatHtmlPage({
    title,
    style,
    scriptNonce,
    css: PREVIEW_CSS + formatPagedCss({style, layout, backgroundColor}),
    body: `<div id="viewport"><div id="strip"><div><div id="papers" aria-hidden="true">${paper}</div>${main}</div></div></div>
<script nonce="${scriptNonce}">${PAGINATION_SCRIPT}</script>`,
  });
}
