// The Storage Access Framework has no atomic replace. Each write goes through a
// temporary file, and has a recovery that is correct after any of its steps.
import {FileExists, WriteConflict} from '../../files/errors';
import {getContentHash} from '../../files/content_hash';
import {areBytesEqual} from '../../utils/bytes';
import {getFileName, getParentPath} from '../../utils/paths';
import {requireValidName} from './document_tree';
import {getBackupPath, getTemporaryPath, restoreBackup} from './working_files';

export async function createFile({tree, journal}, path, bytes) {
  // saf-x would create a missing parent.
  await tree.requireItem(getParentPath(path));
  await tree.requireFreePath(path);
  return journal.runRecorded({kind: 'create', paths: [path]}, async id => {
    const temporaryPath = getTemporaryPath(path, id);
    const {modifiedAt} = await tree.writeNewFile(temporaryPath, bytes);
    await tree.renameItem(temporaryPath, getFileName(path));
    return {modifiedAt};
  });
}

export function recoverCreate(tree, {id, paths: [path]}) {
  return tree.removeItem(getTemporaryPath(path, id));
}

function createWriteConflict(path) {
  return new WriteConflict(`replaceFile refused: path=${path} has changed`);
}

async function swapFiles(tree, {id, path, bytes, previousBytes}) {
  const temporaryPath = getTemporaryPath(path, id);
  const backupPath = getBackupPath(path, id);
  await tree.writeNewFile(temporaryPath, bytes);

  // Comparing after the rename leaves no interval in which a change goes unseen.
  await tree.renameItem(path, getFileName(backupPath));
  const backup = await tree.readFile(backupPath);
  if (!areBytesEqual(backup.bytes, previousBytes)) {
    throw createWriteConflict(path);
  }

  try {
    await tree.renameItem(temporaryPath, getFileName(path));
  } catch (error) {
    throw error instanceof FileExists ? createWriteConflict(path) : error;
  }
  const target = await tree.readFile(path);
  await tree.removeItem(backupPath);
  if (!areBytesEqual(target.bytes, bytes)) {
    throw createWriteConflict(path);
  }
  return {modifiedAt: target.modifiedAt};
}

export async function replaceFile({tree, journal}, path, bytes, previousFile) {
  // The provider would alter an invalid name in the final rename.
  requireValidName(getFileName(path));
  await tree.requireItem(path);
  const record = {
    kind: 'replace',
    paths: [path],
    previousHash: getContentHash(previousFile.bytes),
    nextHash: getContentHash(bytes),
  };
  return journal.runRecorded(record, id =>
    swapFiles(tree, {id, path, bytes, previousBytes: previousFile.bytes}),
  );
}

async function findContentHash(tree, path) {
  return (await tree.findItem(path))
    ? getContentHash((await tree.readFile(path)).bytes)
    : null;
}

export async function recoverReplace(tree, record) {
  const {id, paths, previousHash, nextHash} = record;
  const [path] = paths;
  const temporaryPath = getTemporaryPath(path, id);
  const backupPath = getBackupPath(path, id);
  const backupHash = await findContentHash(tree, backupPath);

  if (backupHash === previousHash) {
    const targetHash = await findContentHash(tree, path);
    const temporaryHash = await findContentHash(tree, temporaryPath);
    if (targetHash === null && temporaryHash === nextHash) {
      await tree.renameItem(temporaryPath, getFileName(path));
      await tree.removeItem(backupPath);
    } else if (targetHash === nextHash || (targetHash && temporaryHash)) {
      // This write, or another app's, has superseded the previous content.
      await tree.removeItem(backupPath);
    } else {
      await restoreBackup(tree, path, id);
    }
  } else if (backupHash !== null) {
    // The backup holds another app's change.
    await restoreBackup(tree, path, id);
  }
  await tree.removeItem(temporaryPath);
}
