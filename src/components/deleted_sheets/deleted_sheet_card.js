import {useMemo} from 'react';
import {getRemainingDayCount} from '../../files/saving/deleted_files';
import {analyzeSheet} from '../../markdown/analysis';
import {formatCount, formatGroupPath} from '../../utils/formatting';
import {getParentPath, getSheetName} from '../../utils/paths';
import Label from '../base/label';
import {useStore} from '../base/store_context';
import CardCaption from '../cells/card_caption';
import ListCard from '../cells/list_card';
import {getAlignmentStyle} from '../cells/text_alignment';

export function listDeletionDetails(sheet, libraryName) {
  return [
    `${formatCount(getRemainingDayCount(sheet), 'day')} left`,
    sheet.isExternal && 'Deleted elsewhere',
    formatGroupPath(getParentPath(sheet.path), libraryName),
  ].filter(Boolean);
}

export default function DeletedSheetCard({sheet}) {
  const {deletedSheets, library} = useStore();
  const {excerpt} = useMemo(
    () => analyzeSheet(sheet.leadingText),
    [sheet.leadingText],
  );
  const name = getSheetName(sheet.path);
  const details = listDeletionDetails(sheet, library.name);
  return (
    <ListCard
      aria-label={name}
      accessibilityHint={details.join(', ')}
      onPress={() => deletedSheets.previewSheet(sheet)}>
      <Label
        variant="rowTitle"
        numberOfLines={2}
        style={getAlignmentStyle(name)}>
        {name}
      </Label>
      {excerpt !== '' && (
        <Label
          variant="excerpt"
          color="secondaryText"
          numberOfLines={2}
          style={getAlignmentStyle(excerpt)}>
          {excerpt}
        </Label>
      )}
      <CardCaption details={details} />
    </ListCard>
  );
}
