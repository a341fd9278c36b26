import {TextWidget} from '../dom';
import {getLanguageName, highlightCode} from './code_highlighting';
import './code_blocks.css';

function renderPanel(node, context) {
  context.addBlockClass(node, 'md-code');
  context.addLineClass(context.doc.lineAt(node.from), 'md-code-first');
  context.addLineClass(context.doc.lineAt(node.to), 'md-code-last');
}

function renderFencedCode(node, context) {
  const {doc} = context;
  const [opening, closing] = node.getChildren('CodeMark');
  const openingLine = doc.lineAt(opening.from);
  const openingRange = {from: opening.from, to: openingLine.to};
  const languageName = getLanguageName(node, context);

  renderPanel(node, context);
  context.addLineClass(
    openingLine,
    languageName ? 'md-code-fence md-code-labeled' : 'md-code-fence',
  );
  if (languageName && !context.isRevealed(node)) {
    const label = {text: languageName, className: 'md-code-language'};
    context.addWidget(openingRange, new TextWidget(label));
  } else {
    context.addMarker(openingRange, node);
  }
  if (closing) {
    context.addLineClass(doc.lineAt(closing.from), 'md-code-fence');
    context.addMarker(closing, node);
  }
  highlightCode(node, context);
  return false;
}

function renderIndentedCode(node, context) {
  renderPanel(node, context);
  return false;
}

function renderFrontMatter(node, context) {
  renderPanel(node, context);
  context.addBlockClass(node, 'md-front-matter');
  for (const fence of node.getChildren('FrontMatterMark')) {
    context.addLineClass(context.doc.lineAt(fence.from), 'md-code-fence');
    context.addMarker(fence, node);
  }
  for (const line of context.getLines(node)) {
    const [key = ''] = /^[^\s:#-][^:]*:(?=\s|$)/.exec(line.text) ?? [];
    context.addMark(
      {from: line.from, to: line.from + key.length},
      'md-front-matter-key',
    );
  }
  return false;
}

export const codeBlockRenderers = {
  FencedCode: renderFencedCode,
  CodeBlock: renderIndentedCode,
  FrontMatter: renderFrontMatter,
};
