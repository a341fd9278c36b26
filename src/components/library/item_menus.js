// The sections of the menus of a sheet, a group and a tag, for <Menu>.

function createItem(label, symbol, onSelect) {
  return {label, symbol, onSelect};
}

function listFileSections({organizer}, path, extraItems = []) {
  return [
    [
      createItem('Rename', 'pencil', () => organizer.promptToRename(path)),
      createItem('Move', 'folder', () => organizer.promptToMove(path)),
      ...extraItems,
    ],
    [
      {
        ...createItem('Delete', 'trash', () => organizer.confirmDelete(path)),
        isDestructive: true,
      },
    ],
  ];
}

export function getSheetMenu(store, path) {
  const {browser, organizer} = store;
  const togglePin = () => browser.togglePin(path);
  return [
    [
      browser.isPinned(path)
        ? createItem('Unpin', 'pin.slash', togglePin)
        : createItem('Pin', 'pin', togglePin),
      createItem('Export', 'doc.richtext', () => store.export.openExport(path)),
      createItem('Share File', 'square.and.arrow.up', () =>
        store.export.shareSheetFile(path),
      ),
    ],
    ...listFileSections(store, path, [
      createItem('Duplicate', 'plus.square.on.square', () =>
        organizer.duplicateSheet(path),
      ),
    ]),
  ];
}

// `node` is a node of the group tree or the tag tree, as `kind` says.
export function getCollectionMenu(store, kind, node) {
  const {organizer} = store;
  if (kind === 'tag') {
    return [
      [
        createItem('Rename Tag', 'pencil', () =>
          organizer.promptToRenameTag(node.fullName),
        ),
      ],
    ];
  }
  const {path} = node;
  return [
    [
      createItem('New sheet', 'square.and.pencil', () =>
        organizer.promptForNewSheet(path),
      ),
      createItem('New group', 'folder.badge.plus', () =>
        organizer.promptForNewGroup(path),
      ),
      createItem('Export', 'doc.richtext', () => store.export.openExport(path)),
    ],
    ...listFileSections(store, path),
  ];
}

// The props of a control under a long-press menu. Its items are also offered as
// screen reader actions, and the long press does not end as a tap.
export function getMenuTargetProps(sections) {
  const items = sections.flat();
  return {
    accessibilityActions: items.map(({label}) => ({name: label, label})),
    onAccessibilityAction: ({nativeEvent}) =>
      items.find(item => item.label === nativeEvent.actionName)?.onSelect(),
    onLongPress: () => {},
  };
}
