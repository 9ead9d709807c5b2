/** Code converts these units to grams; for any other unit the grams are an estimate. */
export const GRAMS_PER_UNIT = { g: 1, kg: 1000, oz: 28.349523125, lb: 453.59237 };

/** The closed list of units that an amount is shown in, so that the app can translate them. */
export const UNITS = [
  ...Object.keys(GRAMS_PER_UNIT),
  'ml',
  'l',
  'floz',
  'tsp',
  'tbsp',
  'cup',
  'pint',
  'piece',
  'slice',
  'serving',
  'bowl',
  'plate',
  'glass',
  'can',
  'bottle',
  'pack',
  'handful',
  'pinch',
  'clove',
  'scoop',
];
