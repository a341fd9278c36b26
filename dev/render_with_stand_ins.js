import {AppRegistry} from 'react-native';
import {injectFaults} from './stand_ins/faults';
import {emulateFontScale} from './stand_ins/font_scale';
import {createPreviewServices} from './stand_ins/preview_services';

export function renderWithStandIns(RootComponent) {
  const query = new URLSearchParams(location.search);
  if (query.has('fontScale')) {
    emulateFontScale(Number(query.get('fontScale')));
  }
  // Global, so that the console or a script can change the faults of a running app.
  window.activeFaults = new Set(query.getAll('fault'));

  AppRegistry.registerComponent('Deckle', () => RootComponent);
  AppRegistry.runApplication('Deckle', {
    initialProps: {
      services: injectFaults(createPreviewServices(), window.activeFaults),
    },
    rootTag: document.getElementById('root'),
  });
}
