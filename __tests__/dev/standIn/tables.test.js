import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CATALOG } from '../../../dev/standIn/foods/catalog.js';
import { readTable } from '../../../dev/standIn/readTable.js';
import { facts } from '../../../server/questions/facts.js';
import { askStandIn, genericsIn, itemIn } from './askStandIn.js';

test('every row gives facts that the server accepts', async () => {
  for (const { name } of CATALOG) {
    const { per100g } = await askStandIn(facts, { food: name });

    assert.notEqual(per100g, null, name);
  }
});

test('no two rows have the same name', () => {
  const rows = ['foods', 'dishes', 'recipes'].flatMap((table) => readTable(table, []));

  assert.equal(CATALOG.length, rows.length);
});

test('every name in the tables reads as its own row', async () => {
  for (const { baseName, otherNames } of CATALOG) {
    for (const name of [baseName, ...otherNames]) {
      const foods = (await genericsIn(name)).map((generic) => generic.split(',')[0]);

      assert.deepEqual(foods, [baseName], name);
    }
  }
});

test('a banana has about 105 kcal', async () => {
  const { grams, per100g } = await itemIn('banana');

  assert.equal(Math.round((grams * per100g.kcal) / 100), 105);
});

test('a dish has the energy of its ingredients', async () => {
  const energyOf = ({ grams, per100g }) => (grams * per100g.kcal) / 100;
  const parts = await Promise.all(['70 g bread', '50 g ham', '8 g butter'].map(itemIn));

  const sandwich = await itemIn('ham sandwich');

  const sum = parts.reduce((total, part) => total + energyOf(part), 0);
  assert.equal(Math.round(energyOf(sandwich)), Math.round(sum));
});

test('a dish has the tags of the dishes inside it', async () => {
  const { contains } = await itemIn('pesto pasta');

  assert.ok(contains.includes('treeNut'));
});

test('an unknown food has no figures', async () => {
  const { per100g } = await askStandIn(facts, { food: 'moon rock' });

  assert.equal(per100g, null);
});
