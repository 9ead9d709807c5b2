import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DIETS } from '@bilberry/domain/restrictions.js';
import { containing, onDiet, providing, typed, withItem } from './helpers.js';

for (const [diet, tags, status] of [
  ['vegan', ['honey'], 'fail'],
  ['vegan', ['pork'], 'fail'],
  ['vegetarian', ['gelatin'], 'fail'],
  ['vegetarian', ['milk', 'egg'], 'ok'],
  ['pescatarian', ['beef'], 'fail'],
  ['pescatarian', ['fish', 'mollusc'], 'ok'],
  ['halal', ['pork'], 'fail'],
  ['halal', ['alcohol'], 'fail'],
  ['halal', ['meat'], 'warn'],
  ['halal', ['crustacean'], 'ok'],
  ['kosher', ['pork'], 'fail'],
  ['kosher', ['mollusc'], 'fail'],
  ['kosher', ['scalelessFish'], 'fail'],
  ['kosher', ['meat', 'milk'], 'fail'],
  ['kosher', ['meat'], 'warn'],
  ['kosher', ['fish', 'milk'], 'ok'],
  ['glutenFree', ['gluten'], 'fail'],
  ['dairyFree', ['milk'], 'fail'],
  ['jain', ['rootVegetable'], 'fail'],
  ['jain', ['milk'], 'ok'],
  ['noBeef', ['beef'], 'fail'],
  ['noBeef', ['pork'], 'ok'],
]) {
  test(`${tags.join(' with ')} is "${status}" for ${diet}`, () => {
    assert.equal(onDiet(containing(...tags), diet).status, status);
  });
}

test('a food with nothing in it suits every diet', () => {
  assert.deepEqual(
    DIETS.filter((diet) => onDiet(providing({}), diet).status !== 'ok'),
    [],
  );
});

for (const [carbsG, status, note] of [
  [15, 'ok', 'carbsLow'],
  [16, 'warn', 'carbsMedium'],
  [25, 'warn', 'carbsMedium'],
  [26, 'fail', 'carbsHigh'],
]) {
  test(`${carbsG} g of carbohydrate with 5 g of fibre is "${status}" for keto`, () => {
    assert.deepEqual(onDiet(providing({ carbsG, fiberG: 5 }), 'keto'), {
      status,
      note,
      item: null,
    });
  });
}

test('keto is not judged without nutrients', () => {
  assert.equal(onDiet({ title: 'Salad', ingredients: [] }, 'keto').note, 'notChecked');
});

test('grams of alcohol count when its tag is missing', () => {
  assert.equal(onDiet(providing({ alcoholG: 14 }), 'halal').status, 'fail');
});

test('pork in the words is reported ahead of the origin of other meat', () => {
  assert.deepEqual(onDiet(typed('chicken with bacon'), 'halal'), {
    status: 'warn',
    note: 'mentioned',
    item: 'bacon',
  });
});

test('a forbidden word is reported ahead of a possible trace', () => {
  const food = { ...withItem({ mayContain: ['honey'] }), inputText: 'with bacon' };

  assert.equal(onDiet(food, 'vegan').note, 'mentioned');
});

test('dairy in the words beside meat is reported for kosher', () => {
  const food = { ...containing('meat'), inputText: 'fried in butter' };

  assert.deepEqual(onDiet(food, 'kosher'), { status: 'warn', note: 'mentioned', item: 'butter' });
});
