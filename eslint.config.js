const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

module.exports = [
  { ignores: ['server/', 'dist/', 'android/', 'ios/', '**/.expo/', 'src/services/apiTypes.d.ts'] },
  ...expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '/(dev|test)/', message: 'The app must not import dev/ or test/.' }],
          paths: ['lodash', 'date-fns', 'date-fns/locale'].map((name) => ({
            name,
            message: 'Import a submodule: Metro bundles the whole package otherwise.',
          })),
        },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'Segmenter' },
        ].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' })),
      ],
    },
  },
  { files: ['test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['.ci/**', 'e2e/**', 'dev/**', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
];
