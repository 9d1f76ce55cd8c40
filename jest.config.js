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

module.exports = {
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/src', '<rootDir>/test'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
      transform: { ...preset.transform, '^.+\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
    },
    '<rootDir>/server/jest.config.js',
  ],
};
