import { ALLERGENS } from '../foodTags.js';
import { ALLERGY_FILLERS, FOOD_QUALIFIERS } from './names/fillers.js';
import { OTHER_ALLERGENS, OTHER_LOOKALIKES } from './names/otherAllergens.js';
import { readList } from './readList.js';
import { stemFinder } from './stemFinder.js';
import { searchWordList } from './wordList.js';

const findOtherWords = stemFinder(
  [
    ...Object.values(OTHER_ALLERGENS).map((stems) => ({ table: 'others', stems })),
    { isFiller: true, stems: ALLERGY_FILLERS },
    { isQualifier: true, stems: FOOD_QUALIFIERS },
  ],
  [OTHER_LOOKALIKES],
);

function findAllergenWords(folded) {
  return [...searchWordList(folded).foods, ...findOtherWords(folded)];
}

/** Cashew belongs to the tree nuts. A dish that holds several allergens belongs to none. */
function familyOf({ tags }) {
  const allergens = tags.filter((tag) => ALLERGENS.includes(tag));
  return allergens.length === 1 ? allergens : [];
}

function meaningOf({ rows, words, unknownWords }) {
  const fold = (list) => list.map((word) => word.folded);
  const tags = rows.filter(({ table }) => table === 'names').flatMap((row) => row.tags);
  const synonyms = rows.filter(({ table }) => table === 'others').map((row) => row.stems);
  const isOnlyTags =
    rows.length > 0 && rows.every((row) => row.tags?.some((t) => tags.includes(t)));
  const isOnlyOther = synonyms.length > 0 && words.length === 1;
  const names = [isOnlyTags ? [] : fold(words), ...fold(unknownWords).map((word) => [word])];
  return {
    tags,
    relatedTags: isOnlyOther ? [] : rows.filter((row) => row.tags).flatMap(familyOf),
    names: names.filter((name) => name.length > 0),
    synonyms,
  };
}

/**
 * What an allergen of a profile means: the food `tags` that it names, the `relatedTags` of its
 * family, and for what no tag covers, the `names` (each a list of words) and `synonyms` to seek.
 */
export function readAllergen(allergen) {
  if (ALLERGENS.includes(allergen)) {
    return { tags: [allergen], relatedTags: [], names: [], synonyms: [] };
  }
  const meanings = readList(allergen, findAllergenWords).map(meaningOf);
  const all = (key) => meanings.flatMap((meaning) => meaning[key]);
  return {
    tags: all('tags'),
    relatedTags: all('relatedTags'),
    names: all('names'),
    synonyms: all('synonyms'),
  };
}
