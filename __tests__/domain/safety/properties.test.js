import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STATUSES } from '@bilberry/domain/analysis.js';
import { ALLERGENS, FOOD_TAGS } from '@bilberry/domain/foodTags.js';
import { CONDITIONS, DIETS } from '@bilberry/domain/restrictions.js';
import { checkSafety } from '@bilberry/domain/safety/checkSafety.js';
import { NOTE_CODES } from '@bilberry/domain/safety/codes.js';
import { tagsInText } from '@bilberry/domain/safety/tagsInText.js';
import * as fc from 'fast-check';
import { anAnalysis, anItem } from '../../../test/foods.js';
import { onAllergen, typed } from './helpers.js';

const SEEDED = { seed: 4, numRuns: 100 };
const PROFILE = {
  allergens: [...ALLERGENS, 'kiwi', 'shellfish', 'cashews'],
  diets: DIETS,
  conditions: CONDITIONS,
  medications: ['warfarin', 'phenelzine', 'foozol'],
};

const WORDS = 'rice bread gluten-free vegan no coconut milk egg plant kiwi bacon wine 花生 ,'.split(
  ' ',
);
const phrase = fc
  .array(fc.constantFrom(...WORDS), { maxLength: 5 })
  .map((words) => words.join(' '));
const anyText = fc.oneof(phrase, fc.string({ unit: 'grapheme' }), fc.string());
const tags = fc.uniqueArray(fc.constantFrom(...FOOD_TAGS), { maxLength: 3 });
const items = fc.array(
  fc.record({ name: phrase, generic: phrase, contains: tags, mayContain: tags }).map(anItem),
  { minLength: 1, maxLength: 3 },
);
const analysis = fc
  .record({ inputText: phrase, items, unread: fc.array(phrase, { maxLength: 1 }) })
  .map(anAnalysis);
const advice = fc.record({
  verdicts: fc.array(
    fc.record({
      tag: fc.constantFrom(...PROFILE.allergens, ...DIETS),
      status: fc.constantFrom(...STATUSES),
      item: fc.option(phrase),
    }),
    { size: 'medium' },
  ),
  cautions: fc.array(
    fc.record({ medication: fc.constantFrom(...PROFILE.medications), text: phrase }),
  ),
});

function forAll(...arbitrariesAndCheck) {
  fc.assert(fc.property(...arbitrariesAndCheck), SEEDED);
}

function gravities(food, profile = PROFILE) {
  return checkSafety(food, profile).compliance.map(({ status }) => STATUSES.indexOf(status));
}

function assertNoMilder(changed, original) {
  const floor = gravities(original);
  assert.ok(gravities(changed).every((gravity, index) => gravity >= floor[index]));
}

function assertNoNewOk(changed, original, profile) {
  const before = gravities(original, profile);
  assert.ok(
    gravities(changed, profile).every((gravity, index) => gravity > 0 || before[index] === 0),
  );
}

test('no advice makes a verdict milder', () => {
  forAll(analysis, advice, (food, said) => assertNoMilder({ ...food, advice: said }, food));
});

test('no items that the model reads make a verdict milder than the typed text gives', () => {
  forAll(analysis, (food) => assertNoMilder(food, { ...food, items: [] }));
});

test('no advice changes the cautions of the rules', () => {
  forAll(analysis, advice, (food, said) => {
    const { cautions } = checkSafety({ ...food, advice: said }, PROFILE);

    assert.deepEqual(
      cautions.filter(({ source }) => source !== 'ai'),
      checkSafety(food, PROFILE).cautions,
    );
  });
});

test('no title makes a verdict milder', () => {
  forAll(analysis, anyText, (food, title) =>
    assertNoMilder({ ...food, title }, { ...food, title: '' }),
  );
});

test('removing items turns nothing ok', () => {
  forAll(analysis, (food) => {
    const removed = food.items.map((item) => ({ ...item, removed: true }));

    assertNoNewOk({ ...food, items: removed }, food, PROFILE);
  });
});

test('sharing turns no listed allergen or diet ok', () => {
  forAll(analysis, (food) => {
    const { inputText, unread, ...rest } = food;
    const share = { ...rest, textTags: tagsInText(food), hadUnread: unread.length > 0 };

    assertNoNewOk(share, food, { allergens: ALLERGENS, diets: DIETS });
  });
});

test('no other line hides an allergen on a line of its own', () => {
  forAll(anyText, anyText, (before, after) => {
    assert.equal(onAllergen(typed(`${before}\nmilk\n${after}`), 'milk').status, 'warn');
  });
});

test('any words in a profile give verdicts that the app can translate', () => {
  forAll(analysis, anyText, (food, words) => {
    const profile = { allergens: [words], diets: DIETS, conditions: [words], medications: [words] };

    assert.ok(checkSafety(food, profile).compliance.every(({ note }) => NOTE_CODES.includes(note)));
  });
});
