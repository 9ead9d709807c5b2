import { ALLERGENS } from '@bilberry/domain/foodTags.js';
import { sumNutrients } from '@bilberry/domain/nutrients.js';
import { askAdvice } from '../analysis/askAdvice.js';
import { lookUpFoods } from '../analysis/lookUpFoods.js';
import { nutrientsIn } from '../analysis/nutrientsIn.js';
import { passedSafety } from './passedSafety.js';
import { RefusedRecipe } from './RefusedRecipe.js';
import { scaleIngredients } from './scaleIngredients.js';

const NO_ADVICE = { verdicts: [], cautions: [] };

function toIngredient({ name, generic, quantity, unit, grams, facts = {} }) {
  const { contains = [], mayContain = [] } = facts;
  return { name, generic, qty: quantity, unit, grams, contains, mayContain };
}

/** No tag covers an allergen in the user's own words, so the model must give a verdict on it. */
async function adviceOn({ title, ingredients, steps }, { language, profile }, pipeline) {
  const ownAllergens = profile.allergens.filter((allergen) => !ALLERGENS.includes(allergen));
  if (ownAllergens.length === 0) return NO_ADVICE;

  const amounts = ingredients.map(({ quantity, unit, name }) => `${quantity} ${unit} ${name}`);
  const text = [title, ...amounts, ...steps].join('\n');
  const { advice } = await askAdvice({ mode: 'text', language, text }, profile, pipeline);
  const judged = advice.verdicts.map(({ tag }) => tag);
  if (ownAllergens.some((allergen) => !judged.includes(allergen)))
    throw new RefusedRecipe('failed');
  return advice;
}

/** Turns the model's recipe into a checked meal of `request.kcal`, or throws a RefusedRecipe. */
export async function toMeal(recipe, request, pipeline) {
  const { slot, language, kcal, profile } = request;
  const draft = {
    slot,
    language,
    ...recipe,
    ingredients: recipe.ingredients.map(toIngredient),
    nutrients: sumNutrients([]),
    advice: NO_ADVICE,
  };
  // The words alone refuse most unsafe recipes, before any facts are paid for.
  passedSafety(draft, profile);

  const [{ found, missed }, advice] = await Promise.all([
    lookUpFoods(recipe.ingredients, pipeline),
    adviceOn(recipe, request, pipeline),
  ]);
  // A busy provider is no reason to keep salt or water out of the next recipe.
  const outage = missed.find(({ error }) => error.code === 'busy');
  if (outage) throw outage.error;
  const unknownFoods = missed.map(({ name }) => name);
  if (unknownFoods.length > 0) throw new RefusedRecipe('failed', unknownFoods);

  const scaled = scaleIngredients(found, kcal);
  if (!scaled) throw new RefusedRecipe('failed');

  const meal = {
    ...draft,
    ingredients: scaled.map(toIngredient),
    nutrients: sumNutrients(scaled.map(({ grams, facts }) => nutrientsIn(grams, facts.per100g))),
    advice,
  };
  return { ...meal, ...passedSafety(meal, profile) };
}
