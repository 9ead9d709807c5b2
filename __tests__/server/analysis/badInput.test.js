import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ERROR_STATUS } from '@bilberry/domain/errorCodes.js';
import { aFood, aReading, gramsOfFood } from '../../../test/modelReplies.js';
import { startServer } from '../../../test/startServer.js';

const foods = (count) => Array.from({ length: count }, (_, n) => gramsOfFood(10, `Food ${n}`));

function assertRefused({ status, body }, code) {
  assert.deepEqual([status, body.code], [ERROR_STATUS[code], code]);
  assert.match(body.message, /\w+ \w+/);
}

for (const [name, fields, code] of [
  ['an empty text', { text: '' }, 'emptyText'],
  ['a text of spaces and bullets', { text: ' \u200b\r\n• \n' }, 'emptyText'],
  ['a text of 8,001 characters', { text: 'a'.repeat(8001) }, 'textTooLong'],
  ['a text of ligatures that unfold', { text: '\ufdfa'.repeat(8000) }, 'textTooLong'],
  ['a bare link', { text: ' https://example.com/best-pancakes?print=1\n' }, 'linkOnly'],
  ['a link with no scheme', { text: 'example.com/pancakes' }, 'linkOnly'],
  ['a number for the text', { text: 5 }, 'invalidRequest'],
  ['an unknown mode', { mode: 'video' }, 'invalidRequest'],
  ['an unknown language', { language: 'xx' }, 'invalidRequest'],
  ['an unknown diet', { diets: ['carnivore'] }, 'invalidRequest'],
  ['a string for the allergens', { allergens: 'peanut' }, 'invalidRequest'],
]) {
  test(`${name} is refused as ${code}, with no model call`, async (t) => {
    const server = await startServer(t);

    assertRefused(await server.analyze(fields), code);
    assert.equal(server.provider.calls.length, 0);
  });
}

for (const body of ['{"mode": "text", "te', '', 'null', '[]']) {
  test(`the body '${body}' is an invalid request`, async (t) => {
    const server = await startServer(t);

    assertRefused(await server.post('/analyze', body), 'invalidRequest');
  });
}

test('the message names the field at fault', async (t) => {
  const server = await startServer(t);

  const { body } = await server.analyze({ medications: [7] });

  assert.match(body.message, /^medications\.0: .*string/);
});

for (const [name, reading, code] of [
  ['no food', { items: [], servings: 0, title: '' }, 'noFood'],
  ['41 items', { items: foods(41) }, 'tooManyItems'],
  ['a tonne of food', { items: [aFood({ quantity: 1000, unit: 'kg' })] }, 'tooLarge'],
  ['500 servings', { servings: 500 }, 'tooLarge'],
]) {
  test(`a text with ${name} is refused as ${code}, with no facts fetched`, async (t) => {
    const server = await startServer(t, { reading: aReading(reading) });

    assertRefused(await server.analyze(), code);
    assert.equal(server.provider.callsTo('reading').length, 1);
    assert.equal(server.provider.callsTo('facts').length, 0);
  });
}

test('a link among words that name no food gets the request for ingredients', async (t) => {
  const server = await startServer(t, { reading: aReading({ items: [] }) });

  assertRefused(await server.analyze({ text: 'try this: https://example.com/r/1' }), 'linkOnly');
});

for (const text of ['rice.beans', 'banana https://example.com/r/1']) {
  test(`"${text}" is more than a link`, async (t) => {
    const server = await startServer(t);

    assert.equal((await server.analyze({ text })).status, 200);
  });
}

test('8,000 characters and 40 items are analysed whole', async (t) => {
  const server = await startServer(t, { reading: aReading({ items: foods(40) }) });
  const text = 'sesame'.padStart(8000, 'rice,');

  const { body } = await server.analyze({ text });

  assert.equal(body.items.length, 40);
  assert.equal(server.provider.callsTo('reading')[0].input.text, text);
});

for (const [path, code] of [
  ['/nothing', 'notFound'],
  ['/shares/%zz', 'invalidRequest'],
]) {
  test(`the address ${path} is answered with the code ${code}`, async (t) => {
    const server = await startServer(t);

    assertRefused(await server.send(path), code);
  });
}
