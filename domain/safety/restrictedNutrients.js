import { subjectsOf } from './subjectsOf.js';

/** The nutrients that a profile's medicines or conditions say to limit or to hold steady. */
export function restrictedNutrients(profile) {
  const limits = subjectsOf(profile)
    .flatMap((subject) => subject.rules)
    .filter((rule) => rule.nutrient && !rule.isAboutTiming);
  return [...new Set(limits.map((rule) => rule.nutrient))];
}
