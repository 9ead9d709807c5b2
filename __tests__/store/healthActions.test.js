import { launchStore, startStore } from '../../test/startStore.js';

async function startSyncing(healthSync = true) {
  const store = await startStore({ profile: { healthSync } });

  async function samples() {
    await store.actions.syncHealth();
    return store.phone.health.samples();
  }

  return { ...store, health: store.phone.health, samples };
}

test('logging writes energy and macros', async () => {
  const { log, samples } = await startSyncing();
  await log({ kcal: 600 });
  expect(await samples()).toMatchObject([{ kcal: 600, proteinG: 30, carbsG: 75, fatG: 20 }]);
});

test('a changed portion replaces the samples', async () => {
  const { actions, log, samples } = await startSyncing();
  const { id } = await log({ kcal: 600 });

  await actions.changeEntry(id, { portion: 25 });

  expect(await samples()).toMatchObject([{ kcal: 150 }]);
});

test('undoing deletes the samples', async () => {
  const { actions, log, samples } = await startSyncing();
  await log();
  await samples();

  await actions.undo();

  expect(await samples()).toEqual([]);
});

test('what was logged while sync was off is never written', async () => {
  const { actions, log, samples } = await startSyncing(false);
  await log();

  await actions.switchHealthSync(true);

  expect(await samples()).toEqual([]);
});

test('a health store that hangs does not hold up logging', async () => {
  const { health, log } = await startSyncing();
  health.write = () => new Promise(() => {});

  expect(await log({ title: 'Soup' })).toMatchObject({ title: 'Soup' });
});

test('a failed write is made good after a restart', async () => {
  const { health, log, phone, samples } = await startSyncing();
  health.setFailing(true);
  await log();
  await samples();
  health.setFailing(false);

  await (await launchStore(phone)).actions.syncHealth();

  expect(health.samples()).toHaveLength(1);
});

test('a failed delete is tried again', async () => {
  const { actions, health, log, samples } = await startSyncing();
  const { id } = await log();
  await samples();
  health.setFailing(true);
  await actions.removeEntry(id);
  await samples();

  health.setFailing(false);

  expect(await samples()).toEqual([]);
});

test('a withdrawn permission turns sync off with a notice', async () => {
  const { health, log, samples, state } = await startSyncing();
  health.refuseAccess();

  await log();
  await samples();

  expect(state()).toMatchObject({
    profile: { healthSync: false },
    notice: { message: 'health.denied' },
  });
});
