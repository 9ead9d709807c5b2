import { nameVerdict } from './nameVerdict.js';
import { readAllergen } from './readAllergen.js';
import {
  doubtfulTagVerdict,
  forbiddenTagVerdict,
  modelObjections,
  modelVerdictsOn,
  unreadVerdict,
  verdict,
  worstOf,
} from './verdicts.js';

/** Finding nothing is worth only as much as the search was, and the note says how much. */
function nothingFound({ tags, names, looseWords }, modelWasAsked) {
  if (modelWasAsked) return verdict('ok', 'notFound');
  if (names.length > 0 || looseWords.length > 0) return verdict('ok', 'nameNotFound');
  return tags.length > 0 ? verdict('ok', 'notFound') : verdict('warn', 'notChecked');
}

/** The verdict on one allergen of a profile, which is an id or the user's own words. */
export function allergenVerdict(allergen, evidence) {
  const meaning = readAllergen(allergen);
  return worstOf([
    forbiddenTagVerdict(evidence, meaning.tags),
    nameVerdict(meaning, evidence),
    doubtfulTagVerdict(evidence, meaning.relatedTags, 'related'),
    ...modelObjections(evidence, [allergen, ...meaning.tags]),
    unreadVerdict(evidence),
    nothingFound(meaning, modelVerdictsOn(evidence, [allergen]).length > 0),
  ]);
}
