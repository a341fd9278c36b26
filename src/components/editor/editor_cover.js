import {observer} from 'mobx-react';
import {View} from 'react-native';
import Button from '../base/button';
import EmptyState from '../base/empty_state';
import LoadingState from '../base/loading_state';
import {useStore} from '../base/store_context';
import {createStylesHook} from '../base/theme_context';
import {getFileNotice} from './file_notices';

const CoverContent = observer(function CoverContent({tab}) {
  const {catalog, tabs} = useStore();
  if (tab === null) {
    // An empty Library has its own message beside this pane.
    return catalog.sheets.length === 0 ? null : (
      <EmptyState
        icon="book-open"
        title="No sheet open"
        message="Choose a sheet from the library, or start a new one."
      />
    );
  }
  const {session} = tab;
  const notice = session.buffer === null ? getFileNotice(session) : null;
  if (notice === null) {
    const isDownloading =
      catalog.getSheet(tab.path)?.status === 'notDownloaded';
    return (
      <LoadingState message={isDownloading ? 'Downloading…' : 'Opening…'} />
    );
  }
  return (
    <EmptyState {...notice}>
      {session.fileStatus === 'failed' && (
        <Button label="Try Again" onPress={() => session.synchronizeFile()} />
      )}
      <Button
        label="Close Sheet"
        variant="secondary"
        onPress={() => tabs.closeTab(tab)}
      />
    </EmptyState>
  );
});

// Overlays the web view, which stays mounted, while it has no text to show.
function EditorCover() {
  const styles = useStyles();
  const {editor, tabs} = useStore();
  if (editor.shownTab !== null) {
    return null;
  }
  return (
    <View style={styles.cover}>
      <CoverContent tab={tabs.activeTab} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  cover: {position: 'absolute', inset: 0, backgroundColor: colors.background},
}));

export default observer(EditorCover);
