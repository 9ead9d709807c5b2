import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { direction } from '../../services/direction.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

/** As on a phone, the layout takes up I18nManager's settings only when the app loads. */
function aPhone({ inArabic = false } = {}) {
  const saved = { allowed: true, forced: false };
  I18nManager.allowRTL = (allowed) => (saved.allowed = allowed);
  I18nManager.forceRTL = (forced) => (saved.forced = forced);
  const load = () => (I18nManager.isRTL = saved.forced || (saved.allowed && inArabic));
  reloadAppAsync.mockReset().mockImplementation(load);
  load();
  return { restart: load };
}

function aPhoneThatIgnoresReloads() {
  const phone = aPhone();
  reloadAppAsync.mockImplementation(() => {});
  return phone;
}

beforeEach(() => AsyncStorage.clear());

test('choosing right to left mirrors the layout with one reload', async () => {
  aPhone();

  await direction.set(true);

  expect(direction.isRightToLeft()).toBe(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a direction that already matches causes no reload', async () => {
  aPhone();

  await direction.set(false);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('an Arabic phone can be set left to right', async () => {
  aPhone({ inArabic: true });

  await direction.set(false);

  expect(direction.isRightToLeft()).toBe(false);
});

test('the layout follows every change back and forth', async () => {
  aPhone();

  for (const rightToLeft of [true, false, true]) {
    await direction.set(rightToLeft);
    expect(direction.isRightToLeft()).toBe(rightToLeft);
  }
});

test('a direction that fails to stick reloads only once', async () => {
  aPhoneThatIgnoresReloads();

  await direction.set(true);
  await direction.set(true);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a direction that failed to stick, and was given up, stays away after a restart', async () => {
  const phone = aPhoneThatIgnoresReloads();
  await direction.set(true);

  await direction.set(false);
  phone.restart();

  expect(direction.isRightToLeft()).toBe(false);
});
