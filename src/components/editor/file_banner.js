import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {ScrollingBanner} from '../base/banner';
import {useStore} from '../base/store_context';
import {getFileNotice} from './file_notices';

function getActions({conflicts}, tab) {
  const {session} = tab;
  switch (session.fileStatus) {
    case 'conflict':
      return [{label: 'Compare', onPress: () => conflicts.openResolver(tab)}];
    case 'missing':
      return [
        {label: 'Save Again', onPress: () => conflicts.saveAgain(tab)},
        {label: 'Close Sheet', onPress: () => conflicts.closeMissingSheet(tab)},
      ];
    case 'invalidText':
    case 'tooLarge':
      return session.isDirty
        ? [
            {
              label: 'Save My Text as a Copy',
              onPress: () => conflicts.saveAsCopy(tab),
            },
          ]
        : [];
    case 'failed':
      return [{label: 'Try Again', onPress: () => session.saveText()}];
    default:
      return [];
  }
}

// Says why the visible sheet is out of sync with its file.
function FileBanner({tab}) {
  const store = useStore();
  const notice = getFileNotice(tab.session);
  if (notice === null || tab.session.buffer === null) {
    return null;
  }
  return (
    <ScrollingBanner
      {...notice}
      actions={getActions(store, tab)}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: SCREEN_MARGIN, marginVertical: 8},
});

export default observer(FileBanner);
