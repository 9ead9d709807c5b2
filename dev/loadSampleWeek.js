import { shiftDay } from '@bilberry/domain/days.js';
import { createAppStore } from '../store/createAppStore.js';

const PROFILE = {
  isOnboarded: true,
  athlete: true,
  allergens: ['peanut', 'sesame'],
  medications: ['Simvastatin'],
};

const MENUS = {
  breakfast: [
    '80 g oats, 250 ml milk and 100 g blueberries',
    '2 scrambled eggs, 2 slices of toast and half an avocado',
  ],
  lunch: [
    'lentil soup and 2 slices of bread',
    '150 g falafel, 60 g hummus and a pita',
    '150 g chicken breast, 200 g cooked rice and broccoli',
  ],
  dinner: [
    '180 g salmon, 300 g potatoes and spinach',
    '5 slices of pizza and a beer',
    'spaghetti bolognese',
    'greek salad',
  ],
  snack: ['an apple and 30 g almonds', 'greek yogurt and a banana'],
};

/** Fills the app as a user would, through its own actions and the dev API. */
export async function loadSampleWeek(services) {
  const { state, actions, queries } = createAppStore(services);
  const { today } = state.getState();
  await actions.start();
  await actions.changeProfile(PROFILE);

  for (const [slot, texts] of Object.entries(MENUS)) {
    const results = [];
    for (const text of texts) {
      await actions.changeDraft(text);
      results.push(await queries.analysis(await actions.analyzeDraft()));
    }
    // Today's dinner is still to come.
    for (let daysAgo = slot === 'dinner' ? 1 : 0; daysAgo < 7; daysAgo += 1) {
      const { id, title, nutrients } = results[daysAgo % results.length];
      await actions.logResult({
        sourceId: id,
        title,
        nutrients,
        portion: 100,
        date: shiftDay(today, -daysAgo),
        slot,
      });
    }
  }
  await actions.generatePlan({ date: today, country: null });
}
