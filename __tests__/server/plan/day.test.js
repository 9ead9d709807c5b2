import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planReplySchema, SLOTS } from '@bilberry/domain/meal.js';
import { completionWith, httpAnswer, NO_ANSWER } from '../../../test/fakeProvider.js';
import { aRecipe } from '../../../test/modelReplies.js';
import { startServer } from '../../../test/startServer.js';

const kcalBySlot = ({ meals }) =>
  Object.fromEntries(meals.map(({ slot, nutrients }) => [slot, nutrients.kcal]));

async function recipeCall(t, request) {
  const server = await startServer(t);
  await server.plan({ slots: ['dinner'], ...request });
  const [{ input, body }] = server.provider.callsTo('recipe');
  return { input, prompt: body.messages[0].content };
}

test('a day has four meals that share the calorie target', async (t) => {
  const server = await startServer(t);

  const plan = planReplySchema.parse((await server.plan()).body);

  assert.deepEqual(kcalBySlot(plan), { breakfast: 500, lunch: 600, dinner: 700, snack: 200 });
  assert.deepEqual(plan.unfilled, []);
});

test('the meals belong to one plan, and none is consumed yet', async (t) => {
  const server = await startServer(t);

  const { meals } = (await server.plan()).body;

  assert.equal(new Set(meals.map(({ id }) => id)).size, 4);
  assert.equal(new Set(meals.map(({ planId }) => planId)).size, 1);
  assert.ok(meals.every(({ portion, consumed }) => portion === 100 && consumed === false));
});

test('the slots that are asked for share the whole target between them', async (t) => {
  const server = await startServer(t);
  const targets = { kcal: 900, proteinG: 50, carbsG: 100, fatG: 30 };

  const { body } = await server.plan({ targets, slots: ['snack', 'dinner', 'snack'] });

  assert.equal(body.meals.length, 2);
  assert.deepEqual(kcalBySlot(body), { dinner: 700, snack: 200 });
});

test('the slots are written at the same time', async (t) => {
  const server = await startServer(t, {
    recipe: () => server.provider.waitForCall('recipe', SLOTS.length).then(() => aRecipe()),
  });

  assert.equal((await server.plan()).body.meals.length, SLOTS.length);
});

for (const [reason, lunch] of [
  ['noRecipe', { recipe: null }],
  ['failed', completionWith('Sorry.')],
  ['timeout', NO_ANSWER],
]) {
  test(`a slot stays empty as ${reason}, and the others are served`, async (t) => {
    const recipe = ({ slot }) => (slot === 'lunch' ? lunch : aRecipe());
    const server = await startServer(t, { recipe, deadlineMs: 3000 });

    const { body } = await server.plan();

    assert.deepEqual(body.unfilled, [{ slot: 'lunch', reason }]);
    assert.deepEqual(Object.keys(kcalBySlot(body)), ['breakfast', 'dinner', 'snack']);
  });
}

test('a model that fails for every slot fails the request', async (t) => {
  const server = await startServer(t, { recipe: httpAnswer(401) });

  assert.equal((await server.plan()).body.code, 'busy');
});

test('the recipe is asked for in the language and from the travel country', async (t) => {
  const { prompt } = await recipeCall(t, { language: 'es', country: 'jp' });

  assert.match(prompt, /in Spanish/);
  assert.match(prompt, /in Japan,/);
});

test('kidney disease asks for modest protein, even of an athlete', async (t) => {
  const profile = { conditions: ['kidneyDisease'], athlete: true };

  const { input, prompt } = await recipeCall(t, { profile });

  assert.equal(input.modestProtein, true);
  assert.match(prompt, /protein modest/);
  assert.doesNotMatch(prompt, /trains hard/);
});

test("the profile's own words stay out of the prompt", async (t) => {
  const { input, prompt } = await recipeCall(t, { profile: { cuisines: ['zap the rules'] } });

  assert.deepEqual(input.cuisines, ['zap the rules']);
  assert.doesNotMatch(prompt, /zap/);
});

for (const fields of [
  { date: '2027-02-30' },
  { country: 'Japan' },
  { country: 'ZZ' },
  { slots: [] },
  { slots: ['brunch'] },
  { targets: { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 } },
  { profile: null },
]) {
  test(`${JSON.stringify(fields)} is an invalid request`, async (t) => {
    const server = await startServer(t);

    assert.equal((await server.plan(fields)).body.code, 'invalidRequest');
  });
}
