import { GRAMS_PER_UNIT } from '@bilberry/domain/units.js';
import { gramsIn, isExact, MEASURES, usualMeasure } from '../foods/measures.js';
import { is, isPlural } from './tokens.js';

const CONTAINERS = ['can', 'jar', 'pack', 'bottle', 'glass'];
const PARTS_OF_A_MEASURE = { lb: { oz: 16 }, cup: { tbsp: 16 }, tbsp: { tsp: 3 } };
// "150 chicken" means grams, and "eggs" means two of them.
const LEAST_BARE_GRAMS = 30;
const MOST_GRAMS_EATEN_IN_PAIRS = 100;

/** Numbers in a row multiply ("2 x 400", "half a dozen"), except as in "twenty five". */
function combined(quantity = 1, { key, value }) {
  const isSpeltOut = !/\d/.test(key);
  return isSpeltOut && quantity >= 20 && value >= 1 && value < quantity
    ? quantity + Number(value)
    : quantity * value;
}

/** Adds the second half of "1 lb 2 oz" or "1 cup + 2 tbsp" to the first. */
function withRemainder(amount, at, amounts) {
  const next = amounts[at + 1];
  const parts = PARTS_OF_A_MEASURE[amount.measure]?.[next?.measure];
  const isRemainder = Number.isInteger(amount.quantity) && next?.quantity < parts;
  return isRemainder ? { ...amount, quantity: amount.quantity + next.quantity / parts } : amount;
}

/** Each `{ quantity, measure }` of a phrase. */
function amountsIn(tokens) {
  const amounts = [{}];
  for (const token of tokens) {
    const { kind, value } = token;
    const amount = amounts.at(-1);
    if (kind === 'number') amount.quantity = combined(amount.quantity, token);
    if (kind === 'andAHalf') {
      const whole = amount.quantity ? amount : (amounts.at(-2) ?? amount);
      whole.quantity = (whole.quantity ?? 1) + 0.5;
    }
    if (kind === 'times') amount.multiplies = true;
    if (kind === 'measure') amount.measure = value;
    if (kind === 'measure' || kind === 'food') amounts.push({});
  }
  return amounts.filter(({ quantity }) => quantity !== undefined).map(withRemainder);
}

/** "2 tins (400 g)" may give the weight of one or of both. The likelier size of a tin decides. */
function isWeightOfOne(grams, count, food) {
  if (count.multiplies) return true;
  if (!CONTAINERS.includes(count.measure)) return false;
  const misfit = (weight) => Math.abs(Math.log(weight / gramsIn(food, count.measure)));
  return misfit(grams) < misfit(grams / count.quantity);
}

function exactAmount(amounts, tokens, food) {
  const exact =
    amounts.find(({ measure }) => measure in GRAMS_PER_UNIT) ??
    amounts.find(({ measure }) => isExact(measure));
  if (!exact) return undefined;

  const { quantity, measure } = exact;
  const count = amounts.find((amount) => !isExact(amount.measure));
  const isEach =
    count &&
    ((tokens.some(is('each')) && !tokens.some(is('figure'))) ||
      isWeightOfOne(quantity * gramsIn(food, measure), count, food));
  return { quantity: isEach ? quantity * count.quantity : quantity, measure };
}

function householdAmount([stated], tokens, subject) {
  const before = tokens.slice(0, tokens.indexOf(subject));
  const lead = before.slice(before.findLastIndex(is('eating')) + 1);
  const impliesOne = lead.some(is('article', 'measure', 'size')) || is('size')(tokens.at(-1));
  if (!stated && !impliesOne) return undefined;

  const quantity = stated?.quantity ?? 1;
  const next = tokens[before.length + 1];
  const measure = stated?.measure ?? [...lead, next].find(is('measure'))?.value;
  if (!stated && isExact(measure) && !lead.some(is('article'))) return undefined;
  if (!measure && quantity >= LEAST_BARE_GRAMS && !isPlural(subject)) {
    return { quantity, measure: 'g' };
  }
  const isOneOfMany = !stated && isPlural(subject);
  return { quantity, measure: measure ?? (isOneOfMany ? 'serving' : 'whole') };
}

function assumedAmount(tokens, subject, food) {
  const measure = usualMeasure(food);
  const servingGrams = tokens.find(is('servingSize'))?.value;
  if (servingGrams) return { quantity: null, unit: 'serving', grams: servingGrams };

  const isCounted = ['piece', 'slice'].includes(measure);
  return isCounted && isPlural(subject) && gramsIn(food) <= MOST_GRAMS_EATEN_IN_PAIRS
    ? { quantity: null, unit: 'serving', grams: 2 * gramsIn(food) }
    : { quantity: null, unit: MEASURES[measure].shownAs, grams: gramsIn(food) };
}

/** The size in "large fries" or "fries, large", but not in "butter, cut into large cubes". */
function sizeOf(tokens, subject) {
  return [...tokens.slice(0, tokens.indexOf(subject)), tokens.at(-1)].find(is('size'));
}

/** The `{ quantity, unit, grams }` of a phrase's food. A null quantity marks an assumed amount. */
export function readAmount(tokens, subject, food) {
  const amounts = amountsIn(tokens);
  const amount = exactAmount(amounts, tokens, food) ?? householdAmount(amounts, tokens, subject);
  if (!amount) return assumedAmount(tokens, subject, food);

  const comesWhole = 'whole' in food.portions || 'piece' in food.portions;
  const measure = amount.measure === 'whole' && !comesWhole ? usualMeasure(food) : amount.measure;
  const { shownAs, ml } = MEASURES[measure];
  const size = isExact(measure) ? undefined : sizeOf(tokens, subject);
  const gramsOfOne = food.portions[size?.key] ?? gramsIn(food, measure) * (size?.value ?? 1);
  return {
    quantity: shownAs === 'ml' ? amount.quantity * ml : amount.quantity,
    unit: shownAs,
    grams: amount.quantity * gramsOfOne,
  };
}
