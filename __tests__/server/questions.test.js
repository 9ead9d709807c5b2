import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strictJsonSchema } from '../../server/model/strictJsonSchema.js';
import { advice } from '../../server/questions/advice.js';
import { facts } from '../../server/questions/facts.js';
import { reading } from '../../server/questions/reading.js';
import { recipe } from '../../server/questions/recipe.js';
import { aFood, aReading, per100g, someFacts } from '../../test/modelReplies.js';

const accepts = (question, reply) => question.schema.safeParse(reply).success;
const factsWith = (amounts) => someFacts({ per100g: per100g(amounts) });

for (const [food, amounts] of Object.entries({
  cocoa: { kcal: 228, proteinG: 19.6, carbsG: 57.9, fatG: 13.7, fiberG: 37, sugarG: 1.8 },
  vinegar: { kcal: 21, carbsG: 0.9 },
  'baking powder': { kcal: 53, carbsG: 27.7, sodiumMg: 10_600, calciumMg: 5876 },
  erythritol: { kcal: 0, carbsG: 100 },
  'sugar-free gum': { kcal: 160, carbsG: 95 },
  vodka: { kcal: 231, alcoholG: 33.4 },
  'wheat bran': { kcal: 216, proteinG: 15.6, carbsG: 64.5, fatG: 4.3, fiberG: 42.8 },
  milk: { kcal: 61, proteinG: 3.2, carbsG: 4.8, sugarG: 5.1, fatG: 3.3 },
  lard: { kcal: 902, fatG: 100, saturatedFatG: 39 },
  salt: { sodiumMg: 38_758 },
})) {
  test(`the facts of ${food} are plausible`, () => {
    assert.equal(accepts(facts, factsWith(amounts)), true);
  });
}

for (const [fault, amounts] of Object.entries({
  'a negative amount': { ironMg: -1 },
  'macros heavier than the food': { kcal: 520, proteinG: 60, carbsG: 70 },
  'kilojoules in place of calories': { kcal: 371, proteinG: 1.1, carbsG: 22.8, sugarG: 12 },
  'oil with the energy of a spoonful': { kcal: 120, fatG: 100 },
  'rice with a tenth of its energy': { kcal: 13, proteinG: 2.7, carbsG: 28 },
  'more sugar than carbohydrate': { kcal: 80, carbsG: 12, sugarG: 25 },
  'more saturated fat than fat': { kcal: 45, fatG: 5, saturatedFatG: 20 },
  'more sodium than food': { sodiumMg: 400_000 },
})) {
  test(`facts with ${fault} are refused`, () => {
    assert.equal(accepts(facts, factsWith(amounts)), false);
  });
}

test('facts that omit a nutrient are refused', () => {
  const { cholineMg, ...incomplete } = per100g();

  assert.equal(accepts(facts, someFacts({ per100g: incomplete })), false);
});

test('facts with a tag from outside the list are refused', () => {
  assert.equal(accepts(facts, someFacts({ contains: ['wheat'] })), false);
});

for (const [fault, fields] of Object.entries({
  'a negative quantity': { items: [aFood({ quantity: -2 })] },
  'a piece that weighs nothing': { items: [aFood({ grams: 0 })] },
  '200 ml that weigh a gram': { items: [aFood({ quantity: 200, unit: 'ml', grams: 1 })] },
  'a teaspoon of 100 g': { items: [aFood({ quantity: 1, unit: 'tsp', grams: 100 })] },
  'no servings': { servings: 0 },
  'a label for no item': { labels: [{ item: 'Bar', perGrams: 100, figures: [] }] },
})) {
  test(`a reading with ${fault} is refused`, () => {
    assert.equal(accepts(reading, aReading(fields)), false);
  });
}

function nodesOf(schema) {
  const children = [Object.values(schema.properties ?? {}), schema.items ?? [], schema.anyOf ?? []];
  return [schema, ...children.flat().flatMap(nodesOf)];
}

for (const question of [reading, facts, advice, recipe]) {
  const schema = strictJsonSchema(question.schema);

  test(`every object of the ${question.name} schema is closed and fully required`, () => {
    assert.equal(schema.type, 'object');
    for (const node of nodesOf(schema).filter(({ properties }) => properties)) {
      assert.equal(node.additionalProperties, false);
      assert.deepEqual(node.required, Object.keys(node.properties));
    }
  });

  test(`the ${question.name} schema has no bounds, lengths or references`, () => {
    for (const keyword of nodesOf(schema).flatMap(Object.keys)) {
      assert.doesNotMatch(keyword, /min|max|\$/i);
    }
  });
}
