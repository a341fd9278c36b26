import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {findLibraryId, saveLibrary} from '../database/libraries';
import {FolderAccess, UnsupportedDirectory} from '../files/errors';
import {SessionRegistry} from '../files/saving/session_registry';
import {confirmLibraryChange, reconnectMovedLibrary} from './library_switching';

// Stored outside the database, so that the sheets open even if that does not.
const LOCATION_FLAG = 'libraryLocation';

export const LIBRARY_PROBLEMS = {
  noAccess: {
    title: "Can't open this folder — choose again",
    message: 'It may have been moved, or Deckle may no longer have permission.',
  },
  unsupported: {
    title: "Deckle can't save in this folder",
    message:
      'Choose a folder on this device, or one that a sync app mirrors to it.',
  },
};

// Opens and closes the library, and the stores that are scoped to it.
const Library = types
  .model('Library', {
    // Why the Welcome screen is showing instead of a library.
    problem: types.maybeNull(types.enumeration(Object.keys(LIBRARY_PROBLEMS))),
    isOpen: false,
    isOpening: false,
  })
  .volatile(() => ({
    // {rootUri, bookmark, name} of the last library chosen.
    location: null,
    scope: null,
    sessions: null,
  }))
  .views(self => ({
    get name() {
      return self.location?.name ?? '';
    },
  }))
  .actions(self => {
    const root = getRoot(self);
    const {libraryFiles, directoryPicker, flagStorage} = getEnv(self);
    const getScopedStores = () => root.stores.filter(store => store.openScope);

    // Resolves to the library's id. A full disk must not keep a library that is
    // already in the database from opening.
    async function storeLocation(location) {
      try {
        await flagStorage.setItem(LOCATION_FLAG, JSON.stringify(location));
        return await saveLibrary(root.database, location);
      } catch (error) {
        const libraryId = await findLibraryId(root.database, location.rootUri);
        if (libraryId === null) {
          throw error;
        }
        root.reportError(error);
        return libraryId;
      }
    }

    function* openLocation(location) {
      const {bookmark} = yield libraryFiles.openLibrary(location);
      self.location = {...location, bookmark};
      const libraryId = yield storeLocation(self.location);
      if (root.isStopped) {
        return;
      }
      self.scope = {database: root.database, libraryId};
      self.sessions = new SessionRegistry({
        libraryFiles,
        scope: self.scope,
        onFileChange: self.recordSheetFile,
        onError: root.reportError,
      });
      yield root.catalog.openCatalog({
        ...self.scope,
        onSheetsRemoved: sheets =>
          root.deletedSheets.storeExternalDeletions(sheets),
        onError: root.reportError,
      });
      yield Promise.all(getScopedStores().map(store => store.openScope()));
      // Stores that were still loading have started their timers since stopApp.
      if (root.isStopped) {
        yield self.closeLibrary();
        return;
      }
      self.problem = null;
      self.isOpen = true;
      root.tabs.recoverUnsavedText().catch(root.reportError);
    }

    function* runOpenSteps(steps) {
      self.isOpening = true;
      try {
        yield* steps;
      } catch (error) {
        const problem =
          error instanceof UnsupportedDirectory ? 'unsupported' : 'noAccess';
        if (problem === 'noAccess' && !(error instanceof FolderAccess)) {
          root.reportError(error);
        }
        if (self.isOpen) {
          root.showNotice(LIBRARY_PROBLEMS[problem]);
        } else {
          yield self.closeLibrary();
          self.problem = problem;
        }
      } finally {
        self.isOpening = false;
      }
    }

    function* pickAndOpenLocation() {
      if (self.isOpen && !(yield confirmLibraryChange(root))) {
        return;
      }
      const location = yield directoryPicker.pickDirectory();
      if (location === null || root.isStopped) {
        return;
      }
      if (self.isOpen) {
        yield self.closeLibrary();
      } else if (self.location !== null) {
        yield reconnectMovedLibrary(root, location);
      }
      yield* openLocation(location);
    }

    return {
      restoreLibrary: flow(function* () {
        self.location = JSON.parse(yield flagStorage.getItem(LOCATION_FLAG));
        yield self.reopenLibrary();
      }),

      reopenLibrary: flow(function* () {
        if (self.location !== null && !self.isOpen && !self.isOpening) {
          yield* runOpenSteps(openLocation(self.location));
        }
      }),

      chooseLibrary: flow(function* () {
        if (!self.isOpening) {
          yield* runOpenSteps(pickAndOpenLocation());
        }
      }),

      // Unsaved text goes to pending_writes, and returns with the library.
      closeLibrary: flow(function* () {
        self.isOpen = false;
        const closing = self.sessions?.closeSessions();
        getScopedStores().forEach(store => store.closeScope());
        root.catalog.closeCatalog();
        yield Promise.resolve(closing);
      }),

      handleLostAccess() {
        if (self.isOpen) {
          self.problem = 'noAccess';
          self.closeLibrary();
        }
      },

      // Indexes a sheet file that the app itself has just read or written.
      recordSheetFile(sheetFile) {
        root.catalog.recordSheet(sheetFile).catch(root.reportError);
      },
    };
  });

export default Library;
