import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {
  FileExists,
  FileNotFound,
  FileTooLarge,
  FolderAccess,
} from '../../files/errors';
import {areBytesEqual} from '../../utils/bytes';
import {getFileName, getParentPath, joinPath} from '../../utils/paths';

// Android's local storage replaces these with '_' in every name that it is given.
export const FORBIDDEN_NAME_CHARACTERS = '"*<>?\\|';

const BASE64 = {encoding: 'base64'};
const MAX_READ_ATTEMPTS = 3;
const NAME_COUNTER_PATTERN = / \(\d+\)(?=(\.[^.]*)?$)/;

export function requireValidName(name) {
  const character = [...name].find(
    candidate =>
      candidate < ' ' || `${FORBIDDEN_NAME_CHARACTERS}:`.includes(candidate),
  );
  if (character) {
    throw new Error(`Invalid name: name=${name} character=${character}`);
  }
}

// react-native-saf-x for one granted directory, by relative path and with the
// errors of LibraryFiles. Operations here are neither atomic nor serialized.
export function createDocumentTree(safX, rootUri) {
  const rootDocumentId = decodeURIComponent(getFileName(rootUri));

  // Resolves in constant time, and only for an item that exists.
  function getDocumentUri(path) {
    const documentId =
      path === '' ? rootDocumentId : `${rootDocumentId}/${path}`;
    return `${rootUri}/document/${encodeURIComponent(documentId)}`;
  }

  // saf-x resolves this form by listing every ancestor, and cuts it at a colon.
  function getCreationUri(path) {
    if (path.includes(':')) {
      throw new Error(`saf-x cannot create an item at path=${path}`);
    }
    return rootUri + encodeURIComponent(`/${path}`);
  }

  async function requireRoot() {
    try {
      return await safX.stat(getDocumentUri(''));
    } catch (error) {
      if (error.code === 'ENOENT' || error.code === 'EPERM') {
        throw new FolderAccess(
          `stat failed: rootUri=${rootUri} code=${error.code}`,
        );
      }
      throw error;
    }
  }

  // A document URI reports a lost permission as ENOENT, so only the root can tell
  // a missing file from a missing library.
  async function translateErrors(path, nativeCall) {
    try {
      return await nativeCall;
    } catch (error) {
      await requireRoot();
      throw error.code === 'ENOENT'
        ? new FileNotFound(`No item at path=${path}`)
        : error;
    }
  }

  function requireItem(path) {
    return translateErrors(path, safX.stat(getDocumentUri(path)));
  }

  async function findItem(path) {
    try {
      return await requireItem(path);
    } catch (error) {
      if (error instanceof FileNotFound) {
        return null;
      }
      throw error;
    }
  }

  async function requireFreePath(path) {
    requireValidName(getFileName(path));
    if (await findItem(path)) {
      throw new FileExists(`An item exists at path=${path}`);
    }
  }

  async function listItems(path) {
    const items = await translateErrors(
      path,
      safX.listFiles(getDocumentUri(path)),
    );
    if (items.length === 0) {
      // A directory that disappears during the query lists as empty.
      await requireItem(path);
    }
    return items;
  }

  // saf-x reads once and may return less than the file holds.
  async function readFile(path, maxSize = Infinity) {
    for (let attempt = 0; attempt < MAX_READ_ATTEMPTS; attempt++) {
      const {size, lastModified} = await requireItem(path);
      if (size > maxSize) {
        throw new FileTooLarge({path, size, maxSize});
      }
      const bytes = fromBase64(
        await translateErrors(
          path,
          safX.readFile(getDocumentUri(path), BASE64),
        ),
      );
      if (bytes.length === size) {
        return {bytes, modifiedAt: lastModified};
      }
    }
    throw new Error(`readFile did not return the listed size: path=${path}`);
  }

  // Passes no mimeType, with which saf-x would cut the name at its first dot.
  async function writeNewFile(path, bytes) {
    await translateErrors(
      path,
      safX.writeFile(getCreationUri(path), toBase64(bytes), BASE64),
    );
    const file = await readFile(path);
    if (!areBytesEqual(file.bytes, bytes)) {
      throw new Error(`Content read back differs: path=${path}`);
    }
    return file;
  }

  function createItem(path, type) {
    const uri = getCreationUri(path);
    return translateErrors(
      path,
      type === 'directory' ? safX.mkdir(uri) : safX.createFile(uri),
    );
  }

  // Streams natively into an existing file.
  function copyContent(fromPath, toPath) {
    return translateErrors(
      fromPath,
      safX.copyFile(getDocumentUri(fromPath), getDocumentUri(toPath), {
        replaceIfDestinationExists: true,
      }),
    );
  }

  function renameDocument(path, name) {
    return translateErrors(path, safX.rename(getDocumentUri(path), name));
  }

  // If `name` is taken, the provider renames the item to `name (1)` and saf-x
  // rejects afterwards. That rename is undone here.
  async function renameItem(path, name) {
    const item = await requireItem(path);
    try {
      await renameDocument(path, name);
    } catch (error) {
      if (await findItem(path)) {
        throw error;
      }
      const parentPath = getParentPath(path);
      const numberedItem = (await listItems(parentPath)).find(
        sibling =>
          sibling.name !== name &&
          sibling.name.replace(NAME_COUNTER_PATTERN, '') === name &&
          sibling.lastModified === item.lastModified &&
          sibling.size === item.size,
      );
      if (!numberedItem) {
        throw error;
      }
      await renameDocument(
        joinPath(parentPath, numberedItem.name),
        getFileName(path),
      );
      throw new FileExists(`rename refused: path=${path} name=${name}`);
    }
  }

  // saf-x also reports success when the item is missing or inaccessible.
  async function removeItem(path) {
    await translateErrors(path, safX.unlink(getDocumentUri(path)));
    await requireRoot();
  }

  // Reaches an item whose provider has opaque document IDs.
  function removeItemByName(path) {
    return safX.unlink(getCreationUri(path));
  }

  return {
    requireRoot,
    requireItem,
    requireFreePath,
    findItem,
    listItems,
    readFile,
    writeNewFile,
    createItem,
    copyContent,
    renameItem,
    removeItem,
    removeItemByName,
  };
}
