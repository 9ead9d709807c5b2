import { checkSafety } from '@bilberry/domain/safety/checkSafety.js';
import { anAnalysis, anItem, someNutrients } from '../../../test/foods.js';

/** An analysis of this text by a model that noticed nothing in it. */
export function typed(inputText, language = 'en') {
  return anAnalysis({ inputText, language });
}

/** An analysis of one item, whose words give nothing away unless the fields do. */
export function withItem(fields) {
  return anAnalysis({ items: [anItem({ name: 'House special', generic: 'dish', ...fields })] });
}

export function containing(...tags) {
  return withItem({ contains: tags });
}

export function providing(amounts) {
  return withItem({ nutrients: someNutrients(amounts) });
}

export function onAllergen(food, allergen) {
  const [{ status, note, item }] = checkSafety(food, { allergens: [allergen] }).compliance;
  return { status, note, item };
}

export function onDiet(food, diet) {
  const [{ status, note, item }] = checkSafety(food, { diets: [diet] }).compliance;
  return { status, note, item };
}

export function cautionCodes(food, profile) {
  return checkSafety(food, profile).cautions.map(({ code }) => code);
}
