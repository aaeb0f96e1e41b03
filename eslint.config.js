const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Imports run one way: navigation → screens → components → hooks → state → services → domain.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'state', 'services'].map(
  (layer) => `./src/${layer}`,
);
const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: ['./src/theme', './src/utils'], from: LAYERS },
  { target: './src/domain', from: './src', except: ['./domain'] },
  { target: './src', from: './functions', except: ['./domain'] },
  { target: './functions', from: './src' },
  { target: './functions/domain', from: './functions', except: ['./domain'] },
  { target: ['./src', './functions', './App.js', './index.js'], from: ['./dev', './test'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'dev/.data/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-empty': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['App.js', 'src/**', 'functions/domain/**'],
    ignores: ['src/services/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?firebase' }] }],
    },
  },
  {
    files: ['*.config.js', 'dev/**', 'functions/**', 'plugins/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
