import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analysisShare, planShare } from '@bilberry/domain/shares.js';
import { aMeal, anAnalysis } from '../../../test/foods.js';
import { startServer, startServerWithDatabase } from '../../../test/startServer.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const RESULT = analysisShare(anAnalysis());
const PLAN = planShare({ date: '2027-03-01', country: 'JP', meals: [aMeal()] });

async function serverWithShare(t, share = RESULT) {
  const server = await startServerWithDatabase(t);
  const created = (await server.post('/shares', share)).body;
  return { ...server, created, read: () => server.send(`/shares/${created.shareCode}`) };
}

for (const share of [RESULT, PLAN]) {
  test(`a shared ${share.kind} is read back as it was sent`, async (t) => {
    const { read } = await serverWithShare(t, share);

    assert.deepEqual((await read()).body, share);
  });
}

test('quotes, a null character and half an emoji are stored as text', async (t) => {
  const title = "'); DROP TABLE shares; -- \u0000 \ud83c";
  const { read } = await serverWithShare(t, analysisShare(anAnalysis({ title })));

  assert.equal((await read()).body.data.title, title);
});

test('the same content gets a new 128-bit code each time', async (t) => {
  const { created, post } = await serverWithShare(t);

  const again = (await post('/shares', RESULT)).body;

  assert.notEqual(again.shareCode, created.shareCode);
  assert.equal(Buffer.from(created.shareCode, 'base64url').length, 16);
});

test('a share lives for 30 days', async (t) => {
  const { created } = await serverWithShare(t);

  assert.equal(Math.round((Date.parse(created.expiresAt) - Date.now()) / DAY_MS), 30);
});

test('a share is not to be cached, since it can be revoked', async (t) => {
  const { read } = await serverWithShare(t);

  assert.equal((await read()).headers.get('cache-control'), 'no-store');
});

test('revoking erases a share', async (t) => {
  const { created, revoke, read, database } = await serverWithShare(t);

  assert.equal((await revoke(created)).status, 204);

  assert.equal((await read()).status, 404);
  assert.deepEqual(await database.query('SELECT * FROM shares'), []);
});

test('revoking again finds nothing', async (t) => {
  const { created, revoke } = await serverWithShare(t);
  await revoke(created);

  assert.equal((await revoke(created)).status, 404);
});

test('the code alone does not revoke a share', async (t) => {
  const { created, revoke, send, read } = await serverWithShare(t);
  const { shareCode } = created;

  assert.equal((await revoke({ shareCode, revokeToken: shareCode })).status, 403);
  assert.equal((await send(`/shares/${shareCode}`, { method: 'DELETE' })).status, 403);
  assert.equal((await read()).status, 200);
});

test('an expired share is gone', async (t) => {
  const { read, database } = await serverWithShare(t);
  await database.query('UPDATE shares SET expires_at = now()');

  const { status, body } = await read();

  assert.deepEqual([status, body.code], [410, 'shareGone']);
});

for (const code of ['AAAAAAAAAAAAAAAAAAAAAA', "' OR ''='", '%00']) {
  test(`the code ${code} is not found`, async (t) => {
    const { send } = await serverWithShare(t);

    assert.equal((await send(`/shares/${code}`)).body.code, 'notFound');
  });
}

for (const [name, share, code] of [
  ['an unknown kind', { kind: 'profile', data: {} }, 'invalidRequest'],
  ['data of another kind', { kind: 'plan', data: RESULT.data }, 'invalidRequest'],
  ['more than 64 KB', { ...RESULT, padding: 'x'.repeat(64 * 1024) }, 'tooLarge'],
]) {
  test(`a share with ${name} is refused as ${code}`, async (t) => {
    const server = await startServer(t);

    assert.equal((await server.post('/shares', share)).body.code, code);
  });
}
