import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chatRequest } from '../../../server/model/chatRequest.js';
import { facts } from '../../../server/questions/facts.js';
import { startFakeProvider } from '../../../test/fakeProvider.js';
import { startServer } from '../../../test/startServer.js';

function requestTo(url, options = {}) {
  return chatRequest({ url, name: 'a-model', options }, facts, { food: 'rice' });
}

async function readingCall(t, env) {
  const server = await startServer(t, { env });
  await server.analyze();
  return server.provider.callsTo('reading')[0];
}

test('a question is posted to chat/completions with the bearer key', async (t) => {
  const { path, headers, body } = await readingCall(t);

  assert.deepEqual(
    [path, headers.authorization, body.model],
    ['/v1/chat/completions', 'Bearer fake-key', 'fake-model'],
  );
});

test('with no key there is no authorization header', async (t) => {
  const { headers } = await readingCall(t, { MODEL_KEY: '' });

  assert.equal(headers.authorization, undefined);
});

test("the provider's address may end in a slash and have a query", async (t) => {
  const provider = await startFakeProvider();
  t.after(provider.close);
  const server = await startServer(t, { env: { MODEL_URL: `${provider.url}/?version=2` } });

  await server.analyze();

  assert.equal(provider.calls[0].path, '/v1/chat/completions?version=2');
});

test('a request has only the fields that every provider takes', async (t) => {
  const { body } = await readingCall(t);

  assert.deepEqual(Object.keys(body).sort(), [
    'max_completion_tokens',
    'messages',
    'model',
    'response_format',
  ]);
});

test('the strict schema is in the prompt too', async (t) => {
  const { body } = await readingCall(t);
  const { strict, schema } = body.response_format.json_schema;

  assert.equal(strict, true);
  assert.ok(body.messages[0].content.includes(JSON.stringify(schema)));
});

test('MODEL_OPTIONS joins the request', async (t) => {
  const { body } = await readingCall(t, { MODEL_OPTIONS: '{"temperature":0}' });

  assert.equal(body.temperature, 0);
});

test('a null option removes a default', () => {
  const body = requestTo('https://example.com/v1', { max_completion_tokens: null });

  assert.equal('max_completion_tokens' in body, false);
});

test('OpenAI is told not to store the request', () => {
  assert.equal(requestTo('https://api.openai.com/v1').store, false);
});

test('another host with "openai" in its path is not', () => {
  assert.equal('store' in requestTo('https://example.com/v1beta/openai'), false);
});
