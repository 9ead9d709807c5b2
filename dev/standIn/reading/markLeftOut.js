import { is } from './tokens.js';
import { VOCABULARY } from './vocabulary.js';

// "Not hungry so just toast" leaves nothing out: any other word ends the reach of "no" and "or".
const isPassedOver = is('filler', 'article', 'size', 'state', 'qualifier', 'number', 'measure');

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
    const cueAt = is('food', 'unknown')(token)
      ? kept.findLastIndex((other) => !isPassedOver(other))
      : -1;
    const cue = kept[cueAt];
    const firstAt = is('separator')(kept[cueAt - 1]) ? cueAt - 2 : cueAt - 1;
    const first = kept[firstAt];

    if (is('no')(cue) || (is('or')(cue) && is('unwanted')(first))) {
      const kind = is('food')(token) ? 'unwanted' : 'filler';
      kept.splice(cueAt, Infinity, { ...token, kind, start: cue.start });
    } else if (is('or')(cue) && is('food')(first) && is('food')(token)) {
      kept.splice(firstAt, Infinity, withSharedEnding(first, token));
    } else {
      kept.push(token);
    }
  }
  return kept;
}
