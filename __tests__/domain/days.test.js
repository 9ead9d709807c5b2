import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOf, eatingTime, shiftDay, slotAt } from '@bilberry/domain/days.js';

process.env.TZ = 'America/Los_Angeles';

test('a late evening belongs to the local day', () => {
  assert.equal(dayOf(new Date('2030-01-02T07:30Z')), '2030-01-01');
});

test('a day on is one date on, also when the clocks go back', () => {
  assert.equal(shiftDay('2030-11-03', 1), '2030-11-04');
});

test('the hour suggests the slot', () => {
  const slots = [8, 13, 16, 19, 23].map((hour) => slotAt(new Date(2030, 0, 1, hour)));
  assert.deepEqual(slots, ['breakfast', 'lunch', 'snack', 'dinner', 'snack']);
});

test("an earlier day's dinner was eaten that evening", () => {
  assert.deepEqual(
    eatingTime('2030-01-01', 'dinner', new Date(2030, 0, 3)),
    new Date(2030, 0, 1, 19),
  );
});

test('nothing was eaten in the future', () => {
  const now = new Date(2030, 0, 1, 9);
  assert.equal(eatingTime('2030-01-02', 'dinner', now), now);
});
