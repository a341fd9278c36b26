import {EventEmitter} from 'node:events';
import {createIosLibraryFiles} from '../../../src/services/ios/library_files';
import {createMemoryFileTree} from '../memory_file_tree';
import {
  createFakeLibraryDirectory,
  IOS_BOOKMARK,
  IOS_ROOT_URI,
} from './library_directory';

// An iPhone with one picked directory, which `files` changes as another app would.
export function createIosDevice(initialFiles = {}) {
  const files = createMemoryFileTree(initialFiles);
  const {nativeModule, state} = createFakeLibraryDirectory(files);
  const events = new EventEmitter();
  const library = {rootUri: IOS_ROOT_URI, bookmark: IOS_BOOKMARK};

  function addListener(eventName, listener) {
    events.on(eventName, listener);
    return {remove: () => events.off(eventName, listener)};
  }

  // The real adapter, with no library open.
  function createLibraryFiles() {
    return createIosLibraryFiles({nativeModule, eventEmitter: {addListener}});
  }

  return {
    library,
    files,
    state,
    nativeModule,
    createLibraryFiles,
    emitChange: () => events.emit('libraryChange'),

    async openLibraryFiles() {
      const libraryFiles = createLibraryFiles();
      await libraryFiles.openLibrary(library);
      return libraryFiles;
    },
  };
}
