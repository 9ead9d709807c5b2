import assert from 'node:assert/strict';
import { test } from 'node:test';
import { someAdvice, someFacts } from '../../../test/modelReplies.js';
import { startServer } from '../../../test/startServer.js';

test('an item\'s tag fails an allergen that the model called "ok"', async (t) => {
  const server = await startServer(t, { facts: someFacts({ contains: ['sesame'] }) });

  const { body } = await server.analyze({ allergens: ['sesame'] });

  assert.equal(body.advice.verdicts[0].status, 'ok');
  assert.equal(body.compliance[0].status, 'fail');
});

test('an allergen in the text is flagged though the model missed it altogether', async (t) => {
  const server = await startServer(t);

  const { body } = await server.analyze({ text: 'banana with peanuts', allergens: ['peanut'] });

  assert.equal(body.compliance[0].status, 'warn');
});

test("a verdict counts even where the model changed the spelling of the user's word", async (t) => {
  const verdicts = [{ tag: 'acai', status: 'fail', item: 'Smoothie' }];
  const server = await startServer(t, { advice: someAdvice({ verdicts }) });

  const { body } = await server.analyze({ text: 'purple smoothie', allergens: ['Açaí'] });

  assert.deepEqual([body.compliance[0].tag, body.compliance[0].status], ['Açaí', 'fail']);
});

test('a caution about a medicine that the user does not take is dropped', async (t) => {
  const taken = { medication: 'warfarin', text: 'Keep vitamin K steady.' };
  const invented = { medication: 'lithium', text: 'Keep salt steady.' };
  const server = await startServer(t, { advice: someAdvice({ cautions: [taken, invented] }) });

  const { body } = await server.analyze({ medications: ['warfarin'] });

  assert.deepEqual(body.advice.cautions, [taken]);
});

test('only the advice question sees the profile', async (t) => {
  const { analyze, provider } = await startServer(t);

  await analyze({ allergens: ['lychee'], medications: ['warfarin'] });

  const knowing = provider.calls.filter(({ body }) => /lychee|warfarin/.test(JSON.stringify(body)));
  assert.deepEqual(
    knowing.map(({ question }) => question),
    ['advice'],
  );
});

test('the reading and the advice are asked for at the same time', async (t) => {
  const server = await startServer(t, {
    advice: () => server.provider.waitForCall('facts').then(() => someAdvice()),
    facts: () => server.provider.waitForCall('advice').then(() => someFacts()),
  });

  assert.equal((await server.analyze()).status, 200);
});
