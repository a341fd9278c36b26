import {StyleSheet, View} from 'react-native';
import {HEADER_HEIGHT} from '../../theme/metrics';
import BarTitle from './bar_title';

// A centered title, or `children`, between `leading` and `trailing` buttons.
export default function HeaderBar({title, leading, trailing, children}) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{leading}</View>
      {children ?? <BarTitle style={styles.title}>{title}</BarTitle>}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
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
  side: {flex: 1, minWidth: 88, flexDirection: 'row', alignItems: 'center'},
  trailing: {justifyContent: 'flex-end'},
  title: {flexShrink: 1},
});
