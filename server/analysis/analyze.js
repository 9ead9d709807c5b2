import { randomUUID } from 'node:crypto';
import { withTotals } from '@bilberry/domain/analysis.js';
import { checkSafety } from '@bilberry/domain/safety/checkSafety.js';
import { askAdvice } from './askAdvice.js';
import { checkedPhoto } from './checkedPhoto.js';
import { checkedText } from './checkedText.js';
import { readFoods } from './readFoods.js';

/**
 * Turns a text or a photo into an Analysis.
 *
 * `pipeline` is `{ modelName, ask, factsFor, signal }`, with the signal of this one request.
 */
export async function analyze(request, pipeline) {
  const { mode, text, image, language, diets, allergens, medications } = request;
  const profile = { diets, allergens, medications, conditions: [] };
  const subject =
    mode === 'text'
      ? { mode, language, text: checkedText(text) }
      : { mode, language, image: checkedPhoto(image) };

  const [foods, advised] = await Promise.all([
    readFoods(subject, pipeline),
    askAdvice(subject, profile, pipeline),
  ]);

  const analysis = withTotals({
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    status: 'done',
    mode,
    inputText: text ?? null,
    imageUri: null,
    language,
    model: pipeline.modelName,
    ...foods,
    ...advised,
  });
  return { ...analysis, ...checkSafety(analysis, profile) };
}
