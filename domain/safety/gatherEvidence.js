import { amountOf } from '../nutrients.js';
import { readFood } from './readFood.js';
import { typedWords } from './searchable.js';

/** How a tag can show in a food, strongest first. Each is also a note code. */
const STRENGTHS = ['contains', 'removed', 'mentioned', 'mayContain'];

const IS_A_KIND_OF = new Map([
  ['pork', 'meat'],
  ['beef', 'meat'],
  ['walnut', 'treeNut'],
  ['scalelessFish', 'fish'],
  ['highMercuryFish', 'fish'],
  ['unpasteurisedDairy', 'milk'],
]);

const OFTEN_COMES_WITH = new Map([
  ['oats', 'gluten'],
  ['organMeat', 'meat'],
]);

const TRACE_OF_ALCOHOL_G = 2;

function signsOnItem(item) {
  const sign = (strength) => (tag) => ({ tag, strength, item: item.name });
  const hasAlcohol = item.nutrients && amountOf(item.nutrients, 'alcoholG') > TRACE_OF_ALCOHOL_G;
  const contains = [...(item.contains ?? []), ...(hasAlcohol ? ['alcohol'] : [])];
  return [
    ...contains.map(sign(item.removed ? 'removed' : 'contains')),
    ...(item.mayContain ?? []).map(sign('mayContain')),
  ];
}

function signsInWords(texts) {
  const signs = new Map();
  for (const text of texts) {
    for (const mention of text.mentions) {
      if (signs.has(mention.tag)) continue;
      const item = text.item ? text.item.name : typedWords(text, mention);
      signs.set(mention.tag, { tag: mention.tag, strength: 'mentioned', item });
    }
  }
  return [...signs.values()];
}

function signsOnShare({ textTags = [], title }) {
  return textTags.map((tag) => ({ tag, strength: 'mayContain', item: title }));
}

function impliedSigns(sign) {
  if (IS_A_KIND_OF.has(sign.tag)) return [{ ...sign, tag: IS_A_KIND_OF.get(sign.tag) }];
  if (!OFTEN_COMES_WITH.has(sign.tag)) return [];
  return [{ ...sign, tag: OFTEN_COMES_WITH.get(sign.tag), strength: 'mayContain' }];
}

/**
 * Everything about a food that the checks weigh. `signOf(tags)` gives the strongest sign of any
 * of those tags, as `{ tag, strength, item }`, or undefined when there is none.
 */
export function gatherEvidence(food) {
  const { items, names, texts } = readFood(food);
  const found = [
    ...items.flatMap(signsOnItem),
    ...signsInWords([...names, ...texts]),
    ...signsOnShare(food),
  ];
  const all = [...found, ...found.flatMap(impliedSigns)];
  const signs = STRENGTHS.flatMap((strength) => all.filter((sign) => sign.strength === strength));
  return {
    items,
    names,
    texts,
    nutrients: food.nutrients,
    modelVerdicts: food.advice?.verdicts ?? [],
    hasUnread: Boolean(food.hadUnread) || food.unread?.length > 0,
    signOf: (tags) => signs.find(({ tag }) => tags.includes(tag)),
  };
}
