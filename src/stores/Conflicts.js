import {comparer, reaction} from 'mobx';
import {flow, getEnv} from 'mobx-state-tree';
import {getSheetStack, SheetManager} from 'react-native-actions-sheet';
import {FileExists} from '../files/errors';
import {
  parseConflictCopyPath,
  readConflictCopy,
  resolveConflictCopy,
} from '../files/saving/conflict_copies';
import {
  abandonText,
  recreateFile,
  resolveConflict,
  saveTextAsCopy,
} from '../files/saving/session_operations';
import {getSheetName} from '../utils/paths';
import LibraryScoped from './models/LibraryScoped';

const SCREEN_NAME = 'ConflictResolver';

function describeTabConflict(tab) {
  const {buffer, conflictFile} = tab.session;
  const mine = {text: buffer.getText(), modifiedAt: buffer.editedAt};
  return {path: tab.path, tab, copyPath: null, mine, theirs: conflictFile};
}

// Resolves differences between a sheet and its file.
const Conflicts = LibraryScoped.named('Conflicts')
  .volatile(() => ({
    // What the resolver shows: {path, mine, theirs}, each side with text and
    // modifiedAt, and either the open `tab` or a sync tool's `copyPath`.
    conflict: null,
    // The choice that is being applied.
    pendingChoice: null,
    // The resolver does not open by itself twice for one visit to a tab.
    offeredTab: null,
  }))
  .views(self => ({
    get visibleTab() {
      const {layout, tabs} = self.root;
      return layout.isEditorVisible ? tabs.activeTab : null;
    },

    // Waits for other modal screens, which may hold input of their own.
    get tabToOffer() {
      const tab = self.visibleTab;
      const isDue =
        tab?.session.fileStatus === 'conflict' &&
        tab !== self.offeredTab &&
        self.root.isInForeground &&
        self.root.navigation.currentScreenName === 'Workspace';
      return isDue ? tab : null;
    },

    // The sheet that a sync tool's conflict copy belongs to, or null.
    getOriginalPath(path) {
      const originalPath = parseConflictCopyPath(path);
      return originalPath !== null && self.root.catalog.getSheet(originalPath)
        ? originalPath
        : null;
    },
  }))
  .actions(self => {
    const {root} = self;
    const {toasts} = getEnv(self);

    function runWithSessions({path, copyPath}, task) {
      const {sessions} = root.library;
      return sessions.runWithSession(path, session =>
        sessions.runWithSession(copyPath, copySession =>
          task({session, copySession}),
        ),
      );
    }

    function* loadConflictCopy({path, copyPath}) {
      const files = yield runWithSessions({path, copyPath}, readConflictCopy);
      self.conflict = {path, copyPath, tab: null, ...files};
    }

    function* applyToConflictCopy(conflict, choice) {
      const {copyPath} = conflict;
      const result = yield runWithSessions(conflict, sessions =>
        resolveConflictCopy(sessions, conflict, choice),
      );
      if (result.isResolved) {
        root.catalog.recordRemoval(copyPath).catch(root.reportError);
        yield root.tabs.closeTab(root.tabs.findTab(copyPath));
      } else {
        yield* loadConflictCopy(conflict);
      }
      return result;
    }

    function* abandonTab(tab) {
      yield abandonText(tab.session);
      yield root.tabs.closeTab(tab);
    }

    function getResolverInputs() {
      const session = self.conflict?.tab?.session;
      return root.navigation.currentScreenName === SCREEN_NAME && session
        ? [session.conflictFile?.text, session.buffer.revision]
        : [];
    }

    return {
      openScope() {
        const {shallow: equals} = comparer;
        [
          reaction(
            () => [
              self.visibleTab,
              self.visibleTab?.session.fileStatus === 'current',
            ],
            self.clearOfferedTab,
            {equals},
          ),
          reaction(
            () => self.tabToOffer,
            tab => tab && self.offerResolver(tab),
          ),
          reaction(getResolverInputs, self.updateResolver, {equals}),
        ].forEach(self.addScopeDisposer);
      },

      clearOfferedTab() {
        self.offeredTab = null;
      },

      // iOS cannot present a modal screen while an action sheet is up.
      offerResolver: flow(function* (tab) {
        yield Promise.all(getSheetStack().map(({id}) => SheetManager.hide(id)));
        if (self.tabToOffer === tab) {
          self.openResolver(tab);
        }
      }),

      openResolver(tab) {
        self.offeredTab = tab;
        self.conflict = describeTabConflict(tab);
        root.navigation.openScreen(SCREEN_NAME);
      },

      // Follows further changes of the file, and closes once the conflict is over.
      updateResolver() {
        const tab = self.conflict?.tab;
        if (!tab || self.pendingChoice !== null) {
          return;
        }
        if (tab.session.fileStatus === 'conflict') {
          self.conflict = describeTabConflict(tab);
        } else {
          root.navigation.closeScreen(SCREEN_NAME);
        }
      },

      openConflictCopy: flow(function* (copyPath) {
        const path = parseConflictCopyPath(copyPath);
        try {
          yield* loadConflictCopy({path, copyPath});
          root.navigation.openScreen(SCREEN_NAME);
        } catch (error) {
          const name = getSheetName(path);
          root.reportError(error, `Couldn't compare this copy with “${name}”`);
          if (root.library.isOpen) {
            root.tabs.openSheet(copyPath).catch(root.reportError);
          }
        }
      }),

      // `choice` is 'mine', 'theirs' or 'both'.
      resolveConflict: flow(function* (choice) {
        const {conflict} = self;
        self.pendingChoice = choice;
        try {
          const {isResolved, copyFile} = conflict.tab
            ? yield resolveConflict(conflict.tab.session, choice)
            : yield* applyToConflictCopy(conflict, choice);
          if (copyFile !== null) {
            root.library.recordSheetFile(copyFile);
            const name = getSheetName(copyFile.path);
            toasts.showToast(`Theirs is saved as “${name}”`);
          }
          if (isResolved) {
            root.navigation.closeScreen(SCREEN_NAME);
          } else {
            toasts.showToast('The sheet changed again. Take another look.');
          }
        } catch (error) {
          root.reportError(error, "Couldn't finish. Both texts are kept.");
        } finally {
          self.pendingChoice = null;
          self.updateResolver();
        }
      }),

      saveAgain: flow(function* (tab) {
        try {
          yield recreateFile(tab.session);
        } catch (error) {
          // The file may have returned by itself, and the session has then read it.
          if (!(error instanceof FileExists)) {
            root.reportError(error, "Couldn't save this sheet. Try again.");
          } else if (tab.session.fileStatus === 'missing') {
            yield self.saveAsCopy(tab);
          }
        }
      }),

      closeMissingSheet: flow(function* (tab) {
        const {path, session} = tab;
        try {
          if (!session.isReadOnly) {
            const {text, format} = session.takeSnapshot();
            yield root.deletedSheets.storeExternalDeletions([
              {path, text, format},
            ]);
            toasts.showToast(`“${tab.name}” is in Recently Deleted`);
          }
          root.catalog.recordRemoval(path).catch(root.reportError);
          yield* abandonTab(tab);
        } catch (error) {
          root.reportError(error, "Couldn't keep the text, so it stays open");
        }
      }),

      saveAsCopy: flow(function* (tab) {
        try {
          const copyFile = yield saveTextAsCopy(tab.session);
          root.library.recordSheetFile(copyFile);
          yield* abandonTab(tab);
          toasts.showToast(`Saved as “${getSheetName(copyFile.path)}”`);
          yield root.tabs.openSheet(copyFile.path);
        } catch (error) {
          root.reportError(error, "Couldn't save a copy. Try again.");
        }
      }),
    };
  });

export default Conflicts;
