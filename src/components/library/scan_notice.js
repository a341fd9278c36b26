import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {formatNumber} from '../../utils/formatting';
import Banner from '../base/banner';
import Label from '../base/label';
import ProgressRing from '../base/progress_ring';
import {useStore} from '../base/store_context';

// Indexing fewer sheets finishes too quickly to show progress.
const MIN_PROGRESS_SHEET_COUNT = 20;

function IndexProgress({indexedCount, totalCount}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Reading sheets"
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={indexedCount}
      style={[styles.notice, styles.progress]}>
      <ProgressRing ratio={indexedCount / totalCount} size={16} />
      <Label variant="caption" color="secondaryText" style={styles.text}>
        Reading sheets: {formatNumber(indexedCount)} of{' '}
        {formatNumber(totalCount)}
      </Label>
    </View>
  );
}

// Says why the list or the search may be incomplete.
function ScanNotice() {
  const {browser, catalog} = useStore();
  const {indexProgress, limitMessage} = catalog;

  if (indexProgress?.totalCount >= MIN_PROGRESS_SHEET_COUNT) {
    return <IndexProgress {...indexProgress} />;
  }
  if (catalog.scanStatus === 'failed' && catalog.sheets.length > 0) {
    return (
      <Banner
        title="Couldn't check the whole folder"
        message="This list may be out of date."
        actions={[{label: 'Try Again', onPress: browser.refreshLibrary}]}
        style={styles.notice}
      />
    );
  }
  return (
    limitMessage !== null && (
      <Banner
        title="Some sheets aren't shown"
        message={limitMessage}
        style={styles.notice}
      />
    )
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: SCREEN_MARGIN, marginVertical: 6},
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 4,
  },
  text: {flex: 1, fontVariant: ['tabular-nums']},
});

export default observer(ScanNotice);
