import { createFakeHealth } from '../../../dev/fakeHealth.js';
import { aHealthEntry } from '../../../test/native/aHealthEntry.js';

let health;

beforeEach(async () => {
  health = createFakeHealth();
  await health.write(aHealthEntry());
});

test('writing an entry again replaces its sample', async () => {
  await health.write(aHealthEntry({ kcal: 260 }));

  expect(health.samples()).toEqual([
    { entryId: 'entry-1', kcal: 260, proteinG: 28, carbsG: 70, fatG: 14 },
  ]);
});

test('refusing access denies both a request and a write', async () => {
  health.refuseAccess();

  expect(await health.requestAccess()).toBe('denied');
  await expect(health.write(aHealthEntry())).rejects.toMatchObject({ code: 'denied' });
});

test('a failing store removes a sample only once it has recovered', async () => {
  health.setFailing(true);
  await expect(health.remove('entry-1')).rejects.toThrow();
  expect(health.samples()).toHaveLength(1);

  health.setFailing(false);
  await health.remove('entry-1');

  expect(health.samples()).toEqual([]);
});
