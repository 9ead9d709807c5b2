const STEPS = [
  { below: 1, step: 0.25 },
  { below: 2, step: 0.5 },
  { below: 20, step: 1 },
  { below: 50, step: 5 },
  { below: 200, step: 10 },
  { below: Infinity, step: 25 },
];
const HAIR = 1e-6;

/** The next round amount above (1) or below (-1). Steps grow with the amount, and stop short of 0. */
export function nudge(amount, direction) {
  const from = amount + direction * HAIR;
  const { step } = STEPS.find(({ below }) => from < below);
  const round = direction > 0 ? Math.ceil : Math.floor;
  return round(from / step) * step || amount;
}
