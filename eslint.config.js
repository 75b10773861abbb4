const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.ts', '**/*.test.tsx'];

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|test|e2e|bench)/',
  message: 'Production source must not import development or test code.',
};
const PARENT_IMPORTS = {
  regex: '^\\.\\./',
  message: 'Import from another directory through the @/ alias, so that the layer rules apply.',
};
const ADAPTER_IMPORTS = {
  regex: '^(@/|\\./)services/adapters/',
  message: 'Only entry points import adapters. Use the interfaces in @/services.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|@react|zustand|i18next)',
  message: 'This layer is plain TypeScript: it imports neither React nor Expo.',
};

/** Restricts the files of `src/<layer>` to the `@/` directories in `allowedLayers`. */
function restrictLayer(layer, allowedLayers, extraPatterns = []) {
  const layerImports = {
    regex: `^@/(?!(${[layer, ...allowedLayers].join('|')})(/|$))`,
    message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
  };
  const patterns = [DEVELOPMENT_IMPORTS, PARENT_IMPORTS, ADAPTER_IMPORTS, layerImports, ...extraPatterns];
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const UI_DEPENDENCIES = ['domain', 'storage', 'store', 'services', 'theme', 'i18n', 'navigation/routes'];

module.exports = defineConfig(
  globalIgnores(['build', '**/.expo', 'ios', 'android', '**/expo-env.d.ts']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**', 'dev/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        {
          property: 'toSorted',
          message: 'Hermes lacks toSorted. Use sortBy from es-toolkit, or sort a copy.',
        },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks Intl.Segmenter. Count code points.' },
      ],
    },
  },
  { files: ['index.ts'], rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }] } },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_IMPORTS, PARENT_IMPORTS, ADAPTER_IMPORTS] },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass a stand-in from dev/ instead.' }],
    },
  },
  restrictLayer('domain', [], [FRAMEWORK_IMPORTS]),
  restrictLayer('storage', ['domain', 'services'], [FRAMEWORK_IMPORTS]),
  restrictLayer('store', ['domain', 'storage', 'services']),
  restrictLayer('services', []),
  restrictLayer('theme', ['domain']),
  restrictLayer('i18n', ['domain']),
  restrictLayer('components', UI_DEPENDENCIES),
  restrictLayer('hooks', [...UI_DEPENDENCIES, 'components']),
  restrictLayer('screens', [...UI_DEPENDENCIES, 'components', 'hooks']),
  {
    files: TEST_FILES,
    ignores: ['test/fixtures/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    // Tests carry no type annotations, so their parameters are implicitly `any`.
    rules: {
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/restrict-plus-operands': 'off',
      '@typescript-eslint/restrict-template-expressions': 'off',
    },
  },
);
