import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkSafety } from '@bilberry/domain/safety/checkSafety.js';
import { anAnalysis, anItem, someNutrients } from '../../../test/foods.js';
import { cautionCodes, containing, typed } from './helpers.js';

const kale = anItem({ name: 'Kale', nutrients: someNutrients({ vitaminKMcg: 400 }) });
const kaleAndRice = anAnalysis({ items: [anItem(), kale] });

test('a nutrient caution gives the amount, the richest item and the source', () => {
  assert.deepEqual(checkSafety(kaleAndRice, { medications: ['Warfarin 5 mg'] }).cautions, [
    {
      kind: 'medication',
      subject: 'Warfarin 5 mg',
      code: 'vitaminK',
      source: 'NHS',
      rulesOut: false,
      item: 'Kale',
      nutrient: 'vitaminKMcg',
      amount: 400,
    },
  ]);
});

test('a nutrient is judged by one serving', () => {
  const batch = anAnalysis({ items: [kale], servings: 10 });

  assert.deepEqual(cautionCodes(batch, { medications: ['warfarin'] }), []);
});

for (const name of [
  'COUMADIN',
  'warfarin sodium 2,5mg/day',
  'Warfarina',
  'варфарин 5 мг',
  'ワルファリンカリウム錠1mg',
  '华法林钠片',
  '와파린정',
  'الوارفارين',
  'वारफ़रिन',
]) {
  test(`"${name}" is warfarin and nothing else`, () => {
    const { cautions, unchecked } = checkSafety(kaleAndRice, { medications: [name] });

    assert.deepEqual([cautions.map(({ subject }) => subject), unchecked], [[name], []]);
  });
}

for (const [medicine, tag, codes] of [
  ['simvastatin', 'grapefruit', ['grapefruit']],
  ['pravastatin', 'grapefruit', []],
  ['Nardil', 'tyramine', ['tyramine']],
  ['ramipril', 'saltSubstitute', ['saltSubstitute']],
  ['lisinopril/HCTZ 10/12.5', 'liquorice', ['liquorice']],
  ['Synthroid', 'soy', ['lessAbsorbed']],
  ['cipro', 'caffeine', ['caffeine']],
  ['Fosamax', 'honey', ['anyFood']],
  ['co-codamol', 'alcohol', ['alcoholSedation', 'alcoholLiver']],
  ['acetazolamide', 'alcohol', []],
]) {
  test(`${medicine} with ${tag} gives ${codes.join(' and ') || 'no caution'}`, () => {
    assert.deepEqual(cautionCodes(containing(tag), { medications: [medicine] }), codes);
  });
}

for (const [name, slip] of [
  ['warfrin', 'a missing letter'],
  ['warfarrin', 'an extra letter'],
  ['Cumadin 5 mg', 'a missing letter and a dose'],
  ['warfrain', 'two letters swapped'],
  ['warferine', 'a wrong letter and an ending'],
  ['варфорин', 'a wrong letter in Cyrillic'],
]) {
  test(`"${name}", with ${slip}, gets the cautions of warfarin`, () => {
    assert.deepEqual(cautionCodes(kaleAndRice, { medications: [name] }), ['vitaminK']);
  });
}

test('a misspelt medicine is still listed as unchecked', () => {
  assert.deepEqual(checkSafety(kaleAndRice, { medications: ['warfrin'] }).unchecked, ['warfrin']);
});

for (const [name, lookalike, tag] of [
  ['fluvastatin', 'lovastatin', 'grapefruit'],
  ['Celexa', 'Celebrex', 'alcohol'],
  ['Avil', 'Advil', 'alcohol'],
  ['inulin', 'insulin', 'alcohol'],
  ['L-tirosina', 'tiroxina', 'soy'],
]) {
  test(`${name} is not taken for ${lookalike}`, () => {
    assert.deepEqual(cautionCodes(containing(tag), { medications: [name] }), []);
  });
}

test('the word list rules out a food whose tag the model missed', () => {
  const [{ item, rulesOut }] = checkSafety(typed('rice with Stilton'), {
    medications: ['phenelzine'],
  }).cautions;

  assert.deepEqual({ item, rulesOut }, { item: 'Stilton', rulesOut: true });
});

test('natto is cautioned with warfarin though its vitamin K figure is low', () => {
  assert.deepEqual(cautionCodes(typed('納豆巻き'), { medications: ['warfarin'] }), ['natto']);
});

test('a medicine listed twice is cautioned once', () => {
  assert.deepEqual(cautionCodes(kaleAndRice, { medications: ['warfarin', 'warfarin, foozol'] }), [
    'vitaminK',
  ]);
});

test('two rules that say the same of one item give one caution', () => {
  assert.deepEqual(cautionCodes(containing('soy', 'coffee'), { medications: ['Synthroid'] }), [
    'lessAbsorbed',
  ]);
});

for (const [entry, unchecked] of [
  ['Foozol 10 mg', ['Foozol 10 mg']],
  ['warfarin, foozol', ['foozol']],
  ['warfarin and vitamin E 400 IU', ['vitamin E 400 IU']],
  ['warfarin 5mg Foozol 10mg', ['Foozol']],
  ['losartan potassium', []],
  ['warfarin, potassium', ['potassium']],
  ['华法林和奥美拉唑', ['奥美拉唑']],
  ['tablets', ['tablets']],
  ['__proto__', ['__proto__']],
]) {
  test(`"${entry}" leaves ${unchecked[0] ?? 'nothing'} unchecked`, () => {
    assert.deepEqual(checkSafety(anAnalysis(), { medications: [entry] }).unchecked, unchecked);
  });
}

const advised = anAnalysis({
  advice: { verdicts: [], cautions: [{ medication: 'Foozol 5 mg', text: 'Rice slows it.' }] },
});

test('a caution from the model is marked as such', () => {
  assert.deepEqual(checkSafety(advised, { medications: ['Foozol 5 mg'] }).cautions, [
    {
      kind: 'medication',
      subject: 'Foozol 5 mg',
      code: 'ai',
      source: 'ai',
      rulesOut: false,
      item: null,
      text: 'Rice slows it.',
    },
  ]);
});

test('a caution from the model outlasts a change of dose', () => {
  assert.deepEqual(cautionCodes(advised, { medications: ['foozol 10 mg'] }), ['ai']);
});

test('a caution from the model goes when the medicine does', () => {
  assert.deepEqual(cautionCodes(advised, { medications: ['Barzol 5 mg'] }), []);
});
