import { analysisShare } from '@bilberry/domain/shares.js';
import { anAnalysis } from '../../test/foods.js';
import { startStore } from '../../test/startStore.js';

test('a double tap on Revoke says "revoked" only once the server has answered', async () => {
  const { actions, server, state } = await startStore();
  const record = await actions.publishShare(analysisShare(anAnalysis()));
  const release = server.delay('DELETE /shares/code');

  const firstTap = actions.revokeShare(record);
  await actions.revokeShare(record);
  expect(state().notice).toBeNull();

  release();
  await firstTap;
  expect(state().notice).toMatchObject({ message: 'shares.revoked' });
});
