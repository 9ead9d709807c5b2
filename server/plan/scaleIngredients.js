import { gramsOf } from '../analysis/gramsOf.js';

const CLOSE_ENOUGH = 0.05;
const MOST_ERROR = 0.1;
const MOST_GRAMS_IN_A_MEAL = 4000;

// An ingredient with less of the recipe's energy than this is never used to make up a difference.
const MINOR_SHARE = 0.04;
// How far one ingredient may leave the recipe's proportions to make up for another's rounding.
const MOST_STRETCH = 1.35;

const STEPS = { tsp: 0.25, tbsp: 0.5, cup: 0.25, can: 0.5, handful: 0.5, pinch: 1, clove: 1 };
const COUNTED_UNITS = ['piece', 'slice'];
const KEPT_UNITS = [...Object.keys(STEPS), ...COUNTED_UNITS, 'ml'];

const sum = (list, valueOf) => list.reduce((total, entry) => total + valueOf(entry), 0);
const clamp = (value, least, most) => Math.min(most, Math.max(least, value));
const energyOf = ({ grams, facts }) => (grams * facts.per100g.kcal) / 100;
const isMinor = (food, recipe) => energyOf(food) < MINOR_SHARE * sum(recipe, energyOf);
const weighed = (food) => ({ ...food, unit: 'g', quantity: gramsOf(food), grams: gramsOf(food) });

/** The finest difference that a cook would measure. What the recipe counts whole stays whole. */
function stepFor({ unit, quantity }, wanted) {
  if (unit in STEPS) return STEPS[unit];
  if (COUNTED_UNITS.includes(unit)) return Number.isInteger(quantity) ? 1 : 0.25;
  return wanted < 50 ? 1 : 5;
}

function scaled(food, factor) {
  const wanted = food.quantity * factor;
  const step = stepFor(food, wanted);
  const quantity = Math.max(1, Math.round(wanted / step)) * step;
  return { ...food, quantity, grams: quantity * (food.grams / food.quantity) };
}

/** Rounds the coarsest ingredients first, and lets the finer ones make up the difference. */
function scaledTo(kcal, recipe) {
  const factor = kcal / sum(recipe, energyOf);
  const energyOfStep = (food) =>
    (energyOf(food) / food.quantity) * stepFor(food, food.quantity * factor);
  const coarsestFirst = recipe
    .filter((food) => !isMinor(food, recipe))
    .sort((a, b) => energyOfStep(b) - energyOfStep(a));
  const minor = recipe.filter((food) => isMinor(food, recipe));
  const settled = new Map(minor.map((food) => [food, scaled(food, factor)]));

  for (const [index, food] of coarsestFirst.entries()) {
    const kcalLeft = kcal - sum([...settled.values()], energyOf);
    const needed = kcalLeft / sum(coarsestFirst.slice(index), energyOf);
    settled.set(food, scaled(food, clamp(needed, factor / MOST_STRETCH, factor * MOST_STRETCH)));
  }
  return recipe.map((food) => settled.get(food));
}

function fits(meal, kcal, tolerance) {
  return (
    Math.abs(sum(meal, energyOf) - kcal) < tolerance * kcal &&
    sum(meal, ({ grams }) => grams) <= MOST_GRAMS_IN_A_MEAL
  );
}

/**
 * Scales ingredients, each with its `facts`, to `kcal` in amounts that a cook can measure. Where
 * pieces and spoons cannot come close, the main ingredients are weighed instead. Returns null if
 * no plateful of this recipe has that energy.
 */
export function scaleIngredients(ingredients, kcal) {
  const recipe = ingredients.map((food) => (KEPT_UNITS.includes(food.unit) ? food : weighed(food)));
  if (sum(recipe, energyOf) === 0) return null;

  const asWritten = scaledTo(kcal, recipe);
  if (fits(asWritten, kcal, CLOSE_ENOUGH)) return asWritten;

  const recipeByWeight = recipe.map((food) => (isMinor(food, recipe) ? food : weighed(food)));
  const byWeight = scaledTo(kcal, recipeByWeight);
  return fits(byWeight, kcal, MOST_ERROR) ? byWeight : null;
}
