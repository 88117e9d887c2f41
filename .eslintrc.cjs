const hermes = 'Hermes, the engine on phones, lacks it.';

const tooling = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Product code takes stand-ins as arguments and never imports them.',
};

/** Imports run one way; each layer names the folders above it. */
function layer(files, above, excludedFiles = []) {
  const upward = {
    group: above,
    message: 'Imports run one way: see docs/architecture.md.',
  };
  return {
    files,
    excludedFiles,
    rules: {
      'no-restricted-imports': ['error', {patterns: [tooling, upward]}],
    },
  };
}

const serverSubjects = [
  'http',
  'auth',
  'workspaces',
  'accounts',
  'media',
  'posts',
  'feed',
  'publishing',
  'notifications',
  'live',
].map(subject => `**/${subject}/**`);

module.exports = {
  root: true,
  extends: '@react-native',
  parserOptions: {
    babelOptions: {configFile: require.resolve('./app/babel.config.js')},
  },
  ignorePatterns: [
    '!.ci',
    'dist',
    '.data',
    'app/android',
    'app/ios',
    'test-results',
  ],
  rules: {
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {files: ['*.cjs', '*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: ['{app,core,server,dev,bench}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: ['{server,dev,test,bench,.ci}/**', '*.config.*'],
      env: {node: true, es2022: true},
    },
    {
      files: ['{app,core}/**/*.{js,ts,tsx}'],
      excludedFiles: ['app/lib/platform/browser/**', '*.web.*', '*.config.*'],
      rules: {
        'no-restricted-globals': [
          'error',
          {name: 'TextDecoder', message: hermes},
          {name: 'structuredClone', message: hermes},
          {
            name: 'URL',
            message: "React Native's URL neither checks nor parses.",
          },
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'Segmenter',
            'supportedValuesOf',
            'PluralRules',
            'RelativeTimeFormat',
            'ListFormat',
          ].map(property => ({object: 'Intl', property, message: hermes})),
          {object: 'crypto', property: 'randomUUID', message: hermes},
          {object: 'Object', property: 'groupBy', message: hermes},
          {object: 'Map', property: 'groupBy', message: hermes},
          {property: 'toSorted', message: hermes},
        ],
      },
    },
    {
      files: ['server/**'],
      excludedFiles: ['server/src/db/transact.ts'],
      rules: {
        'no-restricted-properties': [
          'error',
          {
            property: 'transaction',
            message: 'Use transact(), which always frees its connection.',
          },
        ],
      },
    },
    layer(['core/**'], ['**/app/**', '**/server/**', 'node:*', 'react*']),
    layer(['app/**'], ['**/server/**']),
    layer(['app/lib/**'], ['**/server/**', '**/components/**']),
    layer(
      ['app/lib/{api,platform,helpers}/**'],
      [
        '**/server/**',
        '**/components/screens/**',
        '**/components/modals/**',
        '**/store/**',
        '**/services/**',
      ],
    ),
    layer(['server/**'], ['**/app/**']),
    layer(['server/src/{db,networks}/**'], ['**/app/**', ...serverSubjects]),
  ],
};
