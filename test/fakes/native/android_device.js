import {createAndroidLibraryFiles} from '../../../src/services/android/library_files';
import {createMemoryFileTree} from '../memory_file_tree';
import {createFakeAsyncStorage} from './async_storage';
import {ANDROID_ROOT_URI, createFakeSafX} from './saf_x';

function waitForever() {
  return new Promise(() => {});
}

// An Android phone with one granted directory. `files` changes that directory as
// another app would. The interceptor gets `{method, path}` before each native
// step, journal steps included, and may delay, throw or call `crashProcess`.
export function createAndroidDevice(initialFiles = {}) {
  const files = createMemoryFileTree(initialFiles);
  const calls = [];
  let interceptor = null;
  let processId = 0;

  async function runStep(method, path) {
    const callerProcessId = processId;
    calls.push({method, path});
    await interceptor?.({method, path});
    if (callerProcessId !== processId) {
      await waitForever();
    }
  }

  const {safX, state} = createFakeSafX({tree: files, runStep});
  const journalStorage = createFakeAsyncStorage(runStep);

  async function releaseGrants(uris) {
    state.grantedUris = state.grantedUris.filter(uri => !uris.includes(uri));
    return uris.map(uri => ({uri, status: 'success'}));
  }

  function bindToProcess(nativeModule) {
    const ownerProcessId = processId;
    return Object.fromEntries(
      Object.entries(nativeModule).map(([name, callMethod]) => [
        name,
        (...parameters) =>
          ownerProcessId === processId
            ? callMethod(...parameters)
            : waitForever(),
      ]),
    );
  }

  // The real adapter, with no library open.
  function createLibraryFiles() {
    return createAndroidLibraryFiles({
      safX: bindToProcess(safX),
      journalStorage: bindToProcess(journalStorage),
      releaseGrants,
    });
  }

  return {
    library: {rootUri: ANDROID_ROOT_URI, bookmark: 'bookmark'},
    files,
    state,
    calls,
    safX,
    journalStorage,
    releaseGrants,
    createLibraryFiles,

    async openLibraryFiles() {
      const libraryFiles = createLibraryFiles();
      await libraryFiles.openLibrary({rootUri: ANDROID_ROOT_URI});
      return libraryFiles;
    },

    setInterceptor(nextInterceptor) {
      interceptor = nextInterceptor;
    },

    // No native call of an existing adapter takes effect or settles after this.
    crashProcess() {
      processId += 1;
    },
  };
}
