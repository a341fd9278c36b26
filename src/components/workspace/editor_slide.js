import {useCallback, useEffect, useMemo, useState} from 'react';
import {Animated, Easing, Platform} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';

const SLIDE_DURATION_MS = 280;
const EDGE_WIDTH = 20;
const DISMISS_VELOCITY = 600;

// Drives the phone's editor sliding over the Library. `hiddenRatio` is 0 with the
// editor on top and 1 with it off screen; `edgeSwipe` is iOS's swipe back.
export function useEditorSlide({
  isOnTop,
  isAnimated,
  isSwipeEnabled,
  width,
  onSwipeBack,
}) {
  const [hiddenRatio] = useState(() => new Animated.Value(isOnTop ? 0 : 1));

  const animateSlide = useCallback(
    toValue =>
      Animated.timing(hiddenRatio, {
        toValue,
        duration: isAnimated ? SLIDE_DURATION_MS : 0,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: ['ios', 'android'].includes(Platform.OS),
      }).start(),
    [hiddenRatio, isAnimated],
  );

  useEffect(() => animateSlide(isOnTop ? 0 : 1), [isOnTop, animateSlide]);

  const edgeSwipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('editorEdgeSwipe')
        // Android's own back gesture starts at the same edge.
        .enabled(isSwipeEnabled && Platform.OS === 'ios')
        .runOnJS(true)
        .hitSlop({left: 0, width: EDGE_WIDTH})
        .activeOffsetX(10)
        .failOffsetY([-10, 10])
        .onUpdate(({translationX}) =>
          hiddenRatio.setValue(Math.max(0, translationX / width)),
        )
        .onEnd(({translationX, velocityX}, isCompleted) => {
          const isFarEnough =
            translationX > width / 2 || velocityX > DISMISS_VELOCITY;
          if (isCompleted && isFarEnough) {
            onSwipeBack();
          } else {
            animateSlide(0);
          }
        }),
    [hiddenRatio, isSwipeEnabled, onSwipeBack, animateSlide, width],
  );

  return {hiddenRatio, edgeSwipe};
}
