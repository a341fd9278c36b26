// Writes the modules in generated/ that the app imports.
const fs = require('node:fs');
const path = require('node:path');
const {buildEditorPage} = require('./build_editor_page');
const {buildFontFaces} = require('./build_font_faces');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'generated');

// The rename keeps a concurrent Metro or Jest process from reading half a file.
function writeModule(fileName, value) {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  fs.writeFileSync(temporaryPath, `module.exports = ${JSON.stringify(value)};`);
  fs.renameSync(temporaryPath, outputPath);
}

function generateSources() {
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  writeModule('font_faces.js', buildFontFaces());
  writeModule('editor_page.js', buildEditorPage());
}

module.exports = {generateSources};
