import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analysisShare } from '@bilberry/domain/shares.js';
import { createTestDatabase } from '../../../test/createTestDatabase.js';
import { anAnalysis } from '../../../test/foods.js';
import { serverEnv } from '../../../test/serverEnv.js';
import { spawnServer } from '../../../test/spawnServer.js';
import { startServer, startServerWithDatabase } from '../../../test/startServer.js';

const SHARE = analysisShare(anAnalysis());

test('without PostgreSQL shares answer 503, and the log says what to set', async (t) => {
  const server = await startServer(t);

  const { status, body } = await server.post('/shares', SHARE);

  assert.deepEqual([status, body.code], [503, 'sharesUnavailable']);
  assert.match(server.logLines.join(''), /Set DATABASE_URL/);
});

test('without PostgreSQL the rest works', async (t) => {
  const server = await startServer(t);

  assert.equal((await server.send('/health')).status, 200);
  assert.equal((await server.analyze()).status, 200);
});

test('the server outlives a restart of PostgreSQL', async (t) => {
  const { post, send, database } = await startServerWithDatabase(t);
  const { shareCode } = (await post('/shares', SHARE)).body;

  await database.takeDown();
  assert.equal((await send(`/shares/${shareCode}`)).status, 503);

  await database.bringUp();
  assert.equal((await send(`/shares/${shareCode}`)).status, 200);
});

test('a PostgreSQL that comes up after the server is migrated then', async (t) => {
  const database = await createTestDatabase();
  t.after(database.drop);
  await database.takeDown();
  const server = await startServer(t, { env: { DATABASE_URL: database.url } });
  assert.equal((await server.post('/shares', SHARE)).status, 503);

  await database.bringUp();

  assert.equal((await server.post('/shares', SHARE)).status, 200);
});

test('two instances that start together serve one database', async (t) => {
  const database = await createTestDatabase();
  t.after(database.drop);
  const env = { DATABASE_URL: database.url };
  const [first, second] = await Promise.all([startServer(t, { env }), startServer(t, { env })]);

  const created = (await first.post('/shares', SHARE)).body;

  assert.deepEqual((await second.send(`/shares/${created.shareCode}`)).body, SHARE);
  assert.equal((await second.revoke(created)).status, 204);
  assert.equal((await first.send(`/shares/${created.shareCode}`)).status, 404);
  assert.doesNotMatch([...first.logLines, ...second.logLines].join(''), /unavailable/);
});

test('a server erases expired shares unasked, and keeps the others', async (t) => {
  const { post, provider, database } = await startServerWithDatabase(t);
  await post('/shares', SHARE);
  await database.query('UPDATE shares SET expires_at = now()');
  const { shareCode } = (await post('/shares', SHARE)).body;

  const next = await spawnServer({ ...serverEnv(provider), DATABASE_URL: database.url });
  await next.stop();

  assert.deepEqual(await database.query('SELECT code FROM shares'), [{ code: shareCode }]);
});
