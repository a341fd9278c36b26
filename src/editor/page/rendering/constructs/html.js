import {TextWidget} from '../dom';
import {renderImageTags} from '../images/image_renderers';

const LINE_BREAK_TAG = /^<br\s*\/?>$/i;

// HTML is never interpreted: apart from images, it shows as its source.
function renderHtml(node, context) {
  if (context.isInTable && LINE_BREAK_TAG.test(context.getText(node))) {
    context.addWidget(
      node,
      new TextWidget({text: '\n', className: 'md-break'}),
    );
    return false;
  }
  let sourceFrom = node.from;
  for (const imageRange of renderImageTags(node, context)) {
    context.addMark({from: sourceFrom, to: imageRange.from}, 'md-source');
    sourceFrom = imageRange.to;
  }
  context.addMark({from: sourceFrom, to: node.to}, 'md-source');
  return false;
}

export const htmlRenderers = {
  HTMLBlock: renderHtml,
  HTMLTag: renderHtml,
  ProcessingInstruction: renderHtml,
  ProcessingInstructionBlock: renderHtml,
};
