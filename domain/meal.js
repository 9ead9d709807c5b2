import { z } from 'zod';
import { adviceSchema, foodTagsSchema } from './analysis.js';
import { LANGUAGE_CODES } from './languages.js';
import { MAX_ITEMS } from './limits.js';
import { nutrientSetSchema } from './nutrients.js';
import { UNITS } from './units.js';

/** Each slot's share of a day's energy. */
export const SLOT_SHARES = { breakfast: 0.25, lunch: 0.3, dinner: 0.35, snack: 0.1 };
export const SLOTS = Object.keys(SLOT_SHARES);

/** The least and the most energy that a plan or a single meal may be asked to hold. */
export const MIN_PLANNED_KCAL = 100;
export const MAX_PLANNED_KCAL = 10_000;

const UNFILLED_REASONS = [
  'allergen',
  'diet',
  'medicine',
  'condition',
  'noRecipe',
  'timeout',
  'failed',
];

const ingredientSchema = z.object({
  name: z.string(),
  generic: z.string(),
  qty: z.number().positive(),
  unit: z.enum(UNITS),
  grams: z.number().positive(),
  contains: foodTagsSchema,
  mayContain: foodTagsSchema,
});

/** The part of a generated meal that the app keeps. A meal is one serving. */
export const mealSchema = z.object({
  slot: z.enum(SLOTS),
  title: z.string(),
  language: z.enum(LANGUAGE_CODES),
  ingredients: z.array(ingredientSchema).min(1).max(MAX_ITEMS),
  steps: z.array(z.string()),
  prepMin: z.int().nonnegative(),
  cookMin: z.int().nonnegative(),
  nutrients: nutrientSetSchema,
  imageUri: z.string().nullable(),
  advice: adviceSchema,
});

export const planReplySchema = z.object({
  meals: z.array(mealSchema),
  unfilled: z.array(z.object({ slot: z.enum(SLOTS), reason: z.enum(UNFILLED_REASONS) })),
});
