import {observer} from 'mobx-react';
import {COMMANDS} from '../../editor/protocol/command_table';
import SegmentedControl from '../base/segmented_control';
import {useStore} from '../base/store_context';

const VIEW_COMMAND_IDS = {
  raw: 'showRaw',
  dual: 'showDual',
  formatted: 'showFormatted',
};

function ViewSwitcher({tab, showsIcons}) {
  const {editor, layout} = useStore();
  const options = Object.entries(VIEW_COMMAND_IDS)
    .filter(([view]) => view !== 'dual' || layout.isDualOffered)
    .map(([view, commandId]) => ({
      value: view,
      label: COMMANDS[commandId].label,
      icon: showsIcons ? COMMANDS[commandId].icon : undefined,
    }));
  return (
    <SegmentedControl
      label="View"
      options={options}
      value={editor.getViewOptions(tab).view}
      onChange={view => editor.runCommand(VIEW_COMMAND_IDS[view])}
    />
  );
}

export default observer(ViewSwitcher);
