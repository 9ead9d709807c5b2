import { shiftDay } from '@bilberry/domain/days.js';
import { startStore } from '../../test/startStore.js';

async function planYesterday() {
  const { actions, queries, today } = await startStore();
  const date = shiftDay(today, -1);
  await actions.generatePlan({ date, country: null });
  return {
    actions,
    plan: () => queries.plan(date),
    breakfast: async () => (await queries.plan(date)).meals[0],
    entries: async () => (await queries.day(date)).entries,
  };
}

test("a double tap on Eaten makes one entry, on the plan's date", async () => {
  const { actions, breakfast, entries } = await planYesterday();
  const meal = await breakfast();

  await Promise.all([actions.toggleConsumed(meal), actions.toggleConsumed(meal)]);

  expect(await entries()).toMatchObject([{ title: meal.title, slot: 'breakfast' }]);
});

test("a consumed meal's portion changes its entry", async () => {
  const { actions, breakfast, entries } = await planYesterday();
  await actions.toggleConsumed(await breakfast());

  await actions.changeMealPortion(await breakfast(), 50);

  expect(await entries()).toMatchObject([{ nutrients: { kcal: 250 } }]);
});

test('removing its entry from the log unmarks the meal', async () => {
  const { actions, breakfast, entries } = await planYesterday();
  await actions.toggleConsumed(await breakfast());

  await actions.removeEntry((await entries())[0].id);

  expect(await breakfast()).toMatchObject({ consumed: false });
});

test('deleting a plan leaves what was eaten in the log', async () => {
  const { actions, breakfast, entries, plan } = await planYesterday();
  await actions.toggleConsumed(await breakfast());

  await actions.deletePlan(await plan());

  expect(await plan()).toBeNull();
  expect(await entries()).toHaveLength(1);
});

test('Undo puts a removed meal back', async () => {
  const { actions, breakfast } = await planYesterday();
  const meal = await breakfast();
  await actions.removeMeal(meal);

  await actions.undo();

  expect(await breakfast()).toEqual(meal);
});
