import { mentionsIn } from './mentionsIn.js';
import { searchable, wholeWords } from './searchable.js';

function readText(text, language) {
  const { words, folded } = searchable(text);
  return { words, folded, ...mentionsIn(folded, language) };
}

/** "milk, coconut, canned" becomes "canned coconut milk". */
function inSpokenOrder(genericName) {
  return genericName.split(',').reverse().join(' ');
}

function readNames(item, language) {
  return [
    { ...readText(item.name, language), item },
    { ...readText(inSpokenOrder(item.generic ?? ''), 'en'), item },
  ];
}

/** In a recipe made with rice noodles, "drain the noodles" means those noodles. */
function withoutSubstitutes(text, substitutes) {
  const refersBack = (mention) =>
    substitutes.some(({ tag, stem }) => tag === mention.tag && stem === mention.stem) &&
    wholeWords(text.folded, mention).start === mention.start;
  return { ...text, mentions: text.mentions.filter((mention) => !refersBack(mention)) };
}

/**
 * Searches the words of an analysis, a meal or a share: the `names` of its items, and its other
 * `texts`. Each is searched alone, so that a title cannot explain away a word elsewhere.
 */
export function readFood(food) {
  const items = food.items ?? food.ingredients ?? [];
  const names = items.flatMap((item) => readNames(item, food.language));
  const substitutes = food.ingredients ? names.flatMap((name) => name.substitutes) : [];
  const texts = [food.inputText, ...(food.unread ?? []), food.title, ...(food.steps ?? [])]
    .filter(Boolean)
    .map((text) => withoutSubstitutes(readText(text, food.language), substitutes));
  return { items, names, texts };
}
