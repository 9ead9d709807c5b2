// The app's tests, run once as iOS and once as Android. Node's own runner takes the rest.
const APP_TESTS = [
  'acceptance',
  'screens',
  'components',
  'store',
  'services',
  'database',
  'i18n',
  'theme',
];

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@kingstinct',
  '@shopify/flash-list',
  'make-plural',
  'nanoid',
  'p-limit',
  'yocto-queue',
];

function project(platform, folders) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: folders.map((folder) => `<rootDir>/__tests__/${folder}/**/*.test.js`),
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupJest.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

// The tests of the build cover both platforms at once, so they run only once.
export default {
  projects: [project('ios', [...APP_TESTS, 'build']), project('android', APP_TESTS)],
  testTimeout: 60_000,
};
