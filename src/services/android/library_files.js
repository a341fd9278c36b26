import {FileExists, FolderAccess} from '../../files/errors';
import {
  getFileName,
  getParentPath,
  isPathWithin,
  joinPath,
} from '../../utils/paths';
import {createDocumentTree, FORBIDDEN_NAME_CHARACTERS} from './document_tree';
import {createFile, replaceFile} from './file_writes';
import {moveItem} from './item_moves';
import {
  createOperationScheduler,
  isChangedByWrite,
} from './operation_scheduler';
import {loadWriteJournal} from './write_journal';

function describeItem({name, type, size, lastModified}) {
  return {
    name,
    isDirectory: type === 'directory',
    size: type === 'directory' ? 0 : size,
    modifiedAt: lastModified,
    createdAt: null,
    isDownloaded: true,
  };
}

async function createDirectory({tree}, path) {
  const parentPath = getParentPath(path);
  await tree.requireItem(parentPath);
  await tree.requireFreePath(path);
  const {name} = await tree.createItem(path, 'directory');
  if (name !== getFileName(path)) {
    // The name was taken after the check, and the provider numbered ours.
    await tree.removeItem(joinPath(parentPath, name));
    throw new FileExists(`An item exists at path=${path}`);
  }
}

async function deleteItem({tree}, path) {
  if (path === '') {
    throw new Error('deleteItem refused: path is the library root');
  }
  await tree.requireItem(path);
  await tree.removeItem(path);
}

// `safX` is react-native-saf-x and `journalStorage` is AsyncStorage.
// `releaseGrants(uris)` releases persisted directory permissions.
export function createAndroidLibraryFiles({
  safX,
  journalStorage,
  releaseGrants,
}) {
  const scheduler = createOperationScheduler();
  let currentLibrary = null;

  function requireLibrary() {
    if (!currentLibrary) {
      throw new FolderAccess('No library is open');
    }
    return currentLibrary;
  }

  async function loadLibrary(rootUri) {
    // saf-x's hasPermission is also true for a grant on an ancestor.
    const grantedUris = await safX.getPersistedUriPermissions();
    if (!grantedUris.includes(rootUri)) {
      throw new FolderAccess(`No persisted permission for rootUri=${rootUri}`);
    }
    const tree = createDocumentTree(safX, rootUri);
    await tree.requireRoot();
    const journal = await loadWriteJournal({
      storage: journalStorage,
      tree,
      rootUri,
    });
    await journal.recoverRecords(() => true);
    await releaseGrants(grantedUris.filter(uri => uri !== rootUri));
    return {tree, journal};
  }

  async function runWrite(paths, performWrite) {
    const library = requireLibrary();
    return scheduler.runWrite(paths, async () => {
      await library.journal.recoverRecords(recordedPath =>
        paths.some(
          path =>
            isPathWithin(path, recordedPath) ||
            isPathWithin(recordedPath, path),
        ),
      );
      return performWrite(library);
    });
  }

  // A write whose recovery also failed may have left its target renamed, which
  // must not be reported as a missing file.
  async function runQuery(scheduleQuery, path, performQuery) {
    const {tree, journal} = requireLibrary();
    const isAffected = recordedPath => isChangedByWrite(path, recordedPath);
    const result = await scheduleQuery(path, () =>
      journal.hasRecords(isAffected) ? null : performQuery(tree),
    );
    if (result) {
      return result;
    }
    await scheduler.runWrite([''], () => journal.recoverRecords(isAffected));
    return runQuery(scheduleQuery, path, performQuery);
  }

  return {
    hasTrash: false,
    forbiddenNameCharacters: FORBIDDEN_NAME_CHARACTERS,

    async openLibrary({rootUri, bookmark}) {
      currentLibrary = null;
      await scheduler.runWrite([''], async () => {
        currentLibrary = await loadLibrary(rootUri);
      });
      return {bookmark};
    },

    async closeLibrary() {
      currentLibrary = null;
    },

    listDirectory: path =>
      runQuery(scheduler.runListing, path, async tree =>
        (await tree.listItems(path)).map(describeItem),
      ),

    readFile: (path, {maxSize} = {}) =>
      runQuery(scheduler.runRead, path, tree => tree.readFile(path, maxSize)),

    createFile: (path, bytes) =>
      runWrite([path], library => createFile(library, path, bytes)),

    replaceFile: (path, bytes, previousFile) =>
      runWrite([path], library =>
        replaceFile(library, path, bytes, previousFile),
      ),

    createDirectory: path =>
      runWrite([path], library => createDirectory(library, path)),

    moveItem: (fromPath, toPath) =>
      runWrite([fromPath, toPath], library =>
        moveItem(library, fromPath, toPath),
      ),

    deleteItem: path => runWrite([path], library => deleteItem(library, path)),

    // saf-x reports no changes; the app finds them by polling and scanning.
    watchLibrary: () => () => {},
  };
}
