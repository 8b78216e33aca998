// A directory of src/ may import only from the directories listed after it.
const LAYERS = [
  'api',
  'screens',
  'components',
  'stores',
  'documents',
  'storage',
  'readings',
  'name_analysis',
  'diagrams',
  'bazi',
  'locales',
  'theme',
  'utils',
  'data',
];
const PURE_LAYERS = LAYERS.slice(LAYERS.indexOf('documents'));

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
}));

const entryPointZones = [
  {target: ['./src', './index.js'], from: ['./dev', './__tests__']},
  {
    target: [
      './src/screens/**',
      './src/components/*.js',
      './src/components/!(native)/**',
    ],
    from: './src/components/native',
    message: 'Get native views from useNativeComponents().',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement it.';
const hermesMissingGlobals = ['TextDecoder', 'structuredClone', 'crypto'].map(
  name => ({name, message: HERMES_MESSAGE}),
);
const hermesMissingProperties = [
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {property: 'toSorted'},
].map(restriction => ({...restriction, message: HERMES_MESSAGE}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    '/android',
    '/ios',
    '/build',
    '/coverage',
    '/vendor',
    '!.*.js',
  ],
  env: {es2022: true},
  settings: {'import/ignore': ['node_modules']},
  rules: {
    curly: 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      {zones: [...layerZones, ...entryPointZones]},
    ],
    'import/order': [
      'error',
      {alphabetize: {order: 'asc', caseInsensitive: true}},
    ],
    // React Navigation takes header buttons as render functions.
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.mjs'],
      env: {node: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {files: ['dev/**', 'e2e/**'], env: {browser: true}},
    {files: ['__tests__/**', 'e2e/**'], env: {node: true}},
    {
      files: ['index.js', 'src/**'],
      rules: {
        'no-restricted-globals': ['error', ...hermesMissingGlobals],
        'no-restricted-properties': ['error', ...hermesMissingProperties],
      },
    },
    {
      files: PURE_LAYERS.map(layer => `src/${layer}/**`),
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react', 'react-*', '@react-*/*']},
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
            message: 'A pure module takes the date as a parameter.',
          },
        ],
      },
    },
  ],
};
