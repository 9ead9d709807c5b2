import { foldText } from '../foldText.js';
import { subjectsOf } from './subjectsOf.js';

/** "Warfarin", "warfarin 5 mg" and "Coumadin" are alike, so a changed dose keeps its cautions. */
function areAlike(one, other) {
  const [first, second] = [foldText(one.name), foldText(other.name)];
  return (
    first.includes(second) || second.includes(first) || one.ids.some((id) => other.ids.includes(id))
  );
}

function isStillTaken(medication, subjects) {
  return subjectsOf({ medications: [medication] }).some((named) =>
    subjects.some((subject) => areAlike(named, subject)),
  );
}

/** The model's own cautions, for the medicines that are in today's profile. */
export function modelCautions(advice, subjects) {
  return (advice?.cautions ?? [])
    .filter(({ medication }) => isStillTaken(medication, subjects))
    .map(({ medication, text }) => ({
      kind: 'medication',
      subject: medication,
      code: 'ai',
      source: 'ai',
      rulesOut: false,
      item: null,
      text,
    }));
}
