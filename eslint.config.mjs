import typescript from '@typescript-eslint/eslint-plugin';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import importSort from 'eslint-plugin-simple-import-sort';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}', '*/testing/**'];

/** Returns zones in which each layer may import only the layers after it. */
function createLayerZones(directory, layers) {
  const resolvePaths = (names) => names.map((name) => `./${directory}/${name}`);
  return layers.slice(1).map((layer, index) => ({
    target: resolvePaths(layer),
    from: resolvePaths(layers.slice(0, index + 1).flat()),
  }));
}

const IMPORT_ZONES = [
  { target: ['./domain', './app', './functions'], from: ['./dev', './test', './bench'] },
  { target: ['./domain', './app'], from: './functions' },
  { target: ['./domain', './functions'], from: './app' },
  ...createLayerZones('app', [
    ['navigation'],
    ['screens'],
    ['components', 'hooks'],
    ['stores', 'services'],
  ]),
  ...createLayerZones('functions', [
    ['accounts'],
    ['lots'],
    ['negotiations'],
    ['alerts'],
    ['senders'],
  ]),
];

const FIREBASE_IMPORTS = {
  group: ['firebase*', '@firebase/*'],
  message: 'Only app/services and functions import Firebase.',
};
const REACT_IMPORTS = { group: ['react*', 'expo*'], message: 'domain has no user interface.' };
const DOMAIN_INDEX = {
  name: '@ruisetu/domain',
  message: 'Import the single module, which keeps zod out of the start-up path.',
};

export default defineConfig([
  globalIgnores(['**/dist', '**/lib', '**/.expo', 'tmp', 'test-results']),
  expo,
  {
    plugins: { 'import-sort': importSort },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import-sort/imports': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      // These four parse every dependency to repeat what tsc checks.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.rules,
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['{domain,app,functions,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-call': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  { files: ['**/metro.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [FIREBASE_IMPORTS, REACT_IMPORTS] }] },
  },
  {
    files: ['app/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: [DOMAIN_INDEX], patterns: [FIREBASE_IMPORTS] }],
    },
  },
  {
    files: ['app/services/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [DOMAIN_INDEX] }] },
  },
]);
