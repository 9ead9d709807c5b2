import { waitFor } from '@testing-library/react-native';
import { launchStore, startStore } from '../../test/startStore.js';

async function deletePhotoResult() {
  const store = await startStore();
  await store.actions.deleteAnalysis(await store.actions.analyzeFromGallery('dish'));
  return store;
}

test('corrections ask nothing of the server', async () => {
  const { actions, addResult, server, history } = await startStore();
  const id = await addResult();

  await actions.changeItemGrams(id, 0, 150);
  await actions.changeServings(id, 2);
  await actions.renameResult(id, 'Supper');

  expect(await history()).toMatchObject([{ title: 'Supper', kcal: 300 }]);
  expect(server.requests).toHaveLength(1);
});

test('a log entry stays as it was when its result is corrected and deleted', async () => {
  const { actions, addResult, log, queries, today } = await startStore();
  const id = await addResult();
  const entry = await log({ sourceId: id });

  await actions.changeItemGrams(id, 0, 999);
  await actions.deleteAnalysis(id);

  expect((await queries.day(today)).entries).toEqual([entry]);
});

test('Undo brings a deleted result back with its photo', async () => {
  const { actions, history, phone } = await deletePhotoResult();

  await actions.undo();

  const [{ photo }] = await history();
  expect(phone.photos.files.has(photo)).toBe(true);
});

test('the photo goes once the chance to undo has passed', async () => {
  const { actions, phone } = await deletePhotoResult();
  await actions.dismissNotice();
  await waitFor(() => expect(phone.photos.files.size).toBe(0));
});

test('the photo goes at the next launch if the app closed while Undo was on offer', async () => {
  const { phone } = await deletePhotoResult();
  await launchStore(phone);
  expect(phone.photos.files.size).toBe(0);
});

test('a save that fails is shown', async () => {
  const { actions, addResult, phone, state } = await startStore();
  const id = await addResult();
  await (await phone.storage.open()).execAsync('PRAGMA query_only = ON');
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await actions.renameResult(id, 'Supper');

  expect(state().notice).toMatchObject({ error: 'unexpected' });
});
