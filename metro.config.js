const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const tsx = require('tsx/cjs/api');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  transformer: {
    // Xcode and Gradle both bundle through here, so neither makes a release with no backend.
    getTransformOptions(entryPoints, options, ...rest) {
      if (!options.dev) tsx.require('./src/config/backend.ts', __filename).releaseAddress();
      return defaults.transformer.getTransformOptions(entryPoints, options, ...rest);
    },
  },
});
