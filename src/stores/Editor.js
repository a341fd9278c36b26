import {comparer, reaction} from 'mobx';
import {getRoot, getSnapshot, types} from 'mobx-state-tree';
import {createChannel} from '../editor/protocol/channel';
import {createPageHandlers} from './page_handlers';
import {HOST_COMMAND_HANDLERS} from './host_commands';

// The host's end of the bridge to the editor page.
const Editor = types
  .model('Editor', {
    // Changing it remounts the web view.
    pageKey: 0,
    hasFocus: false,
    // True while a screen that a keyboard shortcut opened has the focus.
    shouldRestoreFocus: false,
    activeCommandIds: types.frozen([]),
    disabledCommandIds: types.frozen([]),
  })
  .volatile(() => ({
    // {postText, requestFocus}, while the web view is mounted.
    editorWebView: null,
    channel: null,
    // The tabs that the page holds, each with the isReadOnly that it was given.
    pageDocuments: new Map(),
    pageDisposers: [],
    shownTab: null,
  }))
  .views(self => ({
    get canGoBack() {
      const {find, layout, links} = getRoot(self);
      return (
        !layout.isLibraryVisible ||
        (layout.isEditorVisible && (find.isOpen || links.canGoBack))
      );
    },

    // Dual falls back to Formatted while documentWidth is too small.
    getViewOptions(tab) {
      const {view, focusMode, typewriter, composition} = tab.editorState;
      const fitsWindow =
        view !== 'dual' || getRoot(self).layout.hasWidthForDual;
      return {
        view: fitsWindow ? view : 'formatted',
        focusMode,
        typewriter,
        composition,
      };
    },
  }))
  .actions(self => {
    const root = getRoot(self);

    function openDocument(tab) {
      const {channel} = self;
      const {documentId, session} = tab;
      channel.sendMessage('openDocument', {
        documentId,
        revision: session.buffer.revision,
        text: session.buffer.getText(),
        isReadOnly: session.isReadOnly,
        editorState: {
          ...getSnapshot(tab.editorState),
          ...self.getViewOptions(tab),
        },
      });
      session.buffer.setEditor({
        applyChanges: request =>
          channel.sendRequest('applyChanges', {documentId, ...request}),
        getText: () => channel.sendRequest('getText', {documentId}),
      });
      self.pageDocuments.set(tab, session.isReadOnly);
    }

    function releaseDocument(tab) {
      tab.session.buffer.setEditor(null);
      self.pageDocuments.delete(tab);
    }

    function resetPage() {
      self.pageDisposers.splice(0).forEach(disposer => disposer());
      [...self.pageDocuments.keys()].forEach(releaseDocument);
      self.channel?.closeChannel();
      self.channel =
        self.editorWebView &&
        createChannel({
          postText: self.editorWebView.postText,
          handlers: createPageHandlers(root),
        });
      self.shownTab = null;
      self.hasFocus = false;
    }

    function getDocumentInputs() {
      const {openTabs, activeTab} = root.tabs;
      const session = activeTab?.session;
      return [openTabs, activeTab, session?.buffer, session?.isReadOnly];
    }

    return {
      setWebView(editorWebView) {
        self.editorWebView = editorWebView;
        resetPage();
      },

      // The system kills web views; the replica has the text to restore.
      remountPage() {
        self.setWebView(null);
        self.pageKey++;
      },

      restorePage() {
        resetPage();
        const {channel} = self;
        self.pageDisposers = [
          reaction(
            () => root.settings.appearance,
            appearance => channel.sendMessage('setAppearance', appearance),
            {fireImmediately: true},
          ),
          reaction(getDocumentInputs, self.updateDocuments, {
            equals: comparer.shallow,
            fireImmediately: true,
          }),
          reaction(
            () =>
              self.shownTab && {
                documentId: self.shownTab.documentId,
                ...self.getViewOptions(self.shownTab),
              },
            options =>
              options && channel.sendMessage('setViewOptions', options),
            {equals: comparer.structural},
          ),
          reaction(
            () => root.navigation.currentScreenName,
            screenName => screenName === 'Workspace' && self.restoreFocus(),
          ),
        ];
      },

      updateDocuments() {
        const {openTabs, activeTab} = root.tabs;
        for (const tab of self.pageDocuments.keys()) {
          if (!openTabs.includes(tab)) {
            releaseDocument(tab);
            self.channel.sendMessage('closeDocument', {
              documentId: tab.documentId,
            });
          }
        }
        if (!activeTab?.session.buffer) {
          self.blurEditor();
          self.shownTab = null;
          return;
        }
        const needsOpening =
          self.pageDocuments.get(activeTab) !== activeTab.session.isReadOnly;
        if (needsOpening) {
          openDocument(activeTab);
        }
        if (needsOpening || self.shownTab !== activeTab) {
          self.channel.sendMessage('showDocument', {
            documentId: activeTab.documentId,
          });
          self.shownTab = activeTab;
        }
      },

      // Takes hasFocus, or activeCommandIds and disabledCommandIds.
      setPageState(pageState) {
        Object.assign(self, pageState);
      },

      // Does nothing until the page shows a document.
      sendMessage(type, payload) {
        if (self.shownTab !== null) {
          self.channel.sendMessage(type, payload);
        }
      },

      runCommand(commandId) {
        if (commandId in HOST_COMMAND_HANDLERS) {
          HOST_COMMAND_HANDLERS[commandId](root);
        } else {
          self.sendMessage('runCommand', {commandId});
        }
      },

      // Shortcuts reach only a focused page, so the focus returns after a screen.
      runShortcut(commandId) {
        self.runCommand(commandId);
        self.shouldRestoreFocus = root.navigation.hasModalScreen();
      },

      restoreFocus() {
        if (self.shouldRestoreFocus) {
          self.shouldRestoreFocus = false;
          self.focusEditor();
        }
      },

      // Undoes the last step that led here: a bar, a mode, a link or the sheet.
      goBack() {
        if (root.find.isOpen) {
          root.find.closeFind();
        } else if (root.layout.isComposing) {
          self.runCommand('toggleComposition');
        } else if (root.links.canGoBack) {
          root.links.goBack();
        } else {
          root.layout.showLibrary();
        }
      },

      revealRange({from, to = from, alignment = 'center'}) {
        const documentId = self.shownTab?.documentId;
        self.sendMessage('revealRange', {documentId, from, to, alignment});
      },

      focusEditor() {
        // iOS shows the keyboard only for a web view that is first responder.
        self.editorWebView?.requestFocus();
        self.sendMessage('focusEditor');
      },

      blurEditor() {
        self.sendMessage('blurEditor');
      },
    };
  });

export default Editor;
