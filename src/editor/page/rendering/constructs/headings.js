import {getHeadingLevel} from '../syntax';
import './headings.css';

function renderAtxHeading(node, context) {
  // A lone "#" under the cursor may be the start of a tag.
  if (context.getText(node) === '#' && context.isRevealed(node)) {
    return;
  }
  const line = context.doc.lineAt(node.from);
  context.addBlockClass(node, `md-heading md-heading-${getHeadingLevel(node)}`);
  const [opening, closing] = node.getChildren('HeaderMark');
  const textEnd = closing?.from ?? node.to;
  const text = context.getText({from: opening.to, to: textEnd});
  const textStart = textEnd - text.trimStart().length;
  context.addMarker({from: opening.from, to: textStart}, line);
  if (closing) {
    context.addMarker(closing, line);
  }
}

function renderSetextHeading(node, context) {
  const underline = node.lastChild;
  const underlineLine = context.doc.lineAt(underline.from);
  // A lone "-" under the cursor may be the start of a list.
  if (context.getText(underline) === '-' && context.isRevealed(underlineLine)) {
    return;
  }
  context.addBlockClass(
    {from: node.from, to: underlineLine.from - 1},
    `md-heading md-heading-${getHeadingLevel(node)}`,
  );
  context.addBlockClass(underline, 'md-heading-underline');
  context.addMarker(underline, node);
}

export const headingRenderers = {
  ATXHeading1: renderAtxHeading,
  ATXHeading2: renderAtxHeading,
  ATXHeading3: renderAtxHeading,
  ATXHeading4: renderAtxHeading,
  ATXHeading5: renderAtxHeading,
  ATXHeading6: renderAtxHeading,
  SetextHeading1: renderSetextHeading,
  SetextHeading2: renderSetextHeading,
};
