import {useEffect, useState} from 'react';
import {Dimensions, Keyboard, Platform} from 'react-native';

// Android sends no event before the keyboard moves.
const [SHOW_EVENT, HIDE_EVENT] =
  Platform.OS === 'ios'
    ? ['keyboardWillChangeFrame', 'keyboardWillHide']
    : ['keyboardDidShow', 'keyboardDidHide'];

// An iPad's floating keyboard is narrower than the window and covers no edge.
function isDockedFrame({width, height, screenY}) {
  if (Platform.OS !== 'ios') {
    return true;
  }
  const isOnScreen = screenY < Dimensions.get('screen').height;
  return isOnScreen && height > 0 && width >= Dimensions.get('window').width;
}

// Whether a keyboard covers the bottom of the window.
export function useIsKeyboardDocked() {
  const [isDocked, setIsDocked] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, ({endCoordinates}) =>
        setIsDocked(isDockedFrame(endCoordinates)),
      ),
      Keyboard.addListener(HIDE_EVENT, () => setIsDocked(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isDocked;
}
