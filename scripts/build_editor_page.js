const crypto = require('node:crypto');
const path = require('node:path');
const esbuild = require('esbuild');

const PAGE_DIRECTORY = path.join(__dirname, '..', 'src', 'editor', 'page');

// Returns the page's bundled script and styles, and the script's CSP hash.
function buildEditorPage() {
  const {outputFiles} = esbuild.buildSync({
    entryPoints: [path.join(PAGE_DIRECTORY, 'main.js')],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari15', 'chrome90'],
    outdir: 'editor_page',
    write: false,
  });
  const getOutputText = extension =>
    outputFiles.find(file => file.path.endsWith(extension)).text;
  // "<!--" inside an inline script changes how the HTML parser finds its end.
  const script = getOutputText('.js').replaceAll('<!--', '\\x3C!--');
  return {
    script,
    scriptHash: crypto.createHash('sha256').update(script).digest('base64'),
    styles: getOutputText('.css'),
  };
}

module.exports = {buildEditorPage};
