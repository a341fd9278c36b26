import {useState} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useIsKeyboardDocked} from './keyboard_state';

// Fills a parent that ends at the bottom of the window, and keeps its children
// above the keyboard, or above the home bar when `hasBottomInset`.
export default function KeyboardSafeView({
  hasBottomInset = true,
  style,
  children,
}) {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isKeyboardDocked = useIsKeyboardDocked();
  const [height, setHeight] = useState(frame.height);
  const paddingBottom = hasBottomInset && !isKeyboardDocked ? insets.bottom : 0;

  // KeyboardAvoidingView knows only its position in its parent. The offset is that
  // parent's distance from the top of the window, as in an iOS page sheet.
  return (
    <View
      style={styles.fill}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={isKeyboardDocked}
        keyboardVerticalOffset={frame.height - height}
        style={styles.fill}>
        <View style={[styles.fill, {paddingBottom}]}>
          <View style={[styles.fill, style]}>{children}</View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
