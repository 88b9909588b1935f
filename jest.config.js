const ESM_PACKAGES = [
  'culori',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
];

// Regular expressions for the packages that only Metro can load as published.
const METRO_PACKAGES = [
  '(@[^/]+/)?[^/]*react-native[^/]*',
  '@?expo[^/]*',
  '@(native-html|op-engineering|react-navigation|shopify)',
  'character-entities[^/]*',
  'mobx[^/]*',
  'reanimated-color-picker',
  'standard-navigation',
  'stringify-entities',
];

const buildIgnorePattern = transformedPackages =>
  `/node_modules/(?!(.*/node_modules/)?(${transformedPackages.join('|')})/)`;

// Jest 29 cannot resolve this package's nested export patterns.
const moduleNameMapper = {
  '^chrono-node/en$': require.resolve('chrono-node/en'),
};

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/{dev,native,src}/**/*.test.js'],
  moduleNameMapper,
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: [buildIgnorePattern([...ESM_PACKAGES, '@faker-js'])],
};

// jest-expo adds the mocks of Expo's native modules to React Native's preset.
const createPhoneProject = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/phone', '<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/phone/**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/native_modules.js'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        caller: {name: 'metro', bundler: 'jest', engine: 'hermes', platform},
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [
    buildIgnorePattern([...ESM_PACKAGES, ...METRO_PACKAGES]),
  ],
});

module.exports = {
  projects: [nodeProject, ...['android', 'ios'].map(createPhoneProject)],
  maxWorkers: '100%',
  testTimeout: 30000,
};
