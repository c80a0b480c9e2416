const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const fs = require('node:fs');
const path = require('node:path');

const TEST_FILES = ['**/__tests__/**', 'dev/testing/**', 'scripts/native/**'];

// The directories of src/ that each one may import.
const UI_DEPENDENCIES = ['constants', 'domain', 'i18n', 'store', 'sync'];
const LAYER_DEPENDENCIES = {
  domain: [],
  constants: ['domain'],
  i18n: ['domain'],
  services: ['domain', 'i18n'],
  storage: ['domain'],
  sync: ['domain', 'i18n'],
  store: ['domain', 'storage', 'sync'],
  hooks: UI_DEPENDENCIES,
  components: [...UI_DEPENDENCIES, 'hooks'],
  screens: [...UI_DEPENDENCIES, 'hooks', 'components'],
};

const LAYER_ZONES = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...dependencies, ...(layer === 'domain' ? [] : ['services/runBestEffort.js'])],
  message: `src/${layer} may import only: ${dependencies.join(', ') || 'itself'}.`,
}));

const FEATURE_NAMES = fs.readdirSync(path.join(__dirname, 'src/screens'));

const FEATURE_ZONES = FEATURE_NAMES.map((feature) => ({
  target: [
    './wear',
    ...FEATURE_NAMES.filter((name) => name !== feature).map((name) => `./src/screens/${name}`),
  ],
  from: [`./src/screens/${feature}/components`, `./src/screens/${feature}/hooks`],
  message: 'Move a part that two features use to src/components or src/hooks.',
}));

const DEV_ZONE = {
  target: ['./src', './wear', './App.js', './index.js'],
  from: './dev',
  message: 'Only tests and the dev entry may import dev/.',
};

const DEVICE_LIBRARIES = ['expo', 'expo-*', '!expo-status-bar', '@react-native-async-storage/*'];
const UI_LIBRARIES = ['react', 'react-*', '@react-navigation/*', '@expo/*', '@gorhom/*'];

function restrictImports(files, group, message) {
  const rules = { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] };
  return { files, ignores: TEST_FILES, rules };
}

const CLOCK_READ_SELECTORS = [
  "MemberExpression[object.name='Date'][property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.name='moment'][arguments.length=0]",
];

module.exports = defineConfig([
  globalIgnores([
    '**/{.build,.cache,.expo,dist}/',
    '{android,ios,coverage,playwright-report,test-results}/',
    'wear/android/',
  ]),
  expoConfig,
  { rules: { eqeqeq: ['error', 'smart'], 'prefer-const': 'error' } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', '{benchmarks,e2e,plugins,scripts}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{src,wear}/**/*.js', 'App.js', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...LAYER_ZONES, ...FEATURE_ZONES, DEV_ZONE] },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: CLOCK_READ_SELECTORS.join(), message: 'Read the time from the clock service.' },
      ],
    },
  },
  { files: ['src/services/clock.js'], rules: { 'no-restricted-syntax': 'off' } },
  restrictImports(
    ['{src,wear}/{components,hooks,navigation,screens}/**/*.js', 'wear/Watch*.js'],
    DEVICE_LIBRARIES,
    'Reach the device through useServices().',
  ),
  restrictImports(
    ['src/{domain,i18n,storage,store,sync}/**/*.js'],
    [...DEVICE_LIBRARIES, ...UI_LIBRARIES],
    'This layer runs without React Native.',
  ),
]);
