import {Decoration, EditorView} from '@codemirror/view';
import {getSyntaxTree} from '../../language/syntax_state';
import {createElement, PropsWidget, TextWidget} from '../dom';
import {getHeadingLevel} from '../syntax';
import {tapTarget} from '../taps';
import {
  foldField,
  getFoldedHeadingOffsets,
  hasSectionContent,
  toggleFold,
} from './fold_state';
import './folding.css';

const FOLD_PLACEHOLDER = Decoration.replace({
  widget: new TextWidget({
    text: '…',
    className: 'md-fold-pill',
    attributes: {role: 'button', 'aria-label': 'Show folded section'},
  }),
});

class ChevronWidget extends PropsWidget {
  toDOM() {
    const {isFolded} = this.props;
    const element = createElement('span', 'md-fold-anchor');
    element.append(
      createElement('span', 'md-fold-chevron', {
        role: 'button',
        'aria-label': isFolded ? 'Unfold section' : 'Fold section',
        'aria-expanded': !isFolded,
      }),
    );
    return element;
  }
}

// Adds a chevron to each top-level heading that has a section to fold.
export function renderChevrons(context) {
  const {state, range} = context;
  let block = getSyntaxTree(state).topNode.childAfter(range.from);
  for (; block && block.from <= range.to; block = block.nextSibling) {
    if (getHeadingLevel(block) > 0 && hasSectionContent(block)) {
      const {from} = state.doc.lineAt(block.from);
      const isFolded = getFoldedHeadingOffsets(state).includes(from);
      const widget = new ChevronWidget({isFolded});
      context.addDecoration(
        {from, to: from},
        Decoration.widget({widget, side: -1}),
      );
    }
  }
}

function createFoldDecorations(state) {
  const ranges = [];
  for (const {from, to} of state.field(foldField)) {
    if (ranges.length === 0 || from > ranges[ranges.length - 1].to) {
      ranges.push(FOLD_PLACEHOLDER.range(from, to));
    }
  }
  return Decoration.set(ranges);
}

export const folding = [
  foldField,
  EditorView.decorations.compute([foldField], createFoldDecorations),
  tapTarget.of({
    selector: '.md-fold-chevron, .md-fold-pill',
    handleTap: (view, element) => toggleFold(view, view.posAtDOM(element)),
  }),
];
