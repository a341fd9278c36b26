import {Pressable, StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE} from '../../theme/metrics';

// The base of every control: at least MIN_TARGET_SIZE, and dimmed while pressed.
export default function Touchable({
  role = 'button',
  disabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE},
  pressed: {opacity: 0.55},
  disabled: {opacity: 0.35},
});
