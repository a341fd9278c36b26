import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {describeSkippedImages} from '../../export/messages';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {ScrollingBanner} from '../base/banner';
import {useStore} from '../base/store_context';

const COLLAPSED_IMAGE_COUNT = 2;

// The last failure, or else the images that the export leaves out.
function ExportNotice() {
  const {failure, skippedImages} = useStore().export;
  const [maxCount, setMaxCount] = useState(COLLAPSED_IMAGE_COUNT);
  if (failure === null && skippedImages.length === 0) {
    return null;
  }
  const showAllAction = {
    label: 'Show All',
    onPress: () => setMaxCount(Infinity),
  };
  return failure ? (
    <ScrollingBanner {...failure} style={styles.notice} />
  ) : (
    <ScrollingBanner
      icon="image-off"
      color="accent"
      {...describeSkippedImages(skippedImages, maxCount)}
      actions={skippedImages.length > maxCount ? [showAllAction] : []}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: SCREEN_MARGIN, marginBottom: 12},
});

export default observer(ExportNotice);
