import { eraseMeal, insertMeal, listMeals, saveMealPhoto } from '../database/meals.js';
import { erasePlan, savePlan } from '../database/plans.js';
import { newId } from '../services/newId.js';

/** Which meals a day's plan holds, and their pictures. */
export function planActions({ get, services: { api, photos }, database, write, actions }) {
  const downloading = new Set();

  async function removePhotos(meals) {
    for (const { photo } of meals) if (photo) await photos.remove(photo);
  }

  async function downloadImage(meal) {
    downloading.add(meal.id);
    try {
      const photo = await photos.download(api.imageUrl(meal.imageUri));
      const isStillPlanned = await write((sql) => saveMealPhoto(sql, meal.id, photo));
      if (!isStillPlanned) await photos.remove(photo);
    } finally {
      downloading.delete(meal.id);
    }
  }

  // A picture that fails leaves the placeholder, and is tried again when the plan is next opened.
  async function fetchMealImages(date) {
    if (get().isOffline) return;
    const meals = await database.read((sql) => listMeals(sql, date));
    const missing = meals.filter(
      (meal) => meal.imageUri && !meal.photo && !downloading.has(meal.id),
    );
    Promise.allSettled(missing.map(downloadImage));
  }

  /** The meals that were already consumed stay. */
  async function replacePlan({ date, country, meals, unfilled }) {
    const dropped = await write(async (sql) => {
      const uneaten = (await listMeals(sql, date)).filter((meal) => !meal.consumed);
      await savePlan(sql, { date, country, unfilled, createdAt: new Date().toISOString() });
      for (const meal of uneaten) await eraseMeal(sql, meal.id);
      for (const meal of meals) await insertMeal(sql, { ...meal, id: newId(), date });
      return uneaten;
    });
    await removePhotos(dropped);
    await fetchMealImages(date);
  }

  async function placeMeal(plan, meal, replacing) {
    const id = newId();
    await write(async (sql) => {
      await savePlan(sql, {
        ...plan,
        unfilled: plan.unfilled.filter(({ slot }) => slot !== meal.slot),
      });
      if (replacing) await eraseMeal(sql, replacing.id);
      await insertMeal(sql, { ...meal, id, date: plan.date });
    });
    if (replacing) await removePhotos([replacing]);
    await fetchMealImages(plan.date);
    return id;
  }

  async function removeMeal(meal) {
    await write((sql) => eraseMeal(sql, meal.id));
    actions.notify({
      message: 'plan.mealRemoved',
      onUndo: () => write((sql) => insertMeal(sql, meal)),
      onKept: () => removePhotos([meal]),
    });
  }

  async function deletePlan(plan) {
    await write((sql) => erasePlan(sql, plan.date));
    await removePhotos(plan.meals);
    actions.notify({ message: 'plan.deleted' });
  }

  return { fetchMealImages, replacePlan, placeMeal, removeMeal, deletePlan };
}
