import { foldText } from '../foldText.js';

const UNSEEN = /\p{Cf}|\u0640/gu;
const STRAY_MARKS = /(?<![\p{L}\p{M}])\p{M}+/gu;
const JOINERS = /(?<=\S)[-‐'’](?=\S)/g;
// An additive's number, such as E220, stays one word.
const NUMBERS_AND_KATAKANA = /(?<!(?<!\p{L})[Ee]\d{0,3})\p{N}+|[ァ-ヺ][ァ-ヺー]*/gu;
// The range of emoji that holds the foods. Each counts as a word, and not as punctuation.
const EMOJI = /[\u{1f32d}-\u{1fadf}]/gu;
const PUNCTUATION =
  /[^\p{L}\p{M}\p{N}\u{1f32d}-\u{1fadf} ][^\p{L}\p{M}\p{N}\u{1f32d}-\u{1fadf}]*/gu;
const UNSPACED_SCRIPT = /[\u3040-\u9fff]/;

// A run of katakana counts as a word, which tells タラ (cod) from the verb ending たら.
function separateWords(text) {
  return text.replace(JOINERS, ' ').replace(NUMBERS_AND_KATAKANA, ' $& ').replace(EMOJI, ' $& ');
}

/**
 * A text made ready for searching. `folded` has a space on both sides of every word, and a comma
 * for any punctuation or line break, so that "coconut, milk" never reads as "coconut milk".
 * `words` holds the same words as they were typed.
 */
export function searchable(text) {
  const visible = text.normalize('NFKC').replace(UNSEEN, '').replace(STRAY_MARKS, '');
  const words = `${separateWords(visible)},`.replace(PUNCTUATION, ' , ').split(' ').filter(Boolean);
  return { words, folded: ` ${foldText(words.join(' '))} ` };
}

/**
 * The stems of one of our comma-separated lists, as they would stand in a folded text.
 * In a list, `_` marks the edge of a word and a bracket stands for any punctuation.
 */
export function foldStems(list) {
  return foldText(separateWords(list))
    .split(',')
    .map((stem) =>
      stem
        .trim()
        .replace(/ ?_ ?/g, ' ')
        .replace(/ ?[()] ?/g, ' , '),
    );
}

export function isUnspaced(text) {
  return UNSPACED_SCRIPT.test(text);
}

function continuesWord(letter) {
  return letter !== undefined && letter !== ' ' && !isUnspaced(letter);
}

/** Widens a span of a folded text to whole words. Chinese and Japanese show no edge to widen to. */
export function wholeWords(folded, span) {
  let { start, end } = span;
  while (continuesWord(folded[start - 1])) start -= 1;
  while (continuesWord(folded[end])) end += 1;
  return { start, end };
}

/** The words of a match as they were typed. */
export function typedWords({ words, folded }, { start, end }) {
  const first = folded.slice(1, start).split(' ').length - 1;
  const count = folded.slice(start, end).split(' ').length;
  const typed = words.slice(first, first + count).join(' ');
  if (!isUnspaced(folded[start])) return typed;
  const offset = start - folded.lastIndexOf(' ', start) - 1;
  return typed.slice(offset, offset + end - start).replaceAll(' ', '');
}
