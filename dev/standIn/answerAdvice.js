import { ALLERGENS } from '@bilberry/domain/foodTags.js';
import { checkSafety } from '@bilberry/domain/safety/checkSafety.js';
import { answerReading } from './answerReading.js';
import { RECIPES } from './foods/catalog.js';
import { weightOf } from './foods/mixture.js';
import { variationNamed } from './foods/variations.js';
import { readTable } from './readTable.js';
import { suitableRecipes } from './suitableRecipes.js';

const BENEFITS = readTable('benefits', []);
const MOST_BENEFITS = 3;
const MOST_SUGGESTIONS = 3;
const GOOD_SOURCE_SHARE = 0.1;
const KCAL_IN_A_DAY = 2000;
const LEAST_DENSITY = 1.5;

/** A serving must give a tenth of the day's need, and well more than its share of the energy. */
function benefitsOf(items, servings) {
  const claims = items.flatMap(({ name, grams, food }) => {
    const inAServing = (key) => (food.per100g[key] * grams) / 100 / servings;
    const least = Math.max(GOOD_SOURCE_SHARE, (LEAST_DENSITY * inAServing('kcal')) / KCAL_IN_A_DAY);
    return BENEFITS.map((benefit) => ({
      benefit,
      share: inAServing(benefit.nutrient) / benefit.dailyValue,
      text: `${benefit.name} from ${name} ${benefit.use}.`,
    })).filter(({ share }) => share >= least);
  });
  return claims
    .sort((a, b) => b.share - a.share)
    .filter((claim) => claim === claims.find(({ benefit }) => benefit === claim.benefit))
    .slice(0, MOST_BENEFITS)
    .map(({ text }) => text);
}

/** Tags cover the listed allergens. Any other is sought in what the dishes are usually made with. */
function verdictsOn(allergens, items) {
  const holds = (allergen, { food }) => {
    const ingredients = [food.baseName, ...food.madeWith].map((name) => ({ name }));
    const { compliance } = checkSafety({ language: 'en', ingredients }, { allergens: [allergen] });
    return compliance[0].status !== 'ok';
  };
  return allergens
    .filter((allergen) => !ALLERGENS.includes(allergen))
    .map((tag) => {
      const suspect = items.find((item) => holds(tag, item));
      return { tag, status: suspect ? 'warn' : 'ok', item: suspect?.name ?? null };
    });
}

function dishesToCook(items, profile) {
  const isAtHand = ({ food }) => items.some((item) => item.food.baseName === food.baseName);
  const shareAtHand = ({ parts }) => weightOf(parts.filter(isAtHand)) / weightOf(parts);
  return suitableRecipes(RECIPES, profile)
    .sort((a, b) => shareAtHand(b) - shareAtHand(a))
    .slice(0, MOST_SUGGESTIONS)
    .map(({ name }) => name);
}

/** Gives no cautions: the safety check's own rules find those in the tags and the nutrients. */
export function answerAdvice(input) {
  const reading = answerReading(input);
  const items = reading.items.map((item) => ({ ...item, food: variationNamed(item.generic) }));
  const unlabelled = items.filter(({ name }) => !reading.labels.some(({ item }) => item === name));
  return {
    verdicts: verdictsOn(input.allergens, items),
    cautions: [],
    benefits: benefitsOf(unlabelled, reading.servings),
    suggestions: input.mode === 'fridge' ? dishesToCook(items, input) : [],
  };
}
