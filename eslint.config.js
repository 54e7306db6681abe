const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TOOLING_IMPORTS = ['**/dev/**', '**/test/**', '**/bench/**'];

/** Forbids the shipped code in `files` to import tooling, or the layers in `forbiddenImports`. */
function restrictImports(files, forbiddenImports) {
  const pattern = {
    group: [...TOOLING_IMPORTS, ...forbiddenImports],
    message: 'Imports run one way. See docs/architecture.md.',
  };
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/dist-phone/', '**/.expo/', '**/test-results/', '.data/']),
  expoConfig,
  {
    // The compiler checks these, in a fraction of the time.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.config.{js,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/no-relative-packages': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // The compiler does not check tests.
    files: ['**/*.test.{ts,tsx}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'no-undef': 'error' },
  },
  restrictImports(['core/src/**'], ['node:*', 'react', 'react-native', 'expo*', '@sumbi/*']),
  restrictImports(['api/**'], ['@sumbi/app/**']),
  restrictImports(['api/server/services/**'], ['**/routes/**', '**/jobs/**', '**/middleware/**']),
  restrictImports(['api/server/lib/**'], ['**/routes/**', '**/jobs/**', '**/services/**']),
  restrictImports(['app/**'], ['@sumbi/api/**']),
  restrictImports(['app/src/features/**'], ['@sumbi/api/**', '**/screens/**']),
  restrictImports(
    ['app/src/{components,services,hooks,stores,lib,config,locales}/**'],
    ['@sumbi/api/**', '**/screens/**', '**/features/**'],
  ),
]);
