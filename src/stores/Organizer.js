import {flow, getEnv} from 'mobx-state-tree';
import {FileExists} from '../files/errors';
import {getNameProblem} from '../files/file_names';
import {createSheetFile} from '../files/sheet_files';
import {joinPath, removeSheetExtension} from '../utils/paths';
import LibraryScoped from './models/LibraryScoped';

const Organizer = LibraryScoped.named('Organizer').actions(self => {
  const {root} = self;
  const {libraryFiles} = getEnv(self);

  return {
    // Resolves to {path}, or to {problem} with the message for a refused name.
    createSheet: flow(function* (groupPath, typedName) {
      const name = removeSheetExtension(typedName);
      const problem = getNameProblem(name, libraryFiles);
      if (problem !== null) {
        return {problem};
      }
      const path = joinPath(groupPath, `${name}.md`);
      try {
        root.library.recordSheetFile(
          yield createSheetFile(libraryFiles, {path}),
        );
        return {path};
      } catch (error) {
        if (error instanceof FileExists) {
          return {problem: 'A sheet with this name exists'};
        }
        throw error;
      }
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
        yield root.tabs.openSheet(result.path, {shouldFocus: true});
      }
    }),
  };
});

export default Organizer;
