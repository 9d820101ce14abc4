import js from '@eslint/js';
import globals from 'globals';

export default [
  { ignores: ['storage/'] },
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'scripts/**', 'migrations/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '/(dev|test)/', message: 'Production code must not import dev/ or test/.' },
            {
              regex: '^\\.\\./\\w+/\\w+Queries\\.js$',
              message: "Call the other module's service, not its queries.",
            },
          ],
        },
      ],
    },
  },
];
