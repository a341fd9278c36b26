import {
  getExtension,
  getFileName,
  getParentPath,
  joinPath,
} from '../../../src/utils/paths';

// Android's local documents provider, which never overwrites and never refuses a
// name: it replaces FAT-invalid characters and numbers a name that is taken.
export function createDocumentsProvider(tree) {
  function getUniquePath(directoryPath, requestedName) {
    const name = requestedName.replace(/["*/:<>?\\|]/g, '_');
    const extension = getExtension(name);
    const stem = name.slice(0, name.length - extension.length);
    let path = joinPath(directoryPath, name);
    for (let counter = 1; tree.getItem(path); counter++) {
      path = joinPath(directoryPath, `${stem} (${counter})${extension}`);
    }
    return path;
  }

  return {
    createDocument(directoryPath, name, {isDirectory}) {
      const path = getUniquePath(directoryPath, name);
      if (isDirectory) {
        tree.setDirectory(path);
      } else {
        tree.setFile(path, '');
      }
      return path;
    },

    renameDocument(path, name) {
      const newPath = getUniquePath(getParentPath(path), name);
      tree.moveItem(path, newPath);
      return newPath;
    },

    queryDocument(path) {
      const item = tree.getItem(path);
      return {
        name: path === '' ? 'Notes' : getFileName(path),
        type: item.isDirectory ? 'directory' : 'file',
        size: item.isDirectory ? 4096 : item.bytes.length,
        lastModified: item.modifiedAt,
      };
    },
  };
}
