import {useNavigation} from '@react-navigation/native';
import {Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN} from '../../theme/metrics';
import KeyboardSafeView from '../keyboard/keyboard_safe_view';
import {createStylesHook} from './theme_context';

// The content of a transparent modal screen: a panel over a scrim, clear of the
// keyboard. A tap on the scrim closes the screen.
export default function Overlay({
  label,
  isTopAligned = false,
  panelStyle,
  children,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.scrim, {paddingTop: insets.top}]}>
      <KeyboardSafeView
        hasBottomInset
        style={[styles.container, isTopAligned && styles.topAligned]}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={() => navigation.goBack()}
          style={StyleSheet.absoluteFill}
        />
        <View
          role="dialog"
          aria-label={label}
          aria-modal
          onAccessibilityEscape={() => navigation.goBack()}
          style={[styles.panel, panelStyle]}>
          {children}
        </View>
      </KeyboardSafeView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
  },
  topAligned: {justifyContent: 'flex-start', paddingTop: 48},
  panel: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: 16,
    // A shadow alone does not show on a dark scrim.
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: '0 12px 48px rgba(0, 0, 0, 0.25)',
  },
}));
