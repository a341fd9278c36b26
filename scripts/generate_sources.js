// Writes the modules in generated/ that the app imports.
const fs = require('node:fs');
const path = require('node:path');
const {buildEditorPage} = require('./build_editor_page');
const {buildFontFaces} = require('./build_font_faces');
const {buildLicenses} = require('./build_licenses');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'generated');
const APP_ICON_PATH = path.join(__dirname, '..', 'assets', 'icon', 'icon.svg');

// The rename keeps a concurrent Metro or Jest process from reading half a file.
function writeModule(fileName, value) {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  fs.writeFileSync(temporaryPath, `module.exports = ${JSON.stringify(value)};`);
  fs.renameSync(temporaryPath, outputPath);
}

function generateSources() {
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  writeModule('app_icon.js', fs.readFileSync(APP_ICON_PATH, 'utf8'));
  writeModule('font_faces.js', buildFontFaces());
  writeModule('licenses.js', buildLicenses());
  writeModule('editor_page.js', buildEditorPage());
}

module.exports = {generateSources};
