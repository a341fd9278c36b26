import {StateEffect} from '@codemirror/state';
import {Decoration, ViewPlugin} from '@codemirror/view';
import {getReparsedRange} from '../language/syntax_state';
import {reportNativeSelection} from '../view/native_selection';
import {foldField} from './folding/fold_state';
import {isPlainTyping} from './plain_typing';

const refreshDecorations = StateEffect.define();

// CodeMirror reads the last text of a composition after `compositionend`.
const COMPOSITION_END_DELAY_MS = 60;

// Rebuilds the viewport's decorations after a change outside the state.
export function refreshViewport(view) {
  view.dispatch({effects: refreshDecorations.of(null)});
}

// `visibleRanges` omits folds, tables and the undrawn parts of long lines, and
// may cut a line. Ranges that share a line are joined, so that no line is
// rendered twice.
function getVisibleLineRanges({state, visibleRanges, viewport}) {
  const ranges = [];
  for (const {from, to} of [
    {from: viewport.from, to: viewport.from},
    ...visibleRanges,
  ]) {
    const range = {
      from: state.doc.lineAt(from).from,
      to: state.doc.lineAt(to).to,
    };
    const previousRange = ranges[ranges.length - 1];
    if (previousRange && range.from <= previousRange.to + 1) {
      previousRange.to = range.to;
    } else {
      ranges.push(range);
    }
  }
  return ranges;
}

function mapRange({from, to}, changes) {
  return {from: changes.mapPos(from, -1), to: changes.mapPos(to, 1)};
}

function areRangeListsEqual(firstRanges, secondRanges) {
  return (
    firstRanges.length === secondRanges.length &&
    firstRanges.every(
      ({from, to}, index) =>
        from === secondRanges[index].from && to === secondRanges[index].to,
    )
  );
}

function needsRefresh({startState, state, transactions}) {
  return (
    transactions.length > 1 ||
    startState.field(foldField).length !== state.field(foldField).length ||
    transactions.some(({effects}) =>
      effects.some(effect => effect.is(refreshDecorations)),
    )
  );
}

class ViewportDecorations {
  constructor(view, renderer) {
    this.view = view;
    this.renderer = renderer;
    this.renderViewport();
  }

  update(update) {
    if (update.docChanged) {
      this.decorations = this.decorations.map(update.changes);
      this.ranges = this.ranges.map(range => mapRange(range, update.changes));
    }
    const reparsedRange = getReparsedRange(update);
    // Replacing the DOM around composed text would end the composition.
    if (reparsedRange && this.view.composing) {
      this.isStale = true;
      return;
    }
    const hasScrolled =
      update.viewportChanged &&
      !areRangeListsEqual(this.ranges, getVisibleLineRanges(this.view));
    if (
      hasScrolled ||
      needsRefresh(update) ||
      (this.isStale && !this.view.composing)
    ) {
      this.renderViewport();
      return;
    }
    if (isPlainTyping(update, this.decorations)) {
      return;
    }
    const invalidRanges = this.renderer.getInvalidRanges?.(update) ?? [];
    if (reparsedRange) {
      invalidRanges.push(reparsedRange);
    }
    if (invalidRanges.length > 0) {
      this.renderRange({
        from: Math.min(...invalidRanges.map(range => range.from)),
        to: Math.max(...invalidRanges.map(range => range.to)),
      });
    }
  }

  renderViewport() {
    this.isStale = false;
    this.ranges = getVisibleLineRanges(this.view);
    this.decorations = Decoration.none;
    this.renderRange({from: 0, to: this.view.state.doc.length});
  }

  renderRange(invalidRange) {
    const {from, to} = invalidRange;
    const decorations = this.ranges
      .map(range => ({
        from: Math.max(from, range.from),
        to: Math.min(to, range.to),
      }))
      .filter(range => range.from <= range.to)
      .flatMap(range => this.renderer.renderLines(this.view, range));
    this.decorations = this.decorations.update({
      filterFrom: from,
      filterTo: to,
      filter: () => false,
      add: decorations,
      sort: true,
    });
  }

  scheduleRefresh() {
    clearTimeout(this.refreshTimer);
    this.refreshTimer = setTimeout(() => {
      if (this.isStale && !this.view.composing) {
        reportNativeSelection();
        refreshViewport(this.view);
      }
    }, COMPOSITION_END_DELAY_MS);
  }

  destroy() {
    clearTimeout(this.refreshTimer);
  }
}

// Decorates the visible lines, and after an edit only the reparsed ones.
// `renderLines(view, range)` returns the decorations of whole lines.
// `getInvalidRanges(update)` returns other whole lines to render again.
export function createViewportPlugin(renderer) {
  return ViewPlugin.define(view => new ViewportDecorations(view, renderer), {
    decorations: plugin => plugin.decorations,
    eventObservers: {
      compositionend() {
        this.scheduleRefresh();
      },
    },
  });
}
