import { randomFillSync } from 'node:crypto';

/** expo-crypto with real random bytes. The Jest preset's stand-in gives only zeros. */
export const expoCrypto = {
  getRandomValues: (array) => randomFillSync(array),
  getRandomBytesAsync: async (count) => randomFillSync(new Uint8Array(count)),
};
