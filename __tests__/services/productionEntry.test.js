import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { healthConnect } from '../../services/health/healthConnect.js';
import { healthKit } from '../../services/health/healthKit.js';
import { phoneServices } from '../../services/phoneServices.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('../../App.js', () => () => null);

// Both health libraries load for real, each with a native side on its own platform at most.
jest.mock('react-native-nitro-modules', () => {
  if (process.env.EXPO_OS !== 'ios') throw new Error('HealthKit has no native side here.');
  return jest.requireActual('../../test/native/healthKitNative.js').nitroModules;
});

let services;

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  process.env.EXPO_PUBLIC_MODEL_PROVIDER = 'Example AI';
  process.env.EXPO_PUBLIC_PREMIUM_FOR_ALL = 'true';
  jest.requireActual('../../index.js');
  const [Root] = registerRootComponent.mock.lastCall;
  services = Root().props.services;
});

test("the app gets this platform's health store", () => {
  expect(services.health).toBe(Platform.OS === 'ios' ? healthKit : healthConnect);
});

test("the app gets the phone's own services", () => {
  expect(services).toMatchObject(phoneServices);
});

test('the build settings reach the app', async () => {
  expect(services.providerName).toBe('Example AI');
  expect(await services.billing.getStatus()).toMatchObject({ premium: true });
});
