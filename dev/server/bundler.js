const fs = require('node:fs');
const path = require('node:path');
const esbuild = require('esbuild');
const {generateSources} = require('../../scripts/generate_sources');

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');
const DEFAULT_ENTRY_POINT = path.join(PROJECT_DIRECTORY, 'dev', 'index.js');
const SOURCE_DIRECTORIES = ['assets', 'dev', 'src'];
const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

function getSourceSignature() {
  return SOURCE_DIRECTORIES.flatMap(name => {
    const directory = path.join(PROJECT_DIRECTORY, name);
    return fs.readdirSync(directory, {recursive: true}).map(relativePath => {
      const stats = fs.statSync(path.join(directory, relativePath), {
        throwIfNoEntry: false,
      });
      return `${relativePath}:${stats?.mtimeMs}`;
    });
  }).join('\n');
}

async function buildBundle({entryPoint, isDebug}) {
  generateSources();
  const {outputFiles} = await esbuild.build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [entryPoint],
    bundle: true,
    write: false,
    logLevel: 'silent',
    jsx: 'automatic',
    sourcemap: isDebug && 'inline',
    alias: {'react-native': 'react-native-web'},
    loader: {'.js': 'jsx', '.png': 'dataurl'},
    resolveExtensions: [
      ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
      ...SOURCE_EXTENSIONS,
    ],
    define: {
      __DEV__: String(isDebug),
      global: 'globalThis',
      'process.env.NODE_ENV': isDebug ? '"development"' : '"production"',
    },
  });
  return outputFiles[0].text;
}

// `getBundle` rebuilds if a source file has changed, unless `isWatching` is false.
function createBundler({
  entryPoint = DEFAULT_ENTRY_POINT,
  isDebug = false,
  isWatching = true,
} = {}) {
  let bundlePromise = null;
  let builtSignature = null;

  return {
    getBundle() {
      const signature = isWatching ? getSourceSignature() : '';
      if (signature !== builtSignature) {
        builtSignature = signature;
        bundlePromise = buildBundle({entryPoint, isDebug});
      }
      return bundlePromise;
    },
  };
}

module.exports = {createBundler};
