// Routes the editor page's messages and requests to the stores.
export function createPageHandlers(root) {
  // `closedResult` answers a request that arrives just after its tab has closed.
  function createTabHandler(handler, closedResult) {
    return ({documentId, ...payload}) => {
      const tab = root.tabs.getTab(documentId);
      return tab === null ? closedResult : handler(tab, payload);
    };
  }

  return {
    ready: root.editor.restorePage,
    documentChanged: createTabHandler((tab, payload) =>
      tab.session.buffer.receiveChanges(payload),
    ),
    editorStateChanged: createTabHandler((tab, payload) =>
      tab.editorState.updateState(payload),
    ),
    commandStateChanged: root.editor.setPageState,
    focusChanged: root.editor.setPageState,
    commandRequested: ({commandId}) => root.editor.runShortcut(commandId),
    searchStateChanged: payload => root.find.setMatches(payload),
    tableCellTapped: createTabHandler((tab, payload) =>
      root.tableEditor.openTable(tab, payload),
    ),
    imageSelectionChanged: payload => root.images.setSelection(payload),
    loadImage: createTabHandler(
      (tab, payload) => root.images.loadImage(tab, payload),
      {status: 'missing'},
    ),
    tagTapped: ({tagName}) => root.browser.showTag(tagName),
    linkTapped: createTabHandler((tab, {link}) =>
      root.links.followLink(tab, link),
    ),
    resolveLinks: createTabHandler(
      (tab, {links}) => root.links.resolveLinks(tab, links),
      [],
    ),
    suggestCompletions: createTabHandler(
      (tab, payload) => root.links.suggestCompletions(tab, payload),
      [],
    ),
  };
}
