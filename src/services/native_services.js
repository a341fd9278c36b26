import AsyncStorage from '@react-native-async-storage/async-storage';
import {MenuView} from '@react-native-menu/menu';
import {Linking} from 'react-native';
import {WebView} from 'react-native-webview';
import DatePicker from './date_picker';
import {dialogs} from './dialogs';
import {directoryPicker} from './directory_picker';
import {exportFiles} from './export_files';
import {imagePicker} from './image_picker';
import {createLibraryFiles} from './library_files';
import {createSqlite} from './sqlite';
import {toasts} from './toasts';

// The phone's implementation of docs/services.md.
export function createNativeServices() {
  return {
    libraryFiles: createLibraryFiles(),
    sqlite: createSqlite(),
    directoryPicker,
    imagePicker,
    exportFiles,
    dialogs,
    toasts,
    flagStorage: {
      getItem: key => AsyncStorage.getItem(key),
      setItem: (key, value) => AsyncStorage.setItem(key, value),
    },
    systemLinks: {
      openUrl: url => Linking.openURL(url),
      openAppSettings: () => Linking.openSettings(),
    },
    views: {WebView, MenuView, DatePicker},
  };
}
