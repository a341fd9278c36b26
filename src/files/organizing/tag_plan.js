import {getTagRenameChanges} from '../../markdown/rewrites';
import {listContents} from './directory_contents';
import {createSheetEdit, inspectSheets} from './sheet_edits';

// Resolves to {edits, unreadPaths}, with one edit for each sheet that changes.
export async function planTagRename(context, {oldName, newName, task}) {
  const getChanges = text => getTagRenameChanges(text, oldName, newName);
  const edits = [];
  const unreadPaths = await inspectSheets(context, {
    contents: await listContents(context.libraryFiles, '', task),
    names: [oldName],
    task,
    inspectText(text, path) {
      if (getChanges(text).length > 0) {
        edits.push(createSheetEdit(path, getChanges));
      }
    },
  });
  return {edits, unreadPaths};
}
