import { readText } from './reading/readText.js';

/** The stand-in cannot see, so each photo mode has one sample, and the title says so. */
const SAMPLES = {
  raw: {
    title: 'Sample ingredients, not your photo',
    text: '1 raw chicken breast, 1 bell pepper, 1 onion, 2 tomatoes, 1 tbsp olive oil',
  },
  dish: {
    title: 'Sample meal, not your photo',
    text: '1 grilled salmon, 1 cup rice, 1 serving broccoli',
  },
  fridge: {
    title: 'Sample fridge, not your photo',
    text: `6 eggs, 1 bottle milk, 2 raw chicken thighs, 1 pack feta, 1 pack spinach, 4 tomatoes, \
1 cucumber, 1 courgette, 1 avocado, 1 can chickpeas`,
  },
};

export function answerReading({ mode, text, language }) {
  if (mode === 'text') return readText(text, language);
  return { ...readText(SAMPLES[mode].text, 'en'), title: SAMPLES[mode].title };
}
