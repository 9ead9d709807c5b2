import { FOOD_TAGS } from '../foodTags.js';
import { readFood } from './readFood.js';

/** The tags that the word list finds in a food's free text. A share carries them in its place. */
export function tagsInText(food) {
  const mentions = readFood(food).texts.flatMap((text) => text.mentions);
  const found = new Set([...mentions.map(({ tag }) => tag), ...(food.textTags ?? [])]);
  return FOOD_TAGS.filter((tag) => found.has(tag));
}
