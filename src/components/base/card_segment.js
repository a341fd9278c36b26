import {View} from 'react-native';
import {CARD_RADIUS} from '../../theme/metrics';
import {Separator} from './card';
import {createStylesHook} from './theme_context';

// One row of a Card whose rows are separate items of a virtualized list.
export default function CardSegment({isFirst, isLast, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {backgroundColor: colors.card},
  first: {borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS},
  last: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
}));
