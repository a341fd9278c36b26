// The two LibraryFiles implementations behind one interface. `startProcess` stands
// for a launch: calls from earlier processes have no further effect.
import {createMemoryLibraryFiles} from '../../../fakes/memory_library_files';
import {createAndroidDevice} from '../../../fakes/native/android_device';

export function bindToProcess(service, isProcessAlive) {
  return new Proxy(service, {
    get: (_service, name) =>
      isProcessAlive() ? service[name] : () => new Promise(() => {}),
  });
}

export function createMemoryStorage(initialFiles) {
  const libraryFiles = createMemoryLibraryFiles(initialFiles);
  let processId = 0;
  return {
    files: libraryFiles,
    location: {},
    setInterceptor: libraryFiles.setInterceptor,
    startProcess() {
      const ownerProcessId = ++processId;
      return bindToProcess(libraryFiles, () => ownerProcessId === processId);
    },
  };
}

export function createAndroidStorage(initialFiles) {
  const device = createAndroidDevice(initialFiles);
  return {
    files: device.files,
    location: device.library,
    setInterceptor: device.setInterceptor,
    startProcess() {
      device.crashProcess();
      return device.createLibraryFiles();
    },
  };
}
