const reactNativeConfig = require('@react-native/eslint-config/flat');
const reactHooks = require('eslint-plugin-react-hooks');

const { hermesRestrictions } = require('./scripts/eslint/hermesRestrictions');
const { importBoundaries } = require('./scripts/eslint/importBoundaries');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'test-results/'] },
  // The Flow plugin of the shared config does not load in ESLint 9, and the project has no Flow.
  ...reactNativeConfig.filter(config => config.plugins?.['ft-flow'] === undefined),
  {
    rules: {
      curly: 'error',
      'no-void': ['error', { allowAsStatement: true }],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // React Compiler skips or miscompiles a component that breaks these rules.
  {
    files: ['App.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: reactHooks.configs.recommended.rules,
  },
  ...importBoundaries,
  { files: ['index.js', 'App.tsx', 'src/**'], ignores: TEST_FILES, rules: hermesRestrictions },
];
