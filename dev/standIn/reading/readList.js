import { endsLike } from '../foods/endsLike.js';
import { gramsIn, isExact, usualMeasure } from '../foods/measures.js';
import { joinNames } from './joinNames.js';
import { markLabels } from './labels.js';
import { markLeftOut } from './markLeftOut.js';
import { readPhrase } from './readPhrase.js';
import { splitPhrases } from './splitPhrases.js';
import { tokenize } from './tokenize.js';
import { is } from './tokens.js';

const MOST_EXTRAS = 3;
const OTHER_WORDS_PER_FOOD = 2;

/** "My apple laptop is broken" names a food, but no amount or meal, and much else. */
function isAboutSomethingElse(tokens) {
  if (tokens.some(is('eating', 'measure', 'number', 'figure', 'nutrient'))) return false;
  const foods = tokens.filter(is('food'));
  const otherWords = tokens.filter(is('unknown', 'chat')).filter(({ key }) => !/ed$/.test(key));
  const isList = tokens.slice(0, -1).some(is('separator', 'and', 'with'));
  return !isList && otherWords.length >= OTHER_WORDS_PER_FOOD * foods.length && foods.length > 0;
}

/** In "180 g sandwich with ham", the ham is part of the 180 g. */
function isFillingOf({ food, item, tokens }) {
  const extras = tokens.find(is('food'))?.extras ?? [];
  const isFilled = food.parts.length > 0 && endsLike(food.baseName, 'filled');
  return isFilled && isExact(item.unit) && extras.length < MOST_EXTRAS;
}

function withFilling(tokens, filling) {
  return tokens.map((token) =>
    is('food')(token) ? { ...token, extras: [...(token.extras ?? []), filling] } : token,
  );
}

/** Reads a meal, or one line of a recipe, into a list of what `readPhrase` gives. */
export function readList(text, { isRecipe = false } = {}) {
  const allTokens = markLeftOut(joinNames(markLabels(tokenize(text))));
  if (!isRecipe && isAboutSomethingElse(allTokens)) return [{ unread: [text] }];

  const entries = [];
  for (const { tokens, isAddition } of splitPhrases(allTokens)) {
    const entry = { ...readPhrase(tokens, { text, isRecipe }), tokens, isAddition };
    const main = entries.findLast((earlier) => !earlier.isAddition);
    const goesWithMain = isAddition && main?.item && entry.item?.quantity === null && !entry.label;

    if (!goesWithMain) {
      entries.push(entry);
    } else if (main.food.parts.some(({ food }) => food.baseName === entry.food.baseName)) {
      entries.push({ unread: entry.unread, isAddition });
    } else if (isFillingOf(main)) {
      main.tokens = withFilling(main.tokens, entry.food);
      Object.assign(main, readPhrase(main.tokens, { text, isRecipe }));
      entries.push({ unread: entry.unread, isAddition });
    } else if (isHotDrink(main.food) && usualMeasure(entry.food) === 'glass') {
      const grams = gramsIn(entry.food, 'splash');
      entries.push({ ...entry, item: { ...entry.item, unit: 'serving', grams } });
    } else {
      entries.push(entry);
    }
  }
  return entries;
}

function isHotDrink(food) {
  return usualMeasure(food) === 'cup' || food.contains.includes('coffee');
}
