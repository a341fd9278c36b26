import {EditorView} from '@codemirror/view';
import {getSyntaxTree} from '../language/syntax_state';
import {codeBlockRenderers} from './constructs/code_blocks';
import {renderLineLayout} from './constructs/containers';
import {headingRenderers} from './constructs/headings';
import {inlineRenderers} from './constructs/inline';
import {ruleRenderers} from './constructs/rules';
import {getDefinitions} from './definitions';
import {renderChevrons} from './folding/fold_controls';
import {RenderContext} from './render_context';
import {getRevealedRange} from './reveal';
import {tableRenderers} from './tables/table_state';
import {createViewportPlugin} from './viewport_plugin';

const RENDERERS = {
  ...inlineRenderers,
  ...codeBlockRenderers,
  ...headingRenderers,
  ...ruleRenderers,
  ...tableRenderers,
};

function renderLines({state}, range) {
  const revealedRange = getRevealedRange(state);
  const context = new RenderContext({state, range, revealedRange});
  renderChevrons(context);
  for (const line of context.getLines(range)) {
    renderLineLayout(line, context);
  }
  context.renderNodes(RENDERERS);
  return context.decorations;
}

// Returns the whole lines of the top-level blocks that `range` touches.
function expandToBlocks(state, {from, to}) {
  const {doc} = state;
  const {topNode} = getSyntaxTree(state);
  const firstBlock = topNode.childAfter(doc.lineAt(from).from - 1);
  const lastBlock = topNode.childBefore(doc.lineAt(to).to + 1);
  return {
    from: doc.lineAt(Math.min(from, firstBlock?.from ?? from)).from,
    to: doc.lineAt(Math.max(to, lastBlock?.to ?? to)).to,
  };
}

function getInvalidRanges({startState, state, changes}) {
  if (getDefinitions(startState) !== getDefinitions(state)) {
    return [{from: 0, to: state.doc.length}];
  }
  const oldRange = getRevealedRange(startState);
  const newRange = getRevealedRange(state);
  if (oldRange === newRange) {
    return [];
  }
  return [oldRange?.map(changes), newRange]
    .filter(Boolean)
    .map(range => expandToBlocks(state, range));
}

const formattedPlugin = createViewportPlugin({renderLines, getInvalidRanges});

function getAtomicRanges(view) {
  const {decorations} = view.plugin(formattedPlugin);
  return decorations.update({
    filter: (from, to, {spec}) => Boolean(spec.isAtomic),
  });
}

// CodeMirror gives a distant scroll a few rounds of measuring, and then leaves
// it pending. Compact lines are shorter than its estimate, which can take more.
const pendingScrollCompletion = EditorView.updateListener.of(update => {
  if (update.viewportChanged && update.transactions.length === 0) {
    update.view.requestMeasure();
  }
});

export const formattedRendering = [
  pendingScrollCompletion,
  formattedPlugin,
  EditorView.atomicRanges.of(getAtomicRanges),
];
