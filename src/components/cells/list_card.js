import {View} from 'react-native';
import {CARD_RADIUS} from '../../theme/metrics';
import {createStylesHook} from '../base/theme_context';
import Touchable from '../base/touchable';

export const CARD_GAP = 8;

// The frame of a sheet in a list: lines of text, and an `accessory` beside them.
export default function ListCard({
  isSelected = false,
  accessory,
  children,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-selected={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      {...touchableProps}>
      <View style={styles.lines}>{children}</View>
      {accessory}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.card,
  },
  selected: {backgroundColor: colors.selectedCard},
  lines: {flex: 1, gap: 4},
}));
