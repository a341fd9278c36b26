import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

// Gives Android's back button to `onBack` while isEnabled. Of several enabled
// handlers, the one enabled last wins. `onBack` must keep its identity.
export function useBackButton(isEnabled, onBack) {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
