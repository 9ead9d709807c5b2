import { foldText } from '@bilberry/domain/foldText.js';
import pluralize from 'pluralize';
import { CATALOG } from '../foods/catalog.js';
import { MEASURES } from '../foods/measures.js';
import { readTable } from '../readTable.js';

const NUMBER = String.raw`(?:\d+ \d/\d+|\d+/\d+|\d+(?:[.,]\d+)*|(?<![\p{L}.])\.\d+)`;
const RANGE = `${NUMBER}(?: ?(?:[-–—]|to|or) ?${NUMBER})?`;
// Chinese and Japanese have no spaces, so each of their characters is a word here.
const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー]`;
const LETTERS = String.raw`(?:(?!${UNSPACED})[\p{L}\p{M}])+`;
const SIGN = String.raw`[\n,;.!?()[\]、。،&+×*%°:/\p{Extended_Pictographic}]`;
const WORD = new RegExp([RANGE, UNSPACED, LETTERS, SIGN].join('|'), 'gu');

/** The words, numbers and signs of a text, each with its folded `key` and its place. */
export function wordsIn(text) {
  return [...text.matchAll(WORD)].map(({ 0: typed, index }) => ({
    key: typed === '\n' ? ';' : foldText(typed),
    start: index,
    end: index + typed.length,
  }));
}

const entry = (kind, value) => (name) => ({ name, kind, value });
const inflected = (term) =>
  [pluralize.plural, pluralize.singular].map((inflect) => ({ ...term, name: inflect(term.name) }));

const foods = CATALOG.flatMap((food) =>
  [food.baseName, ...food.otherNames].map(entry('food', food)),
);
const measures = Object.values(MEASURES).flatMap(({ name, words }) =>
  words.map(entry('measure', name)),
);
const otherWords = readTable('words', ['words']).flatMap(({ kind, value, words }) =>
  words.map(entry(kind, value)),
);

/** What each known run of words means, as `{ kind, value }`. The first meaning of a name wins. */
export const VOCABULARY = new Map();

for (const { name, ...meaning } of [
  ...foods,
  ...measures,
  ...otherWords,
  ...foods.flatMap(inflected),
  ...measures.map((term) => ({ ...term, name: pluralize.plural(term.name) })),
]) {
  const key = wordsIn(name)
    .map((word) => word.key)
    .join(' ');
  if (!VOCABULARY.has(key)) VOCABULARY.set(key, meaning);
}
