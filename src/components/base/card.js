import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_RADIUS} from '../../theme/metrics';
import {createStylesHook} from './theme_context';

export function Separator() {
  return <View style={useStyles().separator} />;
}

// A flat rounded surface, with a separator between each two children.
export default function Card({children, style}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).flatMap((child, index) =>
        index === 0
          ? [child]
          : [<Separator key={`separator:${child.key}`} />, child],
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: 14,
    backgroundColor: colors.border,
  },
}));
