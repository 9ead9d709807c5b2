import assert from 'node:assert/strict';
import { test } from 'node:test';
import { httpAnswer, NO_ANSWER } from '../../../test/fakeProvider.js';
import { aReading } from '../../../test/modelReplies.js';
import { startServer } from '../../../test/startServer.js';

for (const question of ['reading', 'facts', 'advice']) {
  test(`an analysis times out when its ${question} never comes`, async (t) => {
    const server = await startServer(t, { deadlineMs: 200, [question]: NO_ANSWER });

    const { status, body } = await server.analyze();

    assert.deepEqual([status, body.code], [504, 'timeout']);
  });

  test(`the ${question} call stops when the phone hangs up`, async (t) => {
    const server = await startServer(t, { deadlineMs: 600_000, [question]: NO_ANSWER });
    const phone = new AbortController();
    const analysis = server.analyze({}, { signal: phone.signal });
    const call = await server.provider.waitForCall(question);

    phone.abort();

    await assert.rejects(analysis, { name: 'AbortError' });
    assert.equal(await call.hungUp, true);
  });
}

test('the deadline cuts short the wait that a provider asked for', async (t) => {
  const reading = httpAnswer(429, '', { 'retry-after': '9' });
  const server = await startServer(t, { deadlineMs: 200, reading });

  assert.equal((await server.analyze()).body.code, 'timeout');
});

test('the advice call stops once the reading has found no food', async (t) => {
  const server = await startServer(t, {
    deadlineMs: 600_000,
    advice: NO_ANSWER,
    reading: () => server.provider.waitForCall('advice').then(() => aReading({ items: [] })),
  });

  await server.analyze();

  assert.equal(await server.provider.callsTo('advice')[0].hungUp, true);
});
