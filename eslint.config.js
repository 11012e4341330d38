const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const FEATURES = ['browse', 'home', 'order', 'relations', 'saved', 'settings'];

const NO_STAND_INS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Production code must not import from dev/ or test/.',
};
const NO_FEATURES = {
  group: FEATURES.flatMap((feature) => [`@/${feature}/**`, `../${feature}/**`]),
  message: 'A shared directory must not import a feature.',
};

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'app/api/schema.generated.ts']),
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'app/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': ['error', 'document', 'localStorage', 'location', 'navigator', 'window'],
      'no-restricted-imports': ['error', { patterns: [NO_STAND_INS] }],
    },
  },
  {
    files: ['app/{api,components,hooks,services,store,theme,utils}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_STAND_INS, NO_FEATURES] }] },
  },
]);
