import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fieldsFromBody, figureFromFields } from '@bilberry/domain/bodyFields.js';

test('a height just short of six feet shows as 6 ft 0 in', () => {
  const fields = fieldsFromBody({ age: 30, heightCm: 182.5, weightKg: 70 });
  assert.deepEqual([fields.ft, fields.in], [6, 0]);
});

test('feet and inches make one height', () => {
  assert.deepEqual(figureFromFields('in', { ft: 5, in: 10 }), { heightCm: 177.8 });
});

test('a weight out of range is no figure', () => {
  assert.deepEqual(figureFromFields('kg', { kg: 700 }), { weightKg: NaN });
});
