const fs = require('node:fs');
const path = require('node:path');
const {copySampleLibrary} = require('./sample_library');

// The directories that the picker offers, which are the only ones a page may open.
function createLibraryChoices({libraryDirectory, stateDirectory}) {
  const sampleDirectory = path.join(stateDirectory, 'libraries', 'Writing');
  const emptyDirectory = path.join(stateDirectory, 'libraries', 'Notebook');
  const rootUris = libraryDirectory
    ? {given: libraryDirectory}
    : {sample: sampleDirectory, empty: emptyDirectory};

  return {
    isRootAllowed: rootUri => Object.values(rootUris).includes(rootUri),

    listChoiceIds: () => Object.keys(rootUris),

    // A library that was chosen before keeps its edits.
    prepareLibrary(choiceId) {
      if (!Object.hasOwn(rootUris, choiceId)) {
        throw new Error(`Unknown library choice: choiceId=${choiceId}`);
      }
      const rootUri = rootUris[choiceId];
      if (choiceId === 'sample' && !fs.existsSync(rootUri)) {
        copySampleLibrary(rootUri);
      } else if (choiceId === 'empty') {
        fs.mkdirSync(rootUri, {recursive: true});
      }
      return {rootUri, bookmark: rootUri, name: path.basename(rootUri)};
    },
  };
}

module.exports = {createLibraryChoices};
