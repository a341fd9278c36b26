import {useWindowDimensions} from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 500;

// True on a phone in landscape, which has no height to spare for ornament.
export function useIsWindowShort() {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
