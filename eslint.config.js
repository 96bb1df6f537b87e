const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The layers of src/, highest first. A layer imports values only from the layers after it. */
const LAYERS = [
  'createServices',
  'Root',
  'tasks',
  'app',
  'components',
  'hooks',
  'context',
  'actions',
  'sync',
  'store',
  'api',
  'device',
  'lib',
  'constants',
];

/** Background tasks run these layers with no React tree, and tests run them in plain Node. */
const HEADLESS_LAYERS = ['createServices', 'tasks', 'actions', 'sync', 'store', 'api', 'lib'];

const DEV_IMPORTS = {
  regex: '^(\\.{1,2}/|@/\\.\\./)+(dev|e2e|tests)(/|$)',
  message: 'Production code must not import from dev/, e2e/ or tests/.',
};

const FRAMEWORK_IMPORTS = {
  regex: '^@?(react|expo)($|[-/])',
  allowTypeImports: true,
  message: 'This layer runs without React and native modules. Use an interface from src/device/.',
};

function createLayerConfig(layer, layerIndex) {
  const higherLayerImports = LAYERS.slice(0, layerIndex).map((higherLayer) => ({
    regex: `^(@/|(\\.\\./)+)${higherLayer}(/|$)`,
    caseSensitive: true,
    allowTypeImports: true,
    message: `${layer} is a lower layer than ${higherLayer}. Pass a callback instead.`,
  }));
  const frameworkImports = HEADLESS_LAYERS.includes(layer) ? [FRAMEWORK_IMPORTS] : [];
  const patterns = [DEV_IMPORTS, ...higherLayerImports, ...frameworkImports];
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`, `src/${layer}.{ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    'android',
    'coverage',
    'ios',
    'server',
    'src/api/schema.d.ts',
    'test-results',
  ]),
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-nodejs-modules': 'error',
      'no-empty': 'error',
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
    },
  },
  LAYERS.map(createLayerConfig),
  {
    // A Playwright fixture destructures its first parameter and calls one that is named `use`.
    files: ['e2e/**/*.ts'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
