import { capitalized } from '../capitalized.js';
import { readList } from './readList.js';
import { readRecipe } from './readRecipe.js';
import { splitRecipe } from './splitRecipe.js';

const NAMES_IN_A_TITLE = 3;
const LINK = /(?:https?:\/\/|www\.)\S+/gi;
const JUICE_OF =
  /\b(?:zest and )?(juice|zest)(?: and zest)? (?:of|from) (.{0,20}?(?:lemon|lime|orange))s?/gi;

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
