import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../base/announcement';
import Button from '../base/button';
import Icon from '../base/icon';
import SegmentedControl from '../base/segmented_control';
import StatusRow from '../base/status_row';
import {useStore} from '../base/store_context';
import TextCard from '../comparison/text_card';

const VIEW_OPTIONS = [
  {value: 'preview', label: 'Preview'},
  {value: 'changes', label: 'Changes since'},
];
const RESTORED_MESSAGE = 'Version restored';

function RestoreNotice() {
  const {versions} = useStore();
  useAnnouncement(RESTORED_MESSAGE);
  return (
    <StatusRow
      indicator={<Icon name="circle-check" size={20} color="success" />}
      text={RESTORED_MESSAGE}
      action={{label: 'Undo', onPress: versions.undoRestore}}
    />
  );
}

// The selected version's text or changes, and the button that restores it.
function VersionDetail() {
  const {versions} = useStore();
  const [view, setView] = useState('preview');
  const {currentText, selectedId, selectedText, isRestoring} = versions;
  const isRestored =
    versions.lastRestore?.versionId === selectedId && !isRestoring;
  const isCurrentText = selectedText !== null && selectedText === currentText;
  return (
    <View style={styles.detail}>
      {currentText !== null && (
        <SegmentedControl
          label="Show"
          hasEqualSegments
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
          style={styles.control}
        />
      )}
      <TextCard
        text={selectedText}
        laterText={view === 'changes' ? currentText : null}
      />
      {isRestored ? (
        <RestoreNotice />
      ) : (
        <Button
          label={
            isCurrentText ? 'Same as the Current Text' : 'Restore This Version'
          }
          variant={isCurrentText ? 'secondary' : 'primary'}
          isBusy={isRestoring}
          disabled={!versions.canRestore}
          onPress={() => versions.restoreSelectedVersion()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: {flex: 1, gap: 12},
  control: {marginVertical: -4},
});

export default observer(VersionDetail);
