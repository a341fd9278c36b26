import {useMemo, useState} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useIsKeyboardDocked} from './keyboard_state';

// Fills a parent that ends at the bottom of the window, and keeps its children
// above the keyboard, and with `hasBottomInset` above the home bar. Their bottom
// safe area inset is what remains for them to clear.
export default function KeyboardSafeView({
  hasBottomInset = false,
  style,
  children,
}) {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isKeyboardDocked = useIsKeyboardDocked();
  const [height, setHeight] = useState(frame.height);
  const bottomInset = isKeyboardDocked ? 0 : insets.bottom;
  const paddingBottom = hasBottomInset ? bottomInset : 0;
  const innerInsets = useMemo(
    () => ({...insets, bottom: bottomInset - paddingBottom}),
    [insets, bottomInset, paddingBottom],
  );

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
          <SafeAreaInsetsContext value={innerInsets}>
            <View style={[styles.fill, style]}>{children}</View>
          </SafeAreaInsetsContext>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
