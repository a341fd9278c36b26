// What each of the command table's HOST_COMMANDS does, given the root store.
// They act on the active tab.

function updateState({tabs}, getChanges) {
  const {editorState} = tabs.activeTab;
  editorState.updateState(getChanges(editorState));
}

function toggleFocusMode(root, mode) {
  updateState(root, ({focusMode}) => ({
    focusMode: focusMode === mode ? 'off' : mode,
  }));
}

function showDual(root) {
  if (root.layout.isDualOffered) {
    updateState(root, () => ({view: 'dual'}));
    if (!root.layout.hasWidthForDual) {
      root.layout.setLibraryPaneHidden(true);
    }
  }
}

export const HOST_COMMAND_HANDLERS = {
  insertImage: root => root.images.chooseImage(),
  find: root => root.find.openFind(),
  showRaw: root => updateState(root, () => ({view: 'raw'})),
  showDual,
  showFormatted: root => updateState(root, () => ({view: 'formatted'})),
  toggleParagraphFocus: root => toggleFocusMode(root, 'paragraph'),
  toggleSentenceFocus: root => toggleFocusMode(root, 'sentence'),
  toggleTypewriter: root =>
    updateState(root, ({typewriter}) => ({typewriter: !typewriter})),
  toggleComposition: root =>
    updateState(root, ({composition}) => ({composition: !composition})),
  quickOpen: root => root.navigation.openScreen('QuickOpen'),
  showDashboard: root => root.navigation.openScreen('Dashboard'),
  saveVersion: root => root.versions.saveVersion(root.tabs.activeTab.path),
  showVersions: root => root.versions.openVersions(root.tabs.activeTab.path),
  showExport: root => root.export.openExport(root.tabs.activeTab.path),
};
