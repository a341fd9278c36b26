import {Platform} from 'react-native';
import IconButton from './icon_button';
import Menu from './menu';

// A button that opens a Menu. On iOS, VoiceOver reads the menu's view in place of
// the button inside it.
export default function MenuButton({icon, label, ...menuProps}) {
  return (
    <Menu
      accessibilityLabel={Platform.OS === 'ios' ? label : undefined}
      {...menuProps}>
      <IconButton icon={icon} label={label} />
    </Menu>
  );
}
