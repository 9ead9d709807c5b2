import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkSafety } from '@bilberry/domain/safety/checkSafety.js';
import { tagsInText } from '@bilberry/domain/safety/tagsInText.js';
import { aMeal, anAnalysis, anIngredient } from '../../../test/foods.js';
import { containing, onAllergen, typed, withItem } from './helpers.js';

function advised(food, tag, status) {
  return { ...food, advice: { verdicts: [{ tag, status, item: 'Sauce' }], cautions: [] } };
}

function recipe(name, step) {
  return aMeal({ ingredients: [anIngredient({ name })], steps: [step] });
}

test('an item that contains the allergen fails, and is named', () => {
  const { compliance } = checkSafety(containing('sesame'), { allergens: ['sesame'] });

  assert.deepEqual(compliance, [
    { tag: 'sesame', kind: 'allergen', status: 'fail', note: 'contains', item: 'House special' },
  ]);
});

test('an item that may contain it warns', () => {
  assert.deepEqual(onAllergen(withItem({ mayContain: ['soy'] }), 'soy'), {
    status: 'warn',
    note: 'mayContain',
    item: 'House special',
  });
});

test('a food with no sign of it is ok', () => {
  assert.deepEqual(onAllergen(anAnalysis(), 'soy'), { status: 'ok', note: 'notFound', item: null });
});

test('a word that the model missed warns, and is quoted as typed', () => {
  assert.deepEqual(onAllergen(typed('Reis mit Erdnüssen'), 'peanut'), {
    status: 'warn',
    note: 'mentioned',
    item: 'Erdnüssen',
  });
});

test('a word in unspaced text is quoted without its neighbours', () => {
  assert.equal(onAllergen(typed('朝はピーナッツバターを食べた'), 'peanut').item, 'ピーナッツ');
});

test('the generic name of an item is searched too', () => {
  assert.equal(onAllergen(withItem({ generic: 'sauce, peanut' }), 'peanut').status, 'warn');
});

test('a generic name is read with its qualifiers first', () => {
  assert.equal(onAllergen(withItem({ generic: 'milk, coconut, canned' }), 'milk').status, 'ok');
});

test('the model cannot clear a tag', () => {
  assert.equal(onAllergen(advised(containing('egg'), 'egg', 'ok'), 'egg').status, 'fail');
});

test('the model can fail what the rules pass', () => {
  assert.deepEqual(onAllergen(advised(anAnalysis(), 'egg', 'fail'), 'egg'), {
    status: 'fail',
    note: 'aiFail',
    item: 'Sauce',
  });
});

test('a removed item still warns', () => {
  assert.deepEqual(onAllergen(withItem({ contains: ['egg'], removed: true }), 'egg'), {
    status: 'warn',
    note: 'removed',
    item: 'House special',
  });
});

test('unread text warns', () => {
  assert.equal(onAllergen(anAnalysis({ unread: ['zzyx'] }), 'egg').note, 'unread');
});

test('a walnut is a tree nut even if the model forgets that tag', () => {
  assert.equal(onAllergen(containing('walnut'), 'treeNut').status, 'fail');
});

test('ordinary oats may hold gluten', () => {
  assert.equal(onAllergen(containing('oats'), 'gluten').note, 'mayContain');
});

test('a new title cannot clear the typed text', () => {
  const renamed = { ...typed('bread'), title: 'Gluten-free bread' };

  assert.equal(onAllergen(renamed, 'gluten').status, 'warn');
});

test('a recipe is checked before it has tags, nutrients or advice', () => {
  const draft = { title: 'Salad', ingredients: [{ name: 'Kale' }], steps: ['Top with peanuts.'] };

  assert.equal(onAllergen(draft, 'peanut').item, 'peanuts');
});

test('a step may call a substitute by its short name', () => {
  assert.equal(onAllergen(recipe('Rice noodles', 'Drain the noodles.'), 'gluten').status, 'ok');
});

for (const [ingredient, step, allergen] of [
  ['Eggplant', 'Brush with egg.', 'egg'],
  ['Peanut butter', 'Melt the butter.', 'milk'],
  ['Oat milk', 'Finish with condensed milk.', 'milk'],
  ['Sojamilch', 'Kuhmilch zugeben.', 'milk'],
  ['Egg-free mayonnaise', 'Add an egg.', 'egg'],
  ['Gluten-free pasta', 'Serve with bread.', 'gluten'],
]) {
  test(`${ingredient} does not excuse "${step}"`, () => {
    assert.equal(onAllergen(recipe(ingredient, step), allergen).status, 'warn');
  });
}

test('a share keeps the warning of the text that it leaves behind', () => {
  const share = anAnalysis({ inputText: undefined, textTags: tagsInText(typed('rice, tahini')) });

  assert.equal(onAllergen(share, 'sesame').status, 'warn');
});

test('a share of partly unread text warns', () => {
  assert.equal(
    onAllergen(anAnalysis({ unread: undefined, hadUnread: true }), 'egg').note,
    'unread',
  );
});

test('the tags in text come from the typed words, the unread ones, the title and an earlier share', () => {
  const food = { inputText: 'tofu', unread: ['tahini'], title: 'Prawns', textTags: ['lupin'] };

  assert.deepEqual(tagsInText(food), ['soy', 'crustacean', 'sesame', 'lupin']);
});

test('an empty profile has no findings', () => {
  assert.deepEqual(checkSafety(containing('peanut'), {}), {
    compliance: [],
    cautions: [],
    unchecked: [],
  });
});
