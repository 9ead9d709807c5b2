import AsyncStorage from '@react-native-async-storage/async-storage';
import { createReleaseBilling } from '../../services/releaseBilling.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const NOW = new Date(2026, 5, 1, 9);
const THREE_DAYS_ON = new Date(2026, 5, 4, 9);

const launch = () => createReleaseBilling({ premiumForAll: false });

async function afterTheTrial() {
  await launch().purchase();
  jest.setSystemTime(THREE_DAYS_ON);
  return launch();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await AsyncStorage.clear();
});

test('a new user is on the free tier, with the trial still to take', async () => {
  expect(await launch().getStatus()).toEqual({
    premium: false,
    trialEligible: true,
    expiresAt: null,
    onTrial: false,
  });
});

test('the offer is a three-day trial with no price', async () => {
  expect(await launch().getOffer()).toEqual({ trialDays: 3, price: null });
});

test('the first purchase starts a trial that outlives a relaunch', async () => {
  expect(await launch().purchase()).toBe('purchased');

  expect(await launch().getStatus()).toEqual({
    premium: true,
    trialEligible: false,
    expiresAt: THREE_DAYS_ON.toISOString(),
    onTrial: true,
  });
});

test('a purchase during the trial does not lengthen it', async () => {
  await launch().purchase();
  jest.setSystemTime(new Date(2026, 5, 2));

  await launch().purchase();

  expect(await launch().getStatus()).toMatchObject({ expiresAt: THREE_DAYS_ON.toISOString() });
});

test('Premium ends with the trial', async () => {
  const billing = await afterTheTrial();

  expect(await billing.getStatus()).toMatchObject({ premium: false, onTrial: false });
});

test('the trial is offered only once', async () => {
  const billing = await afterTheTrial();

  expect(await billing.getOffer()).toEqual({ trialDays: 0, price: null });
});

test.each(['purchase', 'restore'])('after the trial, a %s is unavailable', async (action) => {
  const billing = await afterTheTrial();

  expect(await billing[action]()).toBe('unavailable');
});

test('a restore does not start the trial', async () => {
  await launch().restore();

  expect(await launch().getStatus()).toMatchObject({ premium: false, trialEligible: true });
});

test('a build can give everyone Premium with no end', async () => {
  expect(await createReleaseBilling({ premiumForAll: true }).getStatus()).toEqual({
    premium: true,
    trialEligible: false,
    expiresAt: null,
    onTrial: false,
  });
});
