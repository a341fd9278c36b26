import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN} from '../../theme/metrics';
import IconButton from '../base/icon_button';
import {useStore} from '../base/store_context';
import {createStylesHook} from '../base/theme_context';

export const NEW_SHEET_BUTTON_SIZE = 56;

// In a header, or with `isFloating` over the bottom corner of the list.
export default function NewSheetButton({isFloating = false}) {
  const styles = useStyles();
  const {browser, organizer} = useStore();
  const insets = useSafeAreaInsets();
  return (
    <IconButton
      icon="square-pen"
      label="New sheet"
      color={isFloating ? 'onAccent' : 'accent'}
      onPress={() => organizer.promptForNewSheet(browser.currentGroupPath)}
      style={
        isFloating && [styles.floating, {bottom: insets.bottom + SCREEN_MARGIN}]
      }
    />
  );
}

const useStyles = createStylesHook(colors => ({
  floating: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    width: NEW_SHEET_BUTTON_SIZE,
    height: NEW_SHEET_BUTTON_SIZE,
    borderRadius: NEW_SHEET_BUTTON_SIZE / 2,
    backgroundColor: colors.accent,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.25)',
  },
}));
