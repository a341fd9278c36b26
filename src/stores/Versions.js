import {flow, getEnv} from 'mobx-state-tree';
import {
  getVersionText,
  listVersions,
  saveWordCount,
} from '../database/versions';
import {
  restoreText,
  saveManualVersion,
} from '../files/saving/session_operations';
import {analyzeSheetInSlices} from '../markdown/analysis';
import LibraryScoped from './models/LibraryScoped';

function createEmptyState() {
  return {
    path: null,
    // loading, loaded or failed.
    status: 'loading',
    // {id, createdAt, reason, wordCount}, newest first.
    versions: [],
    selectedId: null,
    // Null while it loads.
    selectedText: null,
    // Null when the sheet cannot be edited, and so cannot be restored.
    currentText: null,
    // {versionId, replacedText} of the restore that Undo takes back.
    lastRestore: null,
    isRestoring: false,
  };
}

const Versions = LibraryScoped.named('Versions')
  .volatile(createEmptyState)
  .views(self => ({
    get selectedVersion() {
      return self.versions.find(({id}) => id === self.selectedId) ?? null;
    },

    get canRestore() {
      const {selectedText, currentText} = self;
      return (
        selectedText !== null &&
        currentText !== null &&
        selectedText !== currentText
      );
    },
  }))
  .actions(self => {
    const {root} = self;
    const {toasts} = getEnv(self);
    // Identifies the latest load, so that an earlier one stops.
    let loadId = 0;

    function runWithLoadedSession(path, task) {
      return root.library.sessions.runWithSession(path, async session => {
        if (session.buffer === null) {
          await session.synchronizeFile();
        }
        return task(session);
      });
    }

    function* countWords(currentLoadId) {
      for (const {id, wordCount: storedCount} of self.versions) {
        if (storedCount === null && currentLoadId === loadId) {
          const text = yield getVersionText(self.scope, id);
          const {wordCount} = yield analyzeSheetInSlices(text ?? '');
          self.versions = self.versions.map(version =>
            version.id === id ? {...version, wordCount} : version,
          );
          yield saveWordCount(self.scope, id, wordCount).catch(
            root.reportError,
          );
        }
      }
    }

    function* replaceSheetText(text, versionId) {
      self.isRestoring = true;
      try {
        const replacedText = yield runWithLoadedSession(self.path, session =>
          restoreText(session, text),
        );
        self.lastRestore = versionId && {versionId, replacedText};
        self.loadVersions();
      } catch (error) {
        root.reportError(error, "Couldn't restore. Your text is unchanged.");
      } finally {
        self.isRestoring = false;
      }
    }

    return {
      openVersions(path) {
        Object.assign(self, createEmptyState(), {path});
        root.navigation.openScreen('Versions');
        self.loadVersions();
      },

      // Stops counting words; the texts stay for the closing animation.
      stopLoading() {
        loadId++;
      },

      loadVersions: flow(function* () {
        const currentLoadId = ++loadId;
        try {
          const currentText = yield runWithLoadedSession(self.path, session => {
            // The text before the first edit is a version once that is recorded.
            session.recordText();
            return session.isReadOnly ? null : session.buffer.getText();
          });
          const versions = yield listVersions(self.scope, self.path);
          if (currentLoadId !== loadId) {
            return;
          }
          Object.assign(self, {currentText, versions, status: 'loaded'});
          if (self.selectedVersion === null && versions.length > 0) {
            yield self.selectVersion(versions[0].id);
          }
          yield* countWords(currentLoadId);
        } catch (error) {
          self.status = 'failed';
          root.reportError(error);
        }
      }),

      selectVersion: flow(function* (id) {
        self.selectedId = id;
        self.selectedText = null;
        try {
          const text = yield getVersionText(self.scope, id);
          if (self.selectedId === id) {
            self.selectedText = text;
          }
          if (text === null) {
            // A newer version has pruned this one.
            self.loadVersions();
          }
        } catch (error) {
          self.selectedId = null;
          self.status = 'failed';
          root.reportError(error);
        }
      }),

      saveVersion: flow(function* (path) {
        try {
          const isSaved = yield runWithLoadedSession(path, async session => {
            if (session.isReadOnly) {
              return false;
            }
            await saveManualVersion(session);
            return true;
          });
          toasts.showToast(
            isSaved ? 'Version saved' : "A read-only sheet can't be saved",
          );
          if (root.navigation.currentScreenName === 'Versions') {
            self.selectedId = null;
            self.loadVersions();
          }
        } catch (error) {
          root.reportError(error, "Couldn't save a version");
        }
      }),

      restoreSelectedVersion: flow(function* () {
        yield* replaceSheetText(self.selectedText, self.selectedId);
      }),

      undoRestore: flow(function* () {
        yield* replaceSheetText(self.lastRestore.replacedText, null);
      }),
    };
  });

export default Versions;
