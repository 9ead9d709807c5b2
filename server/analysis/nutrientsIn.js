import { nutrientSet } from '@bilberry/domain/nutrients.js';

export function nutrientsIn(grams, per100g) {
  return nutrientSet((key) => (per100g[key] * grams) / 100);
}
