const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const importRules = require('./eslint.imports');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];
const PHONE_ONLY_MESSAGE = 'src/ targets phones only. Pass a stand-in from dev/ instead.';
// Node and Chromium have these, so no test would fail.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
];

module.exports = defineConfig([
  globalIgnores(['server', 'android', 'ios', '**/dist', '**/.expo', 'src/api/generated']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // Jest's asymmetric matchers, mocks and `requireActual` are typed `any`.
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.tsx'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['__DEV__', 'window', 'document', 'navigator', 'localStorage', 'location'].map(
          (name) => ({ name, message: PHONE_ONLY_MESSAGE }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((api) => ({ ...api, message: 'Hermes does not implement it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: PHONE_ONLY_MESSAGE,
        },
        {
          selector: "JSXAttribute[name.name='style'] > * > ArrowFunctionExpression",
          message: 'NativeWind drops a style function on phones. Use className with `active:`.',
        },
        {
          selector: 'Literal[value=/shrink grow/], TemplateElement[value.raw=/shrink grow/]',
          message:
            'Yoga gives a sole `shrink grow` child a basis of 0, so its row never wraps on phones. Use `flex-1` or `max-w-full grow`.',
        },
      ],
    },
  },
  { files: ['dev/index.tsx'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  importRules,
]);
