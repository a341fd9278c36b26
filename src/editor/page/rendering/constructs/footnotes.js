import {EditorView} from '@codemirror/view';
import {findFootnoteOffsets, getFootnoteNumber} from '../definitions';
import {TextWidget} from '../dom';
import {createUnfoldEffects} from '../folding/fold_state';
import {tapTarget} from '../taps';

// Maps a view to the offset of the reference that was last followed in it.
const referenceOffsetsByView = new WeakMap();

function renderReference(node, context) {
  const label = context.getText(node.getChild('FootnoteLabel'));
  const number = getFootnoteNumber(context.state, label);
  if (number === undefined || context.isRevealed(node)) {
    context.addMark(node, 'md-marker');
    return false;
  }
  const widget = new TextWidget({
    text: String(number),
    className: 'md-footnote-reference',
    attributes: {
      role: 'link',
      'aria-label': `Footnote ${number}`,
      'data-footnote-reference': label,
    },
  });
  context.addWidget(node, widget);
  return false;
}

function scrollToOffset(view, offset) {
  view.dispatch({
    effects: [
      ...createUnfoldEffects(view.state, offset),
      EditorView.scrollIntoView(offset, {y: 'center'}),
    ],
  });
}

function openNote(view, element) {
  const label = element.dataset.footnoteReference;
  const [noteOffset] = findFootnoteOffsets(view.state, 'note', label);
  referenceOffsetsByView.set(view, view.posAtDOM(element));
  scrollToOffset(view, noteOffset);
}

// Edits may have moved the followed reference, so the nearest one is taken.
function returnToReference(view, element) {
  const label = element.dataset.footnoteNote;
  const followedOffset = referenceOffsetsByView.get(view) ?? 0;
  const getDistance = offset => Math.abs(offset - followedOffset);
  const [nearestOffset] = findFootnoteOffsets(
    view.state,
    'reference',
    label,
  ).sort((first, second) => getDistance(first) - getDistance(second));
  scrollToOffset(view, nearestOffset);
}

export const footnoteRenderers = {FootnoteReference: renderReference};

export const footnoteTaps = [
  tapTarget.of({selector: '[data-footnote-reference]', handleTap: openNote}),
  tapTarget.of({
    selector: '[data-footnote-note]',
    handleTap: returnToReference,
  }),
];
