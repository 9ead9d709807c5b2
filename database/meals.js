import { SLOTS } from '@bilberry/domain/meal.js';

// A meal is consumed exactly when it has a log entry, so the plan and the log cannot disagree.
const SELECT_MEALS = `
  SELECT meals.id, meals.date, meals.photo, meals.recipe, entry.id AS entryId,
         coalesce(entry.portion, meals.portion) AS portion
  FROM meals
  LEFT JOIN logEntries AS entry ON entry.sourceType = 'meal' AND entry.sourceId = meals.id
  WHERE meals.date = ? ORDER BY meals.rowid`;

function mealFrom({ recipe, ...columns }) {
  return { ...JSON.parse(recipe), ...columns, consumed: columns.entryId !== null };
}

export function insertMeal(sql, meal) {
  const { id, date, portion = 100, photo = null, entryId, consumed, ...recipe } = meal;
  return sql.runAsync(
    'INSERT INTO meals (id, date, portion, photo, recipe) VALUES (?, ?, ?, ?, ?)',
    [id, date, portion, photo, JSON.stringify(recipe)],
  );
}

export async function listMeals(sql, date) {
  const rows = await sql.getAllAsync(SELECT_MEALS, [date]);
  const meals = rows.map(mealFrom);
  return SLOTS.flatMap((slot) => meals.filter((meal) => meal.slot === slot));
}

export function saveMealPortion(sql, id, portion) {
  return sql.runAsync('UPDATE meals SET portion = ? WHERE id = ?', [portion, id]);
}

/** Says whether the meal was still there to take the photo. */
export async function saveMealPhoto(sql, id, photo) {
  const { changes } = await sql.runAsync('UPDATE meals SET photo = ? WHERE id = ?', [photo, id]);
  return changes > 0;
}

export function eraseMeal(sql, id) {
  return sql.runAsync('DELETE FROM meals WHERE id = ?', [id]);
}
