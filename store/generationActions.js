import { MAX_PLANNED_KCAL, MIN_PLANNED_KCAL, SLOT_SHARES } from '@bilberry/domain/meal.js';
import { restOfDay } from '@bilberry/domain/restOfDay.js';
import { dailyProteinG } from '@bilberry/domain/targets.js';
import { listEntriesOn } from '../database/logEntries.js';
import { errorCode } from './errorCode.js';

/** Asking the server for meals. Only a generation that fully succeeds uses the plan quota. */
export function generationActions({ get, set, services: { api }, database, actions }) {
  function dailyTargets() {
    const { kcal, proteinG, carbsG, fatG } = get().targets;
    return { kcal, proteinG: proteinG ?? dailyProteinG(get().profile), carbsG, fatG };
  }

  function requestFor({ date, country }) {
    const { diets, allergens, conditions, medications, cuisines, athlete } = get().profile;
    return {
      date,
      country: country ?? undefined,
      language: get().settings.language,
      targets: dailyTargets(),
      profile: { diets, allergens, conditions, medications, cuisines, athlete },
    };
  }

  async function planRestOfDay({ date, country }, signal) {
    const entries = await database.read((sql) => listEntriesOn(sql, date));
    const eatenMeals = entries.filter((entry) => entry.sourceType === 'meal');
    const rest = restOfDay(dailyTargets(), eatenMeals);
    if (!rest) return actions.notify({ message: 'plan.nothingLeft' });

    const { meals, unfilled } = await api.planDay(
      { ...requestFor({ date, country }), ...rest },
      signal,
    );
    if (meals.length === 0) return set({ planFailure: { date, reason: unfilled[0].reason } });

    await actions.replacePlan({ date, country, meals, unfilled });
    if (unfilled.length === 0) await actions.countUse('plansUsed');
  }

  async function generatePlan(plan) {
    set({ planFailure: null });
    try {
      await actions.runJob('plan', (signal) => planRestOfDay(plan, signal));
    } catch (error) {
      const code = errorCode(error);
      if (code !== 'cancelled') set({ planFailure: { date: plan.date, code } });
    }
  }

  /** Resolves to the new meal's id. */
  function generateMeal(plan, { slot, kcal, replacing }) {
    return actions.runJob('meal', async (signal) => {
      const request = {
        ...requestFor(plan),
        slot,
        kcal: Math.min(MAX_PLANNED_KCAL, Math.max(MIN_PLANNED_KCAL, Math.round(kcal))),
        avoid: plan.meals.map((meal) => meal.title),
      };
      const id = await actions.placeMeal(plan, await api.planMeal(request, signal), replacing);
      await actions.countUse('plansUsed');
      return id;
    });
  }

  return {
    generatePlan,
    addMeal: (plan, slot) =>
      generateMeal(plan, { slot, kcal: get().targets.kcal * SLOT_SHARES[slot] }),
    regenerateMeal: (plan, meal) =>
      generateMeal(plan, { slot: meal.slot, kcal: meal.nutrients.kcal, replacing: meal }),
  };
}
