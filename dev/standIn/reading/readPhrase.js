import { MAX_TITLE_LENGTH } from '@bilberry/domain/limits.js';
import { foodNamed, inState } from '../foods/catalog.js';
import { usualMeasure } from '../foods/measures.js';
import { isMadeWith, withAdded, without } from '../foods/variations.js';
import { labelOf } from './labels.js';
import { readAmount } from './readAmount.js';
import { is, typedText } from './tokens.js';

const LABELLED_FOOD = foodNamed('labelled food');
const MOST_DRY_GRAMS = 100;

/** "40 g oatmeal" is too little for a cooked bowlful. */
function isWeighedDry(tokens, subject) {
  const { unit, grams } = readAmount(tokens, subject, subject.value);
  return usualMeasure(subject.value) === 'bowl' && unit === 'g' && grams <= MOST_DRY_GRAMS;
}

/** The states to look for: the one typed, a tin's, or else raw for a recipe's ingredient. */
function statesOf(tokens, subject, isRecipe) {
  if (subject.hasState) return [];
  const typed = tokens.find(is('state'));
  const isDoneLater = isRecipe && typed?.start > subject.start;
  if (typed && !isDoneLater) return typed.value.split('|');
  if (tokens.some(({ value }) => value === 'can')) return ['canned', 'cooked'];
  return isRecipe || isWeighedDry(tokens, subject) ? ['raw', 'dry'] : [];
}

function foodOf(tokens, subject, isRecipe) {
  const plain = inState(subject.value, statesOf(tokens, subject, isRecipe));
  const unwanted = tokens.filter(is('unwanted')).map(({ value }) => value);
  return unwanted.reduce(without, (subject.extras ?? []).reduce(withAdded, plain));
}

function unknownWords(tokens, text) {
  const isUnknown = is('unknown', 'qualifier');
  const runs = [];
  for (const [at, token] of tokens.entries()) {
    if (isUnknown(token) && !isUnknown(tokens[at - 1])) runs.push([]);
    if (isUnknown(token)) runs.at(-1).push(token);
  }
  return runs.map((run) => typedText(run, text));
}

/** A label's figures can be counted even when the food that they are for is unknown. */
function labelledSubject(tokens, unread) {
  if (!tokens.some(is('figure'))) return undefined;
  return { value: LABELLED_FOOD, key: '', text: unread[0] ?? LABELLED_FOOD.name };
}

/** Reads one phrase as `{ food, item, label, unread }`. Only `unread` is always there. */
export function readPhrase(tokens, { text, isRecipe }) {
  const unread = unknownWords(tokens, text);
  const subject = tokens.find(is('food')) ?? labelledSubject(tokens, unread);
  if (!subject) return { unread: unread.length > 0 ? unread : [typedText(tokens, text)] };

  const food = foodOf(tokens, subject, isRecipe);
  const amount = readAmount(tokens, subject, food);
  if (amount.quantity === 0) return { unread };
  if (!Number.isFinite(amount.grams) || food.name.length > MAX_TITLE_LENGTH) {
    return { unread: [typedText(tokens, text)] };
  }

  const name = /\p{L}/u.test(subject.text) ? subject.text : food.baseName;
  const item = { name: name.slice(0, MAX_TITLE_LENGTH), generic: food.name, ...amount };
  const stillIn = tokens.filter((token) => is('unwanted')(token) && isMadeWith(food, token.value));
  return {
    food,
    item,
    label: labelOf(tokens, item, food),
    unread: [...unread, ...stillIn.map((token) => typedText([token], text))],
  };
}
