import {ScrollView, StyleSheet} from 'react-native';
import {CARD_RADIUS, SCREEN_MARGIN} from '../../theme/metrics';
import HomeBarSpacer from '../base/home_bar_spacer';

// A page of Settings. `sample` stays in view above the part that scrolls.
export default function PageContent({sample, children}) {
  return (
    <>
      {sample && <ScrollView style={styles.sample}>{sample}</ScrollView>}
      <ScrollView contentContainerStyle={styles.content}>
        {children}
        <HomeBarSpacer />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  sample: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '30%',
    borderRadius: CARD_RADIUS,
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: 4,
  },
  content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN},
});
