import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

/** A layer may import only from the layers after it. */
const LAYERS = [
  ['dev', 'test', 'bench'],
  ['index.js'],
  ['App.js', 'navigation'],
  ['screens'],
  ['surveyTypes'],
  ['components', 'theme'],
  ['stores'],
  ['services'],
  ['formats'],
  ['models'],
];
const APP_PATHS = LAYERS.slice(1).flat();

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: APP_PATHS, from: ['portal', 'functions', 'scripts', 'plugins'] },
  { target: 'portal', from: [...LAYERS.slice(0, -2).flat(), 'functions'] },
  { target: 'functions', from: [...LAYERS.flat(), 'portal', 'scripts'] },
  { target: ['scripts', 'plugins'], from: LAYERS[0] },
];

const BARREL_IMPORTS = ['date-fns', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Import by subpath, so that unused modules and fonts stay out of the bundles.',
}));

export default [
  { ignores: ['**/dist/', '**/.cache/', '**/.expo/', 'test-results/', 'playwright-report/'] },
  ...expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    // The exports of dependencies differ by platform.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // The resolver of eslint-plugin-import does not read `exports` maps, so it checks relative paths only.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/named': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{models,formats,services}/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [...BARREL_IMPORTS, 'react'] }] },
  },
  {
    files: ['{screens,surveyTypes,components,navigation}/**', 'App.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  {
    files: ['{dev,test,bench,portal,functions,scripts,plugins}/**', '*.config.*'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } },
];
