import { isExact } from '../foods/measures.js';
import { is } from './tokens.js';

const hasSubject = (tokens) => tokens.some(is('food', 'unknown'));
const hasNumber = (tokens) => tokens.some(is('number'));
const hasWeight = (tokens) => tokens.some((token) => is('measure')(token) && isExact(token.value));

/** Cuts at commas, "and" and "with". The runs after "with" or a bracket keep it as `link`. */
function splitAtBreaks(tokens) {
  const runs = [{ tokens: [] }];
  for (const token of tokens) {
    if (is('with')(token) || token.key === '(') runs.push({ tokens: [], link: token });
    else if (is('and')(token) || token.key === ',') runs.push({ ...runs.at(-1), tokens: [] });
    else if (is('separator')(token)) runs.push({ tokens: [] });
    else runs.at(-1).tokens.push(token);
  }
  return runs;
}

/** Parts foods that no comma parts: "2 eggs 1 banana", or "rice 200 g chicken 150 g". */
function splitBetweenFoods({ tokens, link }) {
  const telling = tokens.filter(is('food', 'number'));
  const amountsFollow = is('food')(telling[0]) && is('number')(telling.at(-1));
  const foodsAt = tokens.flatMap((token, at) => (is('food')(token) ? [at] : []));
  const cuts = amountsFollow ? foodsAt.slice(1) : foodsAt.slice(0, -1).map((at) => at + 1);
  return [0, ...cuts].map((from, at) => ({ tokens: tokens.slice(from, cuts[at]), link }));
}

/** An everyday word that is measured out, as in "200 g of rock", was meant as a food. */
function withMeasuredWord(run) {
  if (hasSubject(run.tokens) || !hasNumber(run.tokens)) return run;
  const isMeasured = (at) =>
    is('measure')(run.tokens.slice(0, at).findLast(({ key }) => key !== 'of'));
  const tokens = run.tokens.map((token, at) =>
    is('chat')(token) && !/(ed|ly)$/.test(token.key) && isMeasured(at)
      ? { ...token, kind: 'unknown' }
      : token,
  );
  return { ...run, tokens };
}

/** Whether words with no food finish the phrase before ("rice, 200 g") or start the next. */
function finishes(phrase, tokens) {
  if (!hasNumber(tokens)) return !tokens.some(is('article'));
  if (hasWeight(tokens)) return !hasWeight(phrase.tokens) && !is('chat')(tokens.at(-1));
  return !hasNumber(phrase.tokens) && !tokens.some(is('chat'));
}

/** Groups tokens into phrases, `{ tokens, link }`, each about one food at most. */
export function splitPhrases(allTokens) {
  const phrases = [];
  let waiting = [];
  for (const run of splitAtBreaks(allTokens).flatMap(splitBetweenFoods).map(withMeasuredWord)) {
    if (run.tokens.some(is('order')) && !run.tokens.some(is('food'))) continue;

    const last = phrases.at(-1);
    if (hasSubject(run.tokens)) {
      const isStrayNumber = hasNumber(run.tokens) && !waiting.some(is('measure', 'figure'));
      const start = isStrayNumber ? [] : waiting;
      phrases.push({ ...run, tokens: [...start, ...run.tokens] });
      waiting = [];
    } else if (last && waiting.length === 0 && finishes(last, run.tokens)) {
      last.tokens.push(...run.tokens);
    } else if (!is('chat', 'eating')(run.tokens.at(-1))) {
      waiting.push(...run.tokens);
    }
  }
  const saysSomething = waiting.some(is('figure')) || (phrases.length === 0 && hasNumber(waiting));
  return saysSomething ? [...phrases, { tokens: waiting }] : phrases;
}
