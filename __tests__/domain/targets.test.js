import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startingProfile } from '@bilberry/domain/profile.js';
import { targetsFor } from '@bilberry/domain/targets.js';

const YEAR = 2030;
const MAN = { sex: 'male', birthYear: 2000, heightCm: 180, weightKg: 80, activity: 'sedentary' };
const MANUAL = { kcal: 1800, proteinG: 100, carbsG: 200, fatG: 60, fiberG: 30 };

const targetsOf = (changes) => targetsFor({ ...startingProfile(YEAR), ...MAN, ...changes }, YEAR);

for (const [name, changes, kcal] of [
  ['a man gets Mifflin–St Jeor times his activity', {}, 2136],
  ['a woman gets the lower constant', { sex: 'female' }, 1937],
  ['an unspecified sex gets the midpoint', { sex: 'unspecified' }, 2036],
  ['the most active get 1.9 times their resting rate', { activity: 'veryActive' }, 3382],
  ['losing takes off 500 kcal', { goal: 'lose' }, 1636],
  ['gaining adds 300 kcal', { goal: 'gain' }, 2436],
  ['calories never fall below 1,200', { goal: 'lose', heightCm: 150, weightKg: 45 }, 1200],
]) {
  test(name, () => assert.equal(targetsOf(changes).kcal, kcal));
}

test('protein is 1.6 g for each kg', () => {
  assert.equal(targetsOf({}).proteinG, 128);
});

test('an athlete gets 2 g of protein for each kg', () => {
  assert.equal(targetsOf({ athlete: true }).proteinG, 160);
});

test('fat is 30% of the energy and carbohydrate the remainder', () => {
  const { fatG, carbsG } = targetsOf({});
  assert.deepEqual([fatG.toFixed(1), carbsG.toFixed(1)], ['71.2', '245.8']);
});

test('carbohydrate stops at zero', () => {
  const profile = {
    sex: 'female',
    birthYear: 1930,
    heightCm: 120,
    weightKg: 200,
    goal: 'lose',
    athlete: true,
  };
  assert.equal(targetsOf(profile).carbsG, 0);
});

test('manual targets stand whatever the weight', () => {
  const { micro, manual, ...main } = targetsOf({ manualTargets: MANUAL, weightKg: 120 });
  assert.deepEqual(main, MANUAL);
});

test('kidney disease leaves no protein goal, not even a manual one', () => {
  assert.equal(targetsOf({ conditions: ['kidneyDisease'], manualTargets: MANUAL }).proteinG, null);
});

test("with PKU the clinician's figure is the protein goal", () => {
  assert.equal(targetsOf({ conditions: ['pku'], clinicianProteinG: 12 }).proteinG, 12);
});

for (const [who, changes, ironMg] of [
  ['a man', {}, 8],
  ['a woman of 30', { sex: 'female' }, 18],
  ['a woman of 60', { sex: 'female', birthYear: 1970 }, 8],
  ['a pregnant woman', { sex: 'female', conditions: ['pregnancy'] }, 27],
  ['someone of unspecified sex', { sex: 'unspecified' }, 18],
]) {
  test(`${who} needs ${ironMg} mg of iron`, () => {
    assert.equal(targetsOf(changes).micro.ironMg, ironMg);
  });
}
