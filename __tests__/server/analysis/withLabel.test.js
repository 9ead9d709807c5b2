import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { withLabel } from '../../../server/analysis/withLabel.js';
import { per100g } from '../../../test/modelReplies.js';

const MUFFIN = per100g({
  kcal: 400,
  proteinG: 5,
  carbsG: 50,
  sugarG: 30,
  fiberG: 2,
  fatG: 20,
  saturatedFatG: 4,
  ironMg: 1.5,
});

function labelled(stated, { usual = MUFFIN, perGrams = 100, itemGrams = 100 } = {}) {
  const figures = Object.entries(stated).map(([nutrient, amount]) => ({ nutrient, amount }));
  return withLabel(usual, { perGrams, figures }, itemGrams);
}

test('figures for a serving are scaled by its weight', () => {
  assert.equal(labelled({ kcal: 120 }, { perGrams: 40 }).kcal, 300);
});

test('figures with no weight are for the whole item', () => {
  assert.equal(labelled({ kcal: 500 }, { perGrams: null, itemGrams: 250 }).kcal, 200);
});

test('kilojoules become calories', () => {
  assert.equal(Math.round(labelled({ kJ: 1046 }).kcal), 250);
});

test('stated calories win over stated kilojoules', () => {
  assert.equal(labelled({ kJ: 1046, kcal: 248 }).kcal, 248);
});

test('salt becomes sodium', () => {
  assert.equal(labelled({ saltG: 1.25 }).sodiumMg, 500);
});

test('a stated zero is kept', () => {
  assert.equal(labelled({ sugarG: 0 }).sugarG, 0);
});

test('vitamins and minerals that the label omits keep their usual figures', () => {
  assert.equal(labelled({ kcal: 200 }).ironMg, 1.5);
});

test('half the usual energy halves the macros that were not stated', () => {
  const { proteinG, carbsG, sugarG, fatG, saturatedFatG } = labelled({ kcal: 200 });

  assert.deepEqual([proteinG, carbsG, sugarG, fatG, saturatedFatG], [2.5, 25, 15, 10, 2]);
});

test('the macros that were not stated share the energy that is left', () => {
  const { proteinG, carbsG, fatG } = labelled({ kcal: 270, proteinG: 20 });

  assert.deepEqual([proteinG, carbsG, fatG], [20, 25, 10]);
});

test('with no energy stated, energy follows the stated macros', () => {
  assert.equal(labelled({ proteinG: 25 }).kcal, 480);
});

test('sugar that was not stated fits beside the stated fibre', () => {
  assert.equal(labelled({ carbsG: 20, fiberG: 17 }).sugarG, 3);
});

test('whatever is stated stands, and no figure turns negative or infinite', () => {
  const keys = ['kcal', 'proteinG', 'carbsG', 'sugarG', 'fiberG', 'fatG', 'saturatedFatG'];
  const amounts = fc.dictionary(fc.constantFrom(...keys), fc.nat(100));

  fc.assert(
    fc.property(amounts, amounts, (usual, stated) => {
      const figures = labelled(stated, { usual: per100g(usual) });

      assert.deepEqual({ ...figures, ...stated }, figures);
      assert.ok(Object.values(figures).every((amount) => amount >= 0 && amount < Infinity));
    }),
    { seed: 1, numRuns: 500 },
  );
});
