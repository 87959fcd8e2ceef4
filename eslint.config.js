const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/**'];

const DEVICE_IMPORTS = {
  regex: 'services/device/',
  message: 'Only index.ts imports device services. Use useServices().',
};
const DEV_IMPORTS = {
  regex: '(^@|\\./)(dev|test|e2e|server)/',
  message: 'Production code imports no development, test or server code, @shared/* aside.',
};

/** Imports run one way: app, then components and hooks, then stores, lib and service interfaces. */
function restrictLayer(layer, higherLayers) {
  const layerImports = {
    regex: `^(@/|(\\.\\./)+)(${higherLayers.join('|')})/`,
    message: `src/${layer} does not import from ${higherLayers.join(', ')}.`,
  };
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVICE_IMPORTS, DEV_IMPORTS, layerImports] }],
    },
  };
}

module.exports = defineConfig([
  {
    ignores: [
      'server',
      '**/dist',
      '**/.expo',
      'android',
      'ios',
      'test-results',
      'src/types/api.d.ts',
    ],
  },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // The type checker resolves imports.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['dev/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_IMPORTS] }] },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': ['error', { patterns: [DEVICE_IMPORTS, DEV_IMPORTS] }],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  restrictLayer('components', ['app']),
  restrictLayer('providers', ['app']),
  restrictLayer('hooks', ['app', 'components']),
  restrictLayer('stores', ['app', 'components', 'hooks', 'providers']),
  restrictLayer('lib', ['app', 'components', 'hooks', 'providers', 'stores']),
  restrictLayer('services', ['app', 'components', 'hooks', 'providers', 'stores', 'lib']),
]);
