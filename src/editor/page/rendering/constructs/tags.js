import {documentContext} from '../../context';
import {tapTarget} from '../taps';

function renderTag(node, context) {
  const tapAttributes = {
    role: 'link',
    'data-tag': context.getText(node).slice(1),
  };
  context.addMark(
    node,
    'md-tag',
    context.isRevealed(node) ? undefined : tapAttributes,
  );
}

export const tagRenderers = {Tag: renderTag};

export const tagTaps = tapTarget.of({
  selector: '[data-tag]',
  handleTap(view, element) {
    const {host} = view.state.facet(documentContext);
    host.sendMessage('tagTapped', {tagName: element.dataset.tag});
  },
});
