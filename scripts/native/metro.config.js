// The app's Metro settings without their demand for a backend address, which a fresh clone lacks.
const { getDefaultConfig } = require('@react-native/metro-config');
const path = require('node:path');
const config = require('../../metro.config');

const { getTransformOptions } = getDefaultConfig(path.join(__dirname, '../..')).transformer;

module.exports = {
  ...config,
  transformer: { ...config.transformer, getTransformOptions },
  // One process makes both bundles, so that the second can have the first one's modules.
  maxWorkers: 1,
  transformerPath: require.resolve('./transformOnce'),
  reporter: { update() {} },
};
