import {Prec, StateEffect, StateField} from '@codemirror/state';
import {Decoration, ViewPlugin} from '@codemirror/view';
import {findMatches} from './matches';
import './search.css';

// Lets a match that the edge of a visible range cuts still be found.
const RANGE_MARGIN = 250;

const MATCH_MARK = Decoration.mark({class: 'search-match'});
const CURRENT_MATCH_MARK = Decoration.mark({
  class: 'search-match search-match-current',
});

export const setSearchEffect = StateEffect.define();

// The result of compileSearch.
export const searchField = StateField.define({
  create: () => null,
  update(search, {effects}) {
    const effect = effects.find(candidate => candidate.is(setSearchEffect));
    return effect ? effect.value : search;
  },
});

function markVisibleMatches({state, visibleRanges}) {
  const search = state.field(searchField);
  if (!search) {
    return Decoration.none;
  }
  const {main} = state.selection;
  const marks = visibleRanges.flatMap(range => {
    const offset = Math.max(0, range.from - RANGE_MARGIN);
    const text = state.sliceDoc(offset, range.to + RANGE_MARGIN);
    return findMatches(text, search)
      .map(match => ({from: offset + match.from, to: offset + match.to}))
      .filter(({to}) => to > range.from && to <= range.to)
      .map(({from, to}) => {
        const isCurrent = from === main.from && to === main.to;
        return (isCurrent ? CURRENT_MATCH_MARK : MATCH_MARK).range(from, to);
      });
  });
  return Decoration.set(marks, true);
}

const matchHighlighter = ViewPlugin.define(
  view => ({
    decorations: markVisibleMatches(view),
    update(update) {
      this.decorations = view.composing
        ? this.decorations.map(update.changes)
        : markVisibleMatches(view);
    },
  }),
  {decorations: plugin => plugin.decorations},
);

// The highest precedence nests a match inside other marks, leaving them whole.
export const searchExtensions = [searchField, Prec.highest(matchHighlighter)];
