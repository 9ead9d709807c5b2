import assert from 'node:assert/strict';
import { test } from 'node:test';
import { genericsIn, read } from './askStandIn.js';

const PANCAKES = `Sunday pancakes
Serves 4

Ingredients
- 200 g plain flour (or spelt, if you have it)
- 2 large eggs, beaten
- 300ml milk
- 1 tbsp butter, plus extra for the pan
- juice of 1 lemon

Method
1. Whisk the flour, the 2 eggs and 100 ml milk.
2. Fry for 2 minutes a side.`;

test('a recipe gives its title and servings', async () => {
  const { title, servings } = await read(PANCAKES);

  assert.deepEqual([title, servings], ['Sunday pancakes', 4]);
});

test('ingredients that the method repeats count once', async () => {
  assert.deepEqual(await genericsIn(PANCAKES), [
    'wheat flour',
    'egg',
    'whole milk',
    'butter',
    'lemon juice',
  ]);
});

test('notes and method are not unread', async () => {
  const { unread } = await read(PANCAKES);

  assert.deepEqual(unread, []);
});

test('what only the method measures out is added', async () => {
  const generics = await genericsIn(`${PANCAKES}\n3. Top with 2 tbsp honey.`);

  assert.equal(generics.at(-1), 'honey');
});

test('a method needs no heading, and a cooking time does not start it', async () => {
  const text = 'Mince\nCook time: 30 mins\n500 g beef mince\n1 onion\nFry the mince and onion.';

  assert.deepEqual(await genericsIn(text), ['ground beef, raw', 'onion, raw']);
});

test('ingredients are raw or dry', async () => {
  const generics = await genericsIn('Pilaf (serves 2): 150 g rice, 2 boneless, skinless thighs');

  assert.deepEqual(generics, ['white rice, dry', 'chicken thigh, raw']);
});

test('a dish above its ingredients is a title', async () => {
  const { title } = await read('Pancakes\n200 g flour\n2 eggs\n300 ml milk');

  assert.equal(title, 'Pancakes');
});

test('a dish above other foods is a food', async () => {
  const generics = await genericsIn('Pancakes\n2 rashers bacon\n1 coffee');

  assert.equal(generics[0], 'pancake');
});

test('a tenth of the oil for deep frying counts', async () => {
  const { items } = await read('Chips\nServes 4\n1 kg potatoes\n900 g oil, for frying');

  assert.equal(items[1].grams, 90);
});
