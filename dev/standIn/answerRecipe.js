import { foldText } from '@bilberry/domain/foldText.js';
import { SLOT_SHARES } from '@bilberry/domain/meal.js';
import { RECIPES } from './foods/catalog.js';
import { seededRandom } from './seededRandom.js';
import { suitableRecipes } from './suitableRecipes.js';

const MS_IN_A_DAY = 24 * 60 * 60 * 1000;
// Shares of a recipe's energy.
const MOST_FAT = 0.58;
const MOST_MODEST_PROTEIN = 0.13;
const LEAST_ATHLETE_PROTEIN = 0.2;

const STATES_TO_BUY = ['cooked', 'canned', 'dry', 'dried', 'roasted'];

const isAmong = (name, names) => names.map(foldText).includes(foldText(name));

/** Narrows a choice to the recipes that are `wanted`, if at least `least` of them are. */
function preferring(recipes, [isWanted, least = 1]) {
  const wanted = recipes.filter(isWanted);
  return wanted.length >= least ? wanted : recipes;
}

function isBalanced({ per100g }, { diets, athlete, modestProtein }) {
  const protein = (4 * per100g.proteinG) / per100g.kcal;
  const fat = (9 * per100g.fatG) / per100g.kcal;
  if (fat > MOST_FAT && !diets.includes('keto')) return false;
  if (modestProtein) return protein <= MOST_MODEST_PROTEIN;
  return !athlete || protein >= LEAST_ATHLETE_PROTEIN;
}

/** Slots are asked for apart, so dinner works out what lunch was given in order to differ. */
function lunchBefore(dinner) {
  const kcal = (dinner.targets.kcal * SLOT_SHARES.lunch) / SLOT_SHARES.dinner;
  return choose({ ...dinner, slot: 'lunch', targets: { kcal }, avoid: [] });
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
    [(recipe) => isBalanced(recipe, input), 2],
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
