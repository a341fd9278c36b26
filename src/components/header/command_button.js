import {COMMANDS} from '../../editor/protocol/command_table';
import IconButton from '../base/icon_button';
import {useStore} from '../base/store_context';

export default function CommandButton({commandId, ...buttonProps}) {
  const {editor} = useStore();
  const {label, icon} = COMMANDS[commandId];
  return (
    <IconButton
      icon={icon}
      label={label}
      onPress={() => editor.runCommand(commandId)}
      {...buttonProps}
    />
  );
}
