import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { signToken, textInToken } from '../../../server/images/signedTokens.js';
import { aJpeg } from '../../../test/aJpeg.js';
import { httpAnswer, inTurn } from '../../../test/fakeProvider.js';
import { aRecipe, gramsOfFood } from '../../../test/modelReplies.js';
import { startServer } from '../../../test/startServer.js';

const drawing = (base64) => httpAnswer(200, { data: [{ b64_json: base64 }] });

async function serverWithMeal(t, options) {
  const server = await startServer(t, options);
  const { imageUri } = (await server.planMeal({ profile: { allergens: ['lupin'] } })).body.meal;
  return { ...server, imageUri, drawings: () => server.provider.callsTo('image') };
}

test("a meal's image is at our own address, and is not drawn until it is fetched", async (t) => {
  const { url, imageUri, drawings } = await serverWithMeal(t);

  assert.match(imageUri.replace(url, ''), /^\/images\/[\w.-]+$/);
  assert.equal(drawings().length, 0);
});

test('fetching the address gives the picture', async (t) => {
  const { send, imageUri } = await serverWithMeal(t);

  const { headers, body } = await send(imageUri);

  assert.deepEqual([headers.get('content-type'), body.toString('base64')], ['image/jpeg', aJpeg()]);
});

test('the image model is told the dish and its options, and nothing of the profile', async (t) => {
  const env = { IMAGE_MODEL_OPTIONS: '{"response_format":"b64_json"}' };
  const { send, imageUri, drawings } = await serverWithMeal(t, { env });

  await send(imageUri);

  const [{ path, body }] = drawings();
  const { prompt, ...fields } = body;
  assert.equal(path, '/v1/images/generations');
  assert.deepEqual(fields, {
    model: 'fake-image-model',
    n: 1,
    size: '1024x1024',
    response_format: 'b64_json',
  });
  assert.match(prompt, /Rice and beans/);
  assert.doesNotMatch(prompt, /lupin/);
});

test('a retry after hanging up is not paid for twice', async (t) => {
  const phone = new AbortController();
  const hungUp = once(phone.signal, 'abort');
  const server = await serverWithMeal(t, { image: () => hungUp.then(() => drawing(aJpeg())) });
  const firstTry = server.send(server.imageUri, { signal: phone.signal });
  await server.provider.waitForCall('image');
  phone.abort();
  await assert.rejects(firstTry);

  assert.equal((await server.send(server.imageUri)).status, 200);
  assert.equal(server.drawings().length, 1);
});

for (const [name, failure] of Object.entries({
  'a link in place of the image': httpAnswer(200, { data: [{ url: 'https://example.com/a.png' }] }),
  'bytes that are no image': drawing(btoa('<script>alert(1)</script>')),
})) {
  test(`a reply with ${name} is unreadable, and is not remembered`, async (t) => {
    const { send, imageUri } = await serverWithMeal(t, {
      image: inTurn(failure, drawing(aJpeg())),
    });

    assert.equal((await send(imageUri)).body.code, 'unreadableReply');
    assert.equal((await send(imageUri)).status, 200);
  });
}

test('another instance with the same secret serves the image', async (t) => {
  const { imageUri } = await serverWithMeal(t);
  const other = await startServer(t);

  assert.equal((await other.send(new URL(imageUri).pathname)).status, 200);
});

test('the longest names in a three-byte script still make a working address', async (t) => {
  const name = 'द'.repeat(120);
  const recipe = aRecipe({ title: name, ingredients: Array(5).fill(gramsOfFood(100, name)) });
  const { send, imageUri } = await serverWithMeal(t, { recipe });

  assert.equal((await send(imageUri)).status, 200);
});

for (const token of [signToken('a cat', 'another secret', 60_000), 'nonsense']) {
  test(`a token of ${token.length} characters that we did not sign draws nothing`, async (t) => {
    const { send, drawings } = await serverWithMeal(t);

    assert.equal((await send(`/images/${token}`)).body.code, 'forbidden');
    assert.equal(drawings().length, 0);
  });
}

test('an expired token is refused', () => {
  assert.equal(textInToken(signToken('soup', 'secret', 60_000), 'secret'), 'soup');
  assert.equal(textInToken(signToken('soup', 'secret', -1), 'secret'), null);
});

test('without an image model a meal has no image', async (t) => {
  const { imageUri } = await serverWithMeal(t, { env: { IMAGE_MODEL_URL: '' } });

  assert.equal(imageUri, null);
});
