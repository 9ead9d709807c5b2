import { MIN_PLANNED_KCAL, SLOTS } from './meal.js';
import { sumNutrients } from './nutrients.js';

/** The slots and targets left to plan after these log entries, or null when nothing is left. */
export function restOfDay(targets, entries) {
  const eaten = sumNutrients(entries.map((entry) => entry.nutrients));
  const slots = SLOTS.filter((slot) => !entries.some((entry) => entry.slot === slot));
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
