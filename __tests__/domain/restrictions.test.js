import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitOwnWords } from '@bilberry/domain/restrictions.js';

test('a typed list splits at the commas of any script', () => {
  assert.deepEqual(splitOwnWords('kiwi, mango、そば، ثوم;'), ['kiwi', 'mango', 'そば', 'ثوم']);
});

test('a decimal comma stays in its dose', () => {
  assert.deepEqual(splitOwnWords('Ramipril 2,5 mg'), ['Ramipril 2,5 mg']);
});
