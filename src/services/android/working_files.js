import dayjs from 'dayjs';
import {
  getExtension,
  getFileName,
  getParentPath,
  joinPath,
} from '../../utils/paths';

export function createOperationId() {
  const timestamp = Date.now().toString(36);
  const randomSuffix = Math.random().toString(36).slice(2, 8);
  return `deckle-${timestamp}${randomSuffix}`;
}

export function getTemporaryPath(path, id) {
  return joinPath(getParentPath(path), `.${id}.tmp`);
}

export function getBackupPath(path, id) {
  return joinPath(getParentPath(path), `.${id}.bak`);
}

// The name that sync tools give a conflicting copy, which the Library flags.
function getConflictCopyName(path) {
  const name = getFileName(path);
  const extension = getExtension(name);
  const stem = name.slice(0, name.length - extension.length);
  const timestamp = dayjs().format('YYYY-MM-DD HHmmss');
  return `${stem} (conflicted copy ${timestamp})${extension}`;
}

// Puts the backup at `path`, or beside it if another app has taken `path`.
export async function restoreBackup(tree, path, id) {
  const isPathTaken = await tree.findItem(path);
  await tree.renameItem(
    getBackupPath(path, id),
    isPathTaken ? getConflictCopyName(path) : getFileName(path),
  );
}
