import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/base/button';
import EmptyState from '../../components/base/empty_state';
import IconButton from '../../components/base/icon_button';
import LoadingState from '../../components/base/loading_state';
import ModalBody from '../../components/base/modal_body';
import ModalScreen from '../../components/base/modal_screen';
import {useStore} from '../../components/base/store_context';
import CloseButton from '../../components/header/close_button';
import VersionDetail from '../../components/versions/version_detail';
import VersionList from '../../components/versions/version_list';

const MIN_TWO_COLUMN_WINDOW_WIDTH = 560;

const VersionsContent = observer(function VersionsContent() {
  const {versions, layout} = useStore();
  if (versions.status === 'loading') {
    return <LoadingState message="Loading versions…" />;
  }
  if (versions.status === 'failed') {
    return (
      <EmptyState
        icon="triangle-alert"
        title="Couldn't load the versions"
        message="Your sheet isn't affected.">
        <Button label="Try Again" onPress={() => versions.loadVersions()} />
      </EmptyState>
    );
  }
  if (versions.versions.length === 0) {
    return (
      <EmptyState
        icon="history"
        title="No versions yet"
        message="Deckle keeps one every 10 minutes while you write, and whenever you save one.">
        <Button
          label="Save a Version"
          onPress={() => versions.saveVersion(versions.path)}
        />
      </EmptyState>
    );
  }
  const hasTwoColumns = layout.windowWidth >= MIN_TWO_COLUMN_WINDOW_WIDTH;
  return (
    <ModalBody style={hasTwoColumns && styles.columns}>
      <VersionList style={hasTwoColumns ? styles.sideList : styles.topList} />
      <VersionDetail />
    </ModalBody>
  );
});

function VersionsScreen() {
  const {versions} = useStore();
  useEffect(() => versions.stopLoading, [versions]);
  return (
    <ModalScreen
      isWide
      title="Versions"
      leading={<CloseButton />}
      trailing={
        <IconButton
          icon="plus"
          label="Save Version"
          onPress={() => versions.saveVersion(versions.path)}
        />
      }>
      <VersionsContent />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: 16},
  sideList: {flexGrow: 0, width: '36%', minWidth: 230},
  topList: {flexGrow: 0, maxHeight: '30%'},
});

export default observer(VersionsScreen);
