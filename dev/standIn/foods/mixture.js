import { NUTRIENTS } from '@bilberry/domain/nutrients.js';

const MOST_BIOACTIVES = 3;
const NOTABLE_SHARE = 0.05;

const unique = (list) => [...new Set(list)];

export function weightOf(parts) {
  return parts.reduce((total, part) => total + part.grams, 0);
}

/** The facts of `parts`, each `{ food, grams }`, that together weigh `grams` once cooked. */
export function mixture(parts, grams, alsoMayContain = []) {
  const blended = (valueOf) =>
    parts.reduce((total, part) => total + valueOf(part.food) * (part.grams / grams), 0);
  const contains = unique(parts.flatMap(({ food }) => food.contains));
  const doubts = unique([...parts.flatMap(({ food }) => food.mayContain), ...alsoMayContain]);
  const notable = parts.filter((part) => part.grams >= NOTABLE_SHARE * grams);
  return {
    parts,
    per100g: Object.fromEntries(
      NUTRIENTS.map(({ key }) => [key, Number(blended((food) => food.per100g[key]).toFixed(3))]),
    ),
    contains,
    mayContain: doubts.filter((tag) => !contains.includes(tag)),
    bioactives: unique(notable.flatMap(({ food }) => food.bioactives)).slice(0, MOST_BIOACTIVES),
    co2ePerKg: blended((food) => food.co2ePerKg),
    madeWith: unique(parts.flatMap(({ food }) => [food.baseName, ...food.madeWith])),
  };
}
