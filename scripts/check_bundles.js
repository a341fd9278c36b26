// Builds both release bundles, compiles them with Hermes and checks their sources.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {buildLicenses} = require('./build_licenses');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const FORBIDDEN_SOURCE_PATTERN =
  /^(benchmarks|dev|scripts|test)\/|(^|\/)node_modules\/(react-native-web|react-dom)\//;
const PACKAGE_NAME_PATTERN = /.*node_modules\/((@[^/]+\/)?[^/]+)/;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runProgram(programPath, parameters) {
  execFileSync(programPath, parameters, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform, bundlePath) {
  runProgram(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function compileBundle(bundlePath) {
  const hermescPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  const bytecodePath = `${bundlePath}.hbc`;
  runProgram(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size;
}

function listSourcePaths(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source =>
    path
      .relative(PROJECT_DIRECTORY, path.resolve(PROJECT_DIRECTORY, source))
      .replaceAll(path.sep, '/'),
  );
}

function checkNoDevelopmentCode(platform, sourcePaths) {
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_SOURCE_PATTERN.test(sourcePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `Development code in the bundle: platform=${platform} paths=${forbiddenPaths}`,
    );
  }
}

function checkLicenses(platform, sourcePaths) {
  const listedNames = buildLicenses().map(({name}) => name);
  const unlistedNames = sourcePaths
    .map(sourcePath => PACKAGE_NAME_PATTERN.exec(sourcePath)?.[1])
    .filter(name => name !== undefined && !listedNames.includes(name));
  if (unlistedNames.length > 0) {
    const names = [...new Set(unlistedNames)];
    throw new Error(
      `Not listed by build_licenses.js: platform=${platform} packages=${names}`,
    );
  }
}

function checkPlatform(platform, directory) {
  const bundlePath = path.join(directory, `${platform}.bundle`);
  buildBundle(platform, bundlePath);
  const sourcePaths = listSourcePaths(bundlePath);
  if (!sourcePaths.includes('index.js')) {
    throw new Error(`Source map lacks index.js: platform=${platform}`);
  }
  checkNoDevelopmentCode(platform, sourcePaths);
  checkLicenses(platform, sourcePaths);
  const megabytes = (compileBundle(bundlePath) / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${megabytes} MB of bytecode`,
  );
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'deckle-'));
try {
  checkPlatform('ios', outputDirectory);
  checkPlatform('android', outputDirectory);
} finally {
  fs.rmSync(outputDirectory, {recursive: true});
}
