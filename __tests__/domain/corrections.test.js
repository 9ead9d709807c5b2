import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withItemGrams, withItemRemoved, withServings } from '@bilberry/domain/corrections.js';
import { atPortion, PORTIONS } from '@bilberry/domain/portions.js';
import * as fc from 'fast-check';
import { anAnalysis, anItem } from '../../test/foods.js';

const SEEDED = { seed: 7, numRuns: 200 };
const ITEM_COUNT = 4;

const grams = fc.integer({ min: 1, max: 2000 });
const index = fc.nat(ITEM_COUNT - 1);
const servings = fc.integer({ min: 1, max: 24 });
const items = fc.array(fc.record({ grams, kcal: fc.nat(3000) }), {
  minLength: ITEM_COUNT,
  maxLength: ITEM_COUNT,
});
const edit = fc.oneof(
  fc.tuple(fc.constant(withItemGrams), index, grams),
  fc.tuple(fc.constant(withItemRemoved), index, fc.boolean()),
  fc.tuple(fc.constant(withServings), servings),
);

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function assertClose(actual, expected) {
  assert.ok(Math.abs(actual - expected) < 1e-6, `${actual} is not ${expected}`);
}

test('totals equal the sum of the items after any edits', () => {
  const property = fc.property(items, fc.array(edit), (given, edits) => {
    let analysis = anAnalysis({ items: given.map(anItem) });
    for (const [correct, ...inputs] of edits) analysis = correct(analysis, ...inputs);

    const kcalOf = (item, at) =>
      item.removed ? 0 : (item.grams * given[at].kcal) / given[at].grams;
    assertClose(analysis.nutrients.kcal * analysis.servings, sum(analysis.items.map(kcalOf)));
  });
  fc.assert(property, SEEDED);
});

test('servings and portion each scale exactly once', () => {
  const property = fc.property(
    items,
    servings,
    servings,
    fc.constantFrom(...PORTIONS),
    (given, read, chosen, portion) => {
      const analysis = withServings(
        anAnalysis({ items: given.map(anItem), servings: read }),
        chosen,
      );

      const whole = sum(given.map((item) => item.kcal));
      assertClose(atPortion(analysis.nutrients, portion).kcal, (whole / chosen) * (portion / 100));
    },
  );
  fc.assert(property, SEEDED);
});

test('the quantity follows the grams', () => {
  const analysis = anAnalysis({ items: [anItem({ quantity: 2, grams: 100 })] });
  assert.equal(withItemGrams(analysis, 0, 150).items[0].quantity, 3);
});

test('a corrected amount is no longer assumed', () => {
  const analysis = anAnalysis({ items: [anItem({ assumed: true })] });
  assert.equal(withItemGrams(analysis, 0, 150).items[0].assumed, false);
});
