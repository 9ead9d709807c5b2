import { runInThisContext } from 'node:vm';

// The preset's `fetch` has no native side here, so the app gets Node's and speaks real HTTP.
globalThis.fetch = runInThisContext('fetch');

jest.mock('expo-crypto', () => jest.requireActual('./native/expoCrypto.js').expoCrypto);
jest.mock('expo-camera', () => jest.requireActual('./native/camera.js').expoCamera);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset's haptics lack Android's own call.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: async () => {},
}));

// The compiled copy has lost its worklets, and warns about that on every row.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// Nothing is laid out under Jest, and the list draws no rows until it has measured some room.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 90 }),
}));
