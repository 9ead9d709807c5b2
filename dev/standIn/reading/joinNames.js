import { inState } from '../foods/catalog.js';
import { endsLike } from '../foods/endsLike.js';
import { gramsIn } from '../foods/measures.js';
import { isMadeWith } from '../foods/variations.js';
import { isEnglish } from './spelling.js';
import { is, isPlural } from './tokens.js';

const MOST_SEASONING_GRAMS = 21;
const MOST_EXTRAS = 2;

const UNKNOWN = { kind: 'unknown' };

/** Two foods in a row are one when the first describes the second, as in "salmon bagel". */
function joinFoods(first, second) {
  const [one, other] = [first.value, second.value];
  const extras = first.extras ?? [];
  if (isPlural(first) || extras.length === MOST_EXTRAS) return undefined;
  if (first.key === second.key) return undefined;
  if (one === other || endsLike(second.key, 'class') || isMadeWith(one, other)) return first;
  if (other.madeWith.includes(one.baseName)) return { ...second, extras };

  const isFilling = endsLike(second.key, 'filled');
  const isFlavour = endsLike(second.key, 'flavoured') && !endsLike(first.key, 'filled');
  const isSeasoning = gramsIn(one) <= MOST_SEASONING_GRAMS && gramsIn(other) > MOST_SEASONING_GRAMS;
  return isFilling || isFlavour || isSeasoning
    ? { ...second, extras: [...extras, one] }
    : undefined;
}

/** "Smoked salmon" picks a row. "Vegan sausage roll" and "camel milk" have none, and stay unread. */
function joinToFood(word, food) {
  if (is('food')(word)) return joinFoods(word, food);
  if (is('state')(word)) {
    return { ...food, value: inState(food.value, word.value.split('|')), hasState: true };
  }
  if (is('free')(word)) {
    return word.value.split('|').some((tag) => food.value.contains.includes(tag)) ? UNKNOWN : food;
  }
  return is('unknown')(word) && food.wordCount === 1 && endsLike(food.key, 'vague')
    ? UNKNOWN
    : undefined;
}

/** The last word says what a thing is, so "chicken chettinad" and "plum sauce" are unknown. */
function namesUnknownDish(food, word) {
  if (!is('food')(food) || !is('unknown', 'chat')(word)) return false;
  return (
    endsLike(word.key, 'unknownDish') || (/^[a-z]{4,}$/.test(word.key) && !isEnglish(word.key))
  );
}

/** Joins neighbouring tokens that name one thing. A joined food may carry `extras`. */
export function joinNames(tokens) {
  const joined = [];
  for (const token of tokens) {
    const last = joined.at(-1);
    const both = is('food')(token)
      ? joinToFood(last, token)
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
