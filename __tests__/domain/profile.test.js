import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startingProfile, withAllowedGoal } from '@bilberry/domain/profile.js';

const YEAR = 2030;
const goalOf = (changes) =>
  withAllowedGoal({ ...startingProfile(YEAR), goal: 'lose', ...changes }, YEAR).goal;

test('an adult of ordinary weight may lose', () => {
  assert.equal(goalOf({}), 'lose');
});

for (const [when, changes] of [
  ['under 18', { birthYear: YEAR - 17 }],
  ['in pregnancy', { conditions: ['pregnancy'] }],
  ['below a BMI of 18.5', { heightCm: 170, weightKg: 53 }],
]) {
  test(`losing becomes maintaining ${when}`, () => assert.equal(goalOf(changes), 'maintain'));
}
