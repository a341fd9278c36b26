import {screen} from '@testing-library/react-native';
import {advanceTime, pressButton} from '../support/interactions';
import {renderApp} from '../support/render_app';

async function renderConflict() {
  const app = await renderApp({files: {'Plan.md': 'one'}});
  await app.openSheet('Plan');
  await app.typeText(' mine');
  app.libraryFiles.setFile('Plan.md', 'one theirs');
  await advanceTime(4800);
  return app;
}

it('shows the resolver within 5 s of an external change', async () => {
  await renderConflict();

  expect(screen.getByRole('button', {name: 'Keep Both'})).toBeOnTheScreen();
});

it('creates a "(conflict)" file for Keep Both', async () => {
  const {libraryFiles} = await renderConflict();

  await pressButton('Keep Both');

  expect(libraryFiles.getFileText('Plan.md')).toBe('one mine');
  expect(libraryFiles.getFileText('Plan (conflict).md')).toBe('one theirs');
});
