import { foodNamed } from './catalog.js';
import { endsLike } from './endsLike.js';
import { gramsIn } from './measures.js';
import { mixture, weightOf } from './mixture.js';

const FLAVOUR_SHARE = 0.1;
const MOST_FILLING_GRAMS = 100;

const lastWord = (name) => name.split(' ').at(-1);

/** Goes by the last word, so that a dish with mozzarella cheese counts as made with cheese. */
export function isMadeWith(dish, food) {
  return dish.madeWith.some((name) => lastWord(name) === lastWord(food.baseName));
}

function resized(portions, factor) {
  const entries = Object.entries(portions);
  return Object.fromEntries(
    entries.map(([measure, grams]) => [measure, measure === 'cup' ? grams : grams * factor]),
  );
}

/** A filling adds to a sandwich or a salad. In anything else it takes the place of a tenth. */
export function withAdded(food, extra) {
  const usual = gramsIn(food);
  const isFilling = endsLike(food.baseName, 'filled') && !isMadeWith(food, extra);
  const [kept, added] = isFilling
    ? [usual, Math.min(gramsIn(extra), MOST_FILLING_GRAMS)]
    : [usual * (1 - FLAVOUR_SHARE), usual * FLAVOUR_SHARE];
  const parts = [
    { food, grams: kept },
    { food: extra, grams: added },
  ];
  return {
    ...food,
    ...mixture(parts, kept + added),
    name: `${food.name}, with ${extra.name}`,
    portions: resized(food.portions, (kept + added) / usual),
  };
}

/** What a cook was only asked to leave out may still be there, so its tags stay as doubts. */
export function without(dish, unwanted) {
  const isUnwanted = ({ food }) => lastWord(food.baseName) === lastWord(unwanted.baseName);
  const kept = dish.parts.filter((part) => !isUnwanted(part));
  if (kept.length === 0 || kept.length === dish.parts.length) return dish;

  const share = weightOf(kept) / weightOf(dish.parts);
  return {
    ...dish,
    ...mixture(kept, gramsIn(dish) * share, [...dish.contains, ...dish.mayContain]),
    name: `${dish.name}, without ${unwanted.name}`,
    portions: resized(dish.portions, share),
  };
}

/** The food behind a generic name, such as "cheeseburger, with bacon, cooked, without pickle". */
export function variationNamed(generic) {
  const [, start, change, other] = generic.match(/^(.+), (with|without) (.+)$/) ?? [];
  if (!change) return foodNamed(generic);

  const [food, otherFood] = [variationNamed(start), foodNamed(other)];
  if (!food || !otherFood) return undefined;
  return change === 'with' ? withAdded(food, otherFood) : without(food, otherFood);
}
