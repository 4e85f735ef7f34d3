const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const FOLDERS = [
  ...['domain', 'services', 'store', 'contexts', 'hooks', 'components', 'app'],
  ...['widgets', 'integrations', 'desktop', 'dev', 'bench', 'test'],
];
const upTo = (folder) => FOLDERS.slice(0, FOLDERS.indexOf(folder) + 1);

const noReact = {
  regex: '^(react|expo|@expo|@react-|node:)',
  message: 'This folder holds no React and no I/O.',
};
const interfacesOnly = {
  regex: '^@/services/(?!interfaces)',
  message: 'Import the interface; an entry point hands the service in.',
};

/** Lets `files` import only from the `allowed` top-level folders. */
const layer = (files, allowed, ...more) => ({
  files: [files],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(@|\\.\\.(/\\.\\.)*)/(${FOLDERS.filter((name) => !allowed.includes(name)).join('|')})(/|$)`,
            message: 'See the import table in docs/architecture.md.',
          },
          ...more,
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '**/.expo',
      'ios',
      'android',
      'test-results',
      'dev/public',
    ],
  },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
      ],
      // The compiler checks these, and knows about platform files.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
    },
  },
  layer('domain/**', ['domain'], noReact),
  layer('services/**', upTo('services')),
  layer('store/**', upTo('store'), interfacesOnly, noReact),
  layer('{contexts,hooks}/**', upTo('hooks')),
  layer('components/**', upTo('components')),
  layer('app/**', upTo('app')),
  layer('widgets/**', ['domain', 'services', 'widgets'], interfacesOnly),
  layer(
    'integrations/**',
    ['domain', 'services', 'integrations'],
    interfacesOnly,
  ),
  layer('index.ts', upTo('desktop')),
  layer('desktop/**', upTo('desktop')),
  layer('dev/**', upTo('dev')),
  {
    files: ['**/*.js', '{test,bench,scripts}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'no-console': 'off' },
  },
]);
