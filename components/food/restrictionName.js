import { ALLERGENS } from '@bilberry/domain/foodTags.js';
import { CUISINES } from '@bilberry/domain/profile.js';
import { CONDITIONS, DIETS } from '@bilberry/domain/restrictions.js';

export const KNOWN_IDS = {
  allergen: ALLERGENS,
  allergenInSentence: ALLERGENS,
  diet: DIETS,
  condition: CONDITIONS,
  medication: [],
  cuisine: CUISINES,
};

/** One of our ids is translated. The user's own words are shown as they were typed. */
export function restrictionName(t, kind, entry) {
  return KNOWN_IDS[kind].includes(entry) ? t(`${kind}.${entry}`) : entry;
}
