import { startStore } from '../../test/startStore.js';

test('two quick taps both reach the profile', async () => {
  const { actions, state } = await startStore();

  await Promise.all([
    actions.addToProfile('allergens', ['egg']),
    actions.addToProfile('allergens', ['soy']),
  ]);

  expect(state().profile.allergens).toEqual(['egg', 'soy']);
});

test('adding pregnancy ends a goal of losing, and says so', async () => {
  const { actions, state } = await startStore({ profile: { goal: 'lose' } });

  await actions.addToProfile('conditions', ['pregnancy']);

  expect(state()).toMatchObject({
    profile: { goal: 'maintain' },
    notice: { message: 'profile.goalChanged' },
  });
});

test('neither the profile nor the typed text reaches unencrypted storage', async () => {
  const { actions, analyze, phone } = await startStore({ profile: { medications: ['warfarin'] } });

  await analyze('rice');
  await actions.changeSettings({ fruit: 'lime' });

  expect([...phone.smallStore.items.values()].join()).not.toMatch(/warfarin|rice/);
});
