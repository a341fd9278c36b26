import dayjs from 'dayjs';
import {when} from 'mobx';
import {flow, getEnv} from 'mobx-state-tree';
import {listPinnedPaths, savePin} from '../database/pins';
import {getComparisonKey, getMovedPath} from '../utils/paths';
import {ALL_SHEETS, getCollectionKey} from './browsing/collections';
import {startRescans} from './browsing/rescans';
import SheetListing from './models/SheetListing';

// The actions on SheetListing. It also persists the state and schedules rescans.
const Browser = SheetListing.named('Browser').actions(self => {
  const {root} = self;
  const {flagStorage} = getEnv(self);
  const getFlagName = () => `libraryView:${self.scope.libraryId}`;

  function saveFlags() {
    const {sortOrder, selectedCollection, expansions} = self;
    flagStorage
      .setItem(
        getFlagName(),
        JSON.stringify({sortOrder, selectedCollection, expansions}),
      )
      .catch(root.reportError);
  }

  function followRename(renamedKind, oldName, newName) {
    const {kind, name} = self.selectedCollection;
    if (kind === renamedKind) {
      self.selectedCollection = {
        kind,
        name: getMovedPath(name, oldName, newName),
      };
      saveFlags();
    }
  }

  return {
    openScope: flow(function* () {
      const flags = JSON.parse(yield flagStorage.getItem(getFlagName()));
      self.sortOrder = flags?.sortOrder ?? 'modified';
      self.selectedCollection = flags?.selectedCollection ?? ALL_SHEETS;
      self.expansions = flags?.expansions ?? {};
      yield self.loadPins();
      self.updateToday();
      startRescans(root).forEach(self.addScopeDisposer);
    }),

    loadPins: flow(function* () {
      self.pinnedPaths = new Set(yield listPinnedPaths(self.scope));
    }),

    togglePin: flow(function* (path) {
      try {
        yield savePin(self.scope, path, !self.isPinned(path));
        yield self.loadPins();
      } catch (error) {
        root.reportError(error, "Couldn't change the pin. Try again.");
      }
    }),

    selectCollection(collection) {
      self.selectedCollection = collection;
      root.search.endSearch();
      saveFlags();
    },

    selectParentCollection() {
      self.selectCollection(self.parentCollection);
    },

    // A new sheet has no tag and no pin, so only All Sheets or a group lists it.
    clearFilter() {
      if (!['all', 'group'].includes(self.collection.kind)) {
        self.selectCollection(ALL_SHEETS);
      }
    },

    // Filters the Library by a tag, and brings it into view.
    showTag(tagName) {
      self.selectCollection({kind: 'tag', name: getComparisonKey(tagName)});
      root.layout.showLibrary();
    },

    setSortOrder(sortOrder) {
      self.sortOrder = sortOrder;
      saveFlags();
    },

    setExpanded(collection, isExpanded) {
      const key = getCollectionKey(collection);
      self.expansions = {...self.expansions, [key]: isExpanded};
      saveFlags();
    },

    handleMove(fromPath, toPath) {
      followRename('group', fromPath, toPath);
      return self.loadPins();
    },

    handleTagRename(oldName, newName) {
      followRename('tag', getComparisonKey(oldName), getComparisonKey(newName));
    },

    updateToday() {
      self.todayStart = dayjs().startOf('day').valueOf();
    },

    refreshLibrary: flow(function* () {
      self.isRefreshing = true;
      root.catalog.scanLibrary();
      yield when(() => root.catalog.scanStatus !== 'listing');
      self.isRefreshing = false;
    }),
  };
});

export default Browser;
