import {
  MAX_ITEM_GRAMS,
  MAX_ITEMS,
  MAX_SERVINGS,
  MAX_TITLE_LENGTH,
} from '@bilberry/domain/limits.js';
import { ApiError } from '../ApiError.js';
import { reading } from '../questions/reading.js';
import { gramsOf } from './gramsOf.js';
import { isLink } from './isLink.js';
import { lookUpFoods } from './lookUpFoods.js';
import { toItem } from './toItem.js';

function checkLimits({ items, servings }) {
  if (items.length > MAX_ITEMS) throw new ApiError('tooManyItems');
  if (items.some((item) => gramsOf(item) > MAX_ITEM_GRAMS)) {
    throw new ApiError('tooLarge', { message: `A food weighs over ${MAX_ITEM_GRAMS / 1000} kg.` });
  }
  if (servings > MAX_SERVINGS) {
    throw new ApiError('tooLarge', { message: `There are over ${MAX_SERVINGS} servings.` });
  }
}

/** The `title`, `servings`, `items` and `unread` of an analysis. */
export async function readFoods(subject, pipeline) {
  const { mode, text = '' } = subject;
  const reply = await pipeline.ask(reading, subject, pipeline.signal);
  if (reply.items.length === 0) {
    throw new ApiError(text.split(/\s/).some(isLink) ? 'linkOnly' : 'noFood');
  }
  checkLimits(reply);

  const { found, missed } = await lookUpFoods(reply.items, pipeline);
  if (found.length === 0) throw missed[0].error;

  return {
    title: (reply.title || found[0].name).slice(0, MAX_TITLE_LENGTH),
    servings: reply.servings,
    items: found.map((food) => toItem(food, { labels: reply.labels, mode })),
    unread: [...new Set([...reply.unread.filter(Boolean), ...missed.map(({ name }) => name)])],
  };
}
