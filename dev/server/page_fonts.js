const fs = require('node:fs');
const path = require('node:path');
const express = require('express');

const APP_FONT_DIRECTORY = path.join(__dirname, '..', '..', 'assets', 'fonts');
const INTER_DIRECTORY = path.dirname(
  require.resolve('@fontsource/inter/package.json'),
);
const INTER_WEIGHTS = [400, 500, 600, 700, 800];
const INTER_STYLES = ['normal', 'italic'];
// The first name in react-native-web's system font stack that a page can define.
const SYSTEM_FONT_FAMILY = 'Segoe UI';

function buildSystemFontRules() {
  const unicodeRanges = require(path.join(INTER_DIRECTORY, 'unicode.json'));
  return Object.entries(unicodeRanges).flatMap(([subset, unicodeRange]) =>
    INTER_WEIGHTS.flatMap(weight =>
      INTER_STYLES.map(
        style => `@font-face {
          font-family: '${SYSTEM_FONT_FAMILY}';
          font-weight: ${weight};
          font-style: ${style};
          unicode-range: ${unicodeRange};
          src: url(inter-${subset}-${weight}-${style}.woff2);
        }`,
      ),
    ),
  );
}

// The weight range prevents synthetic bold: each file is a family of its own.
function buildAppFontRules() {
  return fs
    .readdirSync(APP_FONT_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(
      fileName => `@font-face {
        font-family: '${path.basename(fileName, '.ttf')}';
        font-weight: 100 900;
        src: url(${fileName});
      }`,
    );
}

function createFontRouter() {
  return express
    .Router()
    .get('/fonts.css', (request, response) => {
      response
        .type('css')
        .send([...buildSystemFontRules(), ...buildAppFontRules()].join('\n'));
    })
    .use(express.static(APP_FONT_DIRECTORY))
    .use(express.static(path.join(INTER_DIRECTORY, 'files')));
}

module.exports = {createFontRouter};
