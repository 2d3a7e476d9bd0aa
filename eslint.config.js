const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const forbidImports = (target, from, except) => ({ target, from, except });

const IMPORT_ZONES = [
  forbidImports(['./src', './engines', './modules', './index.ts'], ['./dev', './test', './e2e', './bench']),
  forbidImports('./src/domain', './src', ['./domain']),
  forbidImports('./src/services', './src', ['./services', './domain']),
  forbidImports('./src/stores', './src', ['./stores', './services', './domain']),
  forbidImports('./src/theme', './src', ['./theme', './domain']),
  forbidImports('./src/components', './src', ['./components', './theme', './domain']),
  forbidImports('./src/features', './src/navigation'),
  ...readdirSync(`${__dirname}/src/features`).map((name) =>
    forbidImports(`./src/features/${name}`, './src/features', [`./${name}`]),
  ),
  forbidImports(['./src/stores', './src/features', './src/navigation'], './src/services/phone'),
  forbidImports('./engines', './src', ['./domain']),
];

const MISSING_IN_HERMES = 'Hermes does not have it.';

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/build', '**/*.gen.ts', '.cache', 'test-results', 'server', 'ios', 'android']),
  expoConfig,
  prettierConfig,
  {
    // tsc checks imports; these rules would parse every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['WebAssembly', 'crypto', 'Iterator', 'Buffer', 'window', 'document', 'localStorage'].map((name) => ({
          name,
          message: MISSING_IN_HERMES,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { property: 'toSorted' },
        ].map((name) => ({ ...name, message: MISSING_IN_HERMES })),
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          'Literal[regex.flags=/v/]',
          'NewExpression[callee.name="RegExp"][arguments.1.value=/v/]',
          'NewExpression[callee.name="TextDecoder"][arguments.length>0][arguments.0.value!="utf-8"]',
          // Iterator helpers, such as map.values().filter(…).
          'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]',
        ].map((selector) => ({ selector, message: MISSING_IN_HERMES })),
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'A dev entry hands stand-ins in; src/ has no browser branch.',
        },
      ],
    },
  },
);
