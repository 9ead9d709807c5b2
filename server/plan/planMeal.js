import { foldText } from '@bilberry/domain/foldText.js';
import { restrictedNutrients } from '@bilberry/domain/safety/restrictedNutrients.js';
import { ApiError } from '../ApiError.js';
import { recipe as recipeQuestion } from '../questions/recipe.js';
import { RefusedRecipe } from './RefusedRecipe.js';
import { toMeal } from './toMeal.js';

const ATTEMPTS = 3;

function recipeInput({ slot, date, language, country, kcal, targets, profile, avoid }, refused) {
  const share = kcal / targets.kcal;
  return {
    slot,
    date,
    language,
    country,
    targets: Object.fromEntries(
      Object.entries(targets).map(([key, amount]) => [key, Math.round(amount * share)]),
    ),
    ...profile,
    modestProtein: restrictedNutrients(profile).includes('proteinG'),
    avoid: [...new Set([...avoid, ...refused.map(({ title }) => title)])],
    leaveOut: [...new Set(refused.flatMap(({ refusal }) => refusal.foods))],
  };
}

/** One safe meal of `request.kcal` for `request.slot`. A refused recipe is replaced, up to twice. */
export async function planMeal(request, pipeline) {
  const refused = [];

  for (let attempt = 1; attempt <= ATTEMPTS; attempt += 1) {
    const input = recipeInput(request, refused);
    const { recipe } = await pipeline.ask(recipeQuestion, input, pipeline.signal);
    if (!recipe) break;

    // At the last attempt, a dish that the user has already seen is better than none.
    const isRepeat = request.avoid.map(foldText).includes(foldText(recipe.title));
    if (isRepeat && attempt < ATTEMPTS) continue;

    try {
      return await toMeal(recipe, request, pipeline);
    } catch (error) {
      if (!(error instanceof RefusedRecipe)) throw error;
      refused.push({ title: recipe.title, refusal: error });
    }
  }
  throw refused.at(-1)?.refusal ?? new ApiError('noRecipe');
}
