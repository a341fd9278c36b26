import dayjs from 'dayjs';
import {when} from 'mobx';
import {flow, getEnv, types} from 'mobx-state-tree';
import {listPinnedPaths, savePin} from '../database/pins';
import {sortByName} from '../files/indexing/name_order';
import {buildTagTree, filterSheetsByTag} from '../files/indexing/trees';
import {
  getComparisonKey,
  getMovedPath,
  getParentPath,
  getSheetName,
  isPathWithin,
} from '../utils/paths';
import {
  ALL_SHEETS,
  FIXED_COLLECTIONS,
  getCollectionKey,
  listGroupChips,
  listTagChips,
} from './browsing/collections';
import {startRescans} from './browsing/rescans';
import {buildListItems} from './browsing/sections';
import LibraryScoped from './models/LibraryScoped';

const DATE_FIELDS = {modified: 'modifiedAt', created: 'createdAt', name: null};

// What the Library pane lists, and in which order.
const Browser = LibraryScoped.named('Browser')
  .props({
    sortOrder: types.optional(
      types.enumeration(Object.keys(DATE_FIELDS)),
      'modified',
    ),
    selectedCollection: types.frozen(ALL_SHEETS),
    // Whether the user expanded or collapsed a tree row, by collection key.
    expansions: types.frozen({}),
    todayStart: 0,
    isRefreshing: false,
  })
  .volatile(() => ({pinnedPaths: new Set()}))
  .views(self => ({
    // The node of the group tree or tag tree that is selected, if any.
    get selectedNode() {
      const {kind, name} = self.selectedCollection;
      const {catalog} = self.root;
      if (kind === 'group') {
        return catalog.groups.find(group => group.path === name);
      }
      return kind === 'tag'
        ? catalog.tags.find(tag => tag.key === name)
        : undefined;
    },

    // A group or tag that no longer exists gives way to All Sheets.
    get collection() {
      const {kind} = self.selectedCollection;
      return kind in FIXED_COLLECTIONS || self.selectedNode
        ? self.selectedCollection
        : ALL_SHEETS;
    },

    get title() {
      const {kind} = self.collection;
      if (kind === 'tag') {
        return `#${self.selectedNode.fullName}`;
      }
      return FIXED_COLLECTIONS[kind]?.title ?? self.selectedNode.name;
    },

    // One level up; null for All Sheets.
    get parentCollection() {
      const {kind, name} = self.collection;
      if (kind === 'all') {
        return null;
      }
      const parentName = getParentPath(name);
      return parentName === '' ? ALL_SHEETS : {kind, name: parentName};
    },

    // The group in which new sheets and groups are created.
    get currentGroupPath() {
      return self.collection.kind === 'group' ? self.collection.name : '';
    },

    // The sheet whose card is marked as the one in the editor beside it.
    get highlightedPath() {
      const {layout, tabs} = self.root;
      return layout.isTablet ? tabs.activeTab?.path : undefined;
    },

    get pinnedSheets() {
      return [...self.pinnedPaths]
        .map(self.root.catalog.getSheet)
        .filter(Boolean);
    },

    get dateField() {
      return DATE_FIELDS[self.sortOrder];
    },

    // Separate from the rows, so that a save does not sort the names again.
    get pathsByName() {
      return sortByName(self.root.catalog.sheetPaths, getSheetName);
    },

    filterSheets(sheets) {
      const {kind, name} = self.collection;
      const {pinnedPaths} = self;
      switch (kind) {
        case 'group':
          return sheets.filter(sheet => isPathWithin(sheet.groupPath, name));
        case 'tag':
          return filterSheetsByTag(sheets, name);
        case 'pinned':
          return sheets.filter(sheet => pinnedPaths.has(sheet.path));
        default:
          return sheets;
      }
    },

    get sortedSheets() {
      const {catalog} = self.root;
      const {dateField} = self;
      return dateField === null
        ? catalog.getSheets(self.pathsByName)
        : [...catalog.sheets].sort(
            (first, second) => second[dateField] - first[dateField],
          );
    },

    get listItems() {
      return buildListItems({
        sheets: self.filterSheets(self.sortedSheets),
        pinnedPaths: self.pinnedPaths,
        dateField: self.dateField,
        todayStart: self.todayStart,
      });
    },

    get hasSheets() {
      return self.collection.kind !== 'deleted' && self.listItems.length > 0;
    },

    // The next level down, and the most used tags.
    get chips() {
      const {groupTree, tagTree, taggedSheets} = self.root.catalog;
      switch (self.collection.kind) {
        case 'all':
          return [...listGroupChips(groupTree), ...listTagChips(tagTree)];
        case 'group':
          return [
            ...listGroupChips(self.selectedNode.children),
            ...listTagChips(buildTagTree(self.filterSheets(taggedSheets))),
          ];
        case 'tag':
          return listTagChips(self.selectedNode.children);
        default:
          return [];
      }
    },

    isPinned(path) {
      return self.pinnedPaths.has(path);
    },
  }))
  .actions(self => {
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
        followRename(
          'tag',
          getComparisonKey(oldName),
          getComparisonKey(newName),
        );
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
