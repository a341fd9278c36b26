import {planMove} from '../../../src/files/organizing/move_plan';
import {Task} from '../../../src/files/organizing/task';
import {SessionRegistry} from '../../../src/files/saving/session_registry';
import {scanTestCatalog} from '../../support/catalog';

it('retargets an embed that would resolve to an image of the moved group', async () => {
  const text = '![[cat.png]]';
  const {catalog, libraryFiles} = await scanTestCatalog({
    'Notes/Pets.md': text,
    'Media/cat.png': '',
    'Archive/Trip/cat.png': '',
  });
  const sessions = new SessionRegistry({libraryFiles});

  const plan = await planMove(
    {catalog, libraryFiles, sessions},
    {fromPath: 'Archive/Trip', toPath: 'Notes/Trip', task: new Task('Move')},
  );

  const edits = plan.listEdits({updatesLinks: true});
  expect(edits.map(edit => [edit.path, edit.getChanges(text)])).toEqual([
    ['Notes/Pets.md', [{from: 3, to: 10, insert: '../Media/cat.png'}]],
  ]);
});
