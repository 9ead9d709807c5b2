import { isWithin } from './parseNumber.js';
import { RANGES } from './profile.js';
import { GRAMS_PER_UNIT } from './units.js';

// Age, height and weight are kept in metric, and typed in either system.

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;
const KG_PER_POUND = GRAMS_PER_UNIT.lb / GRAMS_PER_UNIT.kg;

export const BODY_FIELDS = { metric: ['age', 'cm', 'kg'], imperial: ['age', 'lb', 'ft', 'in'] };

export const FIELD_RANGES = {
  age: RANGES.age,
  cm: RANGES.heightCm,
  kg: RANGES.weightKg,
  ft: { min: 4, max: 7 },
  in: { min: 0, max: 12 },
  lb: { min: 56, max: 660 },
};

const toTenths = (value) => Math.round(value * 10) / 10;

export function fieldsFromBody({ age, heightCm, weightKg }) {
  const inches = Math.round(heightCm / CM_PER_INCH);
  return {
    age,
    cm: toTenths(heightCm),
    kg: toTenths(weightKg),
    ft: Math.floor(inches / INCHES_PER_FOOT),
    in: inches % INCHES_PER_FOOT,
    lb: Math.round(weightKg / KG_PER_POUND),
  };
}

/** The one figure that an edit of `field` changes. It is NaN while a field is out of range. */
export function figureFromFields(field, numbers) {
  const read = (name) => (isWithin(numbers[name], FIELD_RANGES[name]) ? numbers[name] : NaN);
  if (field === 'age') return { age: Math.floor(read('age')) };
  if (field === 'kg') return { weightKg: read('kg') };
  if (field === 'lb') return { weightKg: read('lb') * KG_PER_POUND };
  if (field === 'cm') return { heightCm: read('cm') };
  return { heightCm: (read('ft') * INCHES_PER_FOOT + read('in')) * CM_PER_INCH };
}
