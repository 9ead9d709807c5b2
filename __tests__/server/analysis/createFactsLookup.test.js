import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFactsLookup } from '../../../server/analysis/createFactsLookup.js';
import { someFacts } from '../../../test/modelReplies.js';

/** A lookup whose model calls stay open until the test answers them. */
function slowLookup() {
  const calls = [];
  const factsFor = createFactsLookup(
    (question, input, signal) => new Promise((answer) => calls.push({ answer, signal })),
  );
  function caller() {
    const controller = new AbortController();
    const facts = factsFor('rice', controller.signal);
    async function hangUp() {
      controller.abort();
      await assert.rejects(facts, { name: 'AbortError' });
    }
    return { facts, hangUp };
  }
  return { calls, caller };
}

test('callers who want the same food at once share one call', async () => {
  const { calls, caller } = slowLookup();
  const [first, second] = [caller(), caller()];

  calls[0].answer(someFacts());

  assert.deepEqual([await first.facts, await second.facts], [someFacts(), someFacts()]);
  assert.equal(calls.length, 1);
});

test('a shared call goes on when the caller who began it hangs up', async () => {
  const { calls, caller } = slowLookup();
  const [first, second] = [caller(), caller()];

  await first.hangUp();

  assert.equal(calls[0].signal.aborted, false);
  calls[0].answer(someFacts());
  assert.deepEqual(await second.facts, someFacts());
});

test('a shared call stops when its last caller hangs up', async () => {
  const { calls, caller } = slowLookup();
  const [first, second] = [caller(), caller()];

  await first.hangUp();
  await second.hangUp();

  assert.equal(calls[0].signal.aborted, true);
});

test('a caller who comes after a stopped call gets a new one', async () => {
  const { calls, caller } = slowLookup();
  await caller().hangUp();

  const latecomer = caller();
  calls[1].answer(someFacts());

  assert.deepEqual(await latecomer.facts, someFacts());
});
