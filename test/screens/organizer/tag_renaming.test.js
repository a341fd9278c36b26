import {screen} from '@testing-library/react-native';
import {allowWarnings} from '../../support/console_output';
import {failFileCalls} from '../../support/fault_injection';
import {performAction} from '../../support/interactions';
import {getAlertText, readLibrary, renameItem} from '../../support/organizing';
import {renderApp} from '../../support/render_app';

const FILES = {
  'A.md': '#project `#project` https://a.example/#project',
  'B.md': '---\ntags: [Project/Draft]\n---\n#PROJECT/draft',
  'C.md': '#projects',
};

async function renameTag(newName) {
  const app = await renderApp({files: FILES});
  await performAction(() =>
    app.editorPage.sendMessage('tagTapped', {tagName: 'project'}),
  );
  await renameItem('Tag actions', newName, 'Rename Tag');
  return app;
}

it('says how many sheets will change before changing any', async () => {
  const app = await renameTag('work');

  expect(app.dialogs.getOpenDialog().message).toBe('2 sheets will change.');
  expect(readLibrary(app)).toEqual(FILES);
});

it('renames the tag and its descendants, and nothing else', async () => {
  const app = await renameTag('#work');

  await app.answerDialog('Rename');

  expect(readLibrary(app)).toEqual({
    'A.md': '#work `#project` https://a.example/#project',
    'B.md': '---\ntags: [work/Draft]\n---\n#work/draft',
    'C.md': '#projects',
  });
});

it('keeps the tag selected in the Library', async () => {
  const app = await renameTag('work');

  await app.answerDialog('Rename');

  expect(screen.getByRole('button', {name: 'Showing #work'})).toBeOnTheScreen();
});

it('changes nothing on Cancel', async () => {
  const app = await renameTag('work');

  await app.answerDialog('Cancel');

  expect(readLibrary(app)).toEqual(FILES);
});

it('warns that an existing tag is merged', async () => {
  const app = await renameTag('projects');

  expect(app.dialogs.getOpenDialog().message).toMatch(
    /the two tags become one/,
  );
});

it.each([
  ['#', 'Enter a name'],
  ['my work', 'A tag can contain only letters, digits, _, - and /'],
])('refuses "%s" with "%s"', async (name, message) => {
  await renameTag(name);

  expect(getAlertText()).toBe(message);
});

it('renames into its own subtree once, also after a failed write', async () => {
  allowWarnings();
  const app = await renameTag('project/old');
  failFileCalls(app, 'replaceFile', 'A.md');
  await app.answerDialog('Rename');
  app.libraryFiles.setInterceptor(null);

  await app.answerDialog('Try Again');

  expect(app.libraryFiles.getFileText('A.md')).toMatch(/^#project\/old `/);
});
