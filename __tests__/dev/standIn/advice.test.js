import assert from 'node:assert/strict';
import { test } from 'node:test';
import { advice } from '../../../server/questions/advice.js';
import { askStandIn, itemIn } from './askStandIn.js';

const NOBODY = { mode: 'text', language: 'en', diets: [], allergens: [], medications: [] };
const advise = (input) => askStandIn(advice, { ...NOBODY, ...input });

test('a benefit names a nutrient that the food is rich in', async () => {
  const { benefits } = await advise({ text: 'orange juice' });

  assert.match(benefits[0], /^Vitamin C from orange juice/);
});

test('a food with little to offer has no benefits', async () => {
  const { benefits } = await advise({ text: 'a doughnut and a cola' });

  assert.deepEqual(benefits, []);
});

test('it gives no cautions of its own', async () => {
  const { cautions } = await advise({ text: 'grapefruit', medications: ['simvastatin'] });

  assert.deepEqual(cautions, []);
});

test("an allergen of the user's own is found inside a dish", async () => {
  const { verdicts } = await advise({ text: 'pizza', allergens: ['tomato', 'kiwi'] });

  assert.deepEqual(verdicts, [
    { tag: 'tomato', status: 'warn', item: 'pizza' },
    { tag: 'kiwi', status: 'ok', item: null },
  ]);
});

test('a fridge gets three dishes that suit the profile', async () => {
  const { suggestions } = await advise({ mode: 'fridge', diets: ['keto'], allergens: ['egg'] });

  const dishes = await Promise.all(suggestions.map(itemIn));
  assert.deepEqual(
    dishes.map(({ contains }) => contains.includes('egg')),
    [false, false, false],
  );
});
