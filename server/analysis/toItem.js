import { foodState } from '@bilberry/domain/foodState.js';
import { GRAMS_PER_UNIT } from '@bilberry/domain/units.js';
import { gramsOf } from './gramsOf.js';
import { nutrientsIn } from './nutrientsIn.js';
import { withLabel } from './withLabel.js';

const EXACT_UNITS = [...Object.keys(GRAMS_PER_UNIT), 'ml', 'l', 'floz'];

/** An assumed amount is one of its unit. "1 ml" would be absurd, so that shows as its weight. */
function shownAmount({ quantity, unit }, grams) {
  if (quantity !== null) return { quantity, unit };
  return EXACT_UNITS.includes(unit) ? { quantity: grams, unit: 'g' } : { quantity: 1, unit };
}

/** Joins a food of the reading, its `facts` and any label of it into an item of the analysis. */
export function toItem(food, { labels, mode }) {
  const { per100g, ...qualities } = food.facts;
  const grams = gramsOf(food);
  const label = labels.find(({ item, figures }) => item === food.name && figures.length > 0);
  return {
    name: food.name,
    generic: food.generic,
    state: foodState(food.generic),
    ...shownAmount(food, grams),
    grams,
    assumed: food.quantity === null || mode !== 'text',
    fromLabel: label !== undefined,
    removed: false,
    fdcId: null,
    nutrients: nutrientsIn(grams, label ? withLabel(per100g, label, grams) : per100g),
    ...qualities,
  };
}
