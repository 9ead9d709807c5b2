import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FOOD_TAGS } from '@bilberry/domain/foodTags.js';
import { MAX_SHARE_BYTES } from '@bilberry/domain/limits.js';
import { nutrientSet } from '@bilberry/domain/nutrients.js';
import { checkSafety } from '@bilberry/domain/safety/checkSafety.js';
import {
  analysisShare,
  codeInShareLink,
  planShare,
  shareLink,
  shareSchema,
} from '@bilberry/domain/shares.js';
import { aMeal, anAnalysis, anItem, someNutrients } from '../../test/foods.js';

const keysOf = (object) => Object.keys(object).sort().join(' ');
const sharedData = (fields) => analysisShare(anAnalysis(fields)).data;
const sesameStatus = (food) => checkSafety(food, { allergens: ['sesame'] }).compliance[0].status;

test('a shared result holds only what is on the allow-list', () => {
  const data = sharedData({ compliance: [], cautions: [], imageUri: 'photo.jpg' });

  assert.equal(
    keysOf(data),
    'hadUnread items language nutrients servings sustainability textTags title',
  );
});

test('an item is stripped of anything extra', () => {
  const { items } = sharedData({ items: [anItem({ note: 'for my diabetes' })] });

  assert.equal(keysOf(items[0]), keysOf(anItem()));
});

test('a shared meal holds only what is on the allow-list', () => {
  const meals = [aMeal({ compliance: [], consumed: true, imageUri: 'https://example.com/a' })];

  const { data } = planShare({ date: '2027-03-01', country: null, meals });

  assert.equal(keysOf(data), 'country date meals');
  assert.equal(
    keysOf(data.meals[0]),
    'cookMin ingredients language nutrients prepMin slot steps title',
  );
});

test('a bare list of meals is a plan with a date and no country', () => {
  const { data } = shareSchema.parse({ kind: 'plan', data: [aMeal()] });

  assert.match(data.date, /^\d{4}-\d\d-\d\d$/);
  assert.deepEqual([data.country, data.meals.length], [null, 1]);
});

test('a result with no sign of an allergen is "ok" for the recipient', () => {
  assert.equal(sesameStatus(sharedData()), 'ok');
});

for (const [name, fields] of Object.entries({
  'an allergen only in the typed text': { inputText: 'rice with tahini' },
  'words that were not read': { unread: ['zorblat'] },
  'a removed item': { items: [anItem(), anItem({ contains: ['sesame'], removed: true })] },
})) {
  test(`${name} is never "ok" for the recipient`, () => {
    assert.notEqual(sesameStatus(sharedData(fields)), 'ok');
  });

  test(`a share with ${name} is unchanged by importing it and sharing it again`, () => {
    const data = sharedData(fields);

    assert.deepEqual(analysisShare({ ...data, inputText: null, unread: [] }).data, data);
  });
}

test('40 items with long names, many tags and long figures fit in a share', () => {
  const item = anItem({
    name: 'द'.repeat(80),
    generic: 'x'.repeat(120),
    quantity: 1 / 3,
    grams: 100 / 3,
    nutrients: nutrientSet(() => 1 / 300),
    contains: FOOD_TAGS.slice(0, 8),
    mayContain: FOOD_TAGS.slice(8, 14),
  });

  const share = analysisShare(anAnalysis({ items: Array(40).fill(item) }));

  assert.ok(Buffer.byteLength(JSON.stringify(share)) <= MAX_SHARE_BYTES);
});

for (const [name, fields] of Object.entries({
  'no items': { items: [] },
  '41 items': { items: Array(41).fill(anItem()) },
  'an endless title': { title: 'a'.repeat(5000) },
  'next to no servings': { servings: 1e-300 },
  'an item of next to no weight': { items: [anItem({ grams: 1e-300 })] },
  'negative calories': { nutrients: someNutrients({ kcal: -1 }) },
  'a figure that would overflow a sum': {
    items: [anItem({ nutrients: someNutrients({ ironMg: 1e308 }) })],
  },
  'a tag that the app cannot name': { textTags: ['constructor'] },
})) {
  test(`a share with ${name} is refused`, () => {
    const share = { kind: 'analysis', data: { ...anAnalysis(), ...fields } };

    assert.equal(shareSchema.safeParse(share).success, false);
  });
}

test('a link gives back its code', () => {
  assert.equal(shareLink('aB3_x-9'), 'bilberry://share/aB3_x-9');
  assert.equal(codeInShareLink('bilberry://share/aB3_x-9'), 'aB3_x-9');
});

for (const text of [
  'https://example.com/share/abc',
  'https://example.com/?bilberry://share/abc',
  'bilberry://share/',
  'bilberry://share/../analyze',
  'bilberry://share/abc?server=example.com',
]) {
  test(`${text} is not a share link`, () => {
    assert.equal(codeInShareLink(text), null);
  });
}

test('a renamed result is shared under its new name, with the warnings of its first', () => {
  const { data } = analysisShare(anAnalysis({ title: 'Sesame noodles', ownTitle: 'Lunch' }));
  assert.equal(data.title, 'Lunch');
  assert.ok(data.textTags.includes('sesame'));
});
