const fs = require('node:fs');
const path = require('node:path');
const fontTable = require('../src/theme/fonts.json');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const FONTS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets', 'fonts');

// These packages also depend on tools, which the app does not ship. Each lists
// the packages that it does put in the bundle, which check_bundles.js verifies.
const SHIPPED_DEPENDENCIES = {
  'react-native': [
    '@babel/runtime',
    '@react-native/assets-registry',
    '@react-native/js-polyfills',
    '@react-native/normalize-colors',
    '@react-native/virtualized-lists',
    'abort-controller',
    'base64-js',
    'invariant',
    'memoize-one',
    'metro-runtime',
    'nullthrows',
    'promise',
    'regenerator-runtime',
    'scheduler',
    'stacktrace-parser',
    'whatwg-fetch',
  ],
  'react-native-nitro-sqlite': [],
  'react-native-webview': ['escape-string-regexp', 'invariant'],
};

function readManifest(directory) {
  return JSON.parse(
    fs.readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
}

// Follows Node's lookup, which require.resolve refuses for packages with `exports`.
function findPackageDirectory(packageName, fromDirectory) {
  const directory = path.join(fromDirectory, 'node_modules', packageName);
  const parentDirectory = path.dirname(fromDirectory);
  return fs.existsSync(directory) || parentDirectory === fromDirectory
    ? directory
    : findPackageDirectory(packageName, parentDirectory);
}

function readLicenseText(directory) {
  const fileName = fs
    .readdirSync(directory)
    .find(name => /^licen[cs]e/i.test(name));
  return fileName
    ? fs.readFileSync(path.join(directory, fileName), 'utf8')
    : '';
}

function listDependencyNames(directory) {
  const {name, dependencies = {}} = readManifest(directory);
  return SHIPPED_DEPENDENCIES[name] ?? Object.keys(dependencies);
}

function collectPackages(directory, entriesByName) {
  for (const name of listDependencyNames(directory)) {
    if (!entriesByName.has(name) && !name.startsWith('@types/')) {
      const packageDirectory = findPackageDirectory(name, directory);
      entriesByName.set(name, {
        name,
        license: readManifest(packageDirectory).license,
        text: readLicenseText(packageDirectory),
      });
      collectPackages(packageDirectory, entriesByName);
    }
  }
  return entriesByName;
}

function describeFont({family}) {
  const fileName = `${family.replaceAll(' ', '')}-LICENSE.txt`;
  return {
    name: family,
    license: 'OFL-1.1',
    text: fs.readFileSync(path.join(FONTS_DIRECTORY, fileName), 'utf8'),
  };
}

// Returns {name, license, text} for each bundled font and runtime package.
function buildLicenses() {
  const fonts = Object.values(fontTable).map(describeFont);
  const packages = [...collectPackages(PROJECT_DIRECTORY, new Map()).values()];
  packages.sort((first, second) => first.name.localeCompare(second.name));
  return [...fonts, ...packages];
}

module.exports = {buildLicenses};
