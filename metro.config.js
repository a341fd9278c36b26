const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {generateSources} = require('./scripts/generate_sources');

// Metro's server and the Xcode and Gradle release builds all load this file.
generateSources();

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      /[/\\]benchmarks[/\\]node_modules[/\\]/,
    ].flat(),
  },
});
