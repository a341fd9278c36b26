import {showDialog} from './overlays/dialog';

const CHOICE_DIALOG = {
  title: 'Choose a folder',
  message: 'Start with a novel in progress, or with a blank page.',
  buttons: [
    {id: 'sample', label: 'Sample Library', style: 'default'},
    {id: 'empty', label: 'Empty Folder', style: 'default'},
    {id: 'cancel', label: 'Cancel', style: 'cancel'},
  ],
};

export function createDirectoryPicker(server) {
  const {listChoiceIds, prepareLibrary} = server.bindMethods('libraryChoices', [
    'listChoiceIds',
    'prepareLibrary',
  ]);

  return {
    async pickDirectory() {
      const choiceIds = await listChoiceIds();
      const choiceId =
        choiceIds.length === 1 ? choiceIds[0] : await showDialog(CHOICE_DIALOG);
      return choiceIds.includes(choiceId) ? prepareLibrary(choiceId) : null;
    },
  };
}
