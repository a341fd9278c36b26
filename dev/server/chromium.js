const fs = require('node:fs');
const path = require('node:path');
const {chromium} = require('playwright-core');

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const MACOS_EXECUTABLE_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const OFFLINE_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--no-pings',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

function findChromium({CHROMIUM_PATH, PATH = ''} = process.env) {
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter)
        .flatMap(directory =>
          EXECUTABLE_NAMES.map(name => path.join(directory, name)),
        )
        .concat(MACOS_EXECUTABLE_PATHS);
  const executablePath = candidatePaths.find(fs.existsSync);
  if (!executablePath) {
    throw new Error(
      `Chromium not found: CHROMIUM_PATH=${CHROMIUM_PATH ?? '(unset)'}. ` +
        'Install Chromium or Google Chrome, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

// Returns a headless Playwright browser that resolves only loopback host names.
async function launchChromium({args = [], ...launchOptions} = {}) {
  return chromium.launch({
    executablePath: findChromium(),
    args: [...OFFLINE_ARGUMENTS, ...args],
    ...launchOptions,
  });
}

module.exports = {findChromium, launchChromium};
