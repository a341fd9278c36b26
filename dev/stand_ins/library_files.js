export function createLibraryFiles(server) {
  const remoteFiles = server.bindMethods('libraryFiles', [
    'openLibrary',
    'closeLibrary',
    'listDirectory',
    'readFile',
    'createFile',
    'replaceFile',
    'createDirectory',
    'moveItem',
    'deleteItem',
  ]);

  return {
    ...remoteFiles,
    hasTrash: false,
    forbiddenNameCharacters: '',
    watchLibrary: server.watchLibrary,

    // Decoded bytes are a view into the whole message; callers get their own buffer.
    async readFile(path, options) {
      const {bytes, modifiedAt} = await remoteFiles.readFile(path, options);
      return {bytes: bytes.slice(), modifiedAt};
    },
  };
}
