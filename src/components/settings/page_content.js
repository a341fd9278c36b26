import {ScrollView, StyleSheet, View} from 'react-native';
import {CARD_RADIUS, SCREEN_MARGIN} from '../../theme/metrics';
import HomeBarSpacer from '../base/home_bar_spacer';
import {useIsWindowShort} from '../base/short_window';

// A page of Settings. `sample` stays in view above the part that scrolls, or beside
// it in a short window.
export default function PageContent({sample, children}) {
  const isSideBySide = useIsWindowShort();
  return (
    <View style={[styles.page, isSideBySide && styles.columns]}>
      {sample && (
        <ScrollView
          style={[
            styles.sample,
            isSideBySide ? styles.sideSample : styles.topSample,
          ]}>
          {sample}
        </ScrollView>
      )}
      <ScrollView style={styles.page} contentContainerStyle={styles.content}>
        {children}
        <HomeBarSpacer />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  columns: {flexDirection: 'row'},
  sample: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: CARD_RADIUS,
    marginLeft: SCREEN_MARGIN,
  },
  topSample: {maxHeight: '45%', marginRight: SCREEN_MARGIN, marginVertical: 4},
  sideSample: {width: '36%', marginVertical: 12},
  content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN},
});
