const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { configs: typescriptConfigs } = require('typescript-eslint');

/** The directories of mobile/src. Each may import only from those after it. */
const LAYERS = [
  'app',
  'features',
  'queries',
  'providers',
  'sync',
  'db',
  'api',
  'services',
  'design',
  'i18n',
  'domain',
];
const TEST_FILES = ['**/__tests__/**', 'mobile/src/testing/**', 'e2e/**'];
const MISSING_IN_HERMES = 'Hermes does not implement it.';

function restrictImports(forbiddenLayers) {
  return [
    'error',
    {
      paths: [
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>.',
        },
        { name: 'date-fns', message: 'Import date-fns/<function>.' },
      ],
      patterns: [
        { regex: '^@etappe/dev|/dev/|^@/testing', message: 'The app must build without dev/ and test code.' },
        ...forbiddenLayers.map((layer) => ({
          regex: `^(@/|(\\.\\./)+)${layer}/`,
          message: `Imports follow this order: ${LAYERS.join(' > ')}.`,
        })),
      ],
    },
  ];
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'server',
    '**/*.generated.ts',
    '**/expo-env.d.ts',
    'mobile/src/db/migrations',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptConfigs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
      // tsc checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
    settings: { 'import/internal-regex': '^@(etappe)?/' },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      // Errors from the database contain diary content.
      'no-console': 'error',
      'no-restricted-imports': restrictImports([]),
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'Temporal', 'WebAssembly', 'document', 'window', 'localStorage'].map(
          (name) => ({
            name,
            message: MISSING_IN_HERMES,
          }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { object: 'Array', property: 'fromAsync', message: MISSING_IN_HERMES },
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'].map((property) => ({
          object: 'Intl',
          property,
          message: MISSING_IN_HERMES,
        })),
      ],
    },
  },
  ...LAYERS.map((layer, index) => ({
    files: [`mobile/src/${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': restrictImports(LAYERS.slice(0, index)) },
  })),
  {
    files: TEST_FILES.map((pattern) => `${pattern}/*.{ts,tsx}`),
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
]);
