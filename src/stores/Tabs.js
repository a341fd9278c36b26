import {comparer, reaction, when} from 'mobx';
import {flow, getEnv} from 'mobx-state-tree';
import {findEditorState} from '../database/editor_states';
import {loadTabs, saveTabs} from '../database/tabs';
import {isPathWithin} from '../utils/paths';
import LibraryScoped from './models/LibraryScoped';
import Tab from './models/Tab';

const POLL_INTERVAL_MS = 5000;
// Each tab keeps its text in memory twice, in the app and in the editor page.
const MAX_TAB_COUNT = 12;

const Tabs = LibraryScoped.named('Tabs')
  .volatile(() => ({openTabs: [], activeTab: null, nextDocumentId: 1}))
  .views(self => ({
    findTab(path) {
      return self.openTabs.find(tab => tab.path === path) ?? null;
    },

    getTab(documentId) {
      return self.openTabs.find(tab => tab.documentId === documentId) ?? null;
    },

    listTabsWithin(path) {
      return self.openTabs.filter(tab => isPathWithin(tab.path, path));
    },
  }))
  .actions(self => {
    const {root} = self;
    const {libraryFiles, toasts} = getEnv(self);

    function* addTab(path) {
      // A sheet opens without its stored state when that cannot be read.
      const storedState = yield findEditorState(self.scope, path).catch(
        root.reportError,
      );
      const existingTab = self.findTab(path);
      if (existingTab !== null) {
        return existingTab;
      }
      const tab = Tab.create({
        documentId: self.nextDocumentId++,
        editorState: storedState ?? {},
      });
      tab.attachSession(root.library.sessions.acquireSession(path));
      self.openTabs = [...self.openTabs, tab];
      return tab;
    }

    function closeExcessTab() {
      const [oldestTab] = self.openTabs
        .filter(tab => tab !== self.activeTab && !tab.session.isDirty)
        .sort((first, second) => first.openedAt - second.openedAt);
      if (self.openTabs.length > MAX_TAB_COUNT && oldestTab !== undefined) {
        self.closeTab(oldestTab);
      }
    }

    function startReactions() {
      const pollTimer = setInterval(self.checkFiles, POLL_INTERVAL_MS);
      [
        () => clearInterval(pollTimer),
        libraryFiles.watchLibrary(self.checkFiles),
        reaction(
          () => [
            root.isInForeground,
            root.layout.isEditorVisible,
            self.activeTab,
          ],
          () => {
            self.flushTabs();
            self.checkFiles();
          },
          {equals: comparer.shallow, fireImmediately: true},
        ),
        reaction(
          () =>
            self.openTabs.map(tab => ({
              sheetPath: tab.path,
              isActive: tab === self.activeTab,
            })),
          rows => saveTabs(self.scope, rows).catch(root.reportError),
          {equals: comparer.structural},
        ),
        self.clearTabs,
      ].forEach(self.addScopeDisposer);
    }

    return {
      openScope: flow(function* () {
        for (const {sheetPath, isActive} of yield loadTabs(self.scope)) {
          const tab = yield* addTab(sheetPath);
          self.activeTab = isActive ? tab : self.activeTab;
        }
        startReactions();
      }),

      clearTabs() {
        self.openTabs.forEach(tab => tab.stateStorage.cancelCall());
        self.openTabs = [];
        self.activeTab = null;
        root.layout.showLibrary();
      },

      // Text that could not be written at launch gets a tab that says why.
      recoverUnsavedText: flow(function* () {
        for (const path of yield root.library.sessions.recoverPendingWrites()) {
          if (root.library.isOpen) {
            yield self.openSheet(path);
          }
        }
      }),

      // Resolves to the tab once its text is on screen, and to null when it has
      // none or another tab became active. `range` is {from, to, alignment}.
      openSheet: flow(function* (path, {range, shouldFocus = false} = {}) {
        const tab = self.findTab(path) ?? (yield* addTab(path));
        self.activateTab(tab);
        closeExcessTab();
        const {session} = tab;
        const hasFailed = () =>
          session.buffer === null && session.fileStatus !== 'loading';
        const isShown = () => root.editor.shownTab === tab;
        yield when(() => isShown() || hasFailed() || self.activeTab !== tab);
        if (!isShown()) {
          return null;
        }
        if (range !== undefined) {
          root.editor.revealRange(range);
        }
        if (shouldFocus) {
          root.editor.focusEditor();
        }
        return tab;
      }),

      activateTab(tab) {
        tab.markOpened();
        self.activeTab = tab;
        root.layout.showEditor();
      },

      closeTab: flow(function* (tab) {
        const tabIndex = self.openTabs.indexOf(tab);
        if (tabIndex === -1) {
          return;
        }
        self.openTabs = self.openTabs.filter(openTab => openTab !== tab);
        if (self.activeTab === tab) {
          self.activeTab =
            self.openTabs[tabIndex] ?? self.openTabs.at(-1) ?? null;
        }
        if (self.activeTab === null) {
          root.layout.showLibrary();
        }
        tab.stateStorage.flushCall();
        const wasAbandoned = tab.session.isClosed;
        yield root.library.sessions.releaseSession(tab.session);
        if (tab.session.isDirty && !wasAbandoned) {
          toasts.showToast(
            `“${tab.name}” couldn't be saved. Your text returns when you open it.`,
          );
        }
      }),

      flushTabs() {
        self.openTabs.forEach(tab => tab.stateStorage.flushCall());
        root.library.sessions.saveSessions();
      },

      // Compares the visible sheet with its file, and retries unsaved sheets.
      checkFiles() {
        if (!root.isInForeground) {
          return;
        }
        for (const tab of self.openTabs) {
          const isVisible =
            tab === self.activeTab && root.layout.isEditorVisible;
          if (isVisible || tab.session.isDirty) {
            tab.session.synchronizeFile();
          }
        }
      },
    };
  });

export default Tabs;
