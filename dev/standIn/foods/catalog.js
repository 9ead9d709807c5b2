import { foldText } from '@bilberry/domain/foldText.js';
import { foodState } from '@bilberry/domain/foodState.js';
import { NUTRIENTS } from '@bilberry/domain/nutrients.js';
import { readTable } from '../readTable.js';
import { gramsIn } from './measures.js';
import { mixture, weightOf } from './mixture.js';

const SHARED_LISTS = ['otherNames', 'portions', 'mayContain'];
const FOOD_LISTS = [...SHARED_LISTS, 'contains', 'madeWith', 'bioactives'];
const DISH_LISTS = [...SHARED_LISTS, 'ingredients'];
const RECIPE_LISTS = [...DISH_LISTS, 'cuisines', 'slots', 'steps'];

const byName = new Map();

export function foodNamed(name) {
  return byName.get(foldText(name));
}

function portionsOf(row) {
  const pairs = row.portions.map((portion) => portion.split(' '));
  return Object.fromEntries(pairs.map(([measure, grams]) => [measure, Number(grams)]));
}

function toFood(row) {
  return {
    ...row,
    portions: portionsOf(row),
    co2ePerKg: Number(row.co2ePerKg),
    per100g: Object.fromEntries(NUTRIENTS.map(({ key }) => [key, Number(row[key])])),
    parts: [],
  };
}

function toPart(ingredient) {
  const [, quantity, unit, name] = ingredient.match(/^(\S+) (\S+) (.+)$/);
  const food = foodNamed(name);
  if (!food) throw new Error(`No earlier row is named "${name}".`);
  return { food, quantity: Number(quantity), unit, grams: quantity * gramsIn(food, unit) };
}

function toDish(row) {
  const parts = row.ingredients.map(toPart);
  const portions = { serving: weightOf(parts), ...portionsOf(row) };
  return { ...row, portions, ...mixture(parts, portions.serving, row.mayContain) };
}

function add(food) {
  const baseName = food.name.split(',')[0];
  byName.set(foldText(food.name), { ...food, baseName, state: foodState(food.name) });
}

for (const row of readTable('foods', FOOD_LISTS)) add(toFood(row));
for (const row of readTable('dishes', DISH_LISTS)) add(toDish(row));
for (const row of readTable('recipes', RECIPE_LISTS)) add(toDish(row));

/** Every food, dish and recipe, in the order of the tables. */
export const CATALOG = [...byName.values()];

/** The dishes that have steps, from which plans are made. */
export const RECIPES = CATALOG.filter(({ steps }) => steps);

/** The row for the same food in the first of `states` that the tables have, or else `food`. */
export function inState(food, states) {
  return states.map((state) => foodNamed(`${food.baseName}, ${state}`)).find(Boolean) ?? food;
}
