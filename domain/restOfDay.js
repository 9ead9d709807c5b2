import { MIN_PLANNED_KCAL, SLOTS } from './meal.js';
import { sumOfPortions } from './portions.js';

/** The slots and targets left to plan after the eaten meals, or null when nothing is left. */
export function restOfDay(targets, eatenMeals) {
  const eaten = sumOfPortions(eatenMeals);
  const slots = SLOTS.filter((slot) => !eatenMeals.some((meal) => meal.slot === slot));
  const left = (key) => Math.max(0, Math.round(targets[key] - eaten[key]));

  if (slots.length === 0 || left('kcal') < MIN_PLANNED_KCAL * slots.length) return null;
  return {
    slots,
    targets: {
      kcal: left('kcal'),
      proteinG: left('proteinG'),
      carbsG: left('carbsG'),
      fatG: left('fatG'),
    },
  };
}
