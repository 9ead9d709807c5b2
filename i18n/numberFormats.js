import { unitOf } from '@bilberry/domain/nutrients.js';
import { parseNumber } from '@bilberry/domain/parseNumber.js';
import { details } from './textFormats.js';

const KITCHEN_FRACTIONS = { 0.25: '¼', 0.33: '⅓', 0.5: '½', 0.67: '⅔', 0.75: '¾' };
const DECIMAL_UNITS = ['g', 'kg', 'ml', 'l'];
const HAS_FRACTION_FORM = ['ar', 'ru'];

function roundTo(value, decimals) {
  return Number(value.toFixed(decimals));
}

/** Small amounts keep the decimals that tell them apart: 0.25, 4.2, 105. */
function roundForDisplay(value) {
  if (value >= 10) return roundTo(value, 0);
  return roundTo(value, value >= 1 ? 1 : 2);
}

export function numberFormats(language, t) {
  const decimal = new Intl.NumberFormat(language);
  const ungrouped = new Intl.NumberFormat(language, {
    useGrouping: false,
    maximumFractionDigits: 2,
  });
  const percent = new Intl.NumberFormat(language, { style: 'percent' });
  // The keypad follows the phone's region, whatever language the app is in.
  const groupMark = new Intl.NumberFormat().format(10_000)[2];

  /** A plural message. It shows its count as `%{number}`, written the language's way. */
  const count = (key, value) => t(key, { count: value, number: decimal.format(value) });

  function nutrientNumber(key, value) {
    const unit = unitOf(key);
    if (unit === 'kcal') return roundTo(value, 0);
    return unit === 'g' && value < 1 ? roundTo(value, 1) : roundForDisplay(value);
  }

  function measure(quantity, unit) {
    const value = roundTo(quantity, quantity >= 100 ? 0 : 2);
    const fraction = !DECIMAL_UNITS.includes(unit) && KITCHEN_FRACTIONS[roundTo(value % 1, 2)];
    if (!fraction) return count(`amount.${unit}`, value);

    // "½ cup" is singular, except where a language has a form of its own for fractions.
    const whole = Math.floor(value);
    const isSingular = whole === 0 && !HAS_FRACTION_FORM.includes(language);
    const number = whole === 0 ? fraction : decimal.format(whole) + fraction;
    return t(`amount.${unit}`, { count: isSingular ? 1 : value, number });
  }

  /** "2 slices · 60 g", or the grams alone when they are the unit. */
  function amount(quantity, unit, grams) {
    const weight = count('amount.g', roundForDisplay(grams));
    return unit === 'g' ? measure(quantity, unit) : details([measure(quantity, unit), weight]);
  }

  return {
    count,
    number: (value) => decimal.format(value),
    percent: (share) => percent.format(share),
    amount,
    nutrient: (key, value) => count(`amount.${unitOf(key)}`, nutrientNumber(key, value)),
    nutrientNumber: (key, value) => decimal.format(nutrientNumber(key, value)),
    forTyping: (value) => (Number.isFinite(value) ? ungrouped.format(value) : ''),
    parse: (typed) => parseNumber(typed, groupMark),
  };
}
