import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Button from '../../components/base/button';
import EmptyState from '../../components/base/empty_state';

// Shown after a rendering error. The stores, and so the text, outlive the screens.
export default function CrashScreen({resetErrorBoundary}) {
  return (
    <SafeAreaView style={StyleSheet.absoluteFill}>
      <EmptyState
        icon="triangle-alert"
        title="Something went wrong"
        message="Deckle couldn't show this screen. Nothing that you wrote is lost.">
        <Button label="Continue" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </SafeAreaView>
  );
}
