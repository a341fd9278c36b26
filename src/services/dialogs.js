import pLimit from 'p-limit';
import {Alert, Platform} from 'react-native';

const MAX_BUTTON_COUNT = 3;

// Android replaces a visible alert without answering it.
const runInOrder = pLimit(1);

// Android ignores `style` and makes the last button the positive one.
function sortButtons(buttons) {
  return Platform.OS === 'android'
    ? [
        ...buttons.filter(button => button.style === 'cancel'),
        ...buttons.filter(button => button.style !== 'cancel'),
      ]
    : buttons;
}

function showAlert({title, message, buttons}) {
  return new Promise(resolve => {
    Alert.alert(
      title,
      message,
      sortButtons(buttons).map(({id, label, style}) => ({
        text: label,
        style,
        onPress: () => resolve(id),
      })),
      {cancelable: true, onDismiss: () => resolve(null)},
    );
  });
}

async function showDialog(dialog) {
  const buttonCount = dialog.buttons.length;
  if (buttonCount === 0 || buttonCount > MAX_BUTTON_COUNT) {
    throw new RangeError(
      `showDialog takes 1 to ${MAX_BUTTON_COUNT} buttons: buttonCount=${buttonCount}`,
    );
  }
  return runInOrder(() => showAlert(dialog));
}

export const dialogs = {showDialog};
