import {AccessibilityInfo, Platform} from 'react-native';
import Toast from 'react-native-simple-toast';

const MAX_SHORT_MESSAGE_LENGTH = 40;

function showToast(message) {
  const duration =
    message.length > MAX_SHORT_MESSAGE_LENGTH ? Toast.LONG : Toast.SHORT;
  Toast.show(message, duration);
  // TalkBack reads a system toast; VoiceOver does not read simple-toast's view.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

export const toasts = {showToast};
