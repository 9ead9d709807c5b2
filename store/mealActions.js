import { saveMealPortion } from '../database/meals.js';

/** Eating a planned meal. */
export function mealActions({ write, actions }) {
  function toggleConsumed(meal) {
    if (meal.consumed) return actions.dropEntry(meal.entryId);
    const { id, title, nutrients, portion, date, slot } = meal;
    return actions.addEntry({
      sourceType: 'meal',
      sourceId: id,
      title,
      nutrients,
      portion,
      date,
      slot,
    });
  }

  async function changeMealPortion(meal, portion) {
    await write((sql) => saveMealPortion(sql, meal.id, portion));
    if (meal.consumed) await actions.changeEntry(meal.entryId, { portion });
  }

  return { toggleConsumed, changeMealPortion };
}
