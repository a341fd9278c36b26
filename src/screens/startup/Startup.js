import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Button from '../../components/base/button';
import EmptyState from '../../components/base/empty_state';
import LoadingState from '../../components/base/loading_state';
import {useStore} from '../../components/base/store_context';

function StartupScreen() {
  const store = useStore();
  if (store.startStatus === 'starting') {
    return <LoadingState message="Opening your library…" />;
  }
  return (
    <SafeAreaView style={StyleSheet.absoluteFill}>
      <EmptyState
        icon="database"
        title="Deckle can't open its database"
        message="Your sheets are safe in your folder. Check that the device has free space, or continue without your earlier versions, goals and settings.">
        <Button label="Try Again" onPress={() => store.startApp()} />
        <Button
          label="Continue Without Them"
          variant="plain"
          onPress={() => store.startWithNewDatabase()}
        />
      </EmptyState>
    </SafeAreaView>
  );
}

export default observer(StartupScreen);
