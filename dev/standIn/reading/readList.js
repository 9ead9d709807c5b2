import { endsLike } from '../foods/endsLike.js';
import { gramsIn, isExact, usualMeasure } from '../foods/measures.js';
import { weightOf } from '../foods/mixture.js';
import { isMadeWith } from '../foods/variations.js';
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

/** The ham in "180 g sandwich with ham" and the bun in "burger on a bun" are counted already. */
function isPartOf(main, { food, item, tokens, link }) {
  const extras = main.tokens.find(is('food'))?.extras ?? [];
  if (tokens.some(is('number', 'measure', 'figure')) || extras.length >= MOST_EXTRAS) return false;
  if (isMadeWith(main.food, food)) return true;
  const isWeighedWhole = isExact(main.item.unit) && endsLike(main.food.baseName, 'handHeld');
  const isInside = link.value === 'inside' && main.tokens.some(is('food'));
  return item.quantity === null && (isWeighedWhole || isInside);
}

function withPart(main, { food, item, link }) {
  return main.tokens.map((token) => {
    if (!is('food')(token)) return token;
    const text = token.link === link ? `${token.text},` : `${token.text} ${link.text}`;
    const extras = token.extras ?? [];
    const isNew = !main.food.madeWith.includes(food.baseName);
    return {
      ...token,
      link,
      text: `${text} ${item.name}`,
      extras: isNew ? [...extras, food] : extras,
    };
  });
}

/** The milk in "tea with milk" is not a glass of it. */
function isSplashIn(main, { food, item }) {
  const isHotDrink = usualMeasure(main.food) === 'cup' || main.food.contains.includes('coffee');
  return isHotDrink && item.quantity === null && usualMeasure(food) === 'glass';
}

/** "Omelette with 3 eggs and 30 g cheese" measures out the dish, so only its parts count. */
function isSpeltOut({ food, tokens }, later) {
  if (!food?.parts.length || tokens.some(is('number', 'figure'))) return false;
  const end = later.findIndex(({ link }) => !link);
  const parts = later
    .slice(0, end < 0 ? undefined : end)
    .filter((part) => part.item && part.tokens.some(is('number')));
  const chiefPart = { madeWith: [food.parts[0].food.baseName] };
  return (
    parts.some((part) => isMadeWith(chiefPart, part.food)) &&
    weightOf(parts.map(({ item }) => item)) >= gramsIn(food) / 2
  );
}

/** Reads a meal, or one line of a recipe, into a list of what `readPhrase` gives. */
export function readList(text, { isRecipe = false } = {}) {
  const tokens = markLeftOut(joinNames(markLabels(tokenize(text))));
  if (!isRecipe && isAboutSomethingElse(tokens)) return [{ unread: [text] }];

  const entries = [];
  for (const phrase of splitPhrases(tokens)) {
    const entry = { ...phrase, ...readPhrase(phrase.tokens, { text, isRecipe }) };
    const main = entries.findLast(({ link }) => !link);
    const goesWithMain = entry.link && entry.item && main?.item;

    if (goesWithMain && isPartOf(main, entry)) {
      main.tokens = withPart(main, entry);
      Object.assign(main, readPhrase(main.tokens, { text, isRecipe }));
      entries.push({ ...phrase, unread: entry.unread });
    } else if (goesWithMain && isSplashIn(main, entry)) {
      const grams = gramsIn(entry.food, 'splash');
      entries.push({ ...entry, item: { ...entry.item, unit: 'serving', grams } });
    } else {
      entries.push(entry);
    }
  }
  return entries.map((entry, at) =>
    isSpeltOut(entry, entries.slice(at + 1)) ? { unread: entry.unread } : entry,
  );
}
