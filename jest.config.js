const preset = require('@react-native/jest-preset');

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

/** The app as one phone sees it: its `Platform`, and its own files of React Native. */
const on = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: platform },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { ...preset.transform, '^.+\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
});

module.exports = {
  projects: [
    on('ios'),
    // Whatever draws runs as both. A test of a service tries each platform's fakes by itself.
    { ...on('android'), testMatch: ['**/*.test.tsx'] },
    '<rootDir>/server/jest.config.js',
  ],
};
