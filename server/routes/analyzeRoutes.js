import { PHOTO_MODES } from '@bilberry/domain/analysis.js';
import { LANGUAGE_CODES } from '@bilberry/domain/languages.js';
import { MAX_IMAGE_BYTES } from '@bilberry/domain/limits.js';
import { dietsSchema, ownWordsSchema } from '@bilberry/domain/restrictions.js';
import { z } from 'zod';
import { analyze } from '../analysis/analyze.js';
import { deadlineSignal } from '../http/deadlineSignal.js';

// Base64 adds a third to a photo, and the profile needs a little more.
const BODY_LIMIT = 1.5 * MAX_IMAGE_BYTES;

const commonFields = {
  language: z.enum(LANGUAGE_CODES),
  diets: dietsSchema,
  allergens: ownWordsSchema,
  medications: ownWordsSchema,
};

const bodySchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('text'), text: z.string(), ...commonFields }),
  z.object({ mode: z.enum(PHOTO_MODES), image: z.string(), ...commonFields }),
]);

export async function analyzeRoutes(app, { pipeline, deadlineMs }) {
  app.post('/analyze', { schema: { body: bodySchema }, bodyLimit: BODY_LIMIT }, (request, reply) =>
    analyze(request.body, { ...pipeline, signal: deadlineSignal(reply, deadlineMs) }),
  );
}
