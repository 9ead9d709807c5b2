import { SLOT_SHARES, SLOTS } from '@bilberry/domain/meal.js';
import { ApiError } from '../ApiError.js';
import { planMeal } from './planMeal.js';
import { RefusedRecipe } from './RefusedRecipe.js';

function reasonFor(error) {
  if (error instanceof RefusedRecipe) return error.reason;
  return ['noRecipe', 'timeout'].includes(error.code) ? error.code : 'failed';
}

async function fillSlot(request, pipeline) {
  try {
    return { meal: await planMeal(request, pipeline) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { error, gap: { slot: request.slot, reason: reasonFor(error) } };
  }
}

/** Plans the slots side by side. They share the targets in their usual proportions. */
export async function planDay(request, pipeline) {
  const slots = SLOTS.filter((slot) => request.slots.includes(slot));
  const allShares = slots.reduce((total, slot) => total + SLOT_SHARES[slot], 0);
  const outcomes = await Promise.all(
    slots.map((slot) => {
      const kcal = (request.targets.kcal * SLOT_SHARES[slot]) / allShares;
      return fillSlot({ ...request, slot, kcal, avoid: [] }, pipeline);
    }),
  );

  // When the model failed for every slot, its error tells the user more than an empty plan.
  if (outcomes.every(({ gap }) => gap?.reason === 'failed')) throw outcomes[0].error;

  return {
    meals: outcomes.flatMap(({ meal }) => meal ?? []),
    unfilled: outcomes.flatMap(({ gap }) => gap ?? []),
  };
}
