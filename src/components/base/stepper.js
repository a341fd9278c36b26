import {View} from 'react-native';
import {MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import IconButton from './icon_button';
import Label from './label';
import {createStylesHook} from './theme_context';

// `text` between a minus and a plus button, each given as {label, disabled, onPress}.
export default function Stepper({text, minusButton, plusButton}) {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <View style={styles.track} />
      <IconButton icon="minus" size={18} {...minusButton} />
      <Label
        variant="excerpt"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}>
        {text}
      </Label>
      <IconButton icon="plus" size={18} {...plusButton} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  track: {
    position: 'absolute',
    inset: 0,
    marginVertical: 5,
    borderRadius: 10,
    backgroundColor: colors.field,
  },
  text: {marginHorizontal: -8, pointerEvents: 'none'},
}));
