const preset = require('@react-native/jest-preset');

const babel = '<rootDir>/test/babelOnce.js';

/** Packages that ship ES modules or Flow and so need Babel. */
const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  'lodash-es',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

/** In Jest's sandbox each use of a global is a slow call into Node, unless it is listed. */
const hotGlobals = 'Array Error JSON Map Math Number Object Promise Set String Symbol'.split(' ');

/** The rules run much faster with their classes and `await` as written. They draw nothing. */
const asWritten = {
  configFile: false,
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        unstable_transformProfile: 'hermes-stable',
        customTransformOptions: {
          unstable_preserveAsync: true,
          unstable_preserveClassPrivate: true,
        },
      },
    ],
  ],
};

/** The app as one phone sees it: its `Platform`, and its own files of React Native. */
const on = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: platform },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: {
    '/(src/shared/(ledger|services|utils)/.+|test/(fakes/|modelShop/)?[^/]+)\\.ts$': [
      babel,
      asWritten,
    ],
    '\\.(m?js|tsx?)$': babel,
    ...preset.transform,
  },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
  sandboxInjectedGlobals: hotGlobals,
});

module.exports = {
  projects: [
    on('ios'),
    // Whatever draws runs as both. A test of a service tries each platform's fakes by itself.
    { ...on('android'), testMatch: ['**/*.test.tsx'] },
    '<rootDir>/server/jest.config.js',
  ],
};
