import {createFakeEditorPage} from './editor_page';
import {createMemoryLibraryFiles} from './memory_library_files';
import {createMemorySqlite} from './memory_sqlite';
import {createFakeWebView, DatePicker, MenuView} from './views';

const LIBRARY_LOCATION = {
  rootUri: 'file:///Writing',
  bookmark: 'bookmark',
  name: 'Writing',
};

// A dialog stays open until answerDialog presses one of its buttons.
function createFakeDialogs() {
  const openDialogs = [];
  return {
    showDialog: options =>
      new Promise(resolve => openDialogs.push({...options, resolve})),
    getOpenDialog: () => openDialogs[0] ?? null,
    answerDialog(label) {
      const button = openDialogs[0]?.buttons.find(
        option => option.label === label,
      );
      if (button === undefined) {
        throw new Error(`No open dialog has a button: label=${label}`);
      }
      openDialogs.shift().resolve(button.id);
    },
  };
}

function createMemoryFlagStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
  };
}

export function createFakeServices(files) {
  const editorPage = createFakeEditorPage();
  return {
    editorPage,
    libraryFiles: createMemoryLibraryFiles(files),
    sqlite: createMemorySqlite(),
    directoryPicker: {pickDirectory: jest.fn(async () => LIBRARY_LOCATION)},
    imagePicker: {
      pickPhoto: jest.fn(async () => null),
      pickFile: jest.fn(async () => null),
    },
    exportFiles: {
      writeFile: jest.fn(async fileName => `/cache/${fileName}`),
      createPdf: jest.fn(async ({fileName}) => `/cache/${fileName}`),
      shareFile: jest.fn(async () => {}),
      printPdf: jest.fn(async () => {}),
      purgeFiles: jest.fn(async () => {}),
    },
    dialogs: createFakeDialogs(),
    toasts: {showToast: jest.fn()},
    flagStorage: createMemoryFlagStorage(),
    systemLinks: {
      openUrl: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
    },
    views: {WebView: createFakeWebView(editorPage), MenuView, DatePicker},
  };
}
