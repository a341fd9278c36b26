import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {View} from 'react-native';
import {formatCount, formatNumber} from '../../utils/formatting';
import {useAnnouncement} from '../../components/base/announcement';
import Button from '../../components/base/button';
import Label from '../../components/base/label';
import Overlay from '../../components/base/overlay';
import {useStore} from '../../components/base/store_context';
import {createStylesHook} from '../../components/base/theme_context';

function getProgressLabel({completedCount, totalCount}) {
  return totalCount === null
    ? 'This can take a moment…'
    : `${formatNumber(completedCount)} of ${formatCount(totalCount, 'sheet')}`;
}

// Closing the dialog in any way cancels a task that is still running.
function ProgressScreen({navigation}) {
  const styles = useStyles();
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
        aria-valuenow={percent}
        style={styles.track}>
        <View style={[styles.bar, {width: `${percent}%`}]} />
      </View>
      <Label variant="excerpt" color="secondaryText">
        {getProgressLabel(task)}
      </Label>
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

const useStyles = createStylesHook(colors => ({
  panel: {maxWidth: 380, gap: 12, padding: 20},
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: colors.field,
  },
  bar: {height: '100%', borderRadius: 3, backgroundColor: colors.accent},
  button: {minHeight: 46, marginTop: 4},
}));

export default observer(ProgressScreen);
