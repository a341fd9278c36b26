// Renders a span between two delimiters, such as `**strong**`.
function createSpanRenderer(className) {
  return (node, context) => {
    const {firstChild: opening, lastChild: closing} = node;
    context.addMark({from: opening.to, to: closing.from}, className);
    context.addMarker(opening, node);
    context.addMarker(closing, node);
  };
}

export const emphasisRenderers = {
  Emphasis: createSpanRenderer('md-emphasis'),
  StrongEmphasis: createSpanRenderer('md-strong'),
  Strikethrough: createSpanRenderer('md-strikethrough'),
  Highlight: createSpanRenderer('md-highlight'),
  InlineCode: createSpanRenderer('md-inline-code'),
};
