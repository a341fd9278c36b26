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

// Resolves to the readable sheets at `path`, or to null for a cancellation. Files can
// change while a question is open, so each answer is followed by a new reading.
// `confirmed` is the loss that the writer has accepted so far.
async function readConfirmedSheets(root, path, confirmed = {unreadPaths: []}) {
  const rereadSheets = additions =>
    readConfirmedSheets(root, path, {...confirmed, ...additions});
  const contents = await describeItem(root, path);
  if (contents.otherLabel !== confirmed.otherLabel) {
    return (await confirmContents(root, path, contents))
      ? rereadSheets({otherLabel: contents.otherLabel})
      : null;
  }
  const {sheets, unreadPaths} = await root.organizer.runCancellableTask(
    'Keeping copies',
    task =>
      readSheetFiles(getEnv(root).libraryFiles, contents.sheetPaths, task),
  );
  if (
    unreadPaths.some(unreadPath => !confirmed.unreadPaths.includes(unreadPath))
  ) {
    return (await confirmUnreadSheets(root, unreadPaths))
      ? rereadSheets({unreadPaths})
      : null;
  }
  return sheets;
}

export async function confirmAndDelete(root, path) {
  const {organizer, catalog, tabs} = root;
  const name = organizer.getItemName(path);
  const sheets = await readConfirmedSheets(root, path);
  if (sheets === null) {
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
  getEnv(root).toasts.showToast(`Deleted “${name}”`);
}
