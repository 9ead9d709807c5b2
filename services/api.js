import { analysisSchema } from '@bilberry/domain/analysis.js';
import { mealSchema, planReplySchema } from '@bilberry/domain/meal.js';
import { shareSchema } from '@bilberry/domain/shares.js';
import { z } from 'zod';
import { ApiError } from './ApiError.js';
import { sendRequest } from './sendRequest.js';

const oneMealSchema = z.object({ meal: mealSchema }).transform((reply) => reply.meal);
const newShareSchema = z.object({
  shareCode: z.string(),
  expiresAt: z.iso.datetime(),
  revokeToken: z.string(),
});

const isGone = (error) => error.code === 'notFound' || error.code === 'shareGone';

export function createApi(serverUrl) {
  const base = serverUrl.replace(/\/$/, '');
  const shareUrl = (code) => `${base}/shares/${encodeURIComponent(code)}`;

  function post(path, body, schema, signal) {
    return sendRequest(base + path, { method: 'POST', body, schema, signal });
  }

  return {
    analyze: (request, signal) => post('/analyze', request, analysisSchema, signal),
    planDay: (request, signal) => post('/plan', request, planReplySchema, signal),
    planMeal: (request, signal) => post('/plan/meal', request, oneMealSchema, signal),
    createShare: (share, signal) => post('/shares', share, newShareSchema, signal),

    async readShare(code, signal) {
      try {
        return await sendRequest(shareUrl(code), { method: 'GET', schema: shareSchema, signal });
      } catch (error) {
        throw isGone(error) ? new ApiError('shareGone') : error;
      }
    },

    async revokeShare({ shareCode, revokeToken }) {
      try {
        await sendRequest(shareUrl(shareCode), {
          method: 'DELETE',
          token: revokeToken,
          schema: z.null(),
        });
      } catch (error) {
        if (!isGone(error)) throw error;
      }
    },

    /** Keeps only the signed token of a meal's `imageUri`, so that no other host is ever asked. */
    imageUrl: (imageUri) => `${base}/images/${imageUri.split('/').at(-1)}`,
  };
}
