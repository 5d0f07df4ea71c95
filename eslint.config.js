const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/__tests__/**', 'dev/testing/**', 'e2e/**'];

const DEV_IMPORTS = { group: ['@dev/*', '**/dev/*'], message: 'The app must build without dev/.' };
const PARENT_IMPORTS = { group: ['../*'], message: 'Import other directories through "@/".' };
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|@react|@gluestack|zustand)',
  message: 'This layer must run without React, React Native and Expo.',
};

const UI_LAYERS = ['hooks', 'components', 'screens', 'navigation', 'theme'];

/** Forbids `directory` to import the `forbiddenLayers` of src/ and any `extraPatterns`. */
function restrictImports(directory, forbiddenLayers, extraPatterns = []) {
  const layerImports = {
    regex: `^@/(${forbiddenLayers.join('|')})(/|$)`,
    message: `src/${directory} must not import this layer; see docs/architecture.md.`,
  };
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, PARENT_IMPORTS, layerImports, ...extraPatterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'screenshots', 'test-results']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    rules: {
      curly: ['error', 'multi-line'],
      // These rules parse every imported package, and tsc reports the same errors.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
        },
      ],
    },
    settings: { 'import/internal-regex': '^@(dev)?/' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  // The rule knows only DOM elements; tsc checks the props of three's elements.
  { files: ['src/components/muscles/body/**'], rules: { 'react/no-unknown-property': 'off' } },
  restrictImports(
    'models',
    [...UI_LAYERS, 'stores', 'services', 'database', 'domain', 'platform'],
    [FRAMEWORK_IMPORTS],
  ),
  restrictImports(
    'utils',
    [...UI_LAYERS, 'stores', 'services', 'database', 'domain', 'platform'],
    [FRAMEWORK_IMPORTS],
  ),
  restrictImports(
    'domain',
    [...UI_LAYERS, 'stores', 'services', 'database', 'platform'],
    [FRAMEWORK_IMPORTS],
  ),
  restrictImports('database', [...UI_LAYERS, 'stores', 'services', 'domain'], [FRAMEWORK_IMPORTS]),
  restrictImports('services', [...UI_LAYERS, 'stores'], [FRAMEWORK_IMPORTS]),
  restrictImports('stores', [...UI_LAYERS, 'database']),
  restrictImports('hooks', ['screens', 'database']),
  restrictImports('components', ['screens', 'database']),
  restrictImports('components/ui', [
    'screens',
    'components',
    'stores',
    'services',
    'database',
    'domain',
  ]),
  restrictImports('screens', ['database']),
]);
