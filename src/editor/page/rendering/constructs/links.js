import {parseWikiLink} from '../../../../markdown/wiki_links';
import {documentContext} from '../../context';
import {readLink} from '../definitions';
import {TextWidget} from '../dom';
import {isLinkUnresolved} from '../link_status';
import {tapTarget} from '../taps';

// A link that holds the cursor is edited by a tap rather than opened.
function addLink(node, textRange, link, context) {
  const isUnresolved = isLinkUnresolved(context.state, link);
  const className = isUnresolved ? 'md-link md-unresolved' : 'md-link';
  const tapAttributes = {role: 'link', 'data-link': JSON.stringify(link)};
  context.addMark(
    textRange,
    className,
    context.isRevealed(node) ? undefined : tapAttributes,
  );
  context.addMarker({from: node.from, to: textRange.from}, node);
  context.addMarker({from: textRange.to, to: node.to}, node);
}

function renderLink(node, context) {
  const {textRange, url} = readLink(node, context);
  if (url === null) {
    return;
  }
  if (textRange.from === textRange.to) {
    context.addMark(node, 'md-marker');
  } else {
    addLink(node, textRange, {kind: 'url', url}, context);
  }
}

function getAutolinkUrl(text) {
  if (/^[a-z][a-z\d+-]*:/i.test(text)) {
    return text;
  }
  return /^www\./i.test(text) ? `http://${text}` : `mailto:${text}`;
}

function isInsideLink(node) {
  for (let parent = node.parent; parent; parent = parent.parent) {
    if (parent.name === 'Link' || parent.name === 'Image') {
      return true;
    }
  }
  return false;
}

function renderUrl(node, context) {
  if (!isInsideLink(node)) {
    const link = {kind: 'url', url: getAutolinkUrl(context.getText(node))};
    const span = node.parent.name === 'Autolink' ? node.parent : node;
    addLink(span, node, link, context);
  }
}

function renderWikiLink(node, context) {
  const innerRange = {from: node.firstChild.to, to: node.lastChild.from};
  const {name, heading} = parseWikiLink(context.getText(innerRange));
  const label = node.getChild('WikiLinkLabel');
  const textRange = label ?? node.getChild('WikiLinkTarget') ?? innerRange;
  addLink(node, textRange, {kind: 'wiki', name, heading}, context);

  const hashFrom = textRange.from + context.getText(textRange).indexOf('#');
  if (!label && heading && !context.isRevealed(node)) {
    const separator = {text: name ? ' › ' : '', className: 'md-separator'};
    context.addWidget(
      {from: hashFrom, to: hashFrom + 1},
      new TextWidget(separator),
    );
  }
  return false;
}

function renderLinkDefinition(node, context) {
  context.addMark(node, 'md-source');
  return false;
}

export const linkRenderers = {
  Link: renderLink,
  URL: renderUrl,
  WikiLink: renderWikiLink,
  LinkReference: renderLinkDefinition,
};

export const linkTaps = tapTarget.of({
  selector: '[data-link]',
  handleTap(view, element) {
    const {documentId, host} = view.state.facet(documentContext);
    const link = JSON.parse(element.dataset.link);
    host.sendMessage('linkTapped', {documentId, link});
  },
});
