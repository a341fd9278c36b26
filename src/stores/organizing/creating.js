// New sheets, new groups and duplicates.
import {getEnv} from 'mobx-state-tree';
import {FileExists} from '../../files/errors';
import {createDirectories, getNameProblem} from '../../files/file_names';
import {
  findGroupCollision,
  getDepthProblem,
  getGroupNameProblem,
  SHEET_EXISTS_MESSAGE,
} from '../../files/organizing/destinations';
import {saveTextAsCopy} from '../../files/saving/session_operations';
import {
  createSheetCopy,
  createSheetFile,
  readSheetBytes,
} from '../../files/sheet_files';
import {getParentPath, getSheetName, joinPath} from '../../utils/paths';

// The names of the groups on `groupPath` that do not exist yet.
function listNewGroupNames({organizer}, groupPath) {
  const names = groupPath === '' ? [] : groupPath.split('/');
  return names.filter(
    (name, index) => !organizer.isGroup(names.slice(0, index + 1).join('/')),
  );
}

// Creates missing groups too. Resolves to {path}, or to {problem} with the
// message for a refused name.
export async function createSheetAt(root, {groupPath, name, extension}) {
  const {libraryFiles} = getEnv(root);
  const newGroupNames = listNewGroupNames(root, groupPath);
  const problem = [
    ...[...newGroupNames, name].map(text => getNameProblem(text, libraryFiles)),
    getDepthProblem([groupPath]),
  ].find(Boolean);
  if (problem !== undefined) {
    return {problem};
  }
  if (newGroupNames.length > 0) {
    await createDirectories(libraryFiles, groupPath);
  }
  const path = joinPath(groupPath, name + extension);
  try {
    root.library.recordSheetFile(await createSheetFile(libraryFiles, {path}));
    return {path};
  } catch (error) {
    if (error instanceof FileExists) {
      return {problem: SHEET_EXISTS_MESSAGE};
    }
    throw error;
  }
}

// Resolves to the message for a refused name, or to null.
export async function createGroup(root, parentPath, name) {
  const {libraryFiles, toasts} = getEnv(root);
  const path = joinPath(parentPath, name);
  const problem =
    getGroupNameProblem(name, libraryFiles) ??
    getDepthProblem([path]) ??
    (await findGroupCollision(libraryFiles, path));
  if (problem === null) {
    await libraryFiles.createDirectory(path);
    await root.catalog.recordGroup(path);
    toasts.showToast(`Created “${name}”`);
  }
  return problem;
}

// Copies the bytes, so that the copy of an unreadable sheet is exact too.
export async function duplicateSheet(root, path) {
  const {libraryFiles, toasts} = getEnv(root);
  const copyFile = await root.library.sessions.runWithSession(
    path,
    async session => {
      await session.saveText();
      if (session.isDirty) {
        return saveTextAsCopy(session);
      }
      const {bytes} = await readSheetBytes(libraryFiles, path);
      return createSheetCopy(libraryFiles, {path, label: 'copy', bytes});
    },
  );
  toasts.showToast(`Created “${getSheetName(copyFile.path)}”`);
  await root.catalog.scanGroup(getParentPath(path));
}
