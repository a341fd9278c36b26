import {View} from 'react-native';
import {CARD_RADIUS} from '../../theme/metrics';
import TextButton from '../header/text_button';
import Label from './label';
import {createStylesHook} from './theme_context';

// Replaces a Button while its work runs, or after it. `action` is {label, onPress};
// the other props describe the indicator and the text to a screen reader.
export default function StatusRow({indicator, text, action, ...statusProps}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.status} {...statusProps}>
        {indicator}
        <Label variant="rowTitle" style={styles.text}>
          {text}
        </Label>
      </View>
      <TextButton isPrimary {...action} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.field,
  },
  status: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10},
  text: {flexShrink: 1},
}));
