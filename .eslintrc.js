// A layer may import only the layers after it.
const SOURCE_LAYERS = [
  ['screens'],
  ['components'],
  ['stores'],
  ['api', 'backup'],
  ['db', 'editor'],
  ['rules', 'services', 'theme', 'utils'],
];

const toSourcePaths = layers => layers.map(layer => `./src/${layer}`);

const importZones = [
  ...SOURCE_LAYERS.slice(1).map((layers, index) => ({
    target: toSourcePaths(layers),
    from: toSourcePaths(SOURCE_LAYERS.slice(0, index + 1).flat()),
  })),
  {target: './src', from: ['./phone', './server']},
  {
    target: ['./src', './phone', './server', './index.js'],
    from: ['./bench', './dev', './test'],
  },
];

// hermesc compiles these APIs and Chromium has them, so only lint finds them.
const message = 'Hermes does not implement this API.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    {name: 'Iterator', message},
    {name: 'WebAssembly', message},
    {name: 'crypto', message},
  ],
  'no-restricted-properties': [
    'error',
    {property: 'toSorted', message},
    ...[
      ['Array', 'fromAsync'],
      ['Intl', 'PluralRules'],
      ['Intl', 'RelativeTimeFormat'],
      ['Intl', 'Segmenter'],
      ['Map', 'groupBy'],
      ['Object', 'groupBy'],
      ['RegExp', 'escape'],
      ['Uint8Array', 'fromBase64'],
    ].map(([object, property]) => ({object, property, message})),
  ],
  'no-restricted-syntax': [
    'error',
    {selector: 'Literal[regex.flags=/v/]', message},
    {
      selector:
        'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/][object.callee.property.name=/^(entries|keys|matchAll|values)$/][object.callee.object.name!="Object"]',
      message,
    },
  ],
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  globals: {
    performance: 'readonly',
    TextDecoder: 'readonly',
    TextEncoder: 'readonly',
  },
  ignorePatterns: ['!.*.js', '/build/', '*.generated.*'],
  settings: {'import/resolver': {node: {extensions: ['.js', '.mjs']}}},
  rules: {
    curly: 'error',
    // observer(function Name() {}) repeats the name of its constant.
    'no-shadow': 'off',
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', {zones: importZones}],
    'import/order': ['error', {alphabetize: {order: 'asc'}}],
    'no-restricted-imports': [
      'error',
      {
        name: 'react',
        importNames: ['useEffectEvent'],
        message: 'It is stale in memo components. Use useLatestCallback.',
      },
    ],
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
  },
  overrides: [
    {
      files: ['*.js', '*.mjs'],
      parser: 'espree',
      parserOptions: {
        ecmaFeatures: {jsx: true},
        ecmaVersion: 'latest',
        sourceType: 'module',
      },
    },
    {
      files: ['index.js', 'phone/**', 'src/**'],
      rules: {...hermesRules, 'no-console': 'error'},
    },
    {files: ['src/editor/page/**'], env: {browser: true}},
    {files: ['scripts/**', 'server/**'], env: {node: true}},
    {
      files: ['bench/**', 'dev/**', 'test/**'],
      env: {browser: true, node: true},
    },
    {
      files: ['test/**'],
      env: {jest: true},
      rules: {
        'jest/no-disabled-tests': 'error',
        'jest/no-focused-tests': 'error',
      },
    },
  ],
};
