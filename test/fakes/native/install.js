import {
  Alert,
  DeviceEventEmitter,
  NativeModules,
  Platform,
  View,
} from 'react-native';
import {createMemoryFileTree} from '../memory_file_tree';
import {createAndroidDevice} from './android_device';
import {createFakeAsyncStorage} from './async_storage';
import {createFakeExportLibraries} from './export_libraries';
import {APP_DIRECTORIES, createFakeFileSystem} from './file_access';
import {createIosDevice} from './ios_device';
import {createNativeError} from './native_error';
import {createFakeNitroSqlite} from './nitro_sqlite';

const CANCEL_CODE = 'OPERATION_CANCELED';

let currentPhone = null;

function createPhone(initialFiles, views) {
  const isIos = Platform.OS === 'ios';
  const device = (isIos ? createIosDevice : createAndroidDevice)(initialFiles);
  const appFiles = createMemoryFileTree();
  return {
    ...device,
    ...createFakeExportLibraries(appFiles),
    appFiles,
    views: {WebView: View, MenuView: View, ...views},
    fileSystem: createFakeFileSystem(appFiles),
    asyncStorage: device.journalStorage ?? createFakeAsyncStorage(),
    nitroSqlite: createFakeNitroSqlite({
      tree: appFiles,
      directoryPath: isIos ? 'app/Library/Application Support' : 'app/files',
    }),
    // The next response of each picker; null cancels.
    directoryResponse: {
      uri: device.library.rootUri,
      bookmark: device.library.bookmark,
      bookmarkStatus: 'success',
    },
    fileResponse: null,
    photoResponse: {didCancel: true},
    alerts: [],
    toasts: [],
    dateDialogs: [],
    emitChange: () => DeviceEventEmitter.emit('libraryChange'),
  };
}

// Jest keeps a mock once it is loaded, so mocks look up the phone on each call.
function delegateTo(memberName) {
  return new Proxy({}, {get: (target, key) => currentPhone[memberName][key]});
}

function createViewMock(name) {
  return function ViewMock(props) {
    const Component = currentPhone.views[name];
    return <Component {...props} />;
  };
}

async function resolvePickerResponse(response) {
  if (response === null) {
    throw createNativeError(CANCEL_CODE, 'user canceled the document picker');
  }
  return response;
}

function createModuleMocks() {
  return {
    '@react-native-async-storage/async-storage': {
      default: delegateTo('asyncStorage'),
    },
    '@react-native-community/datetimepicker': {
      default: props => <View testID="native-date-picker" {...props} />,
      DateTimePickerAndroid: {
        open: props => currentPhone.dateDialogs.push(props),
      },
    },
    '@react-native-documents/picker': {
      errorCodes: {OPERATION_CANCELED: CANCEL_CODE},
      types: {images: Platform.OS === 'ios' ? 'public.image' : 'image/*'},
      pickDirectory: () =>
        resolvePickerResponse(currentPhone.directoryResponse),
      pick: async () => [
        await resolvePickerResponse(currentPhone.fileResponse),
      ],
      releaseLongTermAccess: uris => currentPhone.releaseGrants(uris),
      releaseSecureAccess: async () => null,
    },
    '@react-native-menu/menu': {MenuView: createViewMock('MenuView')},
    'react-native-file-access': {
      Dirs: APP_DIRECTORIES,
      FileSystem: delegateTo('fileSystem'),
    },
    'react-native-html-to-pdf': {
      generatePDF: options => currentPhone.generatePDF(options),
    },
    'react-native-image-picker': {
      launchImageLibrary: async () => currentPhone.photoResponse,
    },
    'react-native-nitro-sqlite': {
      open: options => currentPhone.nitroSqlite.open(options),
    },
    'react-native-print': {
      default: {print: options => currentPhone.printFile(options)},
    },
    'react-native-saf-x': {
      default: Platform.OS === 'android' ? delegateTo('safX') : {},
    },
    'react-native-share': {
      default: {open: options => currentPhone.openShareSheet(options)},
    },
    'react-native-simple-toast': {
      default: {
        SHORT: 0,
        LONG: 1,
        show: (message, duration) =>
          currentPhone.toasts.push({message, duration}),
      },
    },
    'react-native-webview': {WebView: createViewMock('WebView')},
  };
}

// Replaces every native library that src/services/ imports, and returns a new
// phone. Call it before requiring index.js or an adapter. `views` may give the
// components that stand for WebView and MenuView.
export function installNativeFakes({initialFiles = {}, views = {}} = {}) {
  currentPhone?.nitroSqlite.releaseDatabases();
  currentPhone = createPhone(initialFiles, views);
  for (const [name, exports] of Object.entries(createModuleMocks())) {
    jest.doMock(name, () => ({__esModule: true, ...exports}));
  }
  if (Platform.OS === 'ios') {
    NativeModules.LibraryDirectory = delegateTo('nativeModule');
  }
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((title, message, buttons, options) =>
      currentPhone.alerts.push({title, message, buttons, options}),
    );
  return currentPhone;
}
