/** The optional pages of the profile, in the order that onboarding asks them. */
export const topics = {
  athlete: { icon: 'run-fast' },
  diets: { icon: 'leaf', kind: 'diet' },
  allergens: { icon: 'peanut-outline', kind: 'allergen', takesOwnWords: true },
  conditions: { icon: 'heart-pulse', kind: 'condition', takesOwnWords: true },
  medications: { icon: 'pill', kind: 'medication', takesOwnWords: true },
  cuisines: { icon: 'noodles', kind: 'cuisine', takesOwnWords: true },
};
