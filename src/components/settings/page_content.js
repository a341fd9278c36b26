import {ScrollView, StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/metrics';

// A page of Settings. `sample` stays in view above the part that scrolls.
export default function PageContent({sample, children}) {
  return (
    <>
      {sample && <View style={styles.sample}>{sample}</View>}
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  sample: {
    maxHeight: '30%',
    overflow: 'hidden',
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: 4,
  },
  content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 32},
});
