import { shiftDay } from '@bilberry/domain/days.js';
import { saveTargets } from '../../database/targets.js';
import { anAnalysis, anItem } from '../../test/foods.js';
import { startStore } from '../../test/startStore.js';

test.each([
  ['creme BRULEE', { title: 'Crème brûlée' }],
  ['weissbrot', { title: 'Weißbrot' }],
  ['свекла', { title: 'СВЁКЛА' }],
  ['ارز', { title: 'أَرُزّ' }],
  ['ばなな', { title: 'ﾊﾞﾅﾅ' }],
  ['김치', { title: '김치찌개' }],
  ['leftover', { inputText: 'Leftovers from Sunday' }],
  ['jalapeno', { items: [anItem({ name: 'Jalapeño' })] }],
  ['soup lentil', { title: 'Lentil soup' }],
  ['%', { title: '2% milk' }],
])('searching for "%s" finds just its match', async (search, fields) => {
  const { addResult, history } = await startStore();
  await addResult();
  const id = await addResult(anAnalysis(fields));

  expect(await history(search)).toMatchObject([{ id }]);
});

test('History is newest first', async () => {
  const { addResult, history } = await startStore();
  await addResult(anAnalysis({ title: 'Older' }));
  await addResult(anAnalysis({ title: 'Newer' }));

  expect(await history()).toMatchObject([{ title: 'Newer' }, { title: 'Older' }]);
});

test('recent results hold only the latest of each title', async () => {
  const { addResult, queries } = await startStore();
  await addResult();
  const id = await addResult();

  expect(await queries.recentResults()).toMatchObject([{ id }]);
});

test('the recent entries are those of the last seven logged days, gaps or not', async () => {
  const { log, queries, today } = await startStore();
  for (const daysAgo of [-1, 0, 2, 4, 6, 8, 10, 30, 31])
    await log({ daysAgo, title: String(daysAgo) });

  const titles = (await queries.recentEntries(today)).map((entry) => entry.title);

  expect(new Set(titles)).toEqual(new Set(['0', '2', '4', '6', '8', '10', '30']));
});

test('a new goal does not recolour a past day', async () => {
  const { actions, log, phone, queries, state, today } = await startStore();
  await saveTargets(await phone.storage.open(), shiftDay(today, -5), {
    ...state().targets,
    kcal: 1500,
  });
  const { date } = await log({ daysAgo: 1, kcal: 1500 });

  await actions.changeProfile({ goal: 'gain' });

  expect(await queries.month(date.slice(0, 7))).toEqual({ [date]: 'onTarget' });
});
