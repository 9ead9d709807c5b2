// The app's tests; Node's own runner takes the rest. What differs by platform runs under both
// presets. To save time, everything else runs under just one.
const ON_BOTH = ['acceptance/*', 'services/health/*', 'services/productionEntry'];
const ON_IOS = ['{build,database,i18n,services,store,theme}/*'];
const ON_ANDROID = ['screens/*'];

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

function project(platform, ownTests) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [...ON_BOTH, ...ownTests].map((tests) => `<rootDir>/__tests__/${tests}.test.js`),
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupJest.js'],
    // Compile as Metro does for the phone's engine, which also takes less time.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

export default {
  projects: [project('ios', ON_IOS), project('android', ON_ANDROID)],
  testTimeout: 60_000,
};
