import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deficiencyRisks } from '@bilberry/domain/deficiencyRisks.js';
import { startingProfile } from '@bilberry/domain/profile.js';
import { targetsFor } from '@bilberry/domain/targets.js';
import { someNutrients } from '../../test/foods.js';

const targets = targetsFor(startingProfile(2030), 2030);
const THREE_DAYS = ['2030-01-01', '2030-01-02', '2030-01-09'];

/** One entry for each date, on target for all but the given amounts. */
function risksOf(amounts, { dates = THREE_DAYS, profile = {} } = {}) {
  const entries = dates.map((date) => ({
    date,
    nutrients: someNutrients({ ...targets.micro, ...amounts }),
  }));
  return deficiencyRisks(entries, targets, profile)?.map(({ key, level }) => `${key} ${level}`);
}

test('many entries on two days are not enough data', () => {
  assert.equal(risksOf({}, { dates: ['2030-01-01', '2030-01-01', '2030-01-02'] }), undefined);
});

test('70% of a target is no risk', () => {
  assert.deepEqual(risksOf({ calciumMg: 700 }), []);
});

test('under 70% is a risk', () => {
  assert.deepEqual(risksOf({ calciumMg: 699 }), ['calciumMg risk']);
});

test('under 40% is a high risk', () => {
  assert.deepEqual(risksOf({ calciumMg: 399 }), ['calciumMg highRisk']);
});

test('the worst gap comes first', () => {
  assert.deepEqual(risksOf({ calciumMg: 500, ironMg: 0 }), ['ironMg highRisk', 'calciumMg risk']);
});

test('vitamin K is never urged on someone who takes warfarin', () => {
  assert.deepEqual(risksOf({ vitaminKMcg: 0 }, { profile: { medications: ['warfarin'] } }), []);
});

test('potassium is never urged on someone with kidney disease', () => {
  assert.deepEqual(risksOf({ potassiumMg: 0 }, { profile: { conditions: ['kidneyDisease'] } }), []);
});
