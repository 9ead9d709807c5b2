import { analysisShare } from '@bilberry/domain/shares.js';
import { anAnalysis } from '../../test/foods.js';
import { startStore } from '../../test/startStore.js';

async function startWithData() {
  const store = await startStore({ profile: { healthSync: true, allergens: ['egg'] } });
  await store.actions.analyzeFromGallery('dish');
  await store.actions.publishShare(analysisShare(anAnalysis()));
  await store.log();
  await store.actions.syncHealth();
  return store;
}

describe('after deleting all data', () => {
  let store;
  beforeEach(async () => {
    store = await startWithData();
    await store.actions.eraseEverything();
  });

  test('the shares are revoked', () => {
    expect(store.server.requests.at(-1).route).toBe('DELETE /shares/code');
  });

  test('the health samples are gone', () => {
    expect(store.phone.health.samples()).toEqual([]);
  });

  test('the photos are gone', () => {
    expect(store.phone.photos.files.size).toBe(0);
  });

  test('History is empty', async () => {
    expect(await store.history()).toEqual([]);
  });

  test('the profile starts afresh', () => {
    expect(store.state().profile).toMatchObject({ isOnboarded: false, allergens: [] });
  });

  test('the usage counters stay', () => {
    expect(store.state().usage.analysesUsed).toBe(1);
  });
});

test('a share that cannot be revoked is reported, and the phone keeps its data', async () => {
  const { actions, history, server } = await startWithData();
  server.fail('DELETE /shares/code', 'sharesUnavailable');

  expect(await actions.eraseEverything()).toBe('shares');
  expect(await history()).toHaveLength(1);
});

test('health samples that cannot be removed are reported', async () => {
  const { actions, phone } = await startWithData();
  phone.health.setFailing(true);

  expect(await actions.eraseEverything()).toBe('health');
});

test('the health samples stay while the user decides about a share', async () => {
  const { actions, phone, server } = await startWithData();
  server.fail('DELETE /shares/code', 'sharesUnavailable');

  await actions.eraseEverything();

  expect(phone.health.samples()).toHaveLength(1);
});
