import { GRAMS_PER_UNIT } from '@bilberry/domain/units.js';

/** A stated mass is converted here. Only for other amounts does the model's estimate count. */
export function gramsOf({ quantity, unit, grams }) {
  return quantity !== null && unit in GRAMS_PER_UNIT ? quantity * GRAMS_PER_UNIT[unit] : grams;
}
