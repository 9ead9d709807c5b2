import { nutrientSet } from '@bilberry/domain/nutrients.js';
import { checkSafety } from '@bilberry/domain/safety/checkSafety.js';

function asMeal(recipe, language, kcal) {
  const hundreds = kcal ? kcal / recipe.per100g.kcal : recipe.portions.serving / 100;
  return {
    language,
    title: recipe.name,
    steps: recipe.steps,
    ingredients: recipe.parts.map(({ food }) => ({
      name: food.baseName,
      generic: [food.name, ...food.madeWith].join(', '),
      contains: food.contains,
      mayContain: food.mayContain,
    })),
    nutrients: nutrientSet((key) => recipe.per100g[key] * hundreds),
  };
}

/**
 * The recipes that the safety check lets this profile eat, in a helping of `kcal` or else of one
 * serving. Each is marked `isClear` if the check has no doubt or caution about it.
 */
export function suitableRecipes(recipes, { language, ...profile }, kcal) {
  return recipes.flatMap((recipe) => {
    const meal = asMeal(recipe, language, kcal);
    const { compliance, cautions } = checkSafety(meal, profile);
    const doubts = compliance.filter(({ status }) => status !== 'ok');
    const isRuledOut =
      doubts.some(({ kind, status }) => kind === 'allergen' || status === 'fail') ||
      cautions.some(({ rulesOut }) => rulesOut);
    const isClear = doubts.length === 0 && cautions.length === 0;
    return isRuledOut ? [] : [{ ...recipe, isClear }];
  });
}
