import { isMadeWith } from '../foods/variations.js';
import { readList } from './readList.js';
import { tokenize } from './tokenize.js';

const COUNT = String.raw`(\d+(?: ?(?:[-–]|to) ?\d+)?|two|three|four|five|six|eight|ten|twelve)\b`;
const SERVINGS = new RegExp(
  [
    String.raw`\b(?:serves|feeds|servings:?|portions:|makes|yields?):?\s(?:about )?${COUNT}(?: [a-z]+(?=$|[.,:)]))?`,
    String.raw`\bfor ${COUNT}(?: (?:people|persons|servings|portions)|(?=:|\)|$))`,
    String.raw`(?:^|(?<=\())${COUNT} (?:servings|portions)(?=$|\))`,
  ].join('|'),
  'im',
);
const INGREDIENTS_HEADING = /^ingredients?\b[^\n\d,]{0,20}$|\bingredients?:/im;
const METHOD_HEADING =
  /^(method|instructions?|directions?|preparation|steps|notes?)$|\b(method|instructions?|directions?|steps):/im;
const COOKING_VERBS = `preheat heat mix whisk combine put place pour bake boil cook stir beat \
melt chop bring serve simmer blend fry sift cut drain season toss rinse soak grease saute`;
const FIRST_STEP = new RegExp(
  String.raw`(?<=^|\. )(step \d|(\d+[.)] )?(in a|add (all|everything)|(add|mash|brown|roast|grill|toast|cream|slice) the|${COOKING_VERBS.replaceAll(' ', '|')})\b(?!:|[ -](fry|fried|up|of|time)\b))`,
  'gim',
);
// A pack lists its ingredients on one line, with no amounts other than percentages.
const PACK_INGREDIENTS = /\bingredients:(?:[^\n\d.]|[\d.]+ ?%)+(?=$|\.)/im;
const PACK_FIGURES = /per 100|serving size|nutrition facts/i;
const LEAST_AMOUNTS_IN_A_RECIPE = 2;

const hasAmounts = (text) => text.match(/\d+/g)?.length >= LEAST_AMOUNTS_IN_A_RECIPE;

function cutAt(text, pattern) {
  const match = text.match(pattern);
  return match && [text.slice(0, match.index), text.slice(match.index + match[0].length)];
}

function cutOffMethod(text) {
  const byHeading = cutAt(text, METHOD_HEADING);
  if (byHeading) return byHeading;
  const step = [...text.matchAll(FIRST_STEP)].find(({ index }) => hasAmounts(text.slice(0, index)));
  return step ? [text.slice(0, step.index), text.slice(step.index)] : [text, ''];
}

/** "Pancakes" above flour, eggs and milk is a title. Above bacon and coffee it is a food. */
function isDishOf(line, list) {
  const listed = readList(list).flatMap(({ food }) => food ?? []);
  const isMadeOfList = (dish) => listed.filter((food) => isMadeWith(dish, food)).length >= 2;
  return readList(line).some(({ food }) => food && isMadeOfList(food));
}

function cutOffTitle(text, isRecipe) {
  const [, line, mark, list] = text.match(/^([^\d\n:.]+)([\n:.])(.+)$/s) ?? [];
  if (!line || !hasAmounts(list)) return ['', text];
  const isAmountOfLine = mark === ':' && /^ ?[\d.,]+ ?\p{L}{0,5}(\n|,|$)/u.test(list);
  const isTitle = isRecipe || (mark === ':' && !isAmountOfLine) || isDishOf(line, list);
  return isTitle ? [line, list] : ['', text];
}

/** Parts a text into `{ title, servings, list, method, isRecipe }`. A plain meal is all list. */
export function splitRecipe(typed) {
  const text = PACK_FIGURES.test(typed) ? typed.replace(PACK_INGREDIENTS, '') : typed;
  const count = text.match(SERVINGS)?.slice(1).find(Boolean);
  const rest = text.replace(SERVINGS, '').replace(/\( ?\)/, '');

  const [preface, body] = cutAt(rest, INGREDIENTS_HEADING) ?? [undefined, rest];
  const [top, method] = cutOffMethod(body);
  const isRecipe = count !== undefined || preface !== undefined || method !== '';
  const [heading, list] = preface === undefined ? cutOffTitle(top, isRecipe) : [preface, top];
  const title = heading.trim().split(/[\n:.]/)[0];
  return {
    title: title.replace(/[\s,(–—-]+$/, ''),
    servings: (count && Number(tokenize(count)[0].value)) || 1,
    list,
    method,
    isRecipe: isRecipe || (list.trim().includes('\n') && isDishOf(title, list)),
  };
}
