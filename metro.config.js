const {getDefaultConfig} = require('@react-native/metro-config');
const {generateSources} = require('./scripts/generate_sources');

// Metro's server and the Xcode and Gradle release builds all load this file.
generateSources();

module.exports = getDefaultConfig(__dirname);
