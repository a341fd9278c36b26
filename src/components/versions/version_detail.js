import {observer} from 'mobx-react';
import {useState} from 'react';
import {View} from 'react-native';
import {CARD_RADIUS} from '../../theme/metrics';
import {useAnnouncement} from '../base/announcement';
import Button from '../base/button';
import Icon from '../base/icon';
import Label from '../base/label';
import SegmentedControl from '../base/segmented_control';
import {useStore} from '../base/store_context';
import {createStylesHook} from '../base/theme_context';
import TextCard from '../comparison/text_card';
import TextButton from '../header/text_button';

const VIEW_OPTIONS = [
  {value: 'preview', label: 'Preview'},
  {value: 'changes', label: 'Changes since'},
];
const RESTORED_MESSAGE = 'Version restored';

function RestoreNotice() {
  const styles = useStyles();
  const {versions} = useStore();
  useAnnouncement(RESTORED_MESSAGE);
  return (
    <View style={styles.notice}>
      <Icon name="circle-check" size={20} color="success" />
      <Label variant="rowTitle" style={styles.noticeText}>
        {RESTORED_MESSAGE}
      </Label>
      <TextButton label="Undo" isPrimary onPress={versions.undoRestore} />
    </View>
  );
}

// The selected version's text or changes, and the button that restores it.
function VersionDetail() {
  const styles = useStyles();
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

const useStyles = createStylesHook(colors => ({
  detail: {flex: 1, gap: 12},
  control: {marginVertical: -4},
  notice: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.field,
  },
  noticeText: {flex: 1},
}));

export default observer(VersionDetail);
