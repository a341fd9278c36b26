import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar, StyleSheet} from 'react-native';
import {SheetProvider} from 'react-native-actions-sheet';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import '../components/action_sheets/action_sheets';
import {StoreContext} from '../components/base/store_context';
import {ThemeContext} from '../components/base/theme_context';
import {createRootStore} from '../stores/RootStore';
import {readSystemState, subscribeToSystem} from '../stores/system_events';
import CrashScreen from './crash/Crash';
import RootStack from './stacks/RootStack';
import StartupScreen from './startup/Startup';

function getNavigationTheme({colors, isDark}) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {...DefaultTheme.colors, background: colors.canvas},
  };
}

function createStore(services) {
  const store = createRootStore(services);
  store.layout.setSystemState(readSystemState());
  return store;
}

function App({services}) {
  const [store] = useState(() => createStore(services));
  const {navigation} = store;
  const theme = store.settings.resolvedTheme;

  useEffect(() => {
    const unsubscribe = subscribeToSystem(store);
    store.startApp();
    return () => {
      unsubscribe();
      store.stopApp();
    };
  }, [store]);

  return (
    <StoreContext value={store}>
      <ThemeContext value={theme}>
        <GestureHandlerRootView
          style={[styles.root, {backgroundColor: theme.colors.canvas}]}>
          <StatusBar
            barStyle={theme.isDark ? 'light-content' : 'dark-content'}
            hidden={store.layout.isComposing}
          />
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={() => store.library.sessions?.saveSessions()}>
              {store.startStatus === 'started' ? (
                <NavigationContainer
                  ref={navigation.containerRef}
                  theme={getNavigationTheme(theme)}
                  documentTitle={{enabled: false}}
                  onReady={navigation.updateCurrentScreen}
                  onStateChange={navigation.updateCurrentScreen}>
                  <SheetProvider>
                    <RootStack />
                  </SheetProvider>
                </NavigationContainer>
              ) : (
                <StartupScreen />
              )}
            </ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </StoreContext>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});

export default observer(App);
