import {getSnapshot, onSnapshot, types} from 'mobx-state-tree';
import {saveEditorState} from '../../database/editor_states';
import {createDebouncer} from '../../utils/debounce';
import {getSheetName} from '../../utils/paths';
import EditorState from './EditorState';

const STATE_STORAGE_DELAYS = {delay: 500, maxDelay: 5000};

// An open sheet. Each tab is the root of its own tree, so that it stays readable
// for the components and requests that outlive its closing.
const Tab = types
  .model('Tab', {
    documentId: types.integer,
    openedAt: 0,
    editorState: EditorState,
  })
  .volatile(() => ({session: null, stateStorage: null}))
  .views(self => ({
    get path() {
      return self.session.path;
    },

    get name() {
      return getSheetName(self.path);
    },

    // One of loading, readOnly, missing, failed, saving and saved.
    get saveStatus() {
      const {buffer, fileStatus, isDirty, isReadOnly} = self.session;
      if (buffer === null) {
        return 'loading';
      }
      if (isDirty) {
        return ['loading', 'current'].includes(fileStatus)
          ? 'saving'
          : 'failed';
      }
      if (isReadOnly) {
        return 'readOnly';
      }
      return fileStatus === 'missing' ? 'missing' : 'saved';
    },
  }))
  .actions(self => ({
    attachSession(session) {
      const storeState = () => {
        if (!session.isClosed) {
          saveEditorState(session.scope, {
            sheetPath: self.path,
            openedAt: self.openedAt,
            editorState: getSnapshot(self.editorState),
          }).catch(session.onError);
        }
      };
      self.session = session;
      self.stateStorage = createDebouncer(storeState, STATE_STORAGE_DELAYS);
      onSnapshot(self.editorState, self.stateStorage.scheduleCall);
    },

    markOpened() {
      self.openedAt = Date.now();
      self.stateStorage.scheduleCall();
    },
  }));

export default Tab;
