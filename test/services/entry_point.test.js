import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {installNativeFakes} from '../fakes/native/install';

it('registers an app that opens on the Welcome screen', async () => {
  installNativeFakes();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [[appName, getRoot]] = registerComponent.mock.calls;
  const Root = getRoot();

  render(<Root />);

  expect(appName).toBe('Deckle');
  expect(await screen.findByText('Choose a Folder')).toBeOnTheScreen();
});
