import { readList } from './readList.js';
import { is } from './tokens.js';

const NOT_AN_INGREDIENT = /:$|^for (the )?\D+$|^(prep|cook|total)\w* ?(time|:)|^nutrition/i;
const BRACKETS = /\((?:[^()]|\([^()]*\))*\)/g;
const WEIGHT = /\d[\d.,/ ]*-?(?:k?g|grams?|oz|ounces?|lbs?|pounds?|ml)\b(?:\.? each)?/i;
const FOR_FRYING = /\boil\b.*\bfry/i;
const LEAST_DEEP_FRYING_GRAMS = 150;
const ABSORBED_SHARE = 0.1;

const hasAmount = ({ item }) => Boolean(item?.quantity);

function asAbsorbed(entry) {
  if (!entry.food?.baseName.endsWith('oil') || entry.item.grams < LEAST_DEEP_FRYING_GRAMS)
    return entry;
  const grams = Math.round(entry.item.grams * ABSORBED_SHARE);
  return { ...entry, item: { ...entry.item, quantity: null, unit: 'g', grams } };
}

/** Brackets, and what follows a line's one amount, are notes: "1 cup nuts (any kind), chopped". */
function readIngredient(line) {
  const text = line.replace(BRACKETS, (note) => ` ${note.match(WEIGHT)?.[0] ?? ''} `);
  const entries = readList(text, { isRecipe: true })
    .filter(({ label, tokens }) => !label || tokens.some(is('food')))
    .map((entry) => (FOR_FRYING.test(line) ? asAbsorbed(entry) : entry));
  return entries.findLastIndex(hasAmount) === 0 ? entries.slice(0, 1) : entries;
}

function isMeasuredOut({ tokens }) {
  const kinds = tokens.filter((token) => !is('filler')(token)).map(({ kind }) => kind);
  return kinds.join(' ').includes('number measure food');
}

/** Reads a recipe's ingredients. Its method adds only what it measures out and the list lacks. */
export function readRecipe(list, method) {
  const lines = list.split('\n').filter((line) => !NOT_AN_INGREDIENT.test(line.trim()));
  const listed = lines.flatMap(readIngredient);
  const isListed = ({ food, item }) =>
    listed.some((entry) => entry.food?.baseName === food.baseName) ||
    list.toLowerCase().includes(item.name.toLowerCase().split(' ').at(-1));
  const added = readList(method, { isRecipe: true })
    .filter((entry) => hasAmount(entry) && isMeasuredOut(entry) && !isListed(entry))
    .filter(({ food, label }) => food.per100g.kcal > 0 && !label)
    .map(({ food, item }) => ({ food, item, unread: [] }));
  return [...listed, ...added];
}
