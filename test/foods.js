import { withTotals } from '@bilberry/domain/analysis.js';
import { nutrientSet } from '@bilberry/domain/nutrients.js';

/** A nutrient set from flat amounts, with zero for the rest. */
export function someNutrients(amounts = {}) {
  return nutrientSet((key) => amounts[key] ?? 0);
}

function balanced(kcal) {
  return someNutrients({ kcal, proteinG: kcal / 20, carbsG: kcal / 8, fatG: kcal / 30 });
}

export function anItem({ kcal = 100, ...fields } = {}) {
  return {
    name: 'Rice',
    generic: 'rice, white, cooked',
    state: 'cooked',
    quantity: 1,
    unit: 'bowl',
    grams: 100,
    assumed: false,
    fromLabel: false,
    removed: false,
    fdcId: null,
    nutrients: balanced(kcal),
    contains: [],
    mayContain: [],
    bioactives: [],
    co2ePerKg: 1,
    ...fields,
  };
}

/** An analysis as the API returns it. */
export function anAnalysis({ kcal = 400, ...fields } = {}) {
  return withTotals({
    mode: 'text',
    inputText: 'a bowl of rice',
    title: 'Bowl of rice',
    language: 'en',
    servings: 1,
    items: [anItem({ kcal })],
    unread: [],
    benefits: [],
    suggestions: [],
    advice: { verdicts: [], cautions: [] },
    model: 'test-model',
    status: 'done',
    ...fields,
  });
}

export function anIngredient(fields = {}) {
  return {
    name: 'Rice',
    generic: 'rice, white, dry',
    qty: 80,
    unit: 'g',
    grams: 80,
    contains: [],
    mayContain: [],
    ...fields,
  };
}

/** A meal as the API returns it. */
export function aMeal({ kcal = 500, ...fields } = {}) {
  return {
    slot: 'lunch',
    title: 'Rice bowl',
    language: 'en',
    ingredients: [anIngredient()],
    steps: ['Boil the rice.', 'Serve it hot.'],
    prepMin: 5,
    cookMin: 15,
    nutrients: balanced(kcal),
    imageUri: null,
    advice: { verdicts: [], cautions: [] },
    ...fields,
  };
}
