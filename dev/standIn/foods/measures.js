import { GRAMS_PER_UNIT } from '@bilberry/domain/units.js';
import { readTable } from '../readTable.js';

const GRAMS_IN_A_CUP_OF_SOLIDS = 160;

/** The portions that may stand in for one that a food does not list. */
const NEAREST_PORTIONS = {
  whole: ['piece'],
  head: ['whole', 'piece'],
  piece: ['slice', 'whole'],
  slice: ['piece'],
  stick: ['piece'],
  sheet: ['piece'],
  plate: ['bowl'],
};

export const MEASURES = Object.fromEntries(
  readTable('units', ['words']).map((row) => [
    row.name,
    { ...row, ml: Number(row.ml), grams: GRAMS_PER_UNIT[row.name] ?? Number(row.grams) },
  ]),
);

/** The measure in which a food is usually eaten: the first of its portions. */
export function usualMeasure(food) {
  return Object.keys(food.portions)[0];
}

/** The weight of one `measure` of a food, by default of its usual portion. */
export function gramsIn(food, measure = usualMeasure(food)) {
  const { portions } = food;
  const listed = [measure, ...(NEAREST_PORTIONS[measure] ?? [])].find((name) => name in portions);
  if (listed) return portions[listed];

  const { ml, grams } = MEASURES[measure];
  if (ml) return (ml / MEASURES.cup.ml) * (portions.cup ?? GRAMS_IN_A_CUP_OF_SOLIDS);
  return grams || gramsIn(food);
}

/** Whether a measure is read off a scale or a jug, and not a household one. */
export function isExact(measure) {
  return measure in GRAMS_PER_UNIT || ['ml', 'l', 'floz'].includes(MEASURES[measure]?.shownAs);
}
