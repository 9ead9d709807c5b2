import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ALLERGENS } from '@bilberry/domain/foodTags.js';
import { SLOTS } from '@bilberry/domain/meal.js';
import { DIETS } from '@bilberry/domain/restrictions.js';
import { RECIPES } from '../../../dev/standIn/foods/catalog.js';
import { facts } from '../../../server/questions/facts.js';
import { recipe } from '../../../server/questions/recipe.js';
import { askStandIn } from './askStandIn.js';

const LUNCH = {
  slot: 'lunch',
  date: '2027-03-01',
  language: 'en',
  country: null,
  targets: { kcal: 600, proteinG: 33, carbsG: 72, fatG: 20 },
  diets: [],
  allergens: [],
  conditions: [],
  medications: [],
  cuisines: [],
  athlete: false,
  modestProtein: false,
  avoid: [],
  leaveOut: [],
};

const PROFILES = [
  ...DIETS.map((diet) => ({ diets: [diet] })),
  { diets: ['vegan', 'glutenFree'] },
  { allergens: ALLERGENS },
];

const recipeFor = async (input) => (await askStandIn(recipe, { ...LUNCH, ...input })).recipe;
const rowOf = ({ title }) => RECIPES.find(({ name }) => name === title);

for (const country of new Set([null, ...RECIPES.map((row) => row.country)])) {
  test(`every diet and allergy gets four different meals in ${country ?? 'any country'}`, async () => {
    for (const profile of PROFILES) {
      const day = await Promise.all(SLOTS.map((slot) => recipeFor({ ...profile, slot, country })));

      const titles = day.flatMap((meal) => meal?.title ?? []);
      assert.equal(new Set(titles).size, 4, JSON.stringify(profile));
    }
  });
}

test('a country with no dishes gets no recipe', async () => {
  assert.equal(await recipeFor({ country: 'IS' }), null);
});

test('a travel country decides the dish', async () => {
  assert.equal(rowOf(await recipeFor({ country: 'JP', cuisines: ['thai'] })).country, 'JP');
});

test('a preferred cuisine comes first', async () => {
  assert.equal(rowOf(await recipeFor({ cuisines: ['thai'] })).country, 'TH');
});

test('regenerating gives another meal', async () => {
  const first = await recipeFor({});

  const second = await recipeFor({ avoid: [first.title] });

  assert.notEqual(second.title, first.title);
});

test('a week has seven different lunches', async () => {
  const dates = [1, 2, 3, 4, 5, 6, 7].map((day) => `2027-03-0${day}`);

  const lunches = await Promise.all(dates.map((date) => recipeFor({ date })));

  assert.equal(new Set(lunches.map(({ title }) => title)).size, 7);
});

test('no ingredient even may contain an allergen of the profile', async () => {
  const { ingredients } = await recipeFor({ allergens: ALLERGENS });

  for (const { generic } of ingredients) {
    const { contains, mayContain } = await askStandIn(facts, { food: generic });
    assert.ok(![...contains, ...mayContain].some((tag) => ALLERGENS.includes(tag)), generic);
  }
});
