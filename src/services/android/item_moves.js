// saf-x renames within a directory. Its moveFile truncates the destination and
// handles only files, so a move to another directory is a verified copy.
import {
  getComparisonKey,
  getFileName,
  getParentPath,
  isPathWithin,
  joinPath,
} from '../../utils/paths';
import {requireValidName} from './document_tree';
import {getBackupPath, getTemporaryPath, restoreBackup} from './working_files';

// Throws unless the existing item at `toPath` ends up with all of the content.
async function copyItem(tree, fromPath, toPath) {
  const source = await tree.requireItem(fromPath);
  if (source.type === 'file') {
    const copy = await tree.copyContent(fromPath, toPath);
    if (copy.size !== source.size) {
      throw new Error(`Copy is incomplete: path=${fromPath} size=${copy.size}`);
    }
    return;
  }
  const children = await tree.listItems(fromPath);
  for (const {name, type} of children) {
    requireValidName(name);
    await tree.createItem(joinPath(toPath, name), type);
    await copyItem(tree, joinPath(fromPath, name), joinPath(toPath, name));
  }
  // A failed query lists as empty, and the source is about to be deleted.
  if ((await tree.listItems(fromPath)).length !== children.length) {
    throw new Error(`Directory changed during the copy: path=${fromPath}`);
  }
}

// The temporary item exists before the backup does, until it becomes the target.
// Copying from the backup keeps other apps' writes out of the source.
async function moveByCopy(tree, {id, fromPath, toPath, type}) {
  const temporaryPath = getTemporaryPath(toPath, id);
  const backupPath = getBackupPath(fromPath, id);
  await tree.createItem(temporaryPath, type);
  await tree.renameItem(fromPath, getFileName(backupPath));
  await copyItem(tree, backupPath, temporaryPath);
  await tree.renameItem(temporaryPath, getFileName(toPath));
  await tree.removeItem(backupPath);
}

export async function recoverMove(tree, {id, paths: [fromPath, toPath]}) {
  const temporaryPath = getTemporaryPath(toPath, id);
  const backupPath = getBackupPath(fromPath, id);
  if (await tree.findItem(backupPath)) {
    const isCopyAtDestination =
      !(await tree.findItem(temporaryPath)) && (await tree.findItem(toPath));
    await (isCopyAtDestination
      ? tree.removeItem(backupPath)
      : restoreBackup(tree, fromPath, id));
  }
  await tree.removeItem(temporaryPath);
}

// The provider treats a name that differs only in case as an existing name.
async function changeNameCase(tree, {id, fromPath, toPath}) {
  const backupPath = getBackupPath(fromPath, id);
  await tree.renameItem(fromPath, getFileName(backupPath));
  await tree.renameItem(backupPath, getFileName(toPath));
}

export async function recoverCaseChange(tree, {id, paths: [fromPath]}) {
  if (await tree.findItem(getBackupPath(fromPath, id))) {
    await restoreBackup(tree, fromPath, id);
  }
}

export async function moveItem({tree, journal}, fromPath, toPath) {
  const {type} = await tree.requireItem(fromPath);
  const paths = [fromPath, toPath];
  if (getComparisonKey(fromPath) === getComparisonKey(toPath)) {
    requireValidName(getFileName(toPath));
    return journal.runRecorded({kind: 'caseChange', paths}, id =>
      changeNameCase(tree, {id, fromPath, toPath}),
    );
  }
  if (isPathWithin(toPath, fromPath)) {
    throw new Error(`toPath=${toPath} is inside fromPath=${fromPath}`);
  }
  await tree.requireFreePath(toPath);
  if (getParentPath(fromPath) === getParentPath(toPath)) {
    return tree.renameItem(fromPath, getFileName(toPath));
  }
  // A rollback must be able to restore the source's name.
  requireValidName(getFileName(fromPath));
  await tree.requireItem(getParentPath(toPath));
  return journal.runRecorded({kind: 'move', paths}, id =>
    moveByCopy(tree, {id, fromPath, toPath, type}),
  );
}
