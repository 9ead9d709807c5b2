import { waitFor } from '@testing-library/react-native';
import { aMeal } from '../../test/foods.js';
import { startStore } from '../../test/startStore.js';

async function eatBreakfast() {
  const store = await startStore();
  const [breakfast] = (await store.plan()).meals;
  await store.actions.toggleConsumed(breakfast);
  return { ...store, breakfast };
}

test('a full plan uses the plan quota', async () => {
  const { plan, state } = await startStore();
  await plan();
  expect(state().usage.plansUsed).toBe(1);
});

test('a plan with an empty slot uses no quota', async () => {
  const { plan, server, state } = await startStore();
  server.answer('POST /plan', {
    meals: [aMeal()],
    unfilled: [{ slot: 'dinner', reason: 'allergen' }],
  });

  await plan();

  expect(state().usage.plansUsed).toBe(0);
});

test('a regeneration counts as a generation', async () => {
  const { actions, plan, state } = await startStore();
  const planned = await plan();

  await actions.regenerateMeal(planned, planned.meals[1]);

  expect(state().usage.plansUsed).toBe(2);
});

test('generating again keeps the consumed meals', async () => {
  const { breakfast, plan } = await eatBreakfast();

  const { meals } = await plan();

  expect(meals).toMatchObject([
    { id: breakfast.id, consumed: true },
    { slot: 'lunch' },
    { slot: 'dinner' },
    { slot: 'snack' },
  ]);
});

test('generating again plans only what remains of the day', async () => {
  const { plan, server, state } = await eatBreakfast();

  await plan();

  expect(server.bodiesSentTo('POST /plan').at(-1)).toMatchObject({
    slots: ['lunch', 'dinner', 'snack'],
    targets: { kcal: state().targets.kcal - 500 },
  });
});

test('an eaten meal still counts after it is removed from the plan', async () => {
  const { actions, breakfast, plan, server } = await eatBreakfast();
  await actions.removeMeal(breakfast);

  await plan();

  expect(server.bodiesSentTo('POST /plan').at(-1).slots).not.toContain('breakfast');
});

test('a day that is all eaten is not sent for planning', async () => {
  const { actions, plan, server } = await startStore();
  for (const meal of (await plan()).meals) await actions.toggleConsumed(meal);

  await plan();

  expect(server.requests).toHaveLength(1);
});

test('a generation that fails changes nothing', async () => {
  const { plan, server } = await startStore();
  const before = await plan();
  server.fail('POST /plan', 'busy');

  expect(await plan()).toEqual(before);
});

test('a generation that fills no slot changes nothing', async () => {
  const { plan, server } = await startStore();
  const before = await plan();
  server.answer('POST /plan', { meals: [], unfilled: [{ slot: 'lunch', reason: 'noRecipe' }] });

  expect(await plan()).toEqual(before);
});

test('kidney disease asks for a plan with modest protein', async () => {
  const { plan, server } = await startStore({
    profile: { weightKg: 70, conditions: ['kidneyDisease'] },
  });
  await plan();
  expect(server.bodiesSentTo('POST /plan')).toMatchObject([{ targets: { proteinG: 42 } }]);
});

test("a meal's image is saved from our own server, whatever host its address names", async () => {
  const { plan, phone, queries, server, today } = await startStore();
  server.answer('POST /plan', {
    meals: [aMeal({ imageUri: 'https://other.example/images/token' })],
    unfilled: [],
  });

  await plan();

  await waitFor(async () => {
    const [{ photo }] = (await queries.plan(today)).meals;
    expect(phone.photos.files.get(photo)).toBe(`${server.url}/images/token`);
  });
});
