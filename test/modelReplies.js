import { NUTRIENTS } from '@bilberry/domain/nutrients.js';

// Replies to the model's questions, for the fake provider.

export function aFood(fields = {}) {
  return {
    name: 'Banana',
    generic: 'banana, raw',
    quantity: 1,
    unit: 'piece',
    grams: 118,
    ...fields,
  };
}

/** A weighed food whose generic name is its name. */
export function gramsOfFood(grams, name) {
  return aFood({ name, generic: name.toLowerCase(), quantity: grams, unit: 'g', grams });
}

export function aReading(fields = {}) {
  return { title: 'Banana', servings: 1, items: [aFood()], labels: [], unread: [], ...fields };
}

/** Every nutrient of 100 g at one level, with zero for those not given. */
export function per100g(amounts = {}) {
  return Object.fromEntries(NUTRIENTS.map(({ key }) => [key, amounts[key] ?? 0]));
}

/** A food of 100 kcal in 100 g, so that its grams and its calories are the same number. */
export function someFacts(fields = {}) {
  return {
    per100g: per100g({ kcal: 100, proteinG: 4, carbsG: 12, fatG: 4, potassiumMg: 300 }),
    contains: [],
    mayContain: [],
    bioactives: [],
    co2ePerKg: 1,
    ...fields,
  };
}

export function someAdvice(fields = {}) {
  return { verdicts: [], cautions: [], benefits: [], suggestions: [], ...fields };
}

export function allClearAdvice({ diets, allergens }) {
  const verdicts = [...diets, ...allergens].map((tag) => ({ tag, status: 'ok', item: null }));
  return someAdvice({ verdicts });
}

export function aRecipe(fields = {}) {
  return {
    recipe: {
      title: 'Rice and beans',
      ingredients: [gramsOfFood(200, 'Rice'), gramsOfFood(150, 'Black beans')],
      steps: ['Boil the rice.', 'Stir in the black beans.'],
      prepMin: 5,
      cookMin: 20,
      ...fields,
    },
  };
}
