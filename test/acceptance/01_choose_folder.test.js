import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/interactions';
import {renderApp} from '../support/render_app';

it('shows Welcome on a fresh install', async () => {
  await renderApp({shouldChooseDirectory: false});

  expect(screen.getByText('A folder is your library')).toBeOnTheScreen();
});

it('shows "No sheets yet" after an empty directory is chosen', async () => {
  await renderApp({files: {}, shouldChooseDirectory: false});

  await pressButton('Choose a Folder');

  expect(screen.getByText('No sheets yet')).toBeOnTheScreen();
});
