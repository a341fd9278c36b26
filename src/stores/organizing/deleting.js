import {getEnv} from 'mobx-state-tree';
import {deleteItem, readSheetFiles} from '../../files/organizing/deletion';
import {listContents} from '../../files/organizing/directory_contents';
import {formatCount, formatPathList} from '../../utils/formatting';
import {confirmAction} from '../confirmation';

// Resolves to {sheetPaths, otherLabel}. otherLabel counts what else is deleted,
// and is '' when there is nothing.
async function describeItem(root, path) {
  const {organizer} = root;
  if (!organizer.isGroup(path)) {
    return {sheetPaths: [path], otherLabel: ''};
  }
  const {sheets, otherPaths, skippedPaths, unlistedPaths} =
    await organizer.runCancellableTask('Checking the group', task =>
      listContents(getEnv(root).libraryFiles, path, task),
    );
  const otherLabel = [
    [otherPaths.length, 'other file'],
    [skippedPaths.length, 'hidden folder'],
    [unlistedPaths.length, 'unreadable folder'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun))
    .join(' and ');
  return {sheetPaths: sheets.map(sheet => sheet.path), otherLabel};
}

function getGroupMessage({sheetPaths, otherLabel}, hasTrash) {
  if (sheetPaths.length === 0 && otherLabel === '') {
    return 'This group is empty.';
  }
  const sheets = formatCount(sheetPaths.length, 'sheet');
  return [
    hasTrash ? 'The group goes to the trash.' : 'There is no trash here.',
    sheetPaths.length > 0 &&
      `You can restore its ${sheets} from Recently Deleted.`,
    otherLabel !== '' &&
      (hasTrash
        ? `Its ${otherLabel} can be restored only from the trash.`
        : `Its ${otherLabel} will be gone for good.`),
  ]
    .filter(Boolean)
    .join(' ');
}

function confirmContents(root, path, contents) {
  const {hasTrash} = getEnv(root).libraryFiles;
  const sheetMessage = hasTrash
    ? 'The file goes to the trash. You can also restore it from Recently Deleted.'
    : 'There is no trash here, but you can restore it from Recently Deleted.';
  return confirmAction(root, {
    title: `Delete “${root.organizer.getItemName(path)}”?`,
    message: root.organizer.isGroup(path)
      ? getGroupMessage(contents, hasTrash)
      : sheetMessage,
    label: 'Delete',
    style: 'destructive',
  });
}

// Resolves to the paths of the sheets to delete, or to null for a cancellation.
// Files can arrive while the question is open, so the group is listed again.
async function confirmSheetPaths(root, path, shownContents) {
  if (!(await confirmContents(root, path, shownContents))) {
    return null;
  }
  const contents = await describeItem(root, path);
  return contents.otherLabel === shownContents.otherLabel
    ? contents.sheetPaths
    : confirmSheetPaths(root, path, contents);
}

function confirmUnreadSheets(root, unreadPaths) {
  const outcome = getEnv(root).libraryFiles.hasTrash
    ? 'Only the trash will have:'
    : 'Gone for good if you go on:';
  return confirmAction(root, {
    title: `${formatCount(
      unreadPaths.length,
      'sheet',
    )} can't be kept in Recently Deleted`,
    message: `Deckle couldn't read the text. ${outcome}\n${formatPathList(
      unreadPaths,
    )}`,
    label: 'Delete Anyway',
    style: 'destructive',
  });
}

export async function confirmAndDelete(root, path) {
  const {organizer, catalog, tabs} = root;
  const {libraryFiles, toasts} = getEnv(root);
  const name = organizer.getItemName(path);
  const sheetPaths = await confirmSheetPaths(
    root,
    path,
    await describeItem(root, path),
  );
  if (sheetPaths === null) {
    return;
  }
  const {sheets, unreadPaths} = await organizer.runCancellableTask(
    'Keeping copies',
    task => readSheetFiles(libraryFiles, sheetPaths, task),
  );
  if (
    unreadPaths.length > 0 &&
    !(await confirmUnreadSheets(root, unreadPaths))
  ) {
    return;
  }
  const keepSheets = root.deletedSheets.storeAppDeletions;
  // The system deletes a directory in one call, which cannot be stopped.
  await organizer.runTask(
    `Deleting “${name}”`,
    () => deleteItem(organizer.fileContext, {path, sheets, keepSheets}),
    {hasCancelButton: false},
  );
  await Promise.all([
    ...tabs.listTabsWithin(path).map(tab => tabs.closeTab(tab)),
    catalog.recordRemoval(path),
  ]);
  toasts.showToast(`Deleted “${name}”`);
}
