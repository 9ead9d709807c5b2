// Arabic, Persian and Devanagari digits each run from 0 to 9 from these code points.
const ZEROS = [0x660, 0x6f0, 0x966];

function latinDigit(digit) {
  const code = digit.codePointAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? digit : String(code - zero);
}

function tidy(typed) {
  return typed
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/\p{Nd}/gu, latinDigit)
    .replace(/[\p{Cf}٬]/gu, '')
    .replace(/[٫。]/g, '.')
    .replace('⁄', '/')
    .trim();
}

/**
 * Reads a number as people type it: "1,5", "1.5", "1½", "1/2", "٢٥٠". Gives NaN for anything else.
 * `groupMark` is the phone's thousands separator, which settles what "1,200" means.
 */
export function parseNumber(typed, groupMark) {
  const text = tidy(typed);

  const fraction = text.match(/^(?:(\d+) +)?(\d+)\/([1-9]\d*)$/);
  if (fraction) {
    const [, whole = 0, above, below] = fraction;
    return Number(whole) + above / below;
  }

  const [, mark] = text.match(/^[1-9]\d{0,2}([ .,])\d{3}(?!\d)/) ?? [];
  const isGrouped = mark === ' ' || mark === groupMark;
  const plain = (isGrouped ? text.replaceAll(mark, '') : text).replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

export function isWithin(number, { min, max }) {
  return number >= min && number <= max;
}
