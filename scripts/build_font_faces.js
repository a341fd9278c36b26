const fs = require('node:fs');
const path = require('node:path');
const fontTable = require('../src/theme/fonts.json');

// Other scripts fall back to the system's fonts.
const SUBSETS = ['latin-ext', 'latin'];
const WEIGHTS = [400, 700];
const STYLES = ['normal', 'italic'];

function buildFontFaceRule({fontId, subset, weight, style}) {
  const packageDirectory = path.dirname(
    require.resolve(`@fontsource/${fontId}/package.json`),
  );
  const unicodeRanges = require(path.join(packageDirectory, 'unicode.json'));
  const fileName = `${fontId}-${subset}-${weight}-${style}.woff2`;
  const base64 = fs.readFileSync(
    path.join(packageDirectory, 'files', fileName),
    'base64',
  );
  return [
    `@font-face{font-family:'${fontTable[fontId].family}'`,
    `font-weight:${weight}`,
    `font-style:${style}`,
    `unicode-range:${unicodeRanges[subset]}`,
    `src:url(data:font/woff2;base64,${base64}) format('woff2')}`,
  ].join(';');
}

function buildFontCss(fontId) {
  return SUBSETS.flatMap(subset =>
    WEIGHTS.flatMap(weight =>
      STYLES.map(style => buildFontFaceRule({fontId, subset, weight, style})),
    ),
  ).join('\n');
}

// Returns {[fontId]: css}, with the font files embedded as data URIs.
function buildFontFaces() {
  return Object.fromEntries(
    Object.keys(fontTable).map(fontId => [fontId, buildFontCss(fontId)]),
  );
}

module.exports = {buildFontFaces};
