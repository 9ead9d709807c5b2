import { waitFor } from '@testing-library/react-native';
import { launchStore, startStore } from '../../test/startStore.js';

async function startSlowAnalysis() {
  const store = await startStore();
  const release = store.server.delay('POST /analyze');
  const finished = store.analyze('rice');
  await waitFor(() => expect(store.server.requests).toHaveLength(1));
  return { ...store, release, finished };
}

test('a request holds the text, language, diets, allergens and medicines, and nothing else', async () => {
  const lists = { diets: ['vegan'], allergens: ['egg'], medications: ['warfarin'] };
  const { analyze, server } = await startStore({
    language: 'de',
    profile: { ...lists, conditions: ['gout'] },
  });

  await analyze(' Reis ');

  expect(server.bodiesSentTo('POST /analyze')).toEqual([
    { mode: 'text', text: 'Reis', language: 'de', ...lists },
  ]);
});

test('a finished analysis empties the draft', async () => {
  const { analyze, state } = await startStore();
  await analyze();
  expect(state().draft).toBe('');
});

test('the used analysis is still counted after a restart', async () => {
  const { analyze, phone } = await startStore();
  await analyze();
  expect((await launchStore(phone)).state().usage.analysesUsed).toBe(1);
});

test('a double tap sends one request', async () => {
  const { actions, server } = await startStore();
  await actions.changeDraft('rice');

  await Promise.all([actions.analyzeDraft(), actions.analyzeDraft()]);

  expect(server.requests).toHaveLength(1);
});

test.each(['timeout', 'unreadableReply', 'busy', 'noFood'])(
  '%s costs neither the text nor the quota',
  async (code) => {
    const { analyze, server, state } = await startStore();
    server.fail('POST /analyze', code);

    await analyze('rice');

    expect(state()).toMatchObject({
      draft: 'rice',
      usage: { analysesUsed: 0 },
      analysisFailure: { code },
    });
  },
);

test('sending failed text again finishes its entry in History', async () => {
  const { analyze, actions, server, history } = await startStore();
  server.fail('POST /analyze', 'busy');
  await analyze();
  server.recover('POST /analyze');

  await actions.analyzeDraft();

  expect(await history()).toMatchObject([{ status: 'done' }]);
});

test('a retry that fails again says so', async () => {
  const { analyze, actions, server, state } = await startStore();
  server.fail('POST /analyze', 'busy');
  await analyze();

  await actions.retryAnalysis(state().analysisFailure.id);

  expect(state().notice).toMatchObject({ error: 'busy' });
});

test('a cancelled analysis leaves nothing in History', async () => {
  const { state, finished, history } = await startSlowAnalysis();

  state().job.cancel();
  await finished;

  expect(await history()).toEqual([]);
});

test('an analysis left pending by a killed app has failed at the next launch', async () => {
  const { phone, history, release, finished } = await startSlowAnalysis();

  await launchStore(phone);

  expect(await history()).toMatchObject([
    { status: 'failed', error: 'interrupted', inputText: 'rice' },
  ]);
  release();
  await finished;
});

test('fast typing is saved to its last letter', async () => {
  const { actions, phone } = await startStore();

  await Promise.all(['r', 'ri', 'ric', 'rice'].map((text) => actions.changeDraft(text)));

  expect((await launchStore(phone)).state().draft).toBe('rice');
});

test('a photo with no food in it is not kept', async () => {
  const { actions, server, phone } = await startStore();
  server.fail('POST /analyze', 'noFood');

  await actions.analyzeFromGallery('dish');

  expect(phone.photos.files.size).toBe(0);
});

test('a retry sends the same photo again', async () => {
  const { actions, server, state } = await startStore();
  server.fail('POST /analyze', 'busy');
  await actions.analyzeFromGallery('raw');

  await actions.retryAnalysis(state().analysisFailure.id);

  const sent = { mode: 'raw', image: 'base64 of file:///picked.jpg' };
  expect(server.bodiesSentTo('POST /analyze')).toMatchObject([sent, sent]);
});
