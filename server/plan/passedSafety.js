import { checkSafety } from '@bilberry/domain/safety/checkSafety.js';
import { RefusedRecipe } from './RefusedRecipe.js';

/** "Check that the meat is halal" may stand. A forbidden food in the recipe's words may not. */
const breaksDiet = ({ status, note }) => status === 'fail' || note === 'mentioned';

function objectionsIn({ compliance, cautions }) {
  const ruledOut = cautions.filter((caution) => caution.rulesOut);
  return {
    allergen: compliance.filter(({ kind, status }) => kind === 'allergen' && status !== 'ok'),
    diet: compliance.filter((verdict) => verdict.kind === 'diet' && breaksDiet(verdict)),
    medicine: ruledOut.filter(({ kind }) => kind === 'medication'),
    condition: ruledOut.filter(({ kind }) => kind === 'condition'),
  };
}

/** The findings of the safety check. Throws if a plan for this profile must not hold the meal. */
export function passedSafety(meal, profile) {
  const findings = checkSafety(meal, profile);
  const objections = objectionsIn(findings);
  const reason = Object.keys(objections).find((key) => objections[key].length > 0);
  if (!reason) return findings;

  const foods = Object.values(objections).flatMap((list) => list.flatMap(({ item }) => item ?? []));
  throw new RefusedRecipe(reason, foods);
}
