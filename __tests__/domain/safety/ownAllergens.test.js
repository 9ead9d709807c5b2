import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAnalysis } from '../../../test/foods.js';
import { containing, onAllergen, typed, withItem } from './helpers.js';

for (const [words, tag] of [
  ['peanuts', 'peanut'],
  ['Erdnüsse', 'peanut'],
  ['花生过敏', 'peanut'],
  ['الفول السوداني', 'peanut'],
  ['nuts', 'peanut'],
  ['nuts', 'treeNut'],
  ['Shellfish', 'crustacean'],
  ['Shellfish', 'mollusc'],
  ['dairy', 'milk'],
  ['lactose intolerance', 'milk'],
  ['wheat', 'gluten'],
  ['аллергия на яйца', 'egg'],
  ['kiwi and sesame seeds', 'sesame'],
  ['mushrooms', 'mushroom'],
]) {
  test(`"${words}" fails on the tag ${tag}`, () => {
    assert.equal(onAllergen(containing(tag), words).status, 'fail');
  });
}

for (const [words, tag] of [
  ['shellfish', 'fish'],
  ['tree nuts', 'peanut'],
  ['Erdnüsse', 'treeNut'],
  ['eggplant', 'egg'],
  ['buckwheat', 'gluten'],
  ['coconut', 'treeNut'],
  ['chocolate', 'milk'],
  ['onion', 'rootVegetable'],
]) {
  test(`"${words}" does not mean the tag ${tag}`, () => {
    assert.equal(onAllergen(containing(tag), words).status, 'ok');
  });
}

for (const [words, text] of [
  ['strawberries', 'strawberry jam'],
  ['cherry', 'a bowl of cherries'],
  ['figs', 'one fig'],
  ['raw carrots', 'carrot soup'],
  ['poppy seeds', 'poppyseed loaf'],
  ['peanut carrot', 'carrots'],
  ['allergic to kiwi, papaya', 'papayas'],
  ['Kirschen', 'Sauerkirschsaft'],
  ['Erdbeerallergie', 'Erdbeeren'],
  ['малина', 'чай с малиной'],
  ['荔枝过敏', '我吃了荔枝'],
  ['الرمان', 'عصير رمان'],
  ['पपीता', 'पपीते का रस'],
  ['E621', 'salt, e621'],
  ['E220', 'white wine'],
  ['fresas', 'strawberries'],
  ['tomato', 'chips with ketchup'],
  ['sesame seeds', 'hummus'],
  ['oats', 'gluten-free oats'],
  ['wheat', 'gluten-free wheat starch'],
]) {
  test(`"${words}" is found in "${text}"`, () => {
    assert.equal(onAllergen(typed(text), words).status, 'warn');
  });
}

for (const [words, text] of [
  ['apple', 'pineapple'],
  ['pea', 'a peach and a pear'],
  ['corn', 'black peppercorns'],
  ['poppy seeds', 'pumpkin seeds'],
  ['bell pepper', 'salt and pepper'],
  ['k.*i', 'kimchi'],
  ['constructor', 'an apple'],
]) {
  test(`"${words}" is not found in "${text}"`, () => {
    assert.equal(onAllergen(typed(text), words).status, 'ok');
  });
}

test('an item of that name fails, and the badge says that it was matched by name', () => {
  assert.deepEqual(onAllergen(withItem({ name: 'Cherry pie' }), 'cherries'), {
    status: 'fail',
    note: 'nameFound',
    item: 'Cherry pie',
  });
});

test('a removed item of that name still warns', () => {
  assert.equal(onAllergen(withItem({ name: 'Kiwi', removed: true }), 'kiwi').status, 'warn');
});

test('one kind of nut warns of the others', () => {
  assert.equal(onAllergen(containing('treeNut'), 'cashews').note, 'related');
});

test('the badge says when only the name was sought', () => {
  assert.equal(onAllergen(anAnalysis(), 'kiwi').note, 'nameNotFound');
});

test('it does not say so when the model was asked as well', () => {
  const advice = { verdicts: [{ tag: 'Kiwi', status: 'ok', item: null }], cautions: [] };

  assert.equal(onAllergen(anAnalysis({ advice }), 'kiwi').note, 'notFound');
});

test('an allergen with no word to seek is never ok', () => {
  assert.deepEqual(onAllergen(anAnalysis(), '🥜'), {
    status: 'warn',
    note: 'notChecked',
    item: null,
  });
});
