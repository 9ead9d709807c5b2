import { inState } from '../foods/catalog.js';
import { endsLike } from '../foods/endsLike.js';
import { gramsIn } from '../foods/measures.js';
import { isMadeWith } from '../foods/variations.js';
import { isEnglish } from './spelling.js';
import { is, isPlural } from './tokens.js';

const MOST_SEASONING_GRAMS = 21;
const MOST_EXTRAS = 2;

const UNKNOWN = { kind: 'unknown' };

/** With no amount before them, "salmon bagel" is one food and "chicken broccoli" is two. */
function describes(first, second) {
  const [one, other] = [first.value, second.value];
  const isFlavour = endsLike(second.key, 'flavoured') && !endsLike(first.key, 'filled');
  const isIngredient = one.madeWith.length === 0 && other.madeWith.length > 1;
  const isSeasoning = gramsIn(one) <= MOST_SEASONING_GRAMS && gramsIn(other) > MOST_SEASONING_GRAMS;
  return endsLike(second.key, 'filled') || isFlavour || isIngredient || isSeasoning;
}

function joinFoods(first, second, followsAmount) {
  const [one, other] = [first.value, second.value];
  const extras = first.extras ?? [];
  if (first.key === second.key) return undefined;
  if (one === other) return first;
  if (isPlural(first) || extras.length === MOST_EXTRAS) return undefined;
  if (endsLike(second.key, 'class') || isMadeWith(one, other)) return first;
  if (other.madeWith.includes(one.baseName)) return { ...second, extras };
  return followsAmount || describes(first, second)
    ? { ...second, extras: [...extras, one] }
    : undefined;
}

/** One Chinese character that touches an unknown one is only part of a word: 水饺 is not water. */
function isPartOfWord(food, word) {
  return food.key.length === 1 && (food.end === word.start || word.end === food.start);
}

/** "Smoked salmon" picks a row. "Vegan lasagne" and "camel milk" have none, and stay unread. */
function joinToFood(before, food) {
  const word = before.at(-1);
  if (is('food')(word)) {
    const lead = before.slice(0, -1).findLast((token) => !is('filler', 'chat')(token));
    return joinFoods(word, food, is('number', 'measure', 'article', 'size')(lead));
  }
  if (is('state')(word)) {
    return { ...food, value: inState(food.value, word.value.split('|')), hasState: true };
  }
  if (is('free')(word)) {
    return word.value.split('|').some((tag) => food.value.contains.includes(tag)) ? UNKNOWN : food;
  }
  if (!is('unknown')(word)) return undefined;
  const isVague = food.wordCount === 1 && endsLike(food.key, 'vague');
  return isVague || isPartOfWord(food, word) ? UNKNOWN : undefined;
}

/** The last word says what a thing is, so "chicken chettinad" and "plum sauce" are unknown. */
function namesUnknownDish(food, word) {
  if (!is('food')(food) || !is('unknown', 'chat')(word)) return false;
  const isForeign = /^[a-z]{4,}$/.test(word.key) && !isEnglish(word.key);
  return isForeign || endsLike(word.key, 'unknownDish') || isPartOfWord(food, word);
}

/** Joins neighbouring tokens that name one thing. A joined food may carry `extras`. */
export function joinNames(tokens) {
  const joined = [];
  for (const token of tokens.filter((other) => !is('flavoured')(other))) {
    const last = joined.at(-1);
    const both = is('food')(token)
      ? joinToFood(joined, token)
      : namesUnknownDish(last, token) && UNKNOWN;
    if (both) {
      const { key, end } = token;
      joined.pop();
      joined.push({ ...both, key, start: last.start, end, text: `${last.text} ${token.text}` });
    } else {
      joined.push(token);
    }
  }
  return joined;
}
