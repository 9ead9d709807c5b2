import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analysisShare } from '@bilberry/domain/shares.js';
import { createCallBudget } from '../../server/model/createCallBudget.js';
import { anAnalysis } from '../../test/foods.js';
import { aReading, gramsOfFood } from '../../test/modelReplies.js';
import { startServer, startServerWithDatabase } from '../../test/startServer.js';

const ONE_A_MINUTE = { RATE_LIMIT_PER_MINUTE: '1' };
const from = (address) => ({ headers: { 'x-forwarded-for': address } });

for (const [setting, code, seconds] of [
  ['RATE_LIMIT_PER_MINUTE', 'rateLimited', 60],
  ['RATE_LIMIT_PER_DAY', 'dailyLimit', 86_400],
]) {
  test(`${setting} counts analyses and plans together`, async (t) => {
    const server = await startServer(t, { env: { [setting]: '2' } });
    await server.analyze();
    await server.plan();

    const { status, body, headers } = await server.analyze();

    assert.deepEqual([status, body.code], [429, code]);
    assert.equal(Math.ceil(headers.get('retry-after') / seconds), 1);
  });
}

test('the health check is never limited', async (t) => {
  const server = await startServer(t, { env: ONE_A_MINUTE });
  await server.send('/health');

  assert.equal((await server.send('/health')).status, 200);
});

test('shares are limited too, on a count of their own', async (t) => {
  const server = await startServerWithDatabase(t, { env: ONE_A_MINUTE });
  const share = analysisShare(anAnalysis());
  await server.analyze();

  assert.equal((await server.post('/shares', share)).status, 200);
  assert.equal((await server.post('/shares', share)).status, 429);
});

test('a forwarded address is ignored by default', async (t) => {
  const server = await startServer(t, { env: ONE_A_MINUTE });
  await server.analyze({}, from('192.0.2.1'));

  assert.equal((await server.analyze({}, from('192.0.2.2'))).status, 429);
});

test('behind a trusted proxy each forwarded address has its own count', async (t) => {
  const server = await startServer(t, { env: { ...ONE_A_MINUTE, TRUST_PROXY: 'loopback' } });
  await server.analyze({}, from('192.0.2.1'));

  assert.equal((await server.analyze({}, from('192.0.2.2'))).status, 200);
  assert.equal((await server.analyze({}, from('192.0.2.1'))).status, 429);
});

test('TRUST_PROXY=true believes the proxy, not what the caller told the proxy', async (t) => {
  const server = await startServer(t, { env: { ...ONE_A_MINUTE, TRUST_PROXY: 'true' } });
  await server.analyze({}, from('198.51.100.1, 192.0.2.1'));

  assert.equal((await server.analyze({}, from('198.51.100.2, 192.0.2.1'))).status, 429);
  assert.equal((await server.analyze({}, from('192.0.2.2'))).status, 200);
});

test('at the daily ceiling an analysis fails whole, and the model is left alone', async (t) => {
  const reading = aReading({ items: [gramsOfFood(90, 'Rice'), gramsOfFood(90, 'Peas')] });
  const server = await startServer(t, { reading, env: { DAILY_MODEL_CALL_LIMIT: '3' } });

  assert.equal((await server.analyze()).body.code, 'dailyLimit');
  assert.equal((await server.plan()).body.code, 'dailyLimit');
  assert.ok(server.provider.calls.length <= 3);
});

test('images count towards the daily ceiling', async (t) => {
  // One call for the recipe, and one for each of its two ingredients.
  const server = await startServer(t, { env: { DAILY_MODEL_CALL_LIMIT: '3' } });
  const { meal } = (await server.planMeal()).body;

  assert.equal((await server.send(meal.imageUri)).body.code, 'dailyLimit');
});

test('the daily ceiling lifts at midnight UTC', (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-03-01T23:59:59Z') });
  const budget = createCallBudget(1);
  budget.spend();
  assert.throws(budget.spend, { code: 'dailyLimit' });

  t.mock.timers.tick(1000);

  assert.doesNotThrow(budget.spend);
});
