import {
  AccessibilityInfo,
  Appearance,
  AppState,
  Dimensions,
} from 'react-native';

export function readSystemState() {
  const {width, height, fontScale} = Dimensions.get('window');
  return {
    windowWidth: width,
    windowHeight: height,
    fontScale,
    colorScheme: Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
  };
}

// Keeps the stores up to date with the system, until the returned function is called.
export function subscribeToSystem(store) {
  const {layout} = store;
  const updateSystemState = () => layout.setSystemState(readSystemState());
  const updateReducedMotion = isMotionReduced =>
    layout.setSystemState({isMotionReduced});

  // iOS goes inactive first, and may end the app from there.
  function updateAppState(appState) {
    store.setForeground(appState === 'active');
    if (store.isInForeground && store.library.problem === 'noAccess') {
      store.library.reopenLibrary();
    }
  }

  AccessibilityInfo.isReduceMotionEnabled().then(updateReducedMotion);
  const subscriptions = [
    Dimensions.addEventListener('change', updateSystemState),
    Appearance.addChangeListener(updateSystemState),
    AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      updateReducedMotion,
    ),
    AppState.addEventListener('change', updateAppState),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}
