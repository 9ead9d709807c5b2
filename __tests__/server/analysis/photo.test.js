import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PHOTO_MODES } from '@bilberry/domain/analysis.js';
import { MAX_IMAGE_BYTES } from '@bilberry/domain/limits.js';
import { aJpeg } from '../../../test/aJpeg.js';
import { aReading, someAdvice } from '../../../test/modelReplies.js';
import { startServer } from '../../../test/startServer.js';

const PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

const photo = (mode, image = aJpeg()) => ({ mode, image, text: undefined });

test('a photo goes to the model as a data URL', async (t) => {
  const { analyze, provider } = await startServer(t);

  await analyze(photo('dish'));

  assert.deepEqual(provider.callsTo('reading')[0].body.messages[1].content[1], {
    type: 'image_url',
    image_url: { url: `data:image/jpeg;base64,${aJpeg()}` },
  });
});

test('each mode asks the model in its own way', async (t) => {
  const { analyze, provider } = await startServer(t);

  for (const mode of PHOTO_MODES) await analyze(photo(mode));

  const prompts = provider.callsTo('reading').map(({ body }) => body.messages[0].content);
  assert.equal(new Set(prompts).size, PHOTO_MODES.length);
});

test("a photo's amounts are all marked as assumed", async (t) => {
  const server = await startServer(t);

  const { body } = await server.analyze(photo('raw'));

  assert.deepEqual([body.mode, body.inputText, body.items[0].assumed], ['raw', null, true]);
});

test('only Fridge mode suggests dishes', async (t) => {
  const server = await startServer(t, { advice: someAdvice({ suggestions: ['Banana bread'] }) });

  assert.deepEqual((await server.analyze(photo('fridge'))).body.suggestions, ['Banana bread']);
  assert.deepEqual((await server.analyze(photo('dish'))).body.suggestions, []);
});

test('a photo without food is answered with noFood', async (t) => {
  const server = await startServer(t, { reading: aReading({ items: [] }) });

  assert.equal((await server.analyze(photo('dish'))).body.code, 'noFood');
});

test('a JPEG at both limits is taken', async (t) => {
  const server = await startServer(t);
  const image = aJpeg({ width: 1024, bytes: MAX_IMAGE_BYTES });

  assert.equal((await server.analyze(photo('dish', image))).status, 200);
});

for (const [name, image, code] of [
  ['a PNG', PNG, 'invalidImage'],
  ['an empty image', '', 'invalidImage'],
  ['an address in place of an image', 'https://example.com/lunch.jpg', 'invalidImage'],
  ['a JPEG that breaks off in its header', aJpeg().slice(0, 40), 'invalidImage'],
  ['a JPEG 1,025 px wide', aJpeg({ width: 1025 }), 'invalidImage'],
  ['a JPEG over 2 MB', aJpeg({ bytes: MAX_IMAGE_BYTES + 1 }), 'tooLarge'],
]) {
  test(`${name} is refused as ${code}, with no model call`, async (t) => {
    const server = await startServer(t);

    assert.equal((await server.analyze(photo('dish', image))).body.code, code);
    assert.equal(server.provider.calls.length, 0);
  });
}
