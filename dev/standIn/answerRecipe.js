import { foldText } from '@bilberry/domain/foldText.js';
import { SLOT_SHARES } from '@bilberry/domain/meal.js';
import { RECIPES } from './foods/catalog.js';
import { seededRandom } from './seededRandom.js';
import { suitableRecipes } from './suitableRecipes.js';

const MS_IN_A_DAY = 24 * 60 * 60 * 1000;
const MOST_FAT_OF_TARGET = 2;
const LEAST_ATHLETE_PROTEIN_OF_TARGET = 0.8;
const STATES_TO_BUY = ['cooked', 'canned', 'dry', 'dried', 'roasted'];

const isAmong = (name, names) => names.map(foldText).includes(foldText(name));

/** Narrows a choice to the recipes that are `wanted`, if at least `least` of them are. */
function preferring(recipes, [isWanted, least = 1]) {
  const wanted = recipes.filter(isWanted);
  return wanted.length >= least ? wanted : recipes;
}

function fitsTargets({ nutrients }, { targets, diets, athlete, modestProtein }) {
  if (modestProtein) return nutrients.proteinG <= targets.proteinG;
  const isLeanEnough =
    diets.includes('keto') || nutrients.fatG <= MOST_FAT_OF_TARGET * targets.fatG;
  const leastProteinG = athlete ? LEAST_ATHLETE_PROTEIN_OF_TARGET * targets.proteinG : 0;
  return isLeanEnough && nutrients.proteinG >= leastProteinG;
}

/** Slots are asked for apart, so dinner works out what lunch was given in order to differ. */
function lunchBefore(dinner) {
  const share = SLOT_SHARES.lunch / SLOT_SHARES.dinner;
  const targets = Object.entries(dinner.targets).map(([key, amount]) => [key, amount * share]);
  return choose({ ...dinner, slot: 'lunch', targets: Object.fromEntries(targets), avoid: [] });
}

function choose(input) {
  const { slot, date, country, targets, cuisines, avoid, leaveOut } = input;
  const onTheMenu = RECIPES.filter(
    (recipe) =>
      recipe.slots.includes(slot) &&
      (!country || recipe.country === country) &&
      !recipe.parts.some(({ food }) => isAmong(shoppingName(food), leaveOut)),
  );
  const lunch = slot === 'dinner' ? lunchBefore(input) : undefined;
  // The last wishes must leave two recipes, or every day would get the same one.
  const choice = [
    [({ name }) => !isAmong(name, avoid)],
    [({ name }) => name !== lunch?.name],
    [({ isClear }) => isClear, 2],
    [(recipe) => recipe.cuisines.some((cuisine) => isAmong(cuisine, cuisines)), 2],
    [(recipe) => fitsTargets(recipe, input), 2],
  ].reduce(preferring, suitableRecipes(onTheMenu, input, targets.kcal));

  const place = ({ name }) => seededRandom([name, slot, ...avoid].join())();
  const day = Math.abs(Math.round(Date.parse(date) / MS_IN_A_DAY));
  return choice.sort((a, b) => place(a) - place(b))[day % choice.length];
}

function shoppingName({ baseName, state }) {
  return STATES_TO_BUY.includes(state) ? `${state} ${baseName}` : baseName;
}

/** Takes the suitable recipes in turn, one a day. The recipe is null when none is suitable. */
export function answerRecipe(input) {
  const chosen = choose(input);
  if (!chosen) return { recipe: null };
  return {
    recipe: {
      title: chosen.name,
      ingredients: chosen.parts.map(({ food, ...amount }) => ({
        name: shoppingName(food),
        generic: food.name,
        ...amount,
      })),
      steps: chosen.steps,
      prepMin: Number(chosen.prepMin),
      cookMin: Number(chosen.cookMin),
    },
  };
}
