import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN} from '../../theme/metrics';

// The buttons at the bottom of a ModalScreen, clear of the home bar.
export function ModalFooter({style = styles.footer, children}) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SCREEN_MARGIN);
  return (
    <View style={[styles.margins, {paddingBottom}, style]}>{children}</View>
  );
}

// Fills a ModalScreen with content whose last child is such a button.
export default function ModalBody({style, children}) {
  return <ModalFooter style={[styles.body, style]}>{children}</ModalFooter>;
}

const styles = StyleSheet.create({
  margins: {paddingHorizontal: SCREEN_MARGIN},
  footer: {paddingTop: 12},
  body: {flex: 1, gap: 12},
});
