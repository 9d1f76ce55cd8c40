const notInHermes = 'Hermes, the phones’ engine, lacks this.';

/** React Native's settings allow these, though its types do not. */
const notOnPhones = Object.fromEntries(
  ['__dirname', 'document', 'navigator', 'process', 'window'].map(name => [name, 'off']),
);

const barrels = ['lodash-es', 'date-fns', 'lucide-react-native'].map(name => ({
  name,
  message: 'Metro bundles the whole barrel. Import the single module.',
  allowTypeImports: true,
}));

const flashList = {
  name: '@shopify/flash-list',
  message: 'FlashList throws past its last row. Use LongList.',
};

/** What takes a touch, or covers the screen, without telling the rule for double taps. */
const unguarded = [
  'BorderlessButton',
  'Modal',
  'Pressable',
  'RectButton',
  'Switch',
  'TextInput',
  'TouchableHighlight',
  'TouchableNativeFeedback',
  'TouchableOpacity',
  'TouchableWithoutFeedback',
].map(element => ({ element, message: 'Use Touch, Input or Overlay, which guard double taps.' }));

/** Imports run one way: view → redux → services → ledger → utils, and view → design-system. */
const layer = (folder, forbidden) => ({
  files: [`src/${folder}/**`],
  excludedFiles: ['*.test.*'],
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: [...barrels, flashList],
        patterns: [{ group: forbidden, message: `${folder} may not import this layer.` }],
      },
    ],
  },
});
const screens = ['**/view/**', '**/navigation/**', '**/hooks/**'];
const impure = [
  ...screens,
  '**/design-system/**',
  '**/redux/**',
  '**/services/**',
  'react',
  'react-*',
  '@react-*',
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'dist',
    'build',
    'coverage',
    'test-results',
    'playwright-report',
    '!.eslintrc.js',
  ],
  env: { es2022: true },
  rules: {
    'react/react-in-jsx-scope': 'off',
    curly: ['error', 'multi-line'],
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        'no-undef': 'off',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['*.mjs', '*.config.js'],
      env: { node: true },
      parserOptions: { ecmaVersion: 2022, sourceType: 'module' },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*', '*.web.*'],
      // TypeScript is given the browser's globals and Node's, for the files that run there.
      globals: { ...notOnPhones, atob: 'readonly', btoa: 'readonly' },
      rules: {
        'no-undef': 'error',
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'structuredClone', 'crypto', 'Buffer'].map(name => ({
            name,
            message: notInHermes,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'JSXOpeningElement[name.name=/^(ScrollView|FlashList|FlatList)$/]:not(:has(JSXAttribute[name.name="keyboardShouldPersistTaps"]))',
            message: 'Set keyboardShouldPersistTaps, or a first tap only closes the keyboard.',
          },
          {
            selector: ':matches(JSXIdentifier, Identifier)[name="blurOnSubmit"]',
            message: 'A browser ignores this. Use submitBehavior.',
          },
          {
            selector:
              'MemberExpression[property.name=/^get(FullYear|Month|Date|Day|Hours|Minutes)$/]',
            message: 'On Hermes this stays in the zone that the app started in. Use wallTime.',
          },
          {
            selector:
              'CallExpression[callee.property.name=/^scrollTo/]:not(:has(Property[key.name="animated"]))',
            message: 'A scroll slides by default. Set animated to false, or to !motionReduced().',
          },
          {
            selector:
              ':matches(JSXFragment, JSXElement[openingElement.name.name!="Txt"]) > JSXExpressionContainer > Literal[value=" "]',
            message: 'A phone fails on a space that is not inside a Txt.',
          },
        ],
        'react/forbid-elements': ['error', { forbid: unguarded }],
        'no-restricted-properties': [
          'error',
          ...['toSorted', 'toSpliced', 'toReversed', 'formatToParts'].map(property => ({
            property,
            message: notInHermes,
          })),
          ...['Object', 'Map'].map(object => ({
            object,
            property: 'groupBy',
            message: notInHermes,
          })),
          ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'].map(
            property => ({ object: 'Intl', property, message: notInHermes }),
          ),
          { property: 'localeCompare', message: 'Slow on Hermes. Compare folded keys.' },
        ],
      },
    },
    {
      files: ['src/design-system/components/{Field,Overlay,Sheet,Touch}.tsx'],
      rules: { 'react/forbid-elements': 'off' },
    },
    layer('shared/utils', [...impure, '**/ledger/**']),
    layer('shared/ledger', [...impure, 'uuid']),
    layer('shared/services', [...screens, '**/design-system/**', '**/redux/**']),
    layer('shared/redux', [...screens, '**/design-system/**']),
    layer('design-system', [...screens, '**/shared/**']),
    layer('view', ['**/services/storage/**']),
    layer('hooks', ['**/services/storage/**', '**/view/**']),
    layer('navigation', ['**/services/**']),
    {
      files: ['*.test.*', 'test/**'],
      env: { jest: true },
    },
  ],
};
