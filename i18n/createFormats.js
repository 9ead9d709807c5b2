import { dayOf, shiftDay } from '@bilberry/domain/days.js';
import { unitOf } from '@bilberry/domain/nutrients.js';
import { parseNumber } from '@bilberry/domain/parseNumber.js';
import { parseISO } from 'date-fns/parseISO';

function roundTo(value, decimals) {
  return Number(value.toFixed(decimals));
}

/** Small amounts keep the decimals that tell them apart: 0.25, 4.2, 105. */
function roundForDisplay(value) {
  if (value >= 10) return roundTo(value, 0);
  return roundTo(value, value >= 1 ? 1 : 2);
}

const details = (facts) => facts.filter(Boolean).join(' · ');

function numberFormats(language, t) {
  const decimal = new Intl.NumberFormat(language);
  const ungrouped = new Intl.NumberFormat(language, {
    useGrouping: false,
    maximumFractionDigits: 2,
  });
  const percent = new Intl.NumberFormat(language, { style: 'percent' });
  const groupMark = decimal.format(10_000)[2];

  /** A plural message. It shows its count as `%{number}`, written the language's way. */
  const count = (key, value) => t(key, { count: value, number: decimal.format(value) });

  function nutrientNumber(key, value) {
    const unit = unitOf(key);
    if (unit === 'kcal') return roundTo(value, 0);
    return roundForDisplay(unit === 'g' ? roundTo(value, 1) : value);
  }

  /** "2 slices · 60 g", or the grams alone when they are the unit. */
  function amount(quantity, unit, grams) {
    const measure = count(`amount.${unit}`, roundTo(quantity, quantity >= 100 ? 0 : 2));
    return unit === 'g' ? measure : details([measure, count('amount.g', roundForDisplay(grams))]);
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

function dateFormats(language, t) {
  function formatter(options) {
    const format = new Intl.DateTimeFormat(language, { calendar: 'gregory', ...options });
    return (iso) => format.format(parseISO(iso));
  }

  const shortDay = formatter({ weekday: 'short', day: 'numeric', month: 'short' });
  const date = formatter({ day: 'numeric', month: 'long', year: 'numeric' });
  const time = formatter({ hour: 'numeric', minute: '2-digit' });

  function relativeDay(day, today) {
    if (day === today) return t('day.today');
    if (day === shiftDay(today, -1)) return t('day.yesterday');
    if (day === shiftDay(today, 1)) return t('day.tomorrow');
    return day.slice(0, 4) === today.slice(0, 4) ? shortDay(day) : date(day);
  }

  return {
    date,
    relativeDay,
    longDay: formatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    month: formatter({ month: 'long', year: 'numeric' }),
    weekdayInitial: formatter({ weekday: 'narrow' }),
    moment: (iso, today) =>
      t('day.withTime', { day: relativeDay(dayOf(parseISO(iso)), today), time: time(iso) }),
  };
}

export function createFormats(language, t) {
  return {
    ...numberFormats(language, t),
    ...dateFormats(language, t),
    list: (words) => words.join(t('common.listSeparator')),
    details,
    capitalized: (text) => text.charAt(0).toUpperCase() + text.slice(1),
  };
}
