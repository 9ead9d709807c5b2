import { getLocales } from 'expo-localization';
import { device } from '../../services/device.js';

jest.mock('expo-localization');

test("the language is the first of the phone's that Bilberry speaks", () => {
  getLocales.mockReturnValue(['sv', 'de', 'en'].map((languageCode) => ({ languageCode })));

  expect(device.language()).toBe('de');
});

test("the language is English when Bilberry speaks none of the phone's", () => {
  getLocales.mockReturnValue([{ languageCode: 'sv' }, { languageCode: null }]);

  expect(device.language()).toBe('en');
});

test.each([
  ['us', 'imperial'],
  ['uk', 'metric'],
  ['metric', 'metric'],
  [null, 'metric'],
])('the measurement system %s gives %s units', (measurementSystem, units) => {
  getLocales.mockReturnValue([{ measurementSystem }]);

  expect(device.units()).toBe(units);
});
