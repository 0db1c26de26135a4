const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const COMPONENT_IMPORTS = ['state', 'services.ts', 'ui', 'i18n'];
const FEATURE_IMPORTS = [...COMPONENT_IMPORTS, 'components', 'database', 'documents'];
const APP_IMPORTS = [...FEATURE_IMPORTS, 'features', 'navigation'];

/** What each layer of src may import, besides itself and domain. */
const LAYER_IMPORTS = {
  domain: [],
  database: [],
  i18n: [],
  ui: [],
  'services.ts': ['database'],
  platform: ['database', 'services.ts'],
  documents: ['i18n', 'ui/colors.ts'],
  state: ['database', 'services.ts'],
  components: COMPONENT_IMPORTS,
  'features/setup': [...FEATURE_IMPORTS, 'features'],
  'features/backup': FEATURE_IMPORTS,
  'features/calendar': FEATURE_IMPORTS,
  'features/deviations': FEATURE_IMPORTS,
  'features/export': FEATURE_IMPORTS,
  'features/notes': FEATURE_IMPORTS,
  'features/plan': FEATURE_IMPORTS,
  'features/settings': FEATURE_IMPORTS,
  navigation: APP_IMPORTS,
  'App.tsx': APP_IMPORTS,
};

const layerZones = Object.entries(LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [...new Set([layer, 'domain', ...allowedLayers])],
  message: `${layer} may import only ${['domain', ...allowedLayers].join(', ')}.`,
}));

const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_INTL_MEMBERS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { object: 'Array', property: 'fromAsync' },
  ...MISSING_INTL_MEMBERS.map((property) => ({ object: 'Intl', property })),
];

const ROOT_IMPORTS = ['lucide-react-native', '@expo-google-fonts/figtree'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'The root import bundles every icon or weight. Import each from its own path.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'screenshots/', 'test-results/', 'android/', 'ios/']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // These rules parse every imported package, and TypeScript reports the same errors.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', 'preview/*.js', 'benchmarks/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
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
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            {
              target: ['src', 'index.tsx'],
              from: ['preview', 'test', 'e2e', 'scripts', 'benchmarks'],
            },
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: ROOT_IMPORTS }],
      'no-restricted-globals': [
        'error',
        ...['Temporal', 'crypto'].map((name) => ({ name, message: HERMES_MESSAGE })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network call.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ExpressionStatement > CallExpression:matches([callee.object.name=/^(fc|fireEvent)$/], [callee.name=fireEvent])',
          message: 'This call returns a promise. Without await, the test passes before it ends.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|drizzle)', message: 'domain is pure.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'domain reads no clock. Pass the date as an argument.',
        },
      ],
    },
  },
]);
