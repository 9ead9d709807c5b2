import { someNutrients } from '../foods.js';

/** A log entry as a health store takes it. */
export function aHealthEntry({ kcal = 520, ...fields } = {}) {
  return {
    id: 'entry-1',
    title: 'Lentil soup',
    slot: 'lunch',
    eatenAt: '2026-03-14T12:30:00.000Z',
    nutrients: someNutrients({ kcal, proteinG: 28, carbsG: 70, fatG: 14 }),
    ...fields,
  };
}
