import {StyleSheet} from 'react-native';
import {MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import Label from '../base/label';
import Touchable from '../base/touchable';

export default function TextButton({
  label,
  isPrimary = false,
  onPress,
  ...touchableProps
}) {
  return (
    <Touchable
      onPress={() => onPress()}
      style={styles.button}
      {...touchableProps}>
      <Label
        variant={isPrimary ? 'header' : 'action'}
        color="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
});
