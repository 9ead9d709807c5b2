import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CONDITIONS } from '@bilberry/domain/restrictions.js';
import { checkSafety } from '@bilberry/domain/safety/checkSafety.js';
import { conditionsOf } from '@bilberry/domain/safety/conditionsOf.js';
import { restrictedNutrients } from '@bilberry/domain/safety/restrictedNutrients.js';
import { cautionCodes, containing, providing } from './helpers.js';

for (const [words, ids] of [
  ['CKD stage 3', ['kidneyDisease']],
  ['celiac', ['coeliac']],
  ['20 weeks pregnant', ['pregnancy']],
  ['Schwangerschaft', ['pregnancy']],
  ['G6PD deficiency', ['g6pd']],
  ['2型糖尿病、高血圧', ['diabetes', 'highBloodPressure']],
  ['gestational diabetes', ['diabetes', 'pregnancy']],
  ['kidney stones', []],
  ['adrenal insufficiency', []],
  ['low blood pressure', []],
  ['diabetes insipidus', []],
]) {
  test(`"${words}" means ${ids.join(' and ') || 'no listed condition'}`, () => {
    assert.deepEqual(conditionsOf({ conditions: [words] }), ids);
  });
}

test('every condition is known by its id', () => {
  assert.deepEqual(conditionsOf({ conditions: CONDITIONS }), CONDITIONS);
});

test('a condition that no rule covers is unchecked', () => {
  const { unchecked } = checkSafety(containing(), {
    conditions: ['gout', 'type 2 diabetes, asthma'],
  });

  assert.deepEqual(unchecked, ['asthma']);
});

for (const [condition, tag, code] of [
  ['coeliac', 'gluten', 'gluten'],
  ['kidneyDisease', 'starFruit', 'starFruit'],
  ['gout', 'highPurine', 'gout'],
  ['pregnancy', 'unpasteurisedDairy', 'listeria'],
  ['pku', 'aspartame', 'aspartame'],
  ['g6pd', 'favaBean', 'favaBean'],
  ['haemochromatosis', 'rawShellfish', 'rawFood'],
]) {
  test(`${condition} rules out ${tag}`, () => {
    const { cautions } = checkSafety(containing(tag), { conditions: [condition] });

    assert.deepEqual(
      cautions.filter(({ rulesOut }) => rulesOut).map((caution) => caution.code),
      [code],
    );
  });
}

test('a nutrient is cautioned from its threshold up', () => {
  const codesAt = (potassiumMg) =>
    cautionCodes(providing({ potassiumMg }), { conditions: ['kidneyDisease'] });

  assert.deepEqual([codesAt(399), codesAt(400)], [[], ['potassium']]);
});

test('protein is restricted in kidney disease and PKU alone', () => {
  const limitsProtein = (id) => restrictedNutrients({ conditions: [id] }).includes('proteinG');

  assert.deepEqual(CONDITIONS.filter(limitsProtein), ['kidneyDisease', 'pku']);
});

test('medicines restrict what must be limited or held steady', () => {
  assert.deepEqual(restrictedNutrients({ medications: ['warfarin, losartan'] }), [
    'vitaminKMcg',
    'potassiumMg',
  ]);
});

test('a nutrient that need only be kept apart from a dose is not restricted', () => {
  assert.deepEqual(
    restrictedNutrients({ medications: ['levodopa', 'doxycycline', 'Synthroid'] }),
    [],
  );
});
