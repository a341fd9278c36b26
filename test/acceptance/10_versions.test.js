import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  selectMenuItem,
} from '../support/interactions';
import {renderApp} from '../support/render_app';

it('restores an interval version after 12 minutes of editing', async () => {
  const app = await renderApp({files: {'Plan.md': ''}});
  await app.openSheet('Plan');
  for (const word of ['one ', 'two ', 'three ', 'four ']) {
    await app.typeText(word);
    await advanceTime(3 * 60 * 1000);
  }
  await app.typeText('five');

  await selectMenuItem('More', 'Versions');
  await pressButton(/While writing, 4 words/);
  await pressButton('Restore This Version');

  expect(app.editorPage.getText()).toBe('one two three four ');
  expect(app.libraryFiles.getFileText('Plan.md')).toBe('one two three four ');
  expect(
    screen.getByRole('button', {name: /Before a restore, 5 words/}),
  ).toBeOnTheScreen();
});
