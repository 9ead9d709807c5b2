import { createHash } from 'node:crypto';

/** Makes a function like `Math.random` whose numbers depend only on the seed text. */
export function seededRandom(seed) {
  let draws = 0;
  return () => {
    draws += 1;
    return createHash('sha256').update(`${draws} ${seed}`).digest().readUInt32BE() / 2 ** 32;
  };
}
