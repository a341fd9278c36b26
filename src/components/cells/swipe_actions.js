import {observer} from 'mobx-react';
import {useEffect, useRef, useState} from 'react';
import {Animated, View} from 'react-native';
import {Swipeable} from 'react-native-gesture-handler';
import IconButton from '../base/icon_button';
import {useStore} from '../base/store_context';
import {createStylesHook} from '../base/theme_context';

// A spring with these rest thresholds ends in its first frame.
const INSTANT_SPRING = {
  restDisplacementThreshold: 1e6,
  restSpeedThreshold: 1e6,
};

// Reveals a round button on either side of `renderContent(isSwiped)`. `leading` and
// `trailing` are {icon, label, onPress}. `itemKey` changes when a list recycles
// the cell.
function SwipeActions({itemKey, leading, trailing, renderContent}) {
  const styles = useStyles();
  const {isMotionReduced} = useStore().layout;
  const swipeableRef = useRef(null);
  const [swipedKey, setSwipedKey] = useState(null);
  const isSwiped = swipedKey === itemKey;

  useEffect(() => {
    if (swipedKey !== null && !isSwiped) {
      swipeableRef.current.reset();
      setSwipedKey(null);
    }
  }, [swipedKey, isSwiped]);

  // The frame gives the swipe its width; the button exists only during a swipe.
  function renderAction({icon, label, onPress}, progress, buttonStyle) {
    const ratio = progress.interpolate({
      inputRange: [0, 1],
      outputRange: [0, 1],
      extrapolate: 'clamp',
    });
    return (
      <View style={styles.frame}>
        {isSwiped && (
          <Animated.View
            style={{
              opacity: ratio,
              transform: [{scale: isMotionReduced ? 1 : ratio}],
            }}>
            <IconButton
              icon={icon}
              label={label}
              color="onAccent"
              onPress={() => {
                swipeableRef.current.close();
                onPress();
              }}
              style={[styles.button, buttonStyle]}
            />
          </Animated.View>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      animationOptions={isMotionReduced ? INSTANT_SPRING : undefined}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setSwipedKey(itemKey)}
      onSwipeableClose={() => setSwipedKey(null)}
      renderLeftActions={progress =>
        renderAction(leading, progress, styles.leading)
      }
      renderRightActions={progress =>
        renderAction(trailing, progress, styles.trailing)
      }>
      {renderContent(isSwiped)}
    </Swipeable>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {overflow: 'visible'},
  frame: {width: 72, alignItems: 'center', justifyContent: 'center'},
  button: {width: 48, height: 48, borderRadius: 24},
  leading: {backgroundColor: colors.accent},
  trailing: {backgroundColor: colors.danger},
}));

export default observer(SwipeActions);
