import { FOOD_STATES } from '@bilberry/domain/foodState.js';
import { MAX_TITLE_LENGTH } from '@bilberry/domain/limits.js';
import { UNITS } from '@bilberry/domain/units.js';
import { z } from 'zod';
import { weightFitsAmount } from './plausibility.js';

export const nameSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);
export const quantitySchema = z.number().positive();

/** How the model describes one food, in a reading and in a recipe. */
export function foodSchema(quantity) {
  return z
    .object({
      name: nameSchema,
      generic: nameSchema,
      quantity,
      unit: z.enum(UNITS),
      grams: z.number().nonnegative(),
    })
    .refine(weightFitsAmount, 'grams must be the weight of the whole amount, and above 0');
}

export const GENERIC_NAME_RULE = `generic: the food in lower-case American English, as a food \
composition table would list it. Its nutrients and allergens are looked up from this name alone, \
so it must stand by itself. Write the food in the singular, then each qualifier that changes its \
nutrients or allergens (variety, cut, skin, fat level, sweetened, diet, gluten-free, vegan, \
filling, sauce), then the state in which it was measured, if one applies \
(${FOOD_STATES.join(', ')}). Separate them with commas. Leave out amounts, sizes and knife work. \
Examples: "banana, raw", "rice, white, cooked", "pasta, gluten-free, dry", "milk, whole", \
"chicken breast, skinless, grilled", "olive oil".`;
