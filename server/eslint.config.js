import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', 'test/**'];

export default defineConfig(
  globalIgnores(['dist', 'dist-dev']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['{src,dev,bench}/**/*.ts'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/dev/**', '**/test/**', '**/bench/**'],
              message: 'Production code must not import from dev/, test/ or bench/.',
            },
          ],
        },
      ],
    },
  },
);
