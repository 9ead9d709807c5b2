export const GRADES = ['A', 'B', 'C', 'D', 'E'];

/** A food's grade, from its kg of CO2e per kg. */
export function footprintGrade(co2ePerKg) {
  if (co2ePerKg < 2) return 'A';
  if (co2ePerKg < 5) return 'B';
  if (co2ePerKg < 10) return 'C';
  if (co2ePerKg < 20) return 'D';
  return 'E';
}

/** Items count by their energy, so that a glass of water cannot improve a steak's grade. */
export function overallGrade(items) {
  if (items.length === 0) return 'A';
  const hasEnergy = items.some((item) => item.nutrients.kcal > 0);
  const weightOf = (item) => (hasEnergy ? item.nutrients.kcal : item.grams);
  const weight = items.reduce((total, item) => total + weightOf(item), 0);
  const footprint = items.reduce(
    (total, item) => total + item.co2ePerKg * (weightOf(item) / weight),
    0,
  );
  return footprintGrade(footprint);
}
