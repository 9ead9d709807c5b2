import { randomUUID } from 'node:crypto';
import { LANGUAGE_CODES } from '@bilberry/domain/languages.js';
import { MAX_PLANNED_KCAL, MIN_PLANNED_KCAL, SLOT_SHARES, SLOTS } from '@bilberry/domain/meal.js';
import { dietsSchema, ownWordsSchema } from '@bilberry/domain/restrictions.js';
import { z } from 'zod';
import { deadlineSignal } from '../http/deadlineSignal.js';
import { countryName } from '../plan/countryName.js';
import { planDay } from '../plan/planDay.js';
import { planMeal } from '../plan/planMeal.js';

const kcalSchema = z.number().min(MIN_PLANNED_KCAL).max(MAX_PLANNED_KCAL);
const gramsSchema = z.number().nonnegative().max(MAX_PLANNED_KCAL);

const commonFields = {
  date: z.iso.date(),
  language: z.enum(LANGUAGE_CODES),
  targets: z.object({
    kcal: kcalSchema,
    proteinG: gramsSchema,
    carbsG: gramsSchema,
    fatG: gramsSchema,
  }),
  profile: z.object({
    diets: dietsSchema,
    allergens: ownWordsSchema,
    conditions: ownWordsSchema,
    medications: ownWordsSchema,
    cuisines: ownWordsSchema,
    athlete: z.boolean().default(false),
  }),
  country: z
    .string()
    .toUpperCase()
    .refine(countryName, 'Expected an ISO 3166 alpha-2 country code')
    .nullable()
    .default(null),
};

const daySchema = z.object({
  ...commonFields,
  slots: z.array(z.enum(SLOTS)).min(1).max(SLOTS.length).default(SLOTS),
});

const oneMealSchema = z.object({
  ...commonFields,
  slot: z.enum(SLOTS),
  kcal: kcalSchema.nullish(),
  avoid: ownWordsSchema,
});

export async function planRoutes(app, { pipeline, images, deadlineMs }) {
  const pipelineFor = (reply) => ({ ...pipeline, signal: deadlineSignal(reply, deadlineMs) });

  function served(meal, planId, { protocol, host }) {
    return {
      id: randomUUID(),
      planId,
      ...meal,
      imageUri: images ? `${protocol}://${host}/images/${images.tokenFor(meal)}` : null,
      portion: 100,
      consumed: false,
      consumedAt: null,
      healthSynced: false,
    };
  }

  app.post('/plan', { schema: { body: daySchema } }, async (request, reply) => {
    const { meals, unfilled } = await planDay(request.body, pipelineFor(reply));
    const planId = randomUUID();
    return { meals: meals.map((meal) => served(meal, planId, request)), unfilled };
  });

  app.post('/plan/meal', { schema: { body: oneMealSchema } }, async (request, reply) => {
    const { body } = request;
    const kcal = body.kcal ?? body.targets.kcal * SLOT_SHARES[body.slot];
    const meal = await planMeal({ ...body, kcal }, pipelineFor(reply));
    return { meal: served(meal, randomUUID(), request) };
  });

  if (images) {
    app.get('/images/:token', { exposeHeadRoute: false }, async (request, reply) => {
      const { type, bytes } = await images.imageFor(request.params.token);
      return reply.type(type).send(bytes);
    });
  }
}
