const {openPreview} = require('../../test/support/preview');
const {createAppDriver} = require('./app_driver');

const STEP_TIMEOUT_MS = 30000;

function formatQuery({faults = []}, {fontScale}) {
  const query = new URLSearchParams(faults.map(name => ['fault', name]));
  if (fontScale !== 1) {
    query.set('fontScale', fontScale);
  }
  return `?${query}`;
}

// Starts the app on `device` and runs the steps of `scene`. Resolves to the driver,
// whose closePreview the caller must call. Other options go to openPreview.
async function openScene(scene, device, options) {
  const preview = await openPreview({
    files: scene.isLibraryEmpty ? {} : undefined,
    query: formatQuery(scene, device),
    viewport: device.viewport,
    reducedMotion: 'reduce',
    shouldChooseDirectory: false,
    ...options,
  });
  try {
    const {page} = preview;
    const app = createAppDriver(preview, device);
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: device.insets,
    });
    preview.writeLibraryFiles(scene.createFiles?.() ?? {});
    if (!scene.startsAtLaunch) {
      await app.tapButton('Choose a Folder');
    }
    await scene.runSteps(app);
    return app;
  } catch (error) {
    await preview.closePreview();
    throw error;
  }
}

module.exports = {openScene};
