import {comparer, reaction} from 'mobx';
import {flow, types} from 'mobx-state-tree';
import {listRecentPaths} from '../database/editor_states';
import {sortByDate} from '../files/indexing/date_order';
import {SEARCH_PAGE_SIZE} from '../files/indexing/sheet_search';
import LibraryScoped from './models/LibraryScoped';

const RECENT_SHEET_COUNT = 20;
const NO_RESULTS = {query: '', searchScope: 'all', results: [], hasMore: false};

// The Library's search field, and Quick Open.
const Search = LibraryScoped.named('Search')
  .props({
    isActive: false,
    query: '',
    searchScope: types.optional(
      types.enumeration(['all', 'names', 'tags', 'text']),
      'all',
    ),
    hasFailed: false,
  })
  .volatile(() => ({
    // The results, with the query and scope that produced them.
    response: NO_RESULTS,
    isSearching: false,
    isResponseStale: false,
    recentPaths: [],
  }))
  .views(self => ({
    get hasQuery() {
      return self.query.trim() !== '';
    },

    get isResponseCurrent() {
      const {query, searchScope} = self.response;
      return query === self.query && searchScope === self.searchScope;
    },

    // The last sheets opened, then the last modified; never the one on screen.
    get recentSheets() {
      const {catalog, layout, tabs} = self.root;
      const visiblePath = layout.isEditorVisible ? tabs.activeTab?.path : null;
      const newestSheets = sortByDate(catalog.sheets).slice(
        0,
        RECENT_SHEET_COUNT + 1,
      );
      // recentPaths lacks a tab until its debounced state has been stored.
      const tabPaths = tabs.openTabs
        .filter(tab => tab.openedAt > 0 || tab === tabs.activeTab)
        .sort((first, second) => second.openedAt - first.openedAt)
        .map(tab => tab.path);
      const openedSheets = catalog.getSheets([
        ...tabPaths,
        ...self.recentPaths,
      ]);
      return [...new Set([...openedSheets, ...newestSheets])]
        .filter(sheet => sheet.path !== visiblePath)
        .slice(0, RECENT_SHEET_COUNT);
    },

    listQuickOpenMatches(query) {
      return query.trim() === ''
        ? self.recentSheets.map(sheet => ({sheet, ranges: []}))
        : self.root.catalog.matchSheetNames(query);
    },
  }))
  .actions(self => {
    const {root} = self;

    function* loadResults({keptResults, count}) {
      const {query, searchScope} = self;
      self.isSearching = true;
      try {
        const {results, hasMore} = yield root.catalog.searchSheets({
          query,
          scope: searchScope,
          offset: keptResults.length,
          count,
        });
        self.response = {
          query,
          searchScope,
          results: [...keptResults, ...results],
          hasMore,
        };
        self.hasFailed = false;
      } catch (error) {
        root.reportError(error);
        self.hasFailed = true;
      }
      self.isSearching = false;
      if (self.isResponseStale) {
        yield self.updateResults();
      }
    }

    return {
      openScope() {
        const {catalog, layout} = root;
        self.addScopeDisposer(self.endSearch);
        self.addScopeDisposer(
          reaction(
            () => [
              self.query,
              self.searchScope,
              self.hasQuery && layout.isLibraryVisible && catalog.sheets,
            ],
            () => layout.isLibraryVisible && self.updateResults(),
            {equals: comparer.shallow},
          ),
        );
      },

      beginSearch() {
        self.isActive = true;
      },

      endSearch() {
        self.isActive = false;
        self.query = '';
        self.searchScope = 'all';
        self.response = NO_RESULTS;
      },

      setQuery(query) {
        self.isActive = true;
        self.query = query;
      },

      setSearchScope(searchScope) {
        self.searchScope = searchScope;
      },

      // One query runs at a time; keys typed meanwhile share the next.
      updateResults: flow(function* () {
        self.isResponseStale = self.isSearching;
        if (!self.isSearching) {
          const shownCount = self.isResponseCurrent
            ? self.response.results.length
            : 0;
          yield* loadResults({
            keptResults: [],
            count: Math.max(shownCount, SEARCH_PAGE_SIZE),
          });
        }
      }),

      loadMoreResults: flow(function* () {
        if (
          self.response.hasMore &&
          self.isResponseCurrent &&
          !self.isSearching
        ) {
          yield* loadResults({
            keptResults: self.response.results,
            count: SEARCH_PAGE_SIZE,
          });
        }
      }),

      openResult: flow(function* ({sheet: {path}, matchCount}) {
        const {query} = self.response;
        const range =
          matchCount > 0
            ? yield root.catalog
                .findMatchRange({path, query})
                .catch(root.reportError)
            : null;
        // The editor shows its selection only while it has the focus.
        yield root.tabs.openSheet(
          path,
          range ? {range, shouldFocus: true} : {},
        );
      }),

      loadRecentPaths: flow(function* () {
        try {
          self.recentPaths = yield listRecentPaths(
            self.scope,
            RECENT_SHEET_COUNT,
          );
        } catch (error) {
          root.reportError(error);
        }
      }),

      openQuickOpenMatch(path) {
        const shouldFocus = root.editor.shouldRestoreFocus;
        root.navigation.closeScreen('QuickOpen');
        return root.tabs.openSheet(path, {shouldFocus});
      },
    };
  });

export default Search;
