import { gramsOf } from '../analysis/gramsOf.js';

// These checks refuse the impossible, not the unusual. Nutrients are those of 100 g.

const ROUNDING_G = 3;
const ML_PER_UNIT = { ml: 1, l: 1000, floz: 30, tsp: 5, tbsp: 15, cup: 240, pint: 500 };
// Lighter than popcorn, and heavier than a heaped spoon of honey.
const LEAST_GRAMS_PER_ML = 0.01;
const MOST_GRAMS_PER_ML = 4;

export function weightFitsAmount(food) {
  if (food.quantity === null || !(food.unit in ML_PER_UNIT)) return gramsOf(food) > 0;
  const density = food.grams / (food.quantity * ML_PER_UNIT[food.unit]);
  return density >= LEAST_GRAMS_PER_ML && density <= MOST_GRAMS_PER_ML;
}

export function macrosFitWeight({ proteinG, carbsG, fatG, alcoholG }) {
  return proteinG + carbsG + fatG + alcoholG <= 100 + ROUNDING_G;
}

export function partsFitWholes({ carbsG, sugarG, fiberG, fatG, saturatedFatG }) {
  return Math.max(sugarG, fiberG) <= carbsG + ROUNDING_G && saturatedFatG <= fatG + ROUNDING_G;
}

/**
 * Fibre may give no energy, and sugar alcohols half that of starch. In a food with no protein to
 * speak of, such as a sweetener or baking powder, carbohydrate other than sugar may give none.
 * Acids give energy that no macronutrient shows, as in vinegar.
 */
export function energyFitsMacros({ kcal, proteinG, carbsG, fatG, fiberG, sugarG, alcoholG }) {
  const withoutCarbs = 4 * proteinG + 9 * fatG + 7 * alcoholG;
  const starchG = proteinG < 1 ? 0 : Math.max(0, carbsG - fiberG - sugarG);
  const least = withoutCarbs + 4 * sugarG + 2 * starchG;
  const most = withoutCarbs + 4 * carbsG;
  return kcal >= 0.75 * least - 10 && kcal <= 1.2 * most + 35;
}
