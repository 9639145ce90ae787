const reactNativeConfig = require('@react-native/eslint-config/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

function matchWorkspaces(names) {
  const alternatives = names.join('|');
  return {
    regex: `^(@wayside/(${alternatives})(/|$)|(\\.\\./)+(${alternatives})/)`,
    message: 'Workspace imports point one way: dev -> mobile, server -> core.',
  };
}

function matchLayers(names) {
  return {
    regex: `^(\\.\\./)+(${names.join('|')})/`,
    message: 'A lower layer must not import a higher one; see docs/architecture.md.',
  };
}

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const SERVER_BOUNDARY = matchWorkspaces(['mobile', 'dev', 'e2e', 'bench']);
const MOBILE_BOUNDARY = matchWorkspaces(['server', 'dev', 'e2e', 'bench']);
const NATIVE_BOUNDARY = {
  regex:
    'adapters/native|^expo|^react-native-(maps|image-picker|permissions)|^@react-native-(community|async-storage)/',
  message: 'Use the injected Adapters; only mobile/index.js imports the native implementations.',
};

module.exports = defineConfig(
  globalIgnores(['**/dist/', '.data/', 'mobile/android/', 'mobile/ios/', '**/test-results/']),
  reactNativeConfig,
  {
    languageOptions: { parserOptions: { requireConfigFile: false } },
    settings: { react: { version: '19.2' } },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/__tests__/**'],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', '**.expect'] }] },
  },
  restrictImports(['core/**'], [matchWorkspaces(['server', 'mobile', 'dev', 'e2e', 'bench'])]),
  restrictImports(['server/{src,scripts}/**'], [SERVER_BOUNDARY]),
  restrictImports(
    ['server/src/services/**'],
    [SERVER_BOUNDARY, matchLayers(['routes', 'middleware', 'jobs', 'cli'])],
  ),
  restrictImports(
    ['server/src/{db,checks,geo,adapters}/**'],
    [SERVER_BOUNDARY, matchLayers(['routes', 'middleware', 'jobs', 'cli', 'services'])],
  ),
  restrictImports(['mobile/**'], [MOBILE_BOUNDARY]),
  restrictImports(['mobile/App.tsx', 'mobile/src/**'], [MOBILE_BOUNDARY, NATIVE_BOUNDARY]),
  restrictImports(['mobile/src/adapters/native/**'], [MOBILE_BOUNDARY]),
  restrictImports(
    ['mobile/src/{components,hooks}/**'],
    [MOBILE_BOUNDARY, NATIVE_BOUNDARY, matchLayers(['screens'])],
  ),
  restrictImports(
    ['mobile/src/{lib,offline,stores,utils}/**'],
    [
      MOBILE_BOUNDARY,
      NATIVE_BOUNDARY,
      matchLayers(['screens', 'components', 'hooks', 'navigation']),
    ],
  ),
);
