import {DEVICES} from '../../../dev/screenshots/devices';
import {openScene} from '../../../dev/screenshots/open_scene';
import {SCENES} from '../../../dev/screenshots/scenes';
import {launchChromium} from '../../support/chromium';

// Registers the hooks that share one browser among a file's tests. Returns the
// function that opens a screenshot scene by name.
export function setUpSceneSuite() {
  const apps = [];
  let browser;

  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() => Promise.all(apps.splice(0).map(app => app.closePreview())));
  afterAll(() => browser.close());

  async function showScene(sceneName, deviceName = 'phone') {
    const scene = SCENES.find(({name}) => name === sceneName);
    const app = await openScene(scene, DEVICES[deviceName], {browser});
    apps.push(app);
    return app;
  }
  return {showScene, getBrowser: () => browser};
}
