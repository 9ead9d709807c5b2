import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FOOD_TAGS } from '@bilberry/domain/foodTags.js';
import { LANGUAGE_CODES } from '@bilberry/domain/languages.js';
import { NUTRIENTS } from '@bilberry/domain/nutrients.js';
import { CONDITION_RULES, MEDICINE_RULES } from '@bilberry/domain/safety/cautionRules.js';
import { CAUTION_CODES } from '@bilberry/domain/safety/codes.js';
import { mentionsIn } from '@bilberry/domain/safety/mentionsIn.js';
import { CONDITION_NAMES } from '@bilberry/domain/safety/names/conditions.js';
import { MEDICINE_NAMES } from '@bilberry/domain/safety/names/medicines.js';
import { foldStems, searchable } from '@bilberry/domain/safety/searchable.js';
import { VOCABULARIES } from '@bilberry/domain/safety/wordList.js';

const WORD_TAGS = [...FOOD_TAGS, 'natto'];
const RULES = [MEDICINE_RULES, CONDITION_RULES].flatMap(Object.values).flat();
const TAG_TABLES = Object.values(VOCABULARIES).flatMap(({ lookalikes, ...tables }) =>
  Object.values(tables),
);

const idsIn = (table) => Object.keys(table).flatMap((key) => key.split(' '));

test('every language has a vocabulary', () => {
  assert.deepEqual(new Set(Object.keys(VOCABULARIES)), new Set(LANGUAGE_CODES));
});

test('the word list covers the food tags and natto', () => {
  assert.deepEqual(new Set(TAG_TABLES.flatMap(idsIn)), new Set(WORD_TAGS));
});

for (const [language, { names, foods, falseFriends, lookalikes }] of Object.entries(VOCABULARIES)) {
  test(`every word of "${language}" gives its tags when it is typed`, () => {
    const lost = [names, foods, falseFriends].flatMap(Object.entries).flatMap(([tags, list]) =>
      list.split(',').filter((word) => {
        const { folded } = searchable(word.replaceAll('_', ''));
        const found = mentionsIn(folded, language).mentions.map(({ tag }) => tag);
        return !tags.split(' ').every((tag) => found.includes(tag));
      }),
    );

    assert.deepEqual(lost, []);
  });

  test(`every look-alike of "${language}" holds a stem that it is listed under`, () => {
    const idle = Object.entries(lookalikes).flatMap(([stems, list]) =>
      foldStems(list).filter((phrase) => !foldStems(stems).some((stem) => phrase.includes(stem))),
    );

    assert.deepEqual(idle, []);
  });
}

test('a stem of three Latin letters or fewer is tied to the edge of a word', () => {
  const stems = TAG_TABLES.flatMap(Object.values).flatMap(foldStems);

  assert.deepEqual(
    stems.filter((stem) => /^[a-z]{0,3}$/.test(stem)),
    [],
  );
});

test('medicine names and medicine rules have the same groups', () => {
  assert.deepEqual(new Set(idsIn(MEDICINE_NAMES)), new Set(idsIn(MEDICINE_RULES)));
});

test('condition names and condition rules have the same ids', () => {
  assert.deepEqual(new Set(idsIn(CONDITION_NAMES)), new Set(idsIn(CONDITION_RULES)));
});

test('the rules give exactly the listed caution codes', () => {
  assert.deepEqual(new Set(RULES.map(({ code }) => code)), new Set(CAUTION_CODES));
});

test('the rules watch only known tags and nutrients', () => {
  const known = [...WORD_TAGS, ...NUTRIENTS.map(({ key }) => key)];
  const watched = RULES.flatMap((rule) => rule.tags ?? rule.nutrient ?? []);

  assert.deepEqual(
    watched.filter((name) => !known.includes(name)),
    [],
  );
});
