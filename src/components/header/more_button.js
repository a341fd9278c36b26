import {observer} from 'mobx-react';
import {COMMANDS} from '../../editor/protocol/command_table';
import IconButton from '../base/icon_button';
import Menu from '../base/menu';
import {useStore} from '../base/store_context';

function getSections(store, tab) {
  const {editor, layout, navigation, organizer} = store;
  const {focusMode, typewriter, composition} = tab.editorState;
  const createItem = (commandId, symbol, isChecked) => ({
    label: COMMANDS[commandId].label,
    symbol,
    isChecked,
    isDisabled: editor.shownTab === null,
    onSelect: () => editor.runCommand(commandId),
  });
  const openSheetsItem = {
    label: 'Open Sheets',
    symbol: 'square.on.square',
    onSelect: () => navigation.openScreen('OpenSheets'),
  };
  return [
    [
      createItem('find', 'magnifyingglass'),
      createItem('quickOpen', 'bolt'),
      ...(layout.isTablet ? [] : [openSheetsItem]),
    ],
    [
      createItem(
        'toggleParagraphFocus',
        'paragraphsign',
        focusMode === 'paragraph',
      ),
      createItem('toggleSentenceFocus', 'scope', focusMode === 'sentence'),
      createItem('toggleTypewriter', 'character.cursor.ibeam', typewriter),
      createItem(
        'toggleComposition',
        'arrow.up.left.and.arrow.down.right',
        composition,
      ),
    ],
    [
      createItem('showDashboard', 'gauge'),
      createItem('showVersions', 'clock.arrow.circlepath'),
      createItem('saveVersion', 'square.and.arrow.down'),
      createItem('showExport', 'square.and.arrow.up'),
    ],
    [
      {
        label: 'Rename',
        symbol: 'pencil',
        onSelect: () => organizer.promptToRename(tab.path),
      },
      {
        label: 'Move',
        symbol: 'folder',
        onSelect: () => organizer.promptToMove(tab.path),
      },
      {
        label: 'Delete',
        symbol: 'trash',
        isDestructive: true,
        onSelect: () => organizer.confirmDelete(tab.path),
      },
    ],
  ];
}

function MoreButton({tab}) {
  const store = useStore();
  return (
    <Menu sections={getSections(store, tab)}>
      <IconButton icon="ellipsis" label="More" />
    </Menu>
  );
}

export default observer(MoreButton);
