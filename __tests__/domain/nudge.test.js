import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nudge } from '@bilberry/domain/nudge.js';

test('steps up grow with the amount', () => {
  assert.deepEqual(
    [0.5, 1, 2, 118, 200].map((amount) => nudge(amount, 1)),
    [0.75, 1.5, 3, 120, 225],
  );
});

test('a step down lands on a round amount', () => {
  assert.deepEqual(
    [1, 2, 118, 200].map((amount) => nudge(amount, -1)),
    [0.75, 1.5, 110, 190],
  );
});

test('a step down never reaches zero', () => {
  assert.equal(nudge(0.25, -1), 0.25);
});
