import { subjectsOf } from './subjectsOf.js';

/** "Warfarin 3 mg", "warfarin 5 mg" and "Coumadin" are alike, so a new dose keeps its cautions. */
function areAlike(one, other) {
  return (
    one.words.some((word) => other.words.includes(word)) ||
    one.ids.some((id) => other.ids.includes(id)) ||
    one.name === other.name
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
