import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  completionWith,
  DROPPED_CONNECTION,
  httpAnswer,
  inTurn,
} from '../../../test/fakeProvider.js';
import { aReading } from '../../../test/modelReplies.js';
import { startServer } from '../../../test/startServer.js';

const GOOD = JSON.stringify(aReading());

/** How an analysis ends when the provider answers its reading so, and how often it was asked. */
async function outcomeOf(t, reading) {
  const server = await startServer(t, { reading });
  const { body } = await server.analyze();
  return [body.code ?? body.status, server.provider.callsTo('reading').length];
}

for (const [name, content] of Object.entries({
  'in a code fence': `\`\`\`json\n${GOOD}\n\`\`\``,
  'between pleasantries': `Here you are: ${GOOD} Enjoy!`,
  'after the thinking': `<think>It wants {"items"}.\nRight.</think>\n${GOOD}`,
})) {
  test(`JSON ${name} is read at the first try`, async (t) => {
    assert.deepEqual(await outcomeOf(t, completionWith(content)), ['done', 1]);
  });
}

for (const [name, answer] of Object.entries({
  'a refusal': completionWith(GOOD, { message: { content: GOOD, refusal: 'I cannot help.' } }),
  'a reply cut off at the length limit': completionWith(GOOD, { finish_reason: 'length' }),
  'a filtered reply': completionWith(GOOD, { finish_reason: 'content_filter: RECITATION' }),
  'no message': completionWith(GOOD, { message: undefined }),
  'null content': completionWith(null),
  'no choices': httpAnswer(200, { choices: [] }),
  'a body of null': httpAnswer(200, 'null'),
  'a web page': httpAnswer(200, '<html>Sign in</html>'),
  prose: completionWith('A banana has about 105 calories.'),
  'broken JSON': completionWith(GOOD.slice(0, -9)),
  'JSON of another shape': completionWith('{"calories":105}'),
})) {
  test(`a 200 with ${name} is asked for once more, and is then unreadable`, async (t) => {
    assert.deepEqual(await outcomeOf(t, answer), ['unreadableReply', 2]);
  });
}

test('a good second reply makes up for a garbled first', async (t) => {
  assert.deepEqual(await outcomeOf(t, inTurn(completionWith('Hmm.'), aReading())), ['done', 2]);
});

test('garbled advice fails the analysis', async (t) => {
  const server = await startServer(t, { advice: completionWith('All fine!') });

  assert.equal((await server.analyze()).body.code, 'unreadableReply');
});

for (const [name, failure] of Object.entries({
  'a 408': httpAnswer(408),
  'a 429 with an object': httpAnswer(429, { error: { code: 'rate_limit_exceeded' } }),
  'a 500 with plain text': httpAnswer(500, 'upstream error'),
  'a 503 with an array': httpAnswer(503, [{ error: { status: 'UNAVAILABLE' } }]),
  'a 529': httpAnswer(529),
  'a dropped connection': DROPPED_CONNECTION,
})) {
  test(`${name} is retried`, async (t) => {
    assert.deepEqual(await outcomeOf(t, inTurn(failure, aReading())), ['done', 2]);
  });
}

test('a provider that keeps failing is given up after three tries', async (t) => {
  assert.deepEqual(await outcomeOf(t, httpAnswer(503)), ['busy', 3]);
});

for (const [name, failure] of Object.entries({
  'a 400': httpAnswer(400),
  'a 401': httpAnswer(401),
  'a redirect': httpAnswer(307, '', { location: '/elsewhere' }),
  'an exhausted quota': httpAnswer(429, { error: { code: 'insufficient_quota' } }),
  'a Retry-After of a minute': httpAnswer(429, '', { 'retry-after': '60' }),
  'a Retry-After of a far date': httpAnswer(503, '', {
    'retry-after': 'Fri, 01 Jan 2100 00:00:00 GMT',
  }),
})) {
  test(`${name} is not retried`, async (t) => {
    assert.deepEqual(await outcomeOf(t, failure), ['busy', 1]);
  });
}

test('no retry comes before the time in Retry-After', async (t) => {
  const reading = inTurn(httpAnswer(429, '', { 'retry-after': '5' }), aReading());
  const server = await startServer(t, { reading, deadlineMs: 1000 });

  assert.equal((await server.analyze()).body.code, 'timeout');
});

test("a provider's error body reaches neither the phone nor the log", async (t) => {
  const reading = httpAnswer(401, { error: { message: 'Wrong key: fake-key' } });
  const server = await startServer(t, { reading });

  const { body } = await server.analyze();

  assert.doesNotMatch(JSON.stringify(body) + server.logLines.join(''), /fake-key/);
  assert.match(server.logLines.join(''), /answered 401/);
});
