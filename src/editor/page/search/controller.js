import {EditorSelection} from '@codemirror/state';
import {EditorView} from '@codemirror/view';
import {createUndoStep} from '../commands';
import {createReporter} from '../state_reporter';
import {searchField, setSearchEffect} from './highlighting';
import {compileSearch, findMatches} from './matches';

// Counting reads the whole text, so after an edit it waits this long.
const RECOUNT_INTERVAL_MS = 400;

// Find and Replace on the shown document. The query outlives document switches.
export function createSearchController(host, workspace) {
  let search = null;
  let cache = {};

  function getMatches() {
    const {doc} = workspace.getPrimaryView().state;
    if (cache.doc !== doc || cache.search !== search) {
      const matches = search ? findMatches(doc.toString(), search) : [];
      cache = {doc, search, matches};
    }
    return cache.matches;
  }

  function getSelection() {
    return workspace.getPrimaryView().state.selection.main;
  }

  function getMatchIndex() {
    const {from, to} = getSelection();
    return getMatches().findIndex(
      match => match.from === from && match.to === to,
    );
  }

  const {scheduleReport, flushReport} = createReporter({
    host,
    type: 'searchStateChanged',
    interval: RECOUNT_INTERVAL_MS,
    getPayload: () =>
      workspace.getShownRecord() && {
        matchCount: getMatches().length,
        matchIndex: getMatchIndex(),
      },
  });

  function selectMatch(match) {
    if (match) {
      const range = EditorSelection.range(match.from, match.to);
      workspace.getActiveView().dispatch({
        selection: EditorSelection.create([range]),
        effects: EditorView.scrollIntoView(range, {y: 'center'}),
        userEvent: 'select.search',
      });
    }
    flushReport();
  }

  function selectMatchFrom(offset) {
    const matches = getMatches();
    selectMatch(matches.find(match => match.from >= offset) ?? matches[0]);
  }

  // Gives the search to panes that do not have it yet.
  function updatePanes() {
    for (const view of workspace.getViews()) {
      if (view.state.field(searchField) !== search) {
        view.dispatch({effects: setSearchEffect.of(search)});
      }
    }
  }

  function replaceRanges(ranges, insert) {
    const changes = ranges.map(range => ({...range, insert}));
    workspace.getActiveView().dispatch(createUndoStep({changes}));
  }

  return {
    updatePanes,

    scheduleRecount() {
      if (search) {
        scheduleReport();
      }
    },

    handlers: {
      setSearchQuery(payload) {
        search = compileSearch(payload);
        updatePanes();
        if (workspace.getShownRecord()) {
          selectMatchFrom(getSelection().from);
        }
      },
    },

    shownDocumentHandlers: {
      findNext: () => selectMatchFrom(getSelection().to),

      findPrevious() {
        const matches = getMatches();
        const {from} = getSelection();
        const earlierMatches = matches.filter(match => match.from < from);
        selectMatch(earlierMatches.pop() ?? matches[matches.length - 1]);
      },

      // Replaces the selected match, if there is one, and selects the next.
      replaceMatch({replacement}) {
        const match = getMatches()[getMatchIndex()];
        if (match) {
          replaceRanges([match], replacement);
        }
        selectMatchFrom(getSelection().to);
      },

      replaceAllMatches({replacement}) {
        replaceRanges(getMatches(), replacement);
        flushReport();
      },
    },
  };
}
