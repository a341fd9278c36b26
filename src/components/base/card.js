import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_RADIUS} from '../../theme/metrics';
import {createStylesHook} from './theme_context';

// A flat rounded surface, with a separator between each two children.
export default function Card({children, style}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).flatMap((child, index) =>
        index === 0
          ? [child]
          : [
              <View key={`separator:${child.key}`} style={styles.separator} />,
              child,
            ],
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
