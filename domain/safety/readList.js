import { searchable, wholeWords } from './searchable.js';

// A comma or a slash between two digits belongs to a dose, as in "2,5 mg" and "10/12.5".
const SEPARATORS =
  /(?<!\d)[,/]|[,/](?!\d)|[;+&\n、，；،؛和]|\s(?:and|y|e|et|und|и|و|और|및)\s|と(?=[\u30a1-\u9fff])/;
const LETTER = /\p{L}/u;

/** The words of a text that keep a letter once the spans are struck out, folded and as typed. */
function wordsOutside({ words, folded }, spans) {
  const isStruck = (at) => spans.some(({ start, end }) => start <= at && at < end);
  return folded
    .replace(/\S/g, (letter, at) => (isStruck(at) ? '' : letter))
    .slice(1, -1)
    .split(' ')
    .map((rest, index) => ({ folded: rest, typed: words[index] }))
    .filter((word) => LETTER.test(word.folded));
}

function readPart(typed, find) {
  const text = searchable(typed);
  const matches = find(text.folded);
  const fillers = matches.filter(({ row }) => row.isFiller);
  const known = matches.filter(({ row }) => !row.isFiller && !row.isQualifier);
  const knownWords = known.map((match) => wholeWords(text.folded, match));
  return {
    typed: typed.trim(),
    rows: [...new Set(known.map(({ row }) => row))],
    words: wordsOutside(text, fillers),
    unknownWords: wordsOutside(text, [...matches, ...knownWords]),
  };
}

/**
 * Reads one entry of a profile, which may be a list: "warfarin 5 mg, foozol" has two parts.
 * Each part has the `rows` that `find` recognised, its `words`, and the `unknownWords` among them.
 * A filler row ("mg") names nothing. A qualifier row ("potassium") names something only alone.
 */
export function readList(entry, find) {
  const parts = entry
    .split(SEPARATORS)
    .map((part) => readPart(part, find))
    .filter(({ rows, words }) => rows.length > 0 || words.length > 0);
  return parts.length > 1 ? parts : [readPart(entry, find)];
}

/** What was not recognised in a part, as typed: all of it, some words, or nothing. */
export function unrecognised({ typed, rows, unknownWords }) {
  if (rows.length === 0) return [typed];
  return unknownWords.length > 0 ? [unknownWords.map((word) => word.typed).join(' ')] : [];
}
