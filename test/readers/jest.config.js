const {globalSetup, projects} = require('../../jest.config');

const {transform, transformIgnorePatterns} = projects[0];

// Needs LibreOffice, pandoc and poppler on PATH, besides Chromium.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/readers'],
  globalSetup,
  transform,
  transformIgnorePatterns,
  testTimeout: 180000,
};
