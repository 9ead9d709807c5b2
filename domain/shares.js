import { z } from 'zod';
import { foodTagsSchema, itemSchema } from './analysis.js';
import { BIOACTIVES } from './bioactives.js';
import { titleOf } from './corrections.js';
import { LANGUAGE_CODES } from './languages.js';
import {
  MAX_ITEM_GRAMS,
  MAX_ITEMS,
  MAX_MINUTES,
  MAX_SERVINGS,
  MAX_STEP_LENGTH,
  MAX_STEPS,
  MAX_TITLE_LENGTH,
} from './limits.js';
import { SLOTS } from './meal.js';
import { amountOf, NUTRIENTS, nutrientSet, nutrientSetSchema } from './nutrients.js';
import { tagsInText } from './safety/tagsInText.js';
import { GRADES } from './sustainability.js';

// Far beyond any real food, and near enough that sums and ratios stay finite on the phone.
const MIN_AMOUNT = 1e-9;
const MAX_AMOUNT = 1e9;

const LINK_PREFIX = 'bilberry://share/';

export const shareCodeSchema = z.string().regex(/^[\w-]{1,64}$/);

const unique = (list) => [...new Set(list)];
const nameSchema = z.string().max(MAX_TITLE_LENGTH);
const amountSchema = z.number().min(MIN_AMOUNT).max(MAX_AMOUNT);
const tagsSchema = foodTagsSchema.transform(unique).default([]);
const languageSchema = z.enum(LANGUAGE_CODES).default('en');
const minutesSchema = z.int().nonnegative().max(MAX_MINUTES).default(0);

const nutrientsSchema = nutrientSetSchema.refine(
  (nutrients) => NUTRIENTS.every(({ key }) => amountOf(nutrients, key) <= MAX_AMOUNT),
  'A nutrient amount is too large',
);

/** At full length, the figures of 40 items could outgrow a share. */
function toSixDigits(nutrients) {
  return nutrientSet((key) => Number(amountOf(nutrients, key).toPrecision(6)));
}

const foodFields = {
  name: nameSchema,
  generic: nameSchema.default(''),
  unit: itemSchema.shape.unit,
  grams: amountSchema.max(MAX_ITEM_GRAMS),
  contains: tagsSchema,
  mayContain: tagsSchema,
};

const sharedItemSchema = z.object({
  ...foodFields,
  quantity: amountSchema,
  state: itemSchema.shape.state.default(null),
  assumed: z.boolean().default(false),
  fromLabel: z.boolean().default(false),
  removed: z.boolean().default(false),
  fdcId: z.null().default(null),
  nutrients: nutrientsSchema.transform(toSixDigits),
  bioactives: z.array(z.enum(BIOACTIVES)).transform(unique).default([]),
  co2ePerKg: z.number().nonnegative().max(MAX_AMOUNT),
});

/** Swaps the typed and unread words for what the safety check needs to know about them. */
function withoutTypedText(analysis) {
  const { inputText, unread, ...shared } = analysis;
  return {
    ...shared,
    textTags: tagsInText(analysis),
    hadUnread: shared.hadUnread || unread.length > 0,
  };
}

const sharedAnalysisSchema = z
  .object({
    title: nameSchema,
    language: languageSchema,
    servings: amountSchema.max(MAX_SERVINGS).default(1),
    items: z.array(sharedItemSchema).min(1).max(MAX_ITEMS),
    nutrients: nutrientsSchema,
    sustainability: z.enum(GRADES),
    textTags: tagsSchema,
    hadUnread: z.boolean().default(false),
    inputText: z.string().nullable().default(null),
    unread: z.array(z.string()).default([]),
  })
  .transform(withoutTypedText);

const sharedMealSchema = z.object({
  slot: z.enum(SLOTS),
  title: nameSchema,
  language: languageSchema,
  ingredients: z
    .array(z.object({ ...foodFields, qty: amountSchema }))
    .min(1)
    .max(MAX_ITEMS),
  steps: z.array(z.string().max(MAX_STEP_LENGTH)).max(MAX_STEPS).default([]),
  prepMin: minutesSchema,
  cookMin: minutesSchema,
  nutrients: nutrientsSchema,
});

const sharedPlanSchema = z.object({
  date: z.iso.date().default(() => new Date().toISOString().slice(0, 10)),
  country: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable()
    .default(null),
  meals: z.array(sharedMealSchema).min(1).max(MAX_ITEMS),
});

/** All that a share may hold. Parsing strips the rest, and parsing again changes nothing. */
export const shareSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('analysis'), data: sharedAnalysisSchema }),
  z.object({
    kind: z.literal('plan'),
    data: z.preprocess((data) => (Array.isArray(data) ? { meals: data } : data), sharedPlanSchema),
  }),
]);

/** A renamed result goes under its new name, and keeps the warnings of its first. */
export function analysisShare(analysis) {
  const data = { ...analysis, title: titleOf(analysis), textTags: tagsInText(analysis) };
  return shareSchema.parse({ kind: 'analysis', data });
}

export function planShare({ date, country, meals }) {
  return shareSchema.parse({ kind: 'plan', data: { date, country, meals } });
}

/** What a share's QR code holds. It names no server: an app only ever asks its own. */
export function shareLink(code) {
  return LINK_PREFIX + code;
}

/** The share code in a scanned text, or null if the text is not one of our links. */
export function codeInShareLink(text) {
  if (!text.startsWith(LINK_PREFIX)) return null;
  return shareCodeSchema.safeParse(text.slice(LINK_PREFIX.length)).data ?? null;
}
