import './rules.css';

function renderRule(node, context) {
  const line = context.doc.lineAt(node.from);
  if (!context.isRevealed(line)) {
    context.addLineClass(line, 'md-rule');
  }
  context.addMarker(node, line);
}

export const ruleRenderers = {HorizontalRule: renderRule};
