import { is, isBreak } from './tokens.js';
import { VOCABULARY } from './vocabulary.js';

/** In "chicken or vegetable stock", the first food is chicken stock. */
function withSharedEnding(first, second) {
  const key = `${first.key} ${second.key.split(' ').at(-1)}`;
  const meaning = second.wordCount > 1 && VOCABULARY.get(key);
  return meaning ? { ...first, ...meaning, key, text: key } : first;
}

/** Marks the food after "no" as `unwanted`, and of alternatives keeps only the first. */
export function markLeftOut(tokens) {
  const kept = [];
  for (const token of tokens) {
    const cueAt = kept.findLastIndex(
      (other) => isBreak(other) || is('no', 'or', 'food', 'unwanted', 'unknown', 'eating')(other),
    );
    const cue = kept[cueAt];
    const firstAt = kept.findLastIndex((other, at) => at < cueAt && !is('separator')(other));
    const first = kept[firstAt];
    const isRuledOut = is('no')(cue) || (is('or')(cue) && is('unwanted')(first));

    if (is('food')(token) && isRuledOut) {
      kept.splice(cueAt, Infinity, { ...token, kind: 'unwanted', start: cue.start });
    } else if (is('food')(token) && is('or')(cue) && is('food')(first)) {
      kept.splice(firstAt, Infinity, withSharedEnding(first, token));
    } else {
      kept.push(token);
    }
  }
  return kept;
}
