import { scaleNutrients, sumNutrients } from './nutrients.js';

export const PORTIONS = [25, 50, 75, 100];

export function atPortion(nutrients, portion) {
  return scaleNutrients(nutrients, portion / 100);
}

export function sumOfPortions(meals) {
  return sumNutrients(meals.map((meal) => atPortion(meal.nutrients, meal.portion)));
}
