// Latin, Greek and Cyrillic accents, Arabic vowel signs and stretching, and the Devanagari nukta.
// Devanagari vowels and Japanese voicing marks stay, because they make a different word.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640|\u093c/g;
const INVISIBLE = /\p{Cf}/gu;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = -0x60;

const SPELLINGS = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  ı: 'i',
  ς: 'σ',
  ى: 'ي',
  ة: 'ه',
  '\u0901': '\u0902',
  '’': "'",
};
const SPELLED_TWO_WAYS = new RegExp(Object.keys(SPELLINGS).join('|'), 'g');

/** The form in which texts are compared: without case, accents, width or odd spaces. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(INVISIBLE, '')
    .normalize('NFC')
    .replace(SPELLED_TWO_WAYS, (letter) => SPELLINGS[letter])
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .replace(/\s+/g, ' ')
    .trim();
}
