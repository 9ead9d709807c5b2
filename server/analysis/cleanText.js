const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
const INVISIBLE = /[\p{Cf}\p{Variation_Selector}]/gu;
const SPACES = /[\s\p{Cc}]+/gu;
// Dashes, dots, arrows, geometric shapes, check boxes, ticks, and Word's private bullets.
const BULLETS = /^(?:[\p{Pd}*•‣⁃·・∙→➤■-◿☐-☒✓✔✅\uf0a7\uf0b7 ]|\[[ x]?\])+/u;

/** Unicode keeps each script's digits in a run from 0 to 9. */
function latinDigit(digit) {
  const code = digit.codePointAt(0);
  let start = code;
  while (/\p{Nd}/u.test(String.fromCodePoint(start - 1))) start -= 1;
  return String((code - start) % 10);
}

function withPlainCharacters(text) {
  return (
    text
      .replace(INVISIBLE, '')
      // Without a space, normalising would turn 1½ into 11/2.
      .replace(/(?<=\p{Nd})(?=\p{No})/gu, ' ')
      .normalize('NFKC')
      .replace(/(?![0-9])\p{Nd}/gu, latinDigit)
      .replace(/[⁄∕]/g, '/')
      .replaceAll('\u066b', '.') // Arabic decimal separator
      .replaceAll('\u066c', '') // Arabic thousands separator
  );
}

/** The form in which a text goes to the model, whatever keyboard or web page it came from. */
export function cleanText(text) {
  return withPlainCharacters(text.toWellFormed())
    .split(LINE_BREAK)
    .map((line) => line.replace(SPACES, ' ').replace(BULLETS, '').trim())
    .filter((line) => line !== '')
    .join('\n');
}
