import { z } from 'zod';
import { BIOACTIVES } from './bioactives.js';
import { FOOD_STATES } from './foodState.js';
import { FOOD_TAGS } from './foodTags.js';
import { LANGUAGE_CODES } from './languages.js';
import { MAX_ITEMS, MAX_SERVINGS } from './limits.js';
import { nutrientSetSchema, scaleNutrients, sumNutrients } from './nutrients.js';
import { GRADES, overallGrade } from './sustainability.js';
import { UNITS } from './units.js';

export const PHOTO_MODES = ['raw', 'fridge', 'dish'];
export const STATUSES = ['ok', 'warn', 'fail'];

export const foodTagsSchema = z.array(z.enum(FOOD_TAGS));

/** One food of an analysis. Its amounts and nutrients are for the whole recipe. */
export const itemSchema = z.object({
  name: z.string(),
  generic: z.string(),
  state: z.enum(FOOD_STATES).nullable(),
  quantity: z.number().positive(),
  unit: z.enum(UNITS),
  grams: z.number().positive(),
  assumed: z.boolean(),
  fromLabel: z.boolean(),
  removed: z.boolean(),
  fdcId: z.null(),
  nutrients: nutrientSetSchema,
  contains: foodTagsSchema,
  mayContain: foodTagsSchema,
  bioactives: z.array(z.enum(BIOACTIVES)),
  co2ePerKg: z.number().nonnegative(),
});

/** What the model itself said about the diets, allergens and medicines that it was asked about. */
export const adviceSchema = z.object({
  verdicts: z.array(
    z.object({ tag: z.string(), status: z.enum(STATUSES), item: z.string().nullable() }),
  ),
  cautions: z.array(z.object({ medication: z.string(), text: z.string() })),
});

/** The part of the reply to `POST /analyze` that the app keeps. It works out safety afresh. */
export const analysisSchema = z.object({
  title: z.string(),
  language: z.enum(LANGUAGE_CODES),
  servings: z.number().positive().max(MAX_SERVINGS),
  items: z.array(itemSchema).min(1).max(MAX_ITEMS),
  unread: z.array(z.string()),
  nutrients: nutrientSetSchema,
  sustainability: z.enum(GRADES),
  benefits: z.array(z.string()),
  suggestions: z.array(z.string()),
  advice: adviceSchema,
  model: z.string(),
});

export function keptItems(analysis) {
  return analysis.items.filter((item) => !item.removed);
}

export function wholeNutrients(analysis) {
  return sumNutrients(keptItems(analysis).map((item) => item.nutrients));
}

/** Works out one serving's `nutrients` and the `sustainability` grade from the items. */
export function withTotals(analysis) {
  return {
    ...analysis,
    nutrients: scaleNutrients(wholeNutrients(analysis), 1 / analysis.servings),
    sustainability: overallGrade(keptItems(analysis)),
  };
}
