import {reaction} from 'mobx';
import {flow, getEnv} from 'mobx-state-tree';
import {
  addDeletedSheets,
  archiveExternalDeletion,
  findDeletedContent,
  listDeletedSheets,
} from '../database/deleted_sheets';
import {
  getRemainingDayCount,
  isFilePresent,
  purgeDeletedFile,
  restoreDeletedFile,
} from '../files/saving/deleted_files';
import {NEW_SHEET_FORMAT} from '../files/text_encoding';
import {formatCount} from '../utils/formatting';
import {getSheetName} from '../utils/paths';
import {confirmAction} from './confirmation';
import LibraryScoped from './models/LibraryScoped';

const DeletedSheets = LibraryScoped.named('DeletedSheets')
  .volatile(() => ({
    // {id, path, deletedAt, isExternal, leadingText}, newest first.
    sheets: [],
    // The one in the DeletedSheet screen, with its whole `text`.
    previewedSheet: null,
    isRestoring: false,
  }))
  .views(self => ({
    get count() {
      return self.sheets.length;
    },
  }))
  .actions(self => {
    const {root} = self;
    const {libraryFiles, toasts} = getEnv(self);

    function* loadSheets() {
      const {scope} = self;
      const sheets = yield listDeletedSheets(scope);
      if (scope === self.scope) {
        self.sheets = sheets;
      }
    }

    function* purgeSheets(sheets) {
      const {scope} = self;
      try {
        for (const sheet of sheets) {
          yield purgeDeletedFile({libraryFiles, scope}, sheet);
        }
      } finally {
        yield* loadSheets();
      }
    }

    function* confirmPurge(sheets, title) {
      const isConfirmed = yield confirmAction(root, {
        title,
        message: "The text and its versions can't be brought back.",
        label: 'Remove for Good',
        style: 'destructive',
      });
      if (!isConfirmed) {
        return;
      }
      try {
        yield* purgeSheets(sheets);
        root.navigation.closeScreen('DeletedSheet');
      } catch (error) {
        root.reportError(error, "Couldn't remove it. Try again.");
      }
    }

    // The index keeps a sheet's dominant line ending and whether it has a BOM.
    function getIndexedFormat(path) {
      const {lineEnding, hasBOM} = root.catalog.getSheet(path) ?? {};
      return lineEnding ? {...NEW_SHEET_FORMAT, lineEnding, hasBOM} : null;
    }

    return {
      openScope: flow(function* () {
        yield* loadSheets();
        [
          reaction(
            () => [root.catalog.sheetPaths, root.isInForeground],
            () => self.removeObsoleteSheets().catch(root.reportError),
            {fireImmediately: true},
          ),
          self.clearSheets,
        ].forEach(self.addScopeDisposer);
      }),

      clearSheets() {
        self.sheets = [];
      },

      // Drops the sheets that have expired, and those that a sync tool put back.
      removeObsoleteSheets: flow(function* () {
        const {scope, sheets} = self;
        const indexedSheets = sheets.filter(
          ({path, isExternal}) => isExternal && root.catalog.getSheet(path),
        );
        // A scan reports a removal before the index drops the sheet.
        for (const {path} of indexedSheets) {
          if (yield isFilePresent(libraryFiles, path)) {
            yield archiveExternalDeletion(scope, path);
          }
        }
        const expiredSheets = sheets.filter(
          sheet => getRemainingDayCount(sheet) === 0,
        );
        // Also reloads the list, whose day counts may have changed.
        if (scope === self.scope && sheets.length > 0) {
          yield* purgeSheets(expiredSheets);
        }
      }),

      // Takes [{path, text, format?}] of files that another app has removed.
      storeExternalDeletions: flow(function* (sheets) {
        yield addDeletedSheets(
          self.scope,
          sheets.map(sheet => ({
            ...sheet,
            format: sheet.format ?? getIndexedFormat(sheet.path),
          })),
          {isExternal: true},
        );
        yield* loadSheets();
      }),

      // Takes [{path, text, format}]. The files must stay if this rejects.
      storeAppDeletions: flow(function* (sheets) {
        yield addDeletedSheets(self.scope, sheets, {isExternal: false});
        yield* loadSheets();
      }),

      previewSheet: flow(function* (sheet) {
        try {
          const {text} = yield findDeletedContent(self.scope, sheet.id);
          self.previewedSheet = {...sheet, text};
          root.navigation.openScreen('DeletedSheet');
        } catch (error) {
          root.reportError(error, "Couldn't open this sheet");
        }
      }),

      restoreDeletedSheet: flow(function* (sheet) {
        self.isRestoring = true;
        try {
          const {scope} = self;
          const file = yield restoreDeletedFile({libraryFiles, scope}, sheet);
          root.library.recordSheetFile(file);
          root.navigation.closeScreen('DeletedSheet');
          toasts.showToast(`Restored “${getSheetName(file.path)}”`);
          yield* loadSheets();
        } catch (error) {
          root.reportError(error, "Couldn't restore this sheet. Try again.");
        } finally {
          self.isRestoring = false;
        }
      }),

      confirmRemoval: flow(function* (sheet) {
        const name = getSheetName(sheet.path);
        yield* confirmPurge([sheet], `Remove “${name}” for good?`);
      }),

      confirmRemovalOfAll: flow(function* () {
        const sheetCount = formatCount(self.count, 'sheet');
        yield* confirmPurge(self.sheets, `Remove ${sheetCount} for good?`);
      }),
    };
  });

export default DeletedSheets;
