const path = require('node:path');
const {globalSetup, projects, testTimeout} = require('../../jest.config');

const {transform, transformIgnorePatterns} = projects[0];

module.exports = {
  rootDir: path.join(__dirname, '..', '..'),
  roots: ['<rootDir>/test/webkit'],
  globalSetup,
  testTimeout,
  transform,
  transformIgnorePatterns,
};
