import {flow, getEnv, getRoot, types} from 'mobx-state-tree';

const TABLET_MIN_SIDE = 600;
const TREE_COLUMN_MIN_WINDOW_WIDTH = 1100;
const DUAL_MIN_WIDTH = 700;
export const TREE_COLUMN_WIDTH = 260;
export const LIBRARY_PANE_WIDTH = 320;

const PANE_FLAG = 'isLibraryPaneHidden';

// The window, the system's display preferences, and which panes fit.
const Layout = types
  .model('Layout', {
    windowWidth: 0,
    windowHeight: 0,
    fontScale: 1,
    colorScheme: 'light',
    isMotionReduced: false,
    isLibraryPaneHidden: false,
    // On a phone the editor slides over the Library.
    isEditorOnTop: false,
  })
  .views(self => ({
    get isTablet() {
      return Math.min(self.windowWidth, self.windowHeight) >= TABLET_MIN_SIDE;
    },

    get isDualOffered() {
      return self.isTablet && self.windowWidth >= DUAL_MIN_WIDTH;
    },

    get isDualChosen() {
      const {activeTab} = getRoot(self).tabs;
      return self.isDualOffered && activeTab?.editorState.view === 'dual';
    },

    get isComposing() {
      const {activeTab} = getRoot(self).tabs;
      return (
        self.isEditorVisible && activeTab?.editorState.composition === true
      );
    },

    get isEditorVisible() {
      return self.isTablet || self.isEditorOnTop;
    },

    get isLibraryVisible() {
      if (!self.isTablet) {
        return !self.isEditorOnTop;
      }
      const hasDocument = getRoot(self).tabs.activeTab !== null;
      return !hasDocument || !(self.isLibraryPaneHidden || self.isComposing);
    },

    get hasTreeColumn() {
      const remainingWidth =
        self.windowWidth - TREE_COLUMN_WIDTH - LIBRARY_PANE_WIDTH;
      return (
        self.isTablet &&
        self.windowWidth >= TREE_COLUMN_MIN_WINDOW_WIDTH &&
        (!self.isDualChosen || remainingWidth >= DUAL_MIN_WIDTH)
      );
    },

    get documentWidth() {
      if (!self.isTablet || !self.isLibraryVisible) {
        return self.windowWidth;
      }
      const treeWidth = self.hasTreeColumn ? TREE_COLUMN_WIDTH : 0;
      return self.windowWidth - LIBRARY_PANE_WIDTH - treeWidth;
    },

    get hasWidthForDual() {
      return self.isDualOffered && self.documentWidth >= DUAL_MIN_WIDTH;
    },
  }))
  .actions(self => {
    const {flagStorage} = getEnv(self);

    return {
      loadFlags: flow(function* () {
        self.isLibraryPaneHidden =
          (yield flagStorage.getItem(PANE_FLAG)) === 'true';
      }),

      // Takes any of the window and display properties above.
      setSystemState(systemState) {
        Object.assign(self, systemState);
      },

      setLibraryPaneHidden(isHidden) {
        self.isLibraryPaneHidden = isHidden;
        flagStorage
          .setItem(PANE_FLAG, String(isHidden))
          .catch(getRoot(self).reportError);
      },

      showEditor() {
        self.isEditorOnTop = true;
      },

      showLibrary() {
        getRoot(self).editor.blurEditor();
        self.isEditorOnTop = false;
        if (self.isTablet) {
          self.setLibraryPaneHidden(false);
        }
      },
    };
  });

export default Layout;
