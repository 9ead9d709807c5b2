import { z } from 'zod';

/**
 * Every nutrient that Bilberry tracks. A nutrient set holds the `main` group at its top level
 * and all the others under `micros`.
 */
export const NUTRIENTS = [
  { key: 'kcal', unit: 'kcal', group: 'main' },
  { key: 'proteinG', unit: 'g', group: 'main' },
  { key: 'carbsG', unit: 'g', group: 'main' },
  { key: 'fatG', unit: 'g', group: 'main' },
  { key: 'fiberG', unit: 'g', group: 'main' },
  { key: 'sugarG', unit: 'g', group: 'main' },
  { key: 'sodiumMg', unit: 'mg', group: 'main' },
  { key: 'vitaminAMcg', unit: 'mcg', group: 'vitamin' },
  { key: 'vitaminCMg', unit: 'mg', group: 'vitamin' },
  { key: 'vitaminDMcg', unit: 'mcg', group: 'vitamin' },
  { key: 'vitaminEMg', unit: 'mg', group: 'vitamin' },
  { key: 'vitaminKMcg', unit: 'mcg', group: 'vitamin' },
  { key: 'vitaminB1Mg', unit: 'mg', group: 'vitamin' },
  { key: 'vitaminB2Mg', unit: 'mg', group: 'vitamin' },
  { key: 'vitaminB3Mg', unit: 'mg', group: 'vitamin' },
  { key: 'vitaminB5Mg', unit: 'mg', group: 'vitamin' },
  { key: 'vitaminB6Mg', unit: 'mg', group: 'vitamin' },
  { key: 'vitaminB12Mcg', unit: 'mcg', group: 'vitamin' },
  { key: 'folateMcg', unit: 'mcg', group: 'vitamin' },
  { key: 'cholineMg', unit: 'mg', group: 'vitamin' },
  { key: 'calciumMg', unit: 'mg', group: 'mineral' },
  { key: 'ironMg', unit: 'mg', group: 'mineral' },
  { key: 'magnesiumMg', unit: 'mg', group: 'mineral' },
  { key: 'phosphorusMg', unit: 'mg', group: 'mineral' },
  { key: 'potassiumMg', unit: 'mg', group: 'mineral' },
  { key: 'zincMg', unit: 'mg', group: 'mineral' },
  { key: 'copperMg', unit: 'mg', group: 'mineral' },
  { key: 'manganeseMg', unit: 'mg', group: 'mineral' },
  { key: 'seleniumMcg', unit: 'mcg', group: 'mineral' },
  { key: 'saturatedFatG', unit: 'g', group: 'other' },
  { key: 'cholesterolMg', unit: 'mg', group: 'other' },
  { key: 'alcoholG', unit: 'g', group: 'other' },
];

export const KCAL_PER_GRAM = { proteinG: 4, carbsG: 4, fatG: 9, alcoholG: 7 };

function keysIn(...groups) {
  return NUTRIENTS.filter(({ group }) => groups.includes(group)).map(({ key }) => key);
}

const MAIN_KEYS = keysIn('main');
const MICRO_KEYS = keysIn('vitamin', 'mineral', 'other');
export const VITAMINS_AND_MINERALS = keysIn('vitamin', 'mineral');

function objectOf(keys, valueFor) {
  return Object.fromEntries(keys.map((key) => [key, valueFor(key)]));
}

export const nutrientSetSchema = z.object({
  ...objectOf(MAIN_KEYS, () => z.number().nonnegative()),
  micros: z.object(objectOf(MICRO_KEYS, () => z.number().nonnegative())),
});

export function unitOf(key) {
  return NUTRIENTS.find((nutrient) => nutrient.key === key).unit;
}

export function amountOf(nutrients, key) {
  return MAIN_KEYS.includes(key) ? nutrients[key] : nutrients.micros[key];
}

/** Builds a nutrient set by asking `amountFor` about each key. */
export function nutrientSet(amountFor) {
  return { ...objectOf(MAIN_KEYS, amountFor), micros: objectOf(MICRO_KEYS, amountFor) };
}

export function scaleNutrients(nutrients, factor) {
  return nutrientSet((key) => amountOf(nutrients, key) * factor);
}

export function sumNutrients(sets) {
  return nutrientSet((key) => sets.reduce((total, set) => total + amountOf(set, key), 0));
}
