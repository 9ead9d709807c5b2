import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseNumber } from '@bilberry/domain/parseNumber.js';

for (const [typed, number] of [
  ['1.5', 1.5],
  ['1,5', 1.5],
  [',5', 0.5],
  ['2.', 2],
  ['0,250', 0.25],
  [' 70 ', 70],
  ['1½', 1.5],
  ['1 1/2', 1.5],
  ['3/4', 0.75],
  ['1 200', 1200],
  ['٢٥٠', 250],
  ['١٫٥', 1.5],
  ['१२', 12],
  ['１００', 100],
]) {
  test(`"${typed}" is ${number}`, () => assert.equal(parseNumber(typed, ','), number));
}

for (const typed of ['', '-5', '1e3', '1/0', '1.2.3', 'two', '1 kg', 'Infinity']) {
  test(`"${typed}" is not a number`, () => assert.equal(parseNumber(typed, ','), NaN));
}

test('"1,200" is twelve hundred where commas group thousands', () => {
  assert.equal(parseNumber('1,200', ','), 1200);
});

test('"1,200" is one point two where full stops group thousands', () => {
  assert.equal(parseNumber('1,200', '.'), 1.2);
});
