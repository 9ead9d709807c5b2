import { ALLERGENS } from '../foodTags.js';
import { ALLERGY_FILLERS, FOOD_QUALIFIERS } from './names/fillers.js';
import { OTHER_ALLERGENS, OTHER_LOOKALIKES } from './names/otherAllergens.js';
import { readList } from './readList.js';
import { stemFinder } from './stemFinder.js';
import { searchWordList } from './wordList.js';

const findOtherWords = stemFinder(
  [
    ...Object.values(OTHER_ALLERGENS).map((stems) => ({ tags: [], stems })),
    { isFiller: true, stems: ALLERGY_FILLERS },
    { isQualifier: true, stems: FOOD_QUALIFIERS },
  ],
  [OTHER_LOOKALIKES],
);

function findAllergenNames(folded) {
  const tagNames = searchWordList(folded).foods.filter(({ row }) => row.table === 'names');
  return [...tagNames, ...findOtherWords(folded)];
}

/** Cashew belongs to the tree nuts. A dish that holds several allergens belongs to no family. */
function familiesOf(words) {
  return searchWordList(` ${words.join(' ')} `).foods.flatMap(({ row }) => {
    const allergens = row.tags.filter((tag) => ALLERGENS.includes(tag));
    return allergens.length === 1 ? allergens : [];
  });
}

function meaningOf({ rows, words, unknownWords }) {
  const tags = rows.flatMap((row) => row.tags);
  const looseWords = unknownWords.map((word) => word.folded);
  return {
    tags,
    relatedTags: familiesOf(looseWords),
    names: tags.length === 0 && words.length > 0 ? [words.map((word) => word.folded)] : [],
    looseWords,
    synonyms: rows.filter((row) => row.tags.length === 0).map((row) => row.stems),
  };
}

/**
 * What an allergen of a profile means: the food `tags` that it names, and the `relatedTags` of
 * its family. What no tag covers is sought by its whole `names` (each a list of words), by each
 * of its `looseWords`, and by lists of `synonyms`.
 */
export function readAllergen(allergen) {
  const meanings = ALLERGENS.includes(allergen)
    ? [{ tags: [allergen] }]
    : readList(allergen, findAllergenNames).map(meaningOf);
  const all = (key) => meanings.flatMap((meaning) => meaning[key] ?? []);
  return {
    tags: all('tags'),
    relatedTags: all('relatedTags'),
    names: all('names'),
    looseWords: all('looseWords'),
    synonyms: all('synonyms'),
  };
}
