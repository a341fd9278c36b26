import {useWindowDimensions} from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 500;

// True on a phone in landscape, where decorative elements are omitted.
export function useIsWindowShort() {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
