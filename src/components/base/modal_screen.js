import {useRoute} from '@react-navigation/native';
import {Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import HeaderBar from '../header/header_bar';
import KeyboardSafeView from '../keyboard/keyboard_safe_view';
import Overlay from './overlay';
import {createStylesHook} from './theme_context';

// The frame of a modal screen: the system's modal on a phone, and a form sheet on
// a tablet. With a title or buttons it has a header. `label` names one without.
// Its content reaches under the home bar: end it with HomeBarSpacer or ModalFooter.
export default function ModalScreen({
  title,
  label = title,
  leading,
  trailing,
  isWide = false,
  children,
}) {
  const styles = useStyles();
  const {params} = useRoute();
  const insets = useSafeAreaInsets();
  const header = (title || leading || trailing) && (
    <HeaderBar title={title} leading={leading} trailing={trailing} />
  );

  if (params.isFormSheet) {
    return (
      <Overlay
        label={label}
        panelStyle={[styles.formSheet, isWide && styles.wide]}>
        {header}
        {children}
      </Overlay>
    );
  }
  const safeAreaPadding = {
    // An iOS page sheet already starts below the status bar.
    paddingTop: Platform.OS === 'ios' ? 4 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <KeyboardSafeView>
        {header}
        {children}
      </KeyboardSafeView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.canvas},
  formSheet: {maxWidth: 560, height: 760, backgroundColor: colors.canvas},
  wide: {maxWidth: 900},
}));
