const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'mobx[^/]*',
  'standard-navigation',
  'uuid',
];

/** Returns a project that runs `testPattern` with the modules and Platform.OS of `platform`. */
function createProject(platform, testPattern) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/__tests__/support/hermes_intl.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
    testMatch: [`<rootDir>/__tests__/${testPattern}`],
    transform: {'^.+\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [
      `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', '**/*.test.js'),
    createProject('android', 'acceptance/*.test.js'),
  ],
  // The first test of a file that renders the app also transforms React Native.
  testTimeout: 60000,
};
