import { parseIngredient } from 'parse-ingredient';
import { corrected, isChat } from './spelling.js';
import { VOCABULARY, wordsIn } from './vocabulary.js';

const MOST_WORDS_IN_A_NAME = 12;
const THOUSANDS_COMMA = /(?<=[1-9]\d*),(?=\d{3}\b)/g;
// Clock times, prices, list numbers, and the lean-to-fat ratio of mince.
const NOT_AMOUNTS = /\b\d{1,2}:\d\d\b|[$£€] ?[\d.,]+|^\d+[.)](?= )|\b[789]\d\/\d\d?\b/gm;
const ABBREVIATION_DOT = /(?<=\b(?:tsp|tbsp|tbs|oz|lbs?|c|pkg|approx|ca))\./gi;

function numberIn(key) {
  const digits = key.replace(THOUSANDS_COMMA, '').replaceAll(',', '.');
  const [{ quantity, quantity2 }] = parseIngredient(`${digits} g`);
  if (quantity2 === null) return quantity;
  // "1-1/2" is one and a half, and "2-3" is a range.
  return quantity2 < quantity ? quantity + quantity2 : (quantity + quantity2) / 2;
}

function meaningOfLoneWord(key) {
  const value = /\d/.test(key) ? numberIn(key) : null;
  if (value !== null) return { kind: 'number', value };
  return { kind: isChat(key) ? 'chat' : 'unknown' };
}

/** The longest run of words at the start that the vocabulary knows, or else the first word. */
function firstToken(words, text) {
  const key = words.map(({ spelling }) => spelling).join(' ');
  if (words.length > 1 && !VOCABULARY.has(key)) return firstToken(words.slice(0, -1), text);

  const [{ start }, { end }] = [words[0], words.at(-1)];
  const wasCorrected = VOCABULARY.has(key) && words.some((word) => word.spelling !== word.key);
  return {
    ...(VOCABULARY.get(key) ?? meaningOfLoneWord(words[0].key)),
    key,
    start,
    end,
    text: wasCorrected ? key : text.slice(start, end),
    wordCount: words.length,
  };
}

/** Turns a text into tokens: `{ kind, value, key, text, start, end }`. */
export function tokenize(text) {
  const blank = (match) => ' '.repeat(match.length);
  const words = wordsIn(text.replace(NOT_AMOUNTS, blank).replace(ABBREVIATION_DOT, blank)).map(
    (word) => ({ ...word, spelling: corrected(word.key) }),
  );
  const tokens = [];
  for (let at = 0; at < words.length; at += tokens.at(-1).wordCount) {
    tokens.push(firstToken(words.slice(at, at + MOST_WORDS_IN_A_NAME), text));
  }
  return tokens.filter(
    (token, at) => token.kind !== 'number' || tokens[at + 1]?.kind !== 'notAmount',
  );
}
