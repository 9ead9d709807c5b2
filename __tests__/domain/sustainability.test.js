import assert from 'node:assert/strict';
import { test } from 'node:test';
import { footprintGrade, overallGrade } from '@bilberry/domain/sustainability.js';
import { anItem } from '../../test/foods.js';

test('the grades change at 2, 5, 10 and 20 kg of CO2e for each kg', () => {
  assert.equal([1.9, 2, 4.9, 5, 9.9, 10, 19.9, 20].map(footprintGrade).join(''), 'ABBCCDDE');
});

test('the whole is weighted by energy, so water does not improve a steak', () => {
  const steak = anItem({ kcal: 500, grams: 200, co2ePerKg: 99 });
  const water = anItem({ kcal: 0, grams: 5000, co2ePerKg: 0 });
  assert.equal(overallGrade([steak, water]), 'E');
});

test('foods with no energy still get a grade', () => {
  assert.equal(overallGrade([anItem({ kcal: 0, co2ePerKg: 3 })]), 'B');
});
