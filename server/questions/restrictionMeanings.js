import { ALLERGENS, FOOD_TAG_MEANINGS } from '@bilberry/domain/foodTags.js';

const DIET_MEANINGS = {
  vegan: 'nothing from an animal, honey included',
  vegetarian: 'no meat, fish, shellfish or gelatin',
  pescatarian: 'no meat or gelatin',
  keto: 'very little carbohydrate in a serving',
  halal: 'no pork or alcohol; other meat and gelatin only if halal',
  kosher: 'no pork, shellfish or fish without scales, no meat with dairy; meat only if kosher',
  glutenFree: 'no wheat, rye, barley or spelt; oats only if gluten-free',
  dairyFree: 'nothing made from animal milk',
  jain: 'vegetarian, with no egg, honey, alcohol, mushroom, root, tuber, onion or garlic',
  noBeef: 'no flesh, fat or stock of cattle',
};

/** Prompt lines that explain the ids in a profile. The user's own words never enter a prompt. */
export function restrictionMeanings({ diets, allergens }) {
  return [
    ...diets.map((diet) => `The diet ${diet} means: ${DIET_MEANINGS[diet]}.`),
    ...ALLERGENS.filter((tag) => allergens.includes(tag)).map(
      (tag) => `The allergen ${tag} means: ${FOOD_TAG_MEANINGS[tag]}.`,
    ),
  ].join('\n');
}
