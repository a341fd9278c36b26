import {observer} from 'mobx-react';
import {ActivityIndicator, View} from 'react-native';
import {EXPORT_FORMATS} from '../../export/formats';
import {CARD_RADIUS} from '../../theme/metrics';
import {useAnnouncement} from '../base/announcement';
import Button from '../base/button';
import Label from '../base/label';
import ProgressRing from '../base/progress_ring';
import {useStore} from '../base/store_context';
import {createStylesHook, useTheme} from '../base/theme_context';
import TextButton from '../header/text_button';

// While a file is being made, its progress takes the button's place.
function ExportButton() {
  const styles = useStyles();
  const {colors} = useTheme();
  const {export: exportStore, settings} = useStore();
  const {job, progress} = exportStore;
  useAnnouncement(job?.label);

  if (job === null) {
    return (
      <Button
        icon="share"
        label={`Export ${EXPORT_FORMATS[settings.exportFormat].label}`}
        disabled={!exportStore.canExport}
        onPress={() => exportStore.exportFile()}
      />
    );
  }
  return (
    <View style={styles.job}>
      <View
        accessible
        role="progressbar"
        aria-label={job.label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={
          progress === null ? undefined : Math.round(progress * 100)
        }
        style={styles.progress}>
        {progress === null ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <ProgressRing ratio={progress} size={20} />
        )}
        <Label variant="rowTitle" style={styles.label}>
          {job.label}
        </Label>
      </View>
      <TextButton label="Stop" onPress={exportStore.cancelJob} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  job: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.card,
  },
  progress: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12},
  label: {flexShrink: 1},
}));

export default observer(ExportButton);
