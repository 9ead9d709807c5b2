const ON_TARGET_WITHIN = 0.1;
const NEAR_WITHIN = 0.25;

/** How close a day's energy came to that day's target. */
export function closeness(kcal, targetKcal) {
  const miss = Math.abs(kcal - targetKcal) / targetKcal;
  if (miss <= ON_TARGET_WITHIN) return 'onTarget';
  if (miss <= NEAR_WITHIN) return 'near';
  return kcal < targetKcal ? 'under' : 'over';
}
