import { LANGUAGE_CODES } from '@bilberry/domain/languages.js';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';

export const device = {
  /** The first of the phone's languages that Bilberry speaks. */
  language() {
    const codes = getLocales().map(({ languageCode }) => languageCode);
    return codes.find((code) => LANGUAGE_CODES.includes(code)) ?? 'en';
  },

  units: () => (getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric'),

  openSettings,
};
