import {MAX_DIRECTORY_DEPTH} from '../../utils/limits';
import {isSheetPath, joinPath} from '../../utils/paths';
import {FolderAccess} from '../errors';

// The Finder's view settings, which are not user data.
const IGNORED_FILE_NAME = '.DS_Store';

// What is on disk below `rootPath` now, whatever the index holds: `sheets` as
// {path, size, modifiedAt}, and the paths of other files and of the directories
// that were skipped as hidden or too deep, or could not be listed.
export async function listContents(libraryFiles, rootPath, task) {
  const contents = {
    sheets: [],
    otherPaths: [],
    skippedPaths: [],
    unlistedPaths: [],
  };
  const directoryPaths = [rootPath];

  function addEntry(path, {name, isDirectory, size, modifiedAt}) {
    const isHidden = name.startsWith('.');
    if (isDirectory) {
      const isSkipped =
        isHidden || path.split('/').length > MAX_DIRECTORY_DEPTH;
      (isSkipped ? contents.skippedPaths : directoryPaths).push(path);
    } else if (isSheetPath(name) && !isHidden) {
      contents.sheets.push({path, size, modifiedAt});
    } else if (name !== IGNORED_FILE_NAME) {
      contents.otherPaths.push(path);
    }
  }

  while (directoryPaths.length > 0 && !task.isCancelled) {
    const directoryPath = directoryPaths.pop();
    try {
      for (const entry of await libraryFiles.listDirectory(directoryPath)) {
        addEntry(joinPath(directoryPath, entry.name), entry);
      }
    } catch (error) {
      if (error instanceof FolderAccess || directoryPath === rootPath) {
        throw error;
      }
      contents.unlistedPaths.push(directoryPath);
    }
  }
  return contents;
}
