import { z } from 'zod';

export const DIETS = [
  'vegan',
  'vegetarian',
  'pescatarian',
  'keto',
  'halal',
  'kosher',
  'glutenFree',
  'dairyFree',
  'jain',
  'noBeef',
];

export const CONDITIONS = [
  'diabetes',
  'highBloodPressure',
  'kidneyDisease',
  'coeliac',
  'gout',
  'pregnancy',
  'pku',
  'g6pd',
  'haemochromatosis',
];

export const MAX_OWN_WORDS_LENGTH = 200;
export const MAX_LIST_ENTRIES = 40;

/** Allergens, conditions, medicines and cuisines are lists of ids or of the user's own words. */
export const ownWordsSchema = z
  .array(z.string().trim().min(1).max(MAX_OWN_WORDS_LENGTH))
  .max(MAX_LIST_ENTRIES)
  .default([]);

export const dietsSchema = z.array(z.enum(DIETS)).max(DIETS.length).default([]);

/** "kiwi, mango" is two entries. The decimal comma of "2,5 mg" splits nothing. */
export function splitOwnWords(typed) {
  return typed
    .split(/,(?!\d)|[;،，、\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean);
}
