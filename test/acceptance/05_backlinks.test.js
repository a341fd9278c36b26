import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/interactions';
import {renderApp} from '../support/render_app';

it('lists A with its context in the Dashboard of B', async () => {
  const app = await renderApp({
    files: {'A.md': 'It all starts in [[B]], at dawn.', 'B.md': ''},
  });
  await app.openSheet('B');

  await pressButton('Dashboard');

  expect(
    screen.getByRole('button', {name: 'Backlink from A'}),
  ).toHaveTextContent('AIt all starts in B, at dawn.');
});
