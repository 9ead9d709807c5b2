import { variationNamed } from './foods/variations.js';

const UNKNOWN_FOOD = { per100g: null, contains: [], mayContain: [], bioactives: [], co2ePerKg: 0 };

export function answerFacts({ food }) {
  const { per100g, contains, mayContain, bioactives, co2ePerKg } =
    variationNamed(food) ?? UNKNOWN_FOOD;
  return { per100g, contains, mayContain, bioactives, co2ePerKg };
}
