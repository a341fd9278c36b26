import {observer} from 'mobx-react';
import {MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import {formatCount} from '../../utils/formatting';
import Label from '../base/label';
import {useStore} from '../base/store_context';

const STATUS_LABELS = {
  loading: '',
  readOnly: 'Read-only',
  missing: 'File missing',
  failed: "Couldn't save",
  saving: 'Saving',
  saved: 'Saved',
};

// "1,284 words · Saved". An error omits the count, so that it is never truncated.
function SheetStatus({tab, style}) {
  const {catalog} = useStore();
  const sheet = catalog.getSheet(tab.path);
  const hasProblem = ['missing', 'failed'].includes(tab.saveStatus);
  const hasCount = sheet?.status === 'indexed' && !hasProblem;
  const parts = [
    hasCount && formatCount(sheet.wordCount, 'word'),
    STATUS_LABELS[tab.saveStatus],
  ];
  return (
    <Label
      variant="caption"
      color={hasProblem ? 'danger' : 'secondaryText'}
      numberOfLines={1}
      ellipsizeMode="middle"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={style}>
      {parts.filter(Boolean).join(' · ')}
    </Label>
  );
}

export default observer(SheetStatus);
