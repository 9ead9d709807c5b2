import { LRUCache } from 'lru-cache';
import { ApiError } from '../ApiError.js';
import { imageHeader } from './imageHeader.js';
import { signToken, textInToken } from './signedTokens.js';

const MINUTE_MS = 60 * 1000;
const TOKEN_LIFE_MS = 24 * 60 * MINUTE_MS;
const DRAW_TIMEOUT_MS = 2.5 * MINUTE_MS;
const KEEP_FOR_MS = 15 * MINUTE_MS;
const KEEP_BYTES = 64 * 1024 * 1024;
const INGREDIENTS_DRAWN = 5;
const MAX_DISH_LENGTH = 240;

/** Room for the longest dish in any script, as JSON in base64, with its signature. */
export const MAX_TOKEN_LENGTH = 2048;

function describeDish({ title, ingredients }) {
  const heaviest = ingredients.toSorted((a, b) => b.grams - a.grams).slice(0, INGREDIENTS_DRAWN);
  const foods = heaviest.map(({ generic }) => generic.split(',')[0]);
  return `${title}, made with ${foods.join(', ')}`.slice(0, MAX_DISH_LENGTH);
}

const promptFor = (dish) => `An appetising photograph of one serving of a finished dish, seen from \
slightly above on a plain table in daylight. No text and no people. The dish: ${JSON.stringify(dish)}`;

/** Meal images, drawn when they are first fetched and only for dishes that this server planned. */
export function createMealImages({ imageModel, budget, secret }) {
  async function draw(dish) {
    budget.spend();
    const signal = AbortSignal.timeout(DRAW_TIMEOUT_MS);
    const bytes = await imageModel.draw(promptFor(dish), { signal }).catch((error) => {
      throw signal.aborted ? new ApiError('timeout') : error;
    });
    const header = imageHeader(bytes);
    if (!header) throw new ApiError('unreadableReply', { detail: 'The reply was not an image.' });
    return { type: header.type, bytes };
  }

  // A drawing goes on after the phone hangs up, so that its retry is not paid for twice.
  const drawings = new LRUCache({
    ttl: KEEP_FOR_MS,
    ttlAutopurge: true,
    maxSize: KEEP_BYTES,
    sizeCalculation: ({ bytes }) => bytes.length,
    ignoreFetchAbort: true,
    fetchMethod: draw,
  });

  return {
    tokenFor: (meal) => signToken(describeDish(meal), secret, TOKEN_LIFE_MS),

    async imageFor(token) {
      const dish = textInToken(token, secret);
      if (dish === null) throw new ApiError('forbidden');
      return drawings.fetch(dish);
    },
  };
}
