import {types} from 'mobx-state-tree';
import {sortByDate} from '../../files/indexing/date_order';
import {sortByName} from '../../files/indexing/name_order';
import {buildTagTree, filterSheetsByTag} from '../../files/indexing/trees';
import {getParentPath, getSheetName, isPathWithin} from '../../utils/paths';
import {
  ALL_SHEETS,
  FIXED_COLLECTIONS,
  listGroupChips,
  listTagChips,
} from '../browsing/collections';
import {buildListItems} from '../browsing/sections';
import LibraryScoped from './LibraryScoped';

const DATE_FIELDS = {modified: 'modifiedAt', created: 'createdAt', name: null};

// The Browser store's state and views: what the Library pane lists, in which order.
const SheetListing = LibraryScoped.named('SheetListing')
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

    // A group or tag that no longer exists falls back to All Sheets.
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

    // Unlike the rows, it does not change with each save.
    get pinnedCount() {
      return self.pinnedSheets.length;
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
        : sortByDate(catalog.sheets, dateField);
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
  }));

export default SheetListing;
