export const FOOD_STATES = [
  'raw',
  'dry',
  'dried',
  'cooked',
  'boiled',
  'steamed',
  'fried',
  'grilled',
  'baked',
  'roasted',
  'toasted',
  'smoked',
  'canned',
  'frozen',
];

/** The state that a generic name ends with: "pasta, gluten-free, cooked" is `cooked`. */
export function foodState(genericName) {
  const qualifiers = genericName.toLowerCase().split(',').slice(1);
  const words = qualifiers.flatMap((qualifier) => qualifier.trim().split(/[\s-]+/));
  return words.findLast((word) => FOOD_STATES.includes(word)) ?? null;
}
