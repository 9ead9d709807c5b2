// The app's tests. Node's own runner takes the rest.
const ON_BOTH_PLATFORMS = ['acceptance', 'screens', 'services'];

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

// The other folders do not depend on the platform, so each runs under just one.
export default {
  projects: [
    project('ios', [...ON_BOTH_PLATFORMS, 'build', 'i18n', 'theme']),
    project('android', [...ON_BOTH_PLATFORMS, 'database', 'store']),
  ],
  testTimeout: 60_000,
};
