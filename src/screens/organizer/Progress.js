import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../components/base/announcement';
import Button from '../../components/base/button';
import Label from '../../components/base/label';
import Overlay from '../../components/base/overlay';
import ProgressIndicator from '../../components/base/progress_indicator';
import {useStore} from '../../components/base/store_context';
import {formatCount, formatNumber} from '../../utils/formatting';

function getProgressLabel({completedCount, totalCount}) {
  return totalCount === null
    ? 'This can take a moment…'
    : `${formatNumber(completedCount)} of ${formatCount(totalCount, 'sheet')}`;
}

// Closing the dialog in any way cancels a task that is still running.
function ProgressScreen({navigation}) {
  const {task} = useStore().organizer;
  const percent = Math.floor(
    (100 * task.completedCount) / (task.totalCount || 1),
  );
  useAnnouncement(task.title);
  useEffect(
    () => navigation.addListener('beforeRemove', () => task.cancelTask()),
    [navigation, task],
  );

  return (
    <Overlay label={task.title} panelStyle={styles.panel}>
      <Label role="heading" variant="header">
        {task.title}
      </Label>
      <View
        accessible
        role="progressbar"
        aria-label={task.title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={task.totalCount === null ? undefined : percent}
        style={styles.progress}>
        <ProgressIndicator
          ratio={task.totalCount === null ? null : percent / 100}
        />
        <Label variant="excerpt" color="secondaryText" style={styles.label}>
          {getProgressLabel(task)}
        </Label>
      </View>
      {task.hasCancelButton && (
        <Button
          label="Cancel"
          variant="secondary"
          onPress={() => navigation.goBack()}
          style={styles.button}
        />
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {maxWidth: 380, gap: 12, padding: 20},
  progress: {flexDirection: 'row', alignItems: 'center', gap: 10},
  label: {flex: 1, fontVariant: ['tabular-nums']},
  button: {minHeight: 46, marginTop: 4},
});

export default observer(ProgressScreen);
