const DOM_GLOBALS = [
  'document',
  'localStorage',
  'location',
  'navigator',
  'window',
];
const NETWORK_GLOBALS = ['fetch', 'WebSocket', 'XMLHttpRequest'];
const NODE_GLOBALS = ['Buffer', 'process'];
const GLOBALS_ABSENT_FROM_HERMES = ['structuredClone', 'TextDecoder'];
const PROPERTIES_ABSENT_FROM_HERMES = [
  {property: 'toSorted'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
];

// A layer imports only from the layers after it.
const LAYERS = [
  'screens',
  'components',
  'stores',
  'services',
  'export',
  'files',
  'database',
  'editor',
  'markdown',
  'theme',
  'utils',
];
const PLATFORM_FREE_LAYERS = LAYERS.slice(LAYERS.indexOf('export'));

const importZones = [
  {target: ['./src', './index.js'], from: ['./dev', './test', './benchmarks']},
  {target: ['./src/screens', './src/components'], from: './src/services'},
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
  })),
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2021: true},
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/vendor/',
    '/generated/',
    '/coverage/',
    '/.preview/',
    '!.*.js',
  ],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    curly: 'error',
    'import/named': 'error',
    'import/default': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': ['error', {zones: importZones}],
    'no-empty': 'error',
    'no-undef': 'error',
    'prefer-const': 'error',
  },
  overrides: [
    {
      // Code that Hermes runs.
      files: ['./index.js', 'src/**/*.js'],
      excludedFiles: ['src/editor/page/**'],
      globals: {TextEncoder: 'readonly'},
      rules: {
        'no-restricted-globals': [
          'error',
          ...DOM_GLOBALS,
          ...NETWORK_GLOBALS,
          ...NODE_GLOBALS,
          ...GLOBALS_ABSENT_FROM_HERMES,
        ],
        'no-restricted-properties': ['error', ...PROPERTIES_ABSENT_FROM_HERMES],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[regex.flags=/v/]',
            message: 'Hermes does not support the regular expression flag v.',
          },
          {
            selector:
              'NewExpression[callee.name=/\\dArray$/] > CallExpression[callee.property.name=/^(keys|values)$/]',
            message:
              'Hermes builds an empty typed array from an iterator. Spread it into an array.',
          },
        ],
      },
    },
    {
      files: PLATFORM_FREE_LAYERS.map(layer => `src/${layer}/**/*.js`),
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react', 'react-native*', '@react-native*']},
        ],
      },
    },
    {
      files: ['src/editor/page/**/*.js'],
      env: {browser: true},
      rules: {'no-restricted-globals': ['error', ...NETWORK_GLOBALS]},
    },
    {
      files: ['*.js'],
      excludedFiles: ['./index.js', 'src/**'],
      env: {node: true},
    },
    {
      files: [
        '{benchmarks,dev,scripts}/**/*.js',
        'test/{browser,webkit}/**/*.js',
        '*.browser.test.js',
      ],
      env: {browser: true, node: true},
    },
    {files: ['test/**/*.js'], env: {jest: true, node: true}},
  ],
};
