import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

// Ends content that scrolls under the home bar, so that its last row can clear it.
export default function HomeBarSpacer() {
  return <View style={{height: useSafeAreaInsets().bottom}} />;
}
