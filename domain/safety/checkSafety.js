import { allergenVerdict } from './allergenVerdict.js';
import { dietVerdict } from './dietVerdict.js';
import { gatherEvidence } from './gatherEvidence.js';
import { modelCautions } from './modelCautions.js';
import { ruleCautions } from './ruleCautions.js';
import { subjectsOf } from './subjectsOf.js';

/**
 * Judges an analysis, a meal or an imported share against a profile. It weighs the items' tags,
 * the word list and the model's advice, and the worst verdict wins. See docs/safety.md.
 */
export function checkSafety(food, profile) {
  const { allergens = [], diets = [] } = profile;
  const evidence = gatherEvidence(food);
  const subjects = subjectsOf(profile);
  return {
    compliance: [
      ...allergens.map((tag) => ({ tag, kind: 'allergen', ...allergenVerdict(tag, evidence) })),
      ...diets.map((tag) => ({ tag, kind: 'diet', ...dietVerdict(tag, evidence) })),
    ],
    cautions: [
      ...subjects.flatMap((subject) => ruleCautions(subject, evidence)),
      ...modelCautions(food.advice, subjects),
    ],
    unchecked: [...new Set(subjects.flatMap((subject) => subject.unchecked))],
  };
}
