import { withTotals } from './analysis.js';
import { scaleNutrients } from './nutrients.js';

// The user's corrections to an analysis. Each returns a new analysis with its totals up to date.

function withItemChanged(analysis, index, changes) {
  const items = analysis.items.map((item, at) => (at === index ? { ...item, ...changes } : item));
  return withTotals({ ...analysis, items });
}

/** Quantity, grams and nutrients move together. */
export function resizedItem(item, grams) {
  const factor = grams / item.grams;
  const nutrients = scaleNutrients(item.nutrients, factor);
  return { ...item, grams, quantity: item.quantity * factor, nutrients, assumed: false };
}

export function withItemGrams(analysis, index, grams) {
  return withItemChanged(analysis, index, resizedItem(analysis.items[index], grams));
}

/** A removed item leaves the totals but stays in the list, so that its allergens still warn. */
export function withItemRemoved(analysis, index, removed) {
  return withItemChanged(analysis, index, { removed });
}

export function withServings(analysis, servings) {
  return withTotals({ ...analysis, servings });
}

/** The model's title stays beside the user's, because the safety check reads it. */
export function withOwnTitle(analysis, ownTitle) {
  return { ...analysis, ownTitle };
}

export function titleOf(food) {
  return food.ownTitle ?? food.title;
}

export function withOnlyItems(analysis, indexes) {
  return withTotals({ ...analysis, items: analysis.items.filter((_, at) => indexes.includes(at)) });
}
