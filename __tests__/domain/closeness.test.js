import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closeness } from '@bilberry/domain/closeness.js';

for (const [kcal, expected] of [
  [1800, 'onTarget'],
  [2200, 'onTarget'],
  [1500, 'near'],
  [1499, 'under'],
  [2501, 'over'],
]) {
  test(`${kcal} kcal against 2,000 is ${expected}`, () =>
    assert.equal(closeness(kcal, 2000), expected));
}
