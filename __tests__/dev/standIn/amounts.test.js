import assert from 'node:assert/strict';
import { test } from 'node:test';
import { itemIn, read } from './askStandIn.js';

const AMOUNTS = [
  ['1,5 l water', 1.5, 'l'],
  ['1,500 g potatoes', 1500, 'g'],
  ['1½ cups rice', 1.5, 'cup'],
  ['1-1/2 cups rice', 1.5, 'cup'],
  ['one and a half cups of milk', 1.5, 'cup'],
  ['two hundred and fifty grams of chicken', 250, 'g'],
  ['100gr chicken', 100, 'g'],
  ['2 x 400 g tins tomatoes', 800, 'g'],
  ['2 cans (400 g) chickpeas', 800, 'g'],
  ['2 chicken breasts (300 g)', 300, 'g'],
  ['1 cup (120 g) flour', 120, 'g'],
  ['1 cup + 2 tbsp flour', 1.125, 'cup'],
  ['1 lb 4 oz beef', 1.25, 'lb'],
  ['33 cl beer', 330, 'ml'],
  ['2-3 slices of pizza', 2.5, 'slice'],
  ['half an avocado', 0.5, 'piece'],
  ['eggs x2', 2, 'piece'],
  ['3 garlic cloves', 3, 'clove'],
  ['rice, 200 g', 200, 'g'],
  ['2 eggs at 8:30', 2, 'piece'],
  ['20 g of 85% dark chocolate', 20, 'g'],
  ['some grapes', null, 'serving'],
];

for (const [text, quantity, unit] of AMOUNTS) {
  test(`"${text}" is ${quantity ?? 'an assumed'} ${unit}`, async () => {
    const item = await itemIn(text);

    assert.deepEqual([item.quantity, item.unit], [quantity, unit]);
  });
}

test('a cup weighs what a cup of that food weighs', async () => {
  const { items } = await read('1 cup flour, 1 cup sugar');

  assert.deepEqual(
    items.map(({ grams }) => grams),
    [125, 200],
  );
});

test('amounts may follow their foods with no commas', async () => {
  const { items } = await read('chicken 200g rice 150g');

  assert.deepEqual(
    items.map(({ grams }) => grams),
    [200, 150],
  );
});

test('a size may follow its food', async () => {
  assert.equal((await itemIn('fries (large)')).grams, (await itemIn('large fries')).grams);
});

test('the milk in coffee is a splash', async () => {
  const { items } = await read('coffee with milk');

  assert.ok(items[1].grams < 50);
});

test('figures beside a food are for all of it', async () => {
  const { labels } = await read('protein bar 210 kcal, 20 g protein');

  assert.deepEqual(labels, [
    {
      item: 'protein bar',
      perGrams: null,
      figures: [
        { nutrient: 'kcal', amount: 210 },
        { nutrient: 'proteinG', amount: 20 },
      ],
    },
  ]);
});

test('"per 100 g" is not the amount eaten', async () => {
  const { items, labels } = await read('granola 60g (450 kcal per 100g)');

  assert.deepEqual([items[0].grams, labels[0].perGrams], [60, 100]);
});

test('the sugars and salt of a label are not foods', async () => {
  const { items } = await read('Granola\nPer 100 g\nEnergy 430 kcal\nSugars 30 g\nSalt 0.4 g');

  assert.equal(items.length, 1);
});

test('an unknown food with a label is counted, and clears no allergen', async () => {
  const { mayContain } = await itemIn('Zorg 45 g, 190 kcal');

  assert.ok(mayContain.includes('peanut'));
});
