// npm run screenshots -- [--device NAME]... [--scale N] [--list] [SCENE_PREFIX]...
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {parseArgs} = require('node:util');
const {launchChromium} = require('../server/chromium');
const {DEVICES} = require('./devices');
const {openScene} = require('./open_scene');
const {SCENES, isSceneOffered} = require('./scenes');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', '..', 'screenshots');
const MAX_CAPTURE_COUNT = 10;
const WORKER_COUNT = Math.min(4, os.availableParallelism());

function listColorSchemeGroups(scene, device) {
  if (!device.isPrimary) {
    return [['light']];
  }
  // A menu or dialog keeps the appearance that it opened with.
  return scene.hasSystemOverlay ? [['light'], ['dark']] : [['light', 'dark']];
}

function listJobs(scenes, deviceNames) {
  return deviceNames.flatMap(deviceName => {
    const device = DEVICES[deviceName];
    if (device === undefined) {
      throw new Error(
        `Unknown device: name=${deviceName} expected=${Object.keys(DEVICES)}`,
      );
    }
    return scenes
      .filter(scene => isSceneOffered(scene, device))
      .flatMap(scene =>
        listColorSchemeGroups(scene, device).map(colorSchemes => ({
          scene,
          deviceName,
          colorSchemes,
        })),
      );
  });
}

// Captures until two images in a row are equal, so that nothing is in transition.
async function captureStableImage(page) {
  let previousImage = null;
  for (let count = 0; count < MAX_CAPTURE_COUNT; count++) {
    const image = await page.screenshot({animations: 'disabled'});
    if (previousImage?.equals(image)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}

async function runJob({scene, deviceName, colorSchemes}, pageOptions) {
  const directory = path.join(OUTPUT_DIRECTORY, deviceName);
  fs.mkdirSync(directory, {recursive: true});
  const {page, closePreview} = await openScene(scene, DEVICES[deviceName], {
    ...pageOptions,
    colorScheme: colorSchemes[0],
  });
  try {
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({colorScheme});
      fs.writeFileSync(
        path.join(directory, `${scene.name}.${colorScheme}.png`),
        await captureStableImage(page),
      );
    }
  } finally {
    await closePreview();
  }
}

async function runJobs(jobs, pageOptions) {
  while (jobs.length > 0) {
    const job = jobs.shift();
    const jobName = `${job.deviceName}/${job.scene.name}`;
    try {
      await runJob(job, pageOptions);
      console.log(jobName);
    } catch (error) {
      console.error(`${jobName} failed: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

async function captureScreenshots() {
  const {values, positionals: prefixes} = parseArgs({
    allowPositionals: true,
    options: {
      device: {type: 'string', multiple: true, default: Object.keys(DEVICES)},
      scale: {type: 'string', default: '1'},
      list: {type: 'boolean'},
    },
  });
  const scenes = SCENES.filter(
    ({name}) =>
      prefixes.length === 0 || prefixes.some(prefix => name.startsWith(prefix)),
  );
  if (scenes.length === 0) {
    throw new Error(`No scene matches: prefixes=${prefixes}; see --list`);
  }
  if (values.list) {
    console.log(scenes.map(({name}) => name).join('\n'));
    return;
  }
  const jobs = listJobs(scenes, values.device);
  const browser = await launchChromium();
  const pageOptions = {browser, deviceScaleFactor: Number(values.scale)};
  await Promise.all(
    Array.from({length: WORKER_COUNT}, () => runJobs(jobs, pageOptions)),
  );
  await browser.close();
}

captureScreenshots().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
