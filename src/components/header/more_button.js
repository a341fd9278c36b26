import {observer} from 'mobx-react';
import {COMMANDS} from '../../editor/protocol/command_table';
import MenuButton from '../base/menu_button';
import {useStore} from '../base/store_context';
import {getSheetMenu} from '../library/item_menus';

function getSections(store, tab) {
  const {editor, layout, navigation} = store;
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
  const fileItems = getSheetMenu(store, tab.path)
    .flat()
    .filter(item => item.label !== COMMANDS.showExport.label);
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
    [{label: 'File', symbol: 'doc', items: fileItems}],
  ];
}

function MoreButton({tab}) {
  const store = useStore();
  return (
    <MenuButton
      icon="ellipsis"
      label="More"
      sections={getSections(store, tab)}
    />
  );
}

export default observer(MoreButton);
