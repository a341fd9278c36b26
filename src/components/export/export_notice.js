import {observer} from 'mobx-react';
import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {describeSkippedImages} from '../../export/messages';
import {SCREEN_MARGIN} from '../../theme/metrics';
import Banner from '../base/banner';
import {useStore} from '../base/store_context';

const COLLAPSED_IMAGE_COUNT = 2;

// The last failure, or else the pictures that the export leaves out.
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
  return (
    <ScrollView style={styles.notice}>
      {failure ? (
        <Banner {...failure} />
      ) : (
        <Banner
          icon="image-off"
          color="accent"
          {...describeSkippedImages(skippedImages, maxCount)}
          actions={skippedImages.length > maxCount ? [showAllAction] : []}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 0,
    maxHeight: '45%',
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 12,
  },
});

export default observer(ExportNotice);
