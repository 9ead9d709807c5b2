import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SLOTS } from '@bilberry/domain/meal.js';
import { inTurn } from '../../../test/fakeProvider.js';
import { aRecipe, gramsOfFood, someAdvice, someFacts } from '../../../test/modelReplies.js';
import { startServer } from '../../../test/startServer.js';

const PEANUT_ALLERGY = { allergens: ['peanut'] };
const WITH_PEANUTS = aRecipe({
  title: 'Crunchy rice',
  ingredients: [gramsOfFood(200, 'Rice'), gramsOfFood(30, 'Peanuts')],
});

/** Why lunch stays empty for this profile, or 'served'. */
async function lunchFor(t, profile, answers) {
  const server = await startServer(t, answers);
  const { body } = await server.plan({ profile, slots: ['lunch'] });
  return body.meals.length > 0 ? 'served' : body.unfilled[0].reason;
}

const containing = (tag) => ({ facts: someFacts({ contains: [tag] }) });

test('no meal leaves the server when the model keeps putting the allergen in', async (t) => {
  const server = await startServer(t, { recipe: WITH_PEANUTS });

  const { body } = await server.plan({ profile: PEANUT_ALLERGY });

  const unfilled = SLOTS.map((slot) => ({ slot, reason: 'allergen' }));
  assert.deepEqual(body, { meals: [], unfilled });
});

test('one meal is regenerated twice, and then refused', async (t) => {
  const server = await startServer(t, { recipe: WITH_PEANUTS });

  const { body } = await server.planMeal({ profile: PEANUT_ALLERGY });

  assert.equal(body.code, 'noSafeMeal');
  assert.equal(server.provider.callsTo('recipe').length, 3);
});

test('a recipe that the word list refuses costs no facts', async (t) => {
  const server = await startServer(t, { recipe: WITH_PEANUTS });

  await server.planMeal({ profile: PEANUT_ALLERGY });

  assert.equal(server.provider.callsTo('facts').length, 0);
});

test('a safe third recipe is served, and is "ok" for the allergen', async (t) => {
  const server = await startServer(t, { recipe: inTurn(WITH_PEANUTS, WITH_PEANUTS, aRecipe()) });

  const { meal } = (await server.planMeal({ profile: PEANUT_ALLERGY })).body;

  assert.equal(meal.title, 'Rice and beans');
  assert.deepEqual([meal.compliance[0].tag, meal.compliance[0].status], ['peanut', 'ok']);
});

test('the next attempt is told what was refused', async (t) => {
  const server = await startServer(t, { recipe: inTurn(WITH_PEANUTS, aRecipe()) });

  await server.planMeal({ profile: PEANUT_ALLERGY });

  const { avoid, leaveOut } = server.provider.callsTo('recipe')[1].input;
  assert.deepEqual({ avoid, leaveOut }, { avoid: ['Crunchy rice'], leaveOut: ['Peanuts'] });
});

for (const [place, answers] of Object.entries({
  'the title': { recipe: aRecipe({ title: 'Peanut rice' }) },
  'a step': { recipe: aRecipe({ steps: ['Boil the rice.', 'Top with crushed peanuts.'] }) },
  "an ingredient's tags": containing('peanut'),
  'what an ingredient may contain': { facts: someFacts({ mayContain: ['peanut'] }) },
})) {
  test(`an allergen only in ${place} keeps a meal out`, async (t) => {
    assert.equal(await lunchFor(t, PEANUT_ALLERGY, answers), 'allergen');
  });
}

test('a meal that fails a diet is kept out', async (t) => {
  assert.equal(await lunchFor(t, { diets: ['vegan'] }, containing('milk')), 'diet');
});

test('meat that the model left untagged is kept from a vegetarian', async (t) => {
  const recipe = aRecipe({ ingredients: [gramsOfFood(200, 'Chicken')] });

  assert.equal(await lunchFor(t, { diets: ['vegetarian'] }, { recipe }), 'diet');
});

test('meat whose origin the cook must check is served on a halal diet', async (t) => {
  assert.equal(await lunchFor(t, { diets: ['halal'] }, containing('meat')), 'served');
});

test('keto is judged on the meal as it is scaled', async (t) => {
  const recipe = aRecipe({ ingredients: [gramsOfFood(20, 'Rice')] });

  assert.equal(await lunchFor(t, { diets: ['keto'] }, { recipe }), 'diet');
});

test('gluten is kept out in coeliac disease', async (t) => {
  assert.equal(await lunchFor(t, { conditions: ['coeliac'] }, containing('gluten')), 'condition');
});

test('tyramine is kept out with an MAO inhibitor', async (t) => {
  const profile = { medications: ['phenelzine'] };

  assert.equal(await lunchFor(t, profile, containing('tyramine')), 'medicine');
});

test('an allergen is named before a diet as the reason', async (t) => {
  const profile = { diets: ['vegan'], allergens: ['milk'] };

  assert.equal(await lunchFor(t, profile, containing('milk')), 'allergen');
});

test("the model's doubt about an allergen of the user's own keeps a meal out", async (t) => {
  const advice = someAdvice({ verdicts: [{ tag: 'nickel', status: 'warn', item: 'Beans' }] });

  assert.equal(await lunchFor(t, { allergens: ['nickel'] }, { advice }), 'allergen');
});

test("so does its silence about an allergen of the user's own", async (t) => {
  const server = await startServer(t, { advice: someAdvice() });

  const { body } = await server.planMeal({ profile: { allergens: ['nickel'] } });

  assert.equal(body.code, 'unreadableReply');
});

test("a meal that it clears of an allergen of the user's own is served", async (t) => {
  assert.equal(await lunchFor(t, { allergens: ['nickel'] }), 'served');
});

test('the fourteen allergens need no advice', async (t) => {
  const server = await startServer(t);

  await server.plan({ profile: PEANUT_ALLERGY });

  assert.equal(server.provider.callsTo('advice').length, 0);
});
