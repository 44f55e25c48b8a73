const { readdirSync } = require('node:fs');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Highest first. A feature imports only from the layers below its own. */
const FEATURE_LAYERS = [
  ['shell'],
  ['desk', 'settings'],
  ['nearby', 'professionals', 'requests'],
  ['messages'],
  ['bookings', 'newRequest', 'offers', 'profileEditor', 'schedule'],
  ['appointments'],
  ['calendarFeed', 'portfolio', 'results', 'reviews'],
  ['moderation'],
  ['auth', 'favourites', 'messageContent', 'notifications', 'places', 'requestDetails', 'uploads'],
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**', 'e2e/**'];
const SHARED_LAYERS = ['components', 'api', 'adapters', 'store', 'i18n', 'theme', 'utils'].map(
  (directory) => `./src/${directory}`,
);

/** A feature that `FEATURE_LAYERS` omits can neither import another nor be imported by one. */
function createFeatureZone(feature) {
  const layerIndex = FEATURE_LAYERS.findIndex((layer) => layer.includes(feature));
  const lowerFeatures = layerIndex === -1 ? [] : FEATURE_LAYERS.slice(layerIndex + 1).flat();
  return {
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [feature, ...lowerFeatures],
    message: 'A feature imports only from lower layers. See FEATURE_LAYERS in eslint.config.js.',
  };
}

const IMPORT_ZONES = [
  ...readdirSync(`${__dirname}/src/features`).map(createFeatureZone),
  { target: ['./src', './index.tsx'], from: './dev', message: 'Release code must not use dev/.' },
  {
    target: ['./src/features', ...SHARED_LAYERS],
    from: './src/app',
    message: 'Routes import features, not the reverse.',
  },
  {
    target: SHARED_LAYERS,
    from: './src/features',
    message: 'Features import shared layers, not the reverse.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'android/',
    'ios/',
    'server/',
    'coverage/',
    'playwright-report/',
    'test-results/',
    'src/api/generated.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // These parse every imported package, and TypeScript reports the same errors.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'This bundles every icon font. Import one set.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name=/Pressable$/] > JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
          message: 'NativeWind drops a function style on phones. Use an active: class.',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
