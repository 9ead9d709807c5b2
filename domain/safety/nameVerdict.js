import { OTHER_LOOKALIKES } from './names/otherAllergens.js';
import { isUnspaced, typedWords } from './searchable.js';
import { stemFinder } from './stemFinder.js';
import { verdict } from './verdicts.js';

// Plural and case endings in Latin, Cyrillic and Devanagari script, longest first.
const ENDINGS = 'ies oes ами es as os en is ои ом ов ों s a e i o y а я ы и у е о ь ा े ी'.split(' ');
const ARABIC_ARTICLE = /^ال(?=...)/;
const SHORTEST_STEM = 3;
const SHORTEST_INSIDE_A_WORD = 4;
const LATIN_OR_CYRILLIC = /[a-zа-я]/;

function stemOf(word) {
  const bare = word.replace(ARABIC_ARTICLE, '');
  const ending = ENDINGS.find(
    (letters) => bare.endsWith(letters) && bare.length - letters.length >= SHORTEST_STEM,
  );
  return ending ? bare.slice(0, -ending.length) : bare;
}

/** The stems that find a word in any form. A very short word has to stand alone. */
function formsOf(word) {
  const stem = stemOf(word);
  if (stem.length >= SHORTEST_INSIDE_A_WORD || !LATIN_OR_CYRILLIC.test(stem)) return stem;
  const alone = ['', ...ENDINGS].map((ending) => `_${stem}${ending}_`);
  const inside =
    word.length >= SHORTEST_INSIDE_A_WORD ? [word.slice(0, SHORTEST_INSIDE_A_WORD)] : [];
  return [...inside, ...alone].join(',');
}

/** Whether every word of the name stands whole. Two Chinese or Japanese characters count as whole. */
function isCalled(folded, name) {
  if (!name.every((word) => folded.includes(stemOf(word)))) return false;
  const stems = folded.split(' ').map(stemOf);
  return name.every(
    (word) => (isUnspaced(word) && word.length > 1) || stems.includes(stemOf(word)),
  );
}

/** Finds a synonym, or a word of a name whose other words are in the text too. */
function nameFinder(names, synonyms) {
  const wordRows = [...new Set(names.flat())].map((word) => ({ word, stems: formsOf(word) }));
  const find = stemFinder(
    [...wordRows, ...synonyms.map((stems) => ({ stems }))],
    [OTHER_LOOKALIKES],
  );
  return (folded) => {
    const matches = find(folded);
    const isPresent = (word) => matches.some(({ row }) => row.word === word);
    const wordsOfWholeNames = names.filter((name) => name.every(isPresent)).flat();
    return matches.find(({ row }) => !row.word || wordsOfWholeNames.includes(row.word));
  };
}

/** Seeks an allergen that no tag covers. An item of that name fails, and a looser match warns. */
export function nameVerdict({ names, looseWords, synonyms }, evidence) {
  if ([names, looseWords, synonyms].every((list) => list.length === 0)) return undefined;
  const called = evidence.names.find(
    ({ item, folded }) => !item.removed && names.some((name) => isCalled(folded, name)),
  );
  if (called) return verdict('fail', 'nameFound', called.item.name);

  const findName = nameFinder([...names, ...looseWords.map((word) => [word])], synonyms);
  for (const text of [...evidence.names, ...evidence.texts]) {
    const match = findName(text.folded);
    if (match) return verdict('warn', 'nameFound', text.item?.name ?? typedWords(text, match));
  }
  return undefined;
}
