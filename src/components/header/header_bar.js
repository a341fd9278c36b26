import {StyleSheet, View} from 'react-native';
import {HEADER_HEIGHT} from '../../theme/metrics';
import BarTitle from './bar_title';

// A centered title, or `children`, between `leading` and `trailing` buttons. A long
// title extends into a side that has no button.
export default function HeaderBar({title, leading, trailing, children}) {
  const hasEmptySide = !leading || !trailing;
  return (
    <View style={styles.bar}>
      <View style={[styles.side, !leading && styles.emptySide]}>{leading}</View>
      {children ?? (
        <BarTitle style={hasEmptySide ? styles.wideTitle : styles.title}>
          {title}
        </BarTitle>
      )}
      <View
        style={[styles.side, styles.trailing, !trailing && styles.emptySide]}>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  side: {
    flexGrow: 1,
    flexBasis: 88,
    flexDirection: 'row',
    alignItems: 'center',
  },
  emptySide: {flexShrink: 1},
  trailing: {justifyContent: 'flex-end'},
  title: {flexShrink: 1},
  // Leaves one side and a margin in a 320 pt window.
  wideTitle: {flexShrink: 0, maxWidth: '68%'},
});
