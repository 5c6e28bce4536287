const expo = require('eslint-config-expo/flat');
const drizzle = require('eslint-plugin-drizzle');
const { defineConfig, globalIgnores } = require('eslint/config');
const { layerRules } = require('./scripts/lint/layers');

const TESTS = ['**/*.test.{ts,tsx}', 'src/testing/**', 'e2e/**'];

/** The names that a database handle goes by, so that a Map or a Set is not taken for one. */
const queryHandles = { drizzleObjectName: ['db', 'tx'] };

module.exports = defineConfig([
  globalIgnores([
    '.cache',
    '.expo',
    '.tools',
    'android',
    '**/dist',
    'ios',
    'src/db/migrations',
    'test-results',
  ]),
  expo,
  {
    // Expo's default would resolve every adapter to its .web sibling.
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // These parse every imported package to repeat what the compiler checks.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { drizzle },
    languageOptions: {
      parserOptions: { project: 'tsconfig.lint.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'drizzle/enforce-delete-with-where': ['error', queryHandles],
      'drizzle/enforce-update-with-where': ['error', queryHandles],
    },
  },
  // A jest.mock factory cannot use the file's imports.
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { ignores: TESTS, extends: layerRules(__dirname) },
  {
    files: ['*.js', 'scripts/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    // Playwright reads a fixture's needs from its destructured first parameter, even when empty.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
]);
