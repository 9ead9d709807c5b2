import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mealSchema } from '@bilberry/domain/meal.js';
import { httpAnswer, inTurn } from '../../../test/fakeProvider.js';
import { aRecipe, gramsOfFood, per100g, someFacts } from '../../../test/modelReplies.js';
import { startServer } from '../../../test/startServer.js';

test("a meal gets its slot's share of the day", async (t) => {
  const server = await startServer(t);

  const meal = mealSchema.parse((await server.planMeal({ slot: 'breakfast' })).body.meal);

  assert.deepEqual([meal.slot, meal.nutrients.kcal], ['breakfast', 500]);
});

test('a meal can be asked for at its own calories, and the macro targets follow', async (t) => {
  const server = await startServer(t);

  const { body } = await server.planMeal({ kcal: 1000 });

  assert.equal(body.meal.nutrients.kcal, 1000);
  assert.equal(server.provider.callsTo('recipe')[0].input.targets.proteinG, 55);
});

test('a dish that was to be avoided is asked for again', async (t) => {
  const recipe = inTurn(aRecipe({ title: 'Gallo Pinto' }), aRecipe({ title: 'Moros' }));
  const server = await startServer(t, { recipe });

  const { body } = await server.planMeal({ avoid: ['Gallo pinto'] });

  assert.equal(body.meal.title, 'Moros');
});

test('a model that knows only the avoided dish still fills the slot', async (t) => {
  const server = await startServer(t, { recipe: aRecipe({ title: 'Gallo pinto' }) });

  assert.equal((await server.planMeal({ avoid: ['Gallo pinto'] })).status, 200);
});

test('a model with no recipe says so', async (t) => {
  const server = await startServer(t, { recipe: { recipe: null } });

  assert.equal((await server.planMeal({ country: 'TV' })).body.code, 'noRecipe');
});

test('a meal with an ingredient whose facts failed is replaced', async (t) => {
  const ingredients = [gramsOfFood(200, 'Rice'), gramsOfFood(20, 'Mystery')];
  const server = await startServer(t, {
    recipe: inTurn(aRecipe({ title: 'Mystery rice', ingredients }), aRecipe()),
    facts: ({ food }) => someFacts(food === 'mystery' ? { per100g: null } : {}),
  });

  assert.equal((await server.planMeal()).body.meal.title, 'Rice and beans');
});

test('a recipe that cannot reach the calories is not served', async (t) => {
  const server = await startServer(t, { facts: someFacts({ per100g: per100g({ kcal: 1 }) }) });

  assert.equal((await server.planMeal()).body.code, 'unreadableReply');
});

test('a provider that refuses the facts is reported as busy, with no new recipe', async (t) => {
  const server = await startServer(t, { facts: httpAnswer(429, 'insufficient_quota') });

  assert.equal((await server.planMeal()).body.code, 'busy');
  assert.equal(server.provider.callsTo('recipe').length, 1);
});
