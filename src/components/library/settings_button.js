import IconButton from '../base/icon_button';
import {useStore} from '../base/store_context';

export default function SettingsButton() {
  const {navigation} = useStore();
  return (
    <IconButton
      icon="settings"
      label="Settings"
      onPress={() => navigation.openScreen('Settings')}
    />
  );
}
