import {getEnv} from 'mobx-state-tree';
import {applySheetEdits} from '../../files/organizing/sheet_edits';
import {formatPathList} from '../../utils/formatting';

// Applies `edits` with progress, names the sheets that were left out, and offers
// to try those again. Resolves to whether nothing was left out.
export async function applyAndReportEdits(root, {edits, unreadPaths, subject}) {
  const {organizer} = root;
  const remainingEdits = await organizer.runTask(`Updating ${subject}`, task =>
    applySheetEdits(organizer.fileContext, edits, task),
  );
  const sections = [
    [remainingEdits.map(edit => edit.path), 'Not updated'],
    [unreadPaths, "Couldn't be read, so not checked"],
  ]
    .filter(([paths]) => paths.length > 0)
    .map(([paths, heading]) => `${heading}:\n${formatPathList(paths)}`);
  if (sections.length === 0 || !root.library.isOpen) {
    return sections.length === 0;
  }
  const canRetry = remainingEdits.length > 0;
  const answer = await getEnv(root).dialogs.showDialog({
    title: `Some ${subject} weren't ${canRetry ? 'updated' : 'checked'}`,
    message: sections.join('\n\n'),
    buttons: [
      {id: 'ok', label: 'OK', style: 'cancel'},
      ...(canRetry
        ? [{id: 'retry', label: 'Try Again', style: 'default'}]
        : []),
    ],
  });
  return (
    answer === 'retry' &&
    applyAndReportEdits(root, {edits: remainingEdits, unreadPaths, subject})
  );
}
