import { restrictedNutrients } from './safety/restrictedNutrients.js';

const TIPS = [
  { id: 'carbsBefore', urges: 'carbsG' },
  { id: 'carbsAfter', urges: 'carbsG' },
  { id: 'proteinAfter', urges: 'proteinG' },
  { id: 'rehydrate', urges: 'sodiumMg' },
  { id: 'sleep', urges: null },
];

export function athleteTips(profile) {
  const restricted = restrictedNutrients(profile);
  return TIPS.filter((tip) => !restricted.includes(tip.urges)).map((tip) => tip.id);
}
