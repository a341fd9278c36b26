import {flow, getEnv} from 'mobx-state-tree';
import {FileExists} from '../files/errors';
import {
  GROUP_EXISTS_MESSAGE,
  SHEET_EXISTS_MESSAGE,
} from '../files/organizing/destinations';
import {Task, TaskCancelled} from '../files/organizing/task';
import {
  getFileName,
  getSheetName,
  joinPath,
  removeSheetExtension,
} from '../utils/paths';
import LibraryScoped from './models/LibraryScoped';
import {
  createGroup,
  createSheetAt,
  duplicateSheet,
} from './organizing/creating';
import {confirmAndDelete} from './organizing/deleting';
import {findMoveProblem, moveItem, renameItem} from './organizing/moving';
import {renameTag} from './organizing/tag_renaming';

// Quick work finishes without a flash of the progress dialog.
const PROGRESS_DELAY_MS = 400;

function getDestinationPath(path, groupPath) {
  return joinPath(groupPath, getFileName(path));
}

// Creates, renames, moves and deletes sheets, groups and tags.
const Organizer = LibraryScoped.named('Organizer')
  // The latest task that was slow enough to show.
  .volatile(() => ({task: null, runningTasks: new Set()}))
  .views(self => ({
    // The first argument of the functions in files/organizing/.
    get fileContext() {
      const {catalog, library, reportError} = self.root;
      return {
        libraryFiles: getEnv(self).libraryFiles,
        sessions: library.sessions,
        scope: self.scope,
        catalog,
        onError: reportError,
      };
    },

    isGroup(path) {
      return self.root.catalog.directoryPaths.includes(path);
    },

    getItemName(path) {
      return self.isGroup(path) ? getFileName(path) : getSheetName(path);
    },
  }))
  .actions(self => {
    const {root} = self;

    // Never rejects. `verb` completes "Couldn't …" in the message for a failure.
    async function runOperation(operation, verb, path) {
      const name = self.getItemName(path);
      const existsMessage = self.isGroup(path)
        ? GROUP_EXISTS_MESSAGE
        : SHEET_EXISTS_MESSAGE;
      try {
        await operation();
      } catch (error) {
        if (!(error instanceof TaskCancelled)) {
          const advice =
            error instanceof FileExists
              ? existsMessage
              : 'Check the folder and try again';
          root.reportError(error, `Couldn't ${verb} “${name}”. ${advice}.`);
        }
      }
    }

    return {
      openScope() {
        self.addScopeDisposer(() =>
          self.runningTasks.forEach(task => task.cancelTask()),
        );
      },

      showProgress(task) {
        self.task = task;
        root.navigation.openScreen('Progress');
      },

      // Resolves to the result of `runWork(task)`, showing progress meanwhile.
      runTask: flow(function* (title, runWork, taskOptions) {
        const task = new Task(title, taskOptions);
        const timer = setTimeout(
          () => task.isCancelled || self.showProgress(task),
          PROGRESS_DELAY_MS,
        );
        self.runningTasks.add(task);
        try {
          return yield runWork(task);
        } finally {
          clearTimeout(timer);
          self.runningTasks.delete(task);
          if (self.task === task) {
            root.navigation.closeScreen('Progress');
          }
        }
      }),

      // For work before the first change: a cancellation ends the operation.
      runCancellableTask(title, runWork) {
        return self.runTask(title, task =>
          task.waitUnlessCancelled(runWork(task)),
        );
      },

      createSheetAt: location => createSheetAt(root, location),

      createSheet: (groupPath, typedName) =>
        createSheetAt(root, {
          groupPath,
          name: removeSheetExtension(typedName),
          extension: '.md',
        }),

      promptForNewSheet: flow(function* (groupPath) {
        let result;
        const isConfirmed = yield root.prompt.askForText({
          title: 'New sheet',
          label: 'Name',
          confirmLabel: 'Create',
          async submitText(name) {
            result = await self.createSheet(groupPath, name);
            return result.problem ?? null;
          },
        });
        if (isConfirmed) {
          root.browser.clearFilter();
          const openSheet = () =>
            root.tabs.openSheet(result.path, {shouldFocus: true});
          yield runOperation(openSheet, 'open', result.path);
        }
      }),

      // Resolves to the new group's path, or to null for a cancellation.
      promptForNewGroup: flow(function* (parentPath) {
        let path;
        const isConfirmed = yield root.prompt.askForText({
          title: 'New group',
          label: 'Name',
          confirmLabel: 'Create',
          submitText(name) {
            path = joinPath(parentPath, name);
            return createGroup(root, parentPath, name);
          },
        });
        return isConfirmed ? path : null;
      }),

      promptToRename: path =>
        runOperation(() => renameItem(root, path), 'rename', path),

      promptToMove(path) {
        root.navigation.openScreen('Move', {path});
      },

      // Resolves to the message that says why groupPath is refused, or to null.
      async checkDestination(path, groupPath) {
        try {
          return await findMoveProblem(
            root,
            path,
            getDestinationPath(path, groupPath),
          );
        } catch (error) {
          root.reportError(error);
          return "Couldn't open this group";
        }
      },

      moveToGroup: (path, groupPath) =>
        runOperation(
          () => moveItem(root, path, getDestinationPath(path, groupPath)),
          'move',
          path,
        ),

      confirmDelete: path =>
        runOperation(() => confirmAndDelete(root, path), 'delete', path),

      duplicateSheet: path =>
        runOperation(() => duplicateSheet(root, path), 'duplicate', path),

      promptToRenameTag: tagName =>
        runOperation(() => renameTag(root, tagName), 'rename', `#${tagName}`),
    };
  });

export default Organizer;
