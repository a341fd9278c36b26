import {observer} from 'mobx-react';
import {EXPORT_FORMATS} from '../../export/formats';
import {useAnnouncement} from '../base/announcement';
import Button from '../base/button';
import ProgressIndicator from '../base/progress_indicator';
import StatusRow from '../base/status_row';
import {useStore} from '../base/store_context';

// While a file is being made, its progress replaces the button.
function ExportButton() {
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
    <StatusRow
      accessible
      role="progressbar"
      aria-label={job.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progress === null ? undefined : Math.round(progress * 100)}
      indicator={<ProgressIndicator ratio={progress} />}
      text={job.label}
      action={{label: 'Stop', onPress: exportStore.cancelJob}}
    />
  );
}

export default observer(ExportButton);
