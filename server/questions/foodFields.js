import { FOOD_STATES } from '@bilberry/domain/foodState.js';
import { MAX_ITEM_GRAMS, MAX_TITLE_LENGTH } from '@bilberry/domain/limits.js';
import { UNITS } from '@bilberry/domain/units.js';
import { z } from 'zod';

export const nameSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);

/** How the model describes one food, in a reading and in a recipe. */
export const foodFields = {
  name: nameSchema,
  generic: nameSchema,
  quantity: z.number().positive().max(MAX_ITEM_GRAMS),
  unit: z.enum(UNITS),
  grams: z.number().nonnegative(),
};

export const GENERIC_NAME_RULE = `generic: the food in lower-case American English, as a food \
composition table would list it. Its nutrients and allergens are looked up from this name alone, \
so it must stand by itself. Write the food in the singular, then each qualifier that changes its \
nutrients or allergens (variety, cut, skin, fat level, sweetened, diet, gluten-free, vegan, \
filling, sauce), then the state in which it was measured, if one applies \
(${FOOD_STATES.join(', ')}). Separate them with commas. Leave out amounts, sizes and knife work. \
Examples: "banana, raw", "rice, white, cooked", "pasta, gluten-free, dry", "milk, whole", \
"chicken breast, skinless, grilled", "olive oil".`;
