import {createDirectoryPicker} from './directory_picker';
import {createExportFiles} from './export_files';
import {imagePicker} from './image_picker';
import {createLibraryFiles} from './library_files';
import {showDialog} from './overlays/dialog';
import {showToast} from './overlays/toast';
import {connectToServer} from './server_connection';
import {createSqlite} from './sqlite';
import DatePicker from './views/date_picker';
import MenuView from './views/menu_view';
import WebView from './views/web_view';

const systemLinks = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener,noreferrer');
  },

  async openAppSettings() {
    showToast('On a phone, this opens Deckle’s page in Settings.');
  },
};

// Returns a stand-in for every service in docs/services.md.
export function createPreviewServices() {
  const server = connectToServer({
    onDisconnect: () =>
      showToast('The preview server has stopped. Start it, then reload.'),
  });

  return {
    libraryFiles: createLibraryFiles(server),
    sqlite: createSqlite(server),
    directoryPicker: createDirectoryPicker(server),
    imagePicker,
    exportFiles: createExportFiles(server),
    dialogs: {showDialog},
    toasts: {showToast},
    flagStorage: server.bindMethods('flagStorage', ['getItem', 'setItem']),
    systemLinks,
    views: {DatePicker, MenuView, WebView},
  };
}
