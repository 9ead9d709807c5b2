import { foldText } from '@bilberry/domain/foldText.js';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../ApiError.js';
import { facts } from '../questions/facts.js';

const FOODS_REMEMBERED = 10_000;
const ONE_DAY_MS = 24 * 60 * 60 * 1000;

function normalised(generic) {
  return foldText(generic)
    .split(/ ?, ?/)
    .filter((part) => part !== '')
    .join(', ');
}

function unlessAborted(promise, signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
    promise.then(resolve, reject);
  });
}

/**
 * Makes `factsFor(generic, signal)`, which remembers each food for a day.
 *
 * The key is the very name that the model is asked about, and nothing else enters the question.
 * So a name with orders in it can spoil the answer for that name alone.
 *
 * Callers who want the same food at once share one call, which stops when the last of them leaves.
 */
export function createFactsLookup(ask) {
  const known = new LRUCache({ max: FOODS_REMEMBERED, ttl: ONE_DAY_MS });
  const underWay = new Map();

  async function learn(food, signal) {
    const reply = await ask(facts, { food }, signal);
    if (!reply.per100g) throw new ApiError('noFood');
    known.set(food, reply);
    return reply;
  }

  function callFor(food) {
    if (!underWay.has(food)) {
      const controller = new AbortController();
      underWay.set(food, { controller, reply: learn(food, controller.signal), callers: 0 });
    }
    return underWay.get(food);
  }

  return async function factsFor(generic, signal) {
    signal.throwIfAborted();
    const food = normalised(generic);
    const remembered = known.get(food);
    if (remembered) return remembered;

    const call = callFor(food);
    call.callers += 1;
    try {
      return await unlessAborted(call.reply, signal);
    } finally {
      call.callers -= 1;
      if (call.callers === 0) {
        underWay.delete(food);
        call.controller.abort();
      }
    }
  };
}
