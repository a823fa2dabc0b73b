const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const testingLibraryPlugin = require('eslint-plugin-testing-library');

const TEST_FILES = ['test/**', '**/__tests__/**'];

// A layer may import only the layers after it.
const LAYERS = [
  'app',
  'src/components',
  'src/hooks',
  'src/contexts',
  'src/stores',
  'src/services',
  'src/forms',
  'src/data',
  'src/models',
  'src/themes',
  'src/utils',
];

const importZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: ['dev', 'test', 'scripts', ...LAYERS.slice(0, index)],
  message: 'Imports must follow the layer order in docs/architecture.md.',
}));

module.exports = defineConfig([
  { ignores: ['dist/', 'ios/', 'android/', '**/.expo/'] },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
      // Absolute, because dev/ has its own package.json but no node_modules.
      'import/external-module-folders': [`${__dirname}/node_modules`],
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...importZones, { target: 'index.ts', from: ['dev', 'test'] }] },
      ],
      'no-console': 'error',
    },
  },
  {
    files: ['src/models/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'Models are plain TypeScript.' }] },
      ],
    },
  },
  {
    files: TEST_FILES.map((pattern) => `${pattern}/*.{ts,tsx}`),
    extends: [jestPlugin.configs['flat/recommended'], testingLibraryPlugin.configs['flat/react']],
    settings: { 'testing-library/custom-renders': 'off' },
  },
]);
