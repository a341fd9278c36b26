import {useRoute} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN} from '../../theme/metrics';

// Fills a ModalScreen whose buttons sit at the bottom, clear of the home bar.
export default function ModalBody({style, children}) {
  const {params} = useRoute();
  const insets = useSafeAreaInsets();
  const bottomInset = params.isFormSheet ? 0 : insets.bottom;
  const paddingBottom = Math.max(bottomInset, SCREEN_MARGIN);
  return <View style={[styles.body, {paddingBottom}, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  body: {flex: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN},
});
