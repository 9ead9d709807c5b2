import { capitalized } from '../capitalized.js';
import { readList } from './readList.js';
import { splitRecipe } from './splitRecipe.js';
import { is } from './tokens.js';

const NAMES_IN_A_TITLE = 3;
const LINK = /(?:https?:\/\/|www\.)\S+/gi;
const JUICE_OF =
  /\b(?:zest and )?(juice|zest)(?: and zest)? (?:of|from) (.{0,20}?(?:lemon|lime|orange))s?/gi;
const NOT_AN_INGREDIENT = /:$|^for (the )?\D+$|^(prep|cook|total)\w* ?(time|:)|^nutrition/i;

const hasAmount = ({ item }) => Boolean(item?.quantity);

/** What follows a line's one amount is a note: "1 cup nuts (walnuts are best), chopped". */
function readIngredient(line) {
  const entries = readList(line, { isRecipe: true }).filter(
    ({ label, tokens }) => !label || tokens.some(is('food')),
  );
  const isOneIngredient = entries.length > 0 && entries.findLastIndex(hasAmount) === 0;
  return isOneIngredient ? entries.slice(0, 1) : entries;
}

/** A method adds only what it measures out and the list has not named. */
function readRecipe(list, method) {
  const lines = list.split('\n').filter((line) => !NOT_AN_INGREDIENT.test(line.trim()));
  const listed = lines.flatMap(readIngredient);
  const isListed = ({ food, item }) =>
    listed.some((entry) => entry.food?.baseName === food.baseName) ||
    list.toLowerCase().includes(item.name.toLowerCase().split(' ').at(-1));
  const added = readList(method, { isRecipe: true })
    .filter((entry) => hasAmount(entry) && isMeasuredOut(entry.tokens) && !isListed(entry))
    .filter(({ food, label }) => food.per100g.kcal > 0 && !label)
    .map(({ food, item }) => ({ food, item, unread: [] }));
  return [...listed, ...added];
}

function isMeasuredOut(tokens) {
  const kinds = tokens.filter((token) => !is('filler')(token)).map(({ kind }) => kind);
  return kinds.join(' ').includes('number measure food');
}

/** Names the foods with the most energy, in the order typed. */
function titleFor(entries, language) {
  const energyOf = ({ food, item }) => food.per100g.kcal * item.grams;
  const richest = entries.toSorted((a, b) => energyOf(b) - energyOf(a)).slice(0, NAMES_IN_A_TITLE);
  const names = entries.filter((entry) => richest.includes(entry)).map(({ item }) => item.name);
  // British English puts no comma before "and".
  const list = new Intl.ListFormat(language === 'en' ? 'en-GB' : language);
  return capitalized(list.format(new Set(names)));
}

/** Reads a cleaned text as the reply to the reading question. */
export function readText(text, language) {
  const plain = text.replace(LINK, '').replace(JUICE_OF, '$2 $1');
  const { title, servings, list, method, isRecipe } = splitRecipe(plain);
  const entries = isRecipe ? readRecipe(list, method) : readList(list);
  const found = entries.filter(({ item }) => item);
  return {
    title: capitalized(title) || titleFor(found, language),
    servings,
    items: found.map(({ item }) => item),
    labels: found.flatMap(({ label }) => label ?? []),
    unread: [...entries.flatMap(({ unread }) => unread), ...(text.match(LINK) ?? [])],
  };
}
