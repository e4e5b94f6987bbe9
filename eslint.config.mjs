import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const PRODUCTION_FILES = [
  '{common,console,mobile,server}/src/**',
  'mobile/app/**',
  'mobile/index.tsx',
].map((pattern) => (pattern.endsWith('**') ? `${pattern}/*.{ts,tsx}` : pattern));
const TEST_FILES = ['**/test/**', '**/*.test.{ts,tsx}', 'e2e/**'];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'common/src/api/generated/',
    'mobile/{android,ios}/',
    'playwright-report/',
  ]),
  js.configs.recommended,
  typescriptEslint.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['{common,console,mobile}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { typescript: { project: `${import.meta.dirname}/mobile/tsconfig.json` } },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^\\..*/(dev|test)(/|$)',
              message: 'Production code must not import stand-ins.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['console/src/**/*.{ts,tsx}'],
    settings: {
      'import/resolver': {
        typescript: { project: `${import.meta.dirname}/console/tsconfig.json` },
      },
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
);
