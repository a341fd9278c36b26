import {highlightCode} from './constructs/code_highlighting';
import {renderChevrons} from './folding/fold_controls';
import {RenderContext} from './render_context';
import {createViewportPlugin} from './viewport_plugin';
import './raw.css';

const NODE_NAMES_BY_CLASS = {
  'raw-heading': [
    'ATXHeading1',
    'ATXHeading2',
    'ATXHeading3',
    'ATXHeading4',
    'ATXHeading5',
    'ATXHeading6',
    'SetextHeading1',
    'SetextHeading2',
  ],
  'raw-accent': [
    'HeaderMark',
    'ListMark',
    'QuoteMark',
    'TaskMarker',
    'FootnoteMark',
    'FootnoteLabel',
    'Tag',
  ],
  'raw-link': ['Autolink', 'WikiLinkTarget', 'WikiLinkLabel'],
  'raw-marker': [
    'CodeInfo',
    'CodeMark',
    'EmphasisMark',
    'Entity',
    'Escape',
    'FrontMatter',
    'HardBreak',
    'HighlightMark',
    'HorizontalRule',
    'HTMLBlock',
    'HTMLTag',
    'LinkLabel',
    'LinkMark',
    'LinkTitle',
    'StrikethroughMark',
    'TableDelimiter',
    'WikiLinkMark',
  ],
  'raw-quote': ['Blockquote'],
  'raw-code': ['CodeText'],
  'raw-table-header': ['TableHeader'],
  'md-comment': [
    'Comment',
    'CommentBlock',
    'PercentComment',
    'PercentCommentBlock',
  ],
  'md-emphasis': ['Emphasis'],
  'md-strong': ['StrongEmphasis'],
};

function createContentRenderer(className) {
  return ({firstChild, lastChild}, context) =>
    context.addMark({from: firstChild.to, to: lastChild.from}, className);
}

function renderLink(node, context) {
  const [opening, closing] = node.getChildren('LinkMark');
  context.addMark({from: opening.to, to: closing.from}, 'raw-link');
}

function renderUrl(node, context) {
  const isDestination = ['Link', 'Image', 'LinkReference'].includes(
    node.parent.name,
  );
  context.addMark(node, isDestination ? 'raw-marker' : 'raw-link');
}

const RENDERERS = {
  ...Object.fromEntries(
    Object.entries(NODE_NAMES_BY_CLASS).flatMap(([className, nodeNames]) =>
      nodeNames.map(name => [
        name,
        (node, context) => context.addMark(node, className),
      ]),
    ),
  ),
  FencedCode: highlightCode,
  Highlight: createContentRenderer('md-highlight'),
  InlineCode: createContentRenderer('raw-inline-code'),
  Link: renderLink,
  Strikethrough: createContentRenderer('md-strikethrough'),
  URL: renderUrl,
};

export const rawHighlighting = createViewportPlugin({
  renderLines({state}, range) {
    const context = new RenderContext({state, range});
    renderChevrons(context);
    context.renderNodes(RENDERERS);
    return context.decorations;
  },
});
