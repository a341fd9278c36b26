import {
  getComparisonKey,
  getFileName,
  getParentPath,
  joinPath,
} from '../../src/utils/paths';

// Storage under the fakes. Like a phone's, it preserves the spelling of a name
// and ignores letter case and normalization form when it looks one up.
export function createMemoryFileTree(initialFiles = {}) {
  let latestTime = 0;
  const root = createItem('', {isDirectory: true, children: new Map()});

  function getNextTime() {
    latestTime = Math.max(Date.now(), latestTime + 1);
    return latestTime;
  }

  function createItem(name, fields) {
    const time = getNextTime();
    return {
      name,
      createdAt: time,
      modifiedAt: time,
      isDownloaded: true,
      ...fields,
    };
  }

  function getItem(path) {
    if (path === '') {
      return root;
    }
    const parent = getItem(getParentPath(path));
    return parent?.children?.get(getComparisonKey(getFileName(path))) ?? null;
  }

  function insertItem(path, item) {
    item.name = getFileName(path);
    const parent = setDirectory(getParentPath(path));
    parent.children.set(getComparisonKey(item.name), item);
    return item;
  }

  function setDirectory(path) {
    return (
      getItem(path) ??
      insertItem(path, createItem('', {isDirectory: true, children: new Map()}))
    );
  }

  function setFile(path, content, {modifiedAt} = {}) {
    const file =
      getItem(path) ?? insertItem(path, createItem('', {isDirectory: false}));
    file.bytes = new Uint8Array(Buffer.from(content));
    file.modifiedAt = modifiedAt ?? getNextTime();
    file.isDownloaded = true;
    return file;
  }

  function removeItem(path) {
    const parent = getItem(getParentPath(path));
    parent?.children.delete(getComparisonKey(getFileName(path)));
  }

  function moveItem(fromPath, toPath) {
    const item = getItem(fromPath);
    removeItem(fromPath);
    insertItem(toPath, item);
  }

  function listChildren(path) {
    return [...getItem(path).children.values()];
  }

  function listFilePaths(directoryPath = '') {
    return listChildren(directoryPath)
      .flatMap(item => {
        const path = joinPath(directoryPath, item.name);
        return item.isDirectory ? listFilePaths(path) : [path];
      })
      .sort();
  }

  function getFileBytes(path) {
    return getItem(path)?.bytes?.slice() ?? null;
  }

  function getFileText(path) {
    const bytes = getFileBytes(path);
    return bytes && Buffer.from(bytes).toString('utf8');
  }

  for (const [path, content] of Object.entries(initialFiles)) {
    setFile(path, content);
  }

  return {
    getItem,
    setDirectory,
    setFile,
    removeItem,
    moveItem,
    listChildren,
    listFilePaths,
    getFileBytes,
    getFileText,
  };
}
