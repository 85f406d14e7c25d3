/** Dependencies that ship only as ES modules or as untranspiled source. */
const TRANSFORMED_PACKAGES = [
  'uuid',
  'p-limit',
  'yocto-queue',
  'p-timeout',
  'p-retry',
  'is-network-error',
  'oauth4webapi',
  'expo[^/]*',
  '@expo',
  'jest-expo',
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'ensure-string',
  '@exodus/bytes',
];

const getIgnorePatterns = (packageNames) => [`/node_modules/(?!(${packageNames.join('|')})/)`];

const createNodeProject = (name) => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
  transform: {
    '\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] }],
  },
  transformIgnorePatterns: getIgnorePatterns(TRANSFORMED_PACKAGES),
});

function createNativeProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/native/**/*.test.js'],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/native/support/nativeModules.js',
    ],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: getIgnorePatterns([...TRANSFORMED_PACKAGES, 'firebase', '@firebase']),
  };
}

module.exports = {
  testTimeout: 120000,
  projects: [
    ...['unit', 'rules', 'functions', 'integration'].map(createNodeProject),
    ...['ios', 'android'].map(createNativeProject),
  ],
};
