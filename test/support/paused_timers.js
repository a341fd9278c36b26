import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';

// Android pauses timers in the background, so this runs promise jobs only.
export function changeAppStateWithoutTimers(appState) {
  const [, listener] = AppState.addEventListener.mock.calls.findLast(
    ([eventName]) => eventName === 'change',
  );
  return act(async () => {
    listener(appState);
    await new Promise(jest.requireActual('node:timers').setImmediate);
  });
}
