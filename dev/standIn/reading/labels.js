import { gramsIn, isExact } from '../foods/measures.js';
import { is, isBreak } from './tokens.js';

// These name a food in a meal and a nutrient on a label.
const FOODS_ON_LABELS = { sugar: 'sugarG', sugars: 'sugarG', salt: 'saltG' };
const ENERGY = ['kcal', 'kJ'];
const MOST_IN_A_FIGURE = 100_000;
const MOST_TOKENS_IN_A_BASIS = 7;

const isWeightUnit = (token) => ['g', 'ml'].includes(token?.value) || token?.key === 'mg';
const isEnergy = (token) => is('nutrient')(token) && ENERGY.includes(token.value);

/** Reads "210 kcal", "20 g protein" or "protein 20 g" at the start of the tokens. */
function figureAt([first, second, third], followsFigure) {
  const nutrientOf = (token) => {
    if (is('nutrient')(token)) return token.value;
    return followsFigure && is('food')(token) ? FOODS_ON_LABELS[token.key] : undefined;
  };
  const figure = (nutrient, number, length) =>
    nutrient === undefined
      ? undefined
      : { kind: 'figure', value: { nutrient, amount: Number(number.value) }, length };

  if (is('number')(first)) {
    if (isEnergy(second)) return figure(second.value, first, 2);
    return isWeightUnit(second) ? figure(nutrientOf(third), first, 3) : undefined;
  }
  if (!is('number')(second)) return undefined;
  if (isWeightUnit(third)) return figure(nutrientOf(first), second, 3);
  return isEnergy(first) && !isEnergy(third) ? figure(first.value, second, 2) : undefined;
}

/** Reads "per 100 g", "per bar" or "serving size 1 cup (55 g)". The value is the weight, if any. */
function basisAt(tokens) {
  if (!is('per', 'servingSize')(tokens[0])) return undefined;
  const { kind } = tokens[0];
  for (const [at, token] of tokens.slice(1).entries()) {
    if (isWeightUnit(token) && is('number')(tokens[at])) {
      return { kind, value: Number(tokens[at].value), length: at + 2 };
    }
    if (!is('number', 'measure')(token) && token.key !== '(') break;
  }
  return is('measure')(tokens[1]) ? { kind, measure: tokens[1].value, length: 2 } : undefined;
}

/** Replaces the tokens of each nutrition figure, and of what it is per, with a single token. */
export function markLabels(allTokens) {
  const tokens = allTokens
    .filter(({ key }, at) => key !== ':' && !(key === 'of' && isWeightUnit(allTokens[at - 1])))
    .map((token, at, all) =>
      token.key === '/' && isEnergy(all[at - 1]) && isWeightUnit(all[at + 2])
        ? { ...token, kind: 'per' }
        : token,
    );
  const marked = [];
  let lastWord;
  for (let at = 0; at < tokens.length; at += marked.at(-1).length ?? 1) {
    const ahead = tokens.slice(at, at + MOST_TOKENS_IN_A_BASIS);
    const token = { ...ahead[0], ...(figureAt(ahead, is('figure')(lastWord)) ?? basisAt(ahead)) };
    marked.push(token);
    if (!isBreak(token) && !is('notAmount')(token)) lastWord = token;
  }
  return marked;
}

/** The figures that a phrase states for its item, or undefined. */
export function labelOf(tokens, item, food) {
  const stated = tokens.filter(is('figure')).map(({ value }) => value);
  const figures = stated.filter(
    ({ nutrient, amount }) => nutrient !== '' && amount <= MOST_IN_A_FIGURE,
  );
  if (figures.length === 0) return undefined;

  const bases = tokens.filter(is('per', 'servingSize', 'each'));
  return { item: item.name, figures, perGrams: basisGrams(bases, item, food) };
}

function basisGrams(bases, item, food) {
  if (bases.length === 0) return null;
  const weighed = bases.filter(({ value }) => value);
  if (weighed.length > 0) return (weighed.find(is('per')) ?? weighed[0]).value;
  return isExact(item.unit) ? gramsIn(food, bases[0].measure) : item.grams / (item.quantity ?? 1);
}
