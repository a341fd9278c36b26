import {computed} from 'mobx';
import {flow, getEnv, types} from 'mobx-state-tree';
import {selectText} from '../database/index/reads';
import {createAttachmentFinder} from '../files/indexing/attachments';
import {findBacklinks} from '../files/indexing/backlinks';
import {createLibraryIndex} from '../files/indexing/library_index';
import {matchNames} from '../files/indexing/name_matching';
import {createNameTable} from '../files/indexing/name_table';
import {createTagTable, searchIndex} from '../files/indexing/sheet_search';
import {findAnchorRange, parseQueryTerms} from '../files/indexing/text_folding';
import {
  buildGroupTree,
  buildTagTree,
  flattenTree,
} from '../files/indexing/trees';
import {createLinkResolver} from '../markdown/link_resolution';
import {formatNumber} from '../utils/formatting';
import {MAX_DIRECTORY_DEPTH, MAX_SHEET_COUNT} from '../utils/limits';

const LIMIT_MESSAGES = {
  sheetCount: `This folder holds more than ${formatNumber(
    MAX_SHEET_COUNT,
  )} sheets, the most that Deckle can show.`,
  directoryDepth: `Groups more than ${MAX_DIRECTORY_DEPTH} levels deep aren't shown.`,
};

function createClosedState() {
  return {
    openingIndex: null,
    libraryIndex: null,
    publishedRevisions: {},
    sheets: [],
    sheetPaths: [],
    // The rows as of the last change to any tag; other fields may be older.
    taggedSheets: [],
    directoryPaths: [],
    imagePaths: [],
    // idle, listing, indexing or failed.
    scanStatus: 'idle',
    // {indexedCount, totalCount} while files are being read.
    indexProgress: null,
    hasListed: false,
    limitMessage: null,
  };
}

function getScanStatus({isListing, indexProgress, hasFailed}) {
  if (isListing) {
    return 'listing';
  }
  if (indexProgress) {
    return 'indexing';
  }
  return hasFailed ? 'failed' : 'idle';
}

// A plain view is recomputed on every read while no component observes it.
function createCachedValue(computeValue) {
  return computed(computeValue, {keepAlive: true});
}

// What the library holds. Each volatile list is replaced only when its part of the
// index changes, so saving a sheet rebuilds neither the trees nor the resolver.
const Catalog = types
  .model('Catalog', {})
  .volatile(createClosedState)
  .views(self => {
    const groupTree = createCachedValue(() =>
      buildGroupTree(self.directoryPaths, self.sheetPaths),
    );
    const tagTree = createCachedValue(() => buildTagTree(self.taggedSheets));
    const tagTable = createCachedValue(() => createTagTable(self.taggedSheets));
    const nameTable = createCachedValue(() => createNameTable(self.sheetPaths));
    const linkResolver = createCachedValue(() =>
      createLinkResolver(self.sheetPaths),
    );
    const attachmentFinder = createCachedValue(() =>
      createAttachmentFinder(self.imagePaths),
    );

    return {
      get groupTree() {
        return groupTree.get();
      },
      // Every group, each parent before its children.
      get groups() {
        return flattenTree(self.groupTree);
      },
      get tagTree() {
        return tagTree.get();
      },
      // Every node of the tag tree, each parent before its children.
      get tags() {
        return flattenTree(self.tagTree);
      },
      get linkResolver() {
        return linkResolver.get();
      },
      getSheet(path) {
        // Reading `sheets` subscribes an observer to changes of the rows.
        return self.sheets.length === 0
          ? undefined
          : self.libraryIndex.index.getSheet(path);
      },
      getSheets(paths) {
        return self.sheets.length === 0
          ? []
          : paths.map(self.libraryIndex.index.getSheet).filter(Boolean);
      },
      findAttachment(fileName, fromPath) {
        return attachmentFinder.get()(fileName, fromPath);
      },
      // The 20 best {sheet, ranges}; `ranges` are the matched parts of the name.
      matchSheetNames(query) {
        return matchNames(nameTable.get(), query)
          .map(({path, ranges}) => ({sheet: self.getSheet(path), ranges}))
          .filter(match => match.sheet);
      },
      async getIndexedText(path) {
        const sheet = self.getSheet(path);
        return sheet
          ? self.libraryIndex.index.runQuery(selectText, sheet.id)
          : null;
      },
      async listBacklinks(path) {
        return self.libraryIndex
          ? findBacklinks({
              index: self.libraryIndex.index,
              linkResolver: self.linkResolver,
              path,
            })
          : [];
      },
      async searchSheets({query, scope = 'all', offset, count}) {
        return self.libraryIndex
          ? searchIndex({
              index: self.libraryIndex.index,
              nameTable: nameTable.get(),
              tagTable: tagTable.get(),
              query,
              scope,
              offset,
              count,
            })
          : {results: [], hasMore: false};
      },
      // The {from, to} in the sheet's source of the match that its result shows.
      async findMatchRange({path, query}) {
        const text = await self.getIndexedText(path);
        return text === null
          ? null
          : findAnchorRange(text, parseQueryTerms(query));
      },
    };
  })
  .actions(self => ({
    applyPublication(state) {
      const {index} = self.libraryIndex;
      const hasChanged = part =>
        index.revisions[part] !== self.publishedRevisions[part];
      const listEntries = kind =>
        index
          .listEntryPaths()
          .filter(path => index.getEntryKind(path) === kind);

      if (hasChanged('sheets')) {
        self.sheets = index.listSheets();
      }
      if (hasChanged('paths')) {
        self.sheetPaths = self.sheets.map(sheet => sheet.path);
      }
      if (hasChanged('tags')) {
        self.taggedSheets = self.sheets.filter(sheet => sheet.tags.length > 0);
      }
      if (hasChanged('entries')) {
        self.directoryPaths = listEntries('directory');
        self.imagePaths = listEntries('image');
      }
      self.publishedRevisions = {...index.revisions};
      self.scanStatus = getScanStatus(state);
      self.indexProgress = state.indexProgress;
      self.hasListed = state.hasListed;
      self.limitMessage =
        state.exceededLimits.map(limit => LIMIT_MESSAGES[limit]).join(' ') ||
        null;
    },

    openCatalog: flow(function* openCatalog({libraryId, ...options}) {
      self.closeCatalog();
      const libraryIndex = createLibraryIndex({
        ...options,
        libraryFiles: getEnv(self).libraryFiles,
        onPublish: self.applyPublication,
      });
      self.openingIndex = libraryIndex;
      yield libraryIndex.index.loadRows(libraryId);
      // Scans and records reach an index only once all its rows are loaded.
      if (self.openingIndex === libraryIndex) {
        self.libraryIndex = libraryIndex;
        yield libraryIndex.publishChanges();
      }
    }),

    closeCatalog() {
      self.libraryIndex?.closeIndex();
      Object.assign(self, createClosedState());
    },

    // These resolve when the work is done. Each record is visible at once, except
    // that a sheet's counts, tags and links follow its analysis.
    scanLibrary: async () => self.libraryIndex?.scanLibrary(),
    scanGroup: async groupPath => self.libraryIndex?.scanGroup(groupPath),
    recordSheet: async file => self.libraryIndex?.recordSheet(file),
    recordGroup: async path => self.libraryIndex?.recordGroup(path),
    recordMove: async (fromPath, toPath) =>
      self.libraryIndex?.recordMove(fromPath, toPath),
    recordRemoval: async path => self.libraryIndex?.recordRemoval(path),
  }));

export default Catalog;
