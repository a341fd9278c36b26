import {AppRegistry} from 'react-native';
import {createPreviewServices} from './stand_ins/preview_services';

export function renderWithStandIns(RootComponent) {
  AppRegistry.registerComponent('Deckle', () => RootComponent);
  AppRegistry.runApplication('Deckle', {
    initialProps: {services: createPreviewServices()},
    rootTag: document.getElementById('root'),
  });
}
