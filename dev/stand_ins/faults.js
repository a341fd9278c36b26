import {FolderAccess, UnsupportedDirectory} from '../../src/files/errors';

const READ_COUNT_BEFORE_STALL = 14;

function stallCall() {
  return new Promise(() => {});
}

function createFailingCall(ErrorClass = Error) {
  return async ({faultName}) => {
    throw new ErrorClass(`Injected fault: name=${faultName}`);
  };
}

function isPlaceholderPath(path) {
  return path.includes('cloud');
}

// Each fault replaces some methods of the services. A replacement receives
// {faultName, callMethod, parameters, callCount}.
const FAULTS = {
  accessDenied: {'libraryFiles.openLibrary': createFailingCall(FolderAccess)},
  unsupportedDirectory: {
    'directoryPicker.pickDirectory': createFailingCall(UnsupportedDirectory),
  },
  listFailure: {'libraryFiles.listDirectory': createFailingCall()},
  stalledList: {'libraryFiles.listDirectory': stallCall},
  readFailure: {'libraryFiles.readFile': createFailingCall()},
  stalledReads: {
    'libraryFiles.readFile': ({callMethod, callCount}) =>
      callCount > READ_COUNT_BEFORE_STALL ? stallCall() : callMethod(),
  },
  writeFailure: {'libraryFiles.replaceFile': createFailingCall()},
  cloudPlaceholders: {
    'libraryFiles.listDirectory': async ({callMethod}) =>
      (await callMethod()).map(entry => ({
        ...entry,
        isDownloaded: !isPlaceholderPath(entry.name),
      })),
    'libraryFiles.readFile': ({callMethod, parameters: [path]}) =>
      isPlaceholderPath(path) ? stallCall() : callMethod(),
  },
  databaseFailure: {'sqlite.openConnection': createFailingCall()},
  stalledDatabase: {'sqlite.openConnection': stallCall},
  queryFailure: {'connection.execute': createFailingCall()},
  exportFailure: {'exportFiles.createPdf': createFailingCall()},
  stalledExport: {'exportFiles.createPdf': stallCall},
  renderFailure: {
    'views.MenuView': ({faultName}) => {
      throw new Error(`Injected fault: name=${faultName}`);
    },
  },
};

function wrapMethod(methodId, method, activeFaults) {
  const faultNames = Object.keys(FAULTS).filter(name => FAULTS[name][methodId]);
  if (faultNames.length === 0) {
    return method;
  }
  let callCount = 0;
  return (...parameters) => {
    const callMethod = () => method(...parameters);
    const faultName = faultNames.find(name => activeFaults.has(name));
    if (faultName === undefined) {
      return callMethod();
    }
    callCount++;
    const call = {faultName, callMethod, parameters, callCount};
    return FAULTS[faultName][methodId](call);
  };
}

function wrapService(serviceName, service, activeFaults) {
  return Object.fromEntries(
    Object.entries(service).map(([name, member]) => [
      name,
      wrapMethod(`${serviceName}.${name}`, member, activeFaults),
    ]),
  );
}

// Returns `services` with the faults named in the Set `activeFaults`, which may
// change at any time.
export function injectFaults(services, activeFaults) {
  const openConnection = async fileName =>
    wrapService(
      'connection',
      await services.sqlite.openConnection(fileName),
      activeFaults,
    );
  return Object.fromEntries(
    Object.entries({
      ...services,
      sqlite: {...services.sqlite, openConnection},
    }).map(([name, service]) => [
      name,
      wrapService(name, service, activeFaults),
    ]),
  );
}
