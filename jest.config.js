const ESM_PACKAGES = [
  'culori',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
];

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/src/**/*.test.js'],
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
  // Jest 29 cannot resolve this package's nested export patterns.
  moduleNameMapper: {'^chrono-node/en$': require.resolve('chrono-node/en')},
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/node_modules/)?(${ESM_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {projects: [nodeProject], testTimeout: 30000};
