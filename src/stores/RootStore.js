import {flow, getEnv, types} from 'mobx-state-tree';
import {
  DATABASE_FILE_NAME,
  isCorruptionError,
  openDatabase,
} from '../database/open_database';
import {FolderAccess} from '../files/errors';
import Browser from './Browser';
import Catalog from './Catalog';
import Conflicts from './Conflicts';
import Dashboard from './Dashboard';
import DeletedSheets from './DeletedSheets';
import Editor from './Editor';
import Export from './Export';
import Find from './Find';
import Goals from './Goals';
import Images from './Images';
import Layout from './Layout';
import Library from './Library';
import Links from './Links';
import Navigation from './Navigation';
import Organizer from './Organizer';
import Prompt from './Prompt';
import Search from './Search';
import Settings from './Settings';
import TableEditor from './TableEditor';
import Tabs from './Tabs';
import Versions from './Versions';

const STORES = {
  browser: Browser,
  catalog: Catalog,
  conflicts: Conflicts,
  dashboard: Dashboard,
  deletedSheets: DeletedSheets,
  editor: Editor,
  export: Export,
  find: Find,
  goals: Goals,
  images: Images,
  layout: Layout,
  library: Library,
  links: Links,
  navigation: Navigation,
  organizer: Organizer,
  prompt: Prompt,
  search: Search,
  settings: Settings,
  tableEditor: TableEditor,
  tabs: Tabs,
  versions: Versions,
};

// Stores reach each other through getRoot, and the services through getEnv.
const RootStore = types
  .model('RootStore', {
    ...STORES,
    startStatus: types.optional(
      types.enumeration(['starting', 'started', 'failed']),
      'starting',
    ),
    isInForeground: true,
    isStopped: false,
  })
  .volatile(() => ({database: null}))
  .views(self => ({
    get stores() {
      return Object.keys(STORES).map(name => self[name]);
    },
  }))
  .actions(self => {
    const {sqlite, dialogs, toasts, exportFiles} = getEnv(self);

    function* renameDamagedDatabase() {
      yield sqlite.renameDamagedDatabase(DATABASE_FILE_NAME);
      self.database = yield openDatabase(sqlite);
      self.showNotice({
        title: 'Deckle had to start a new database',
        message:
          'Your sheets are safe in your folder. Versions, goals and settings start afresh; the old database is still on this device.',
      });
    }

    function* connectDatabase() {
      try {
        self.database ??= yield openDatabase(sqlite);
      } catch (error) {
        if (!isCorruptionError(error)) {
          throw error;
        }
        yield* renameDamagedDatabase();
      }
    }

    function* runStartup(databaseStep) {
      self.startStatus = 'starting';
      try {
        yield* databaseStep;
        yield Promise.all([
          self.settings.loadSettings(),
          self.layout.loadFlags(),
        ]);
        yield self.library.restoreLibrary();
        self.startStatus = 'started';
        exportFiles.purgeFiles().catch(self.reportError);
      } catch (error) {
        self.reportError(error);
        self.startStatus = 'failed';
      }
    }

    return {
      startApp: flow(function* () {
        self.isStopped = false;
        yield* runStartup(connectDatabase());
      }),

      // Android can recreate the activity during startup. A new store then takes
      // over the same services, and this one must not finish opening the library.
      stopApp() {
        self.isStopped = true;
        self.library.closeLibrary();
      },

      startWithNewDatabase: flow(function* () {
        const openConnection = self.database;
        self.database = null;
        yield Promise.resolve(openConnection?.close());
        yield* runStartup(renameDamagedDatabase());
      }),

      setForeground(isInForeground) {
        self.isInForeground = isInForeground;
      },

      showNotice({title, message}) {
        const buttons = [{id: 'ok', label: 'OK', style: 'default'}];
        dialogs.showDialog({title, message, buttons});
      },

      // The one destination of caught errors. `userMessage` is shown as a toast.
      reportError(error, userMessage) {
        if (error instanceof FolderAccess) {
          self.library.handleLostAccess();
          return;
        }
        console.warn(error);
        if (userMessage !== undefined) {
          toasts.showToast(userMessage);
        }
      },
    };
  });

export function createRootStore(services) {
  const emptySnapshots = Object.keys(STORES).map(name => [name, {}]);
  return RootStore.create(Object.fromEntries(emptySnapshots), services);
}
