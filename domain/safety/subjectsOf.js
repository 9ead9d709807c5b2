import { CONDITIONS } from '../restrictions.js';
import { CONDITION_RULES, MEDICINE_RULES } from './cautionRules.js';
import { CONDITION_LOOKALIKES, CONDITION_NAMES } from './names/conditions.js';
import { CONDITION_FILLERS, DOSE_FILLERS, MEDICINE_QUALIFIERS } from './names/fillers.js';
import { MEDICINE_LOOKALIKES, MEDICINE_NAMES } from './names/medicines.js';
import { readList, unrecognised } from './readList.js';
import { stemFinder } from './stemFinder.js';

function nameRows(names) {
  return Object.entries(names).map(([ids, stems]) => ({ ids: ids.split(' '), stems }));
}

const findMedicines = stemFinder(
  [
    ...nameRows(MEDICINE_NAMES),
    { isFiller: true, stems: DOSE_FILLERS },
    { isQualifier: true, stems: MEDICINE_QUALIFIERS },
  ],
  [MEDICINE_LOOKALIKES],
);

const findConditions = stemFinder(
  [...nameRows(CONDITION_NAMES), { isFiller: true, stems: CONDITION_FILLERS }],
  [CONDITION_LOOKALIKES],
);

function subjectsIn(entry, kind, find, rulesById) {
  return readList(entry, find).map((part) => {
    const ids = [...new Set(part.rows.flatMap((row) => row.ids))];
    const rules = ids.flatMap((id) => rulesById[id]);
    const words = part.words.map((word) => word.folded);
    return { kind, name: part.typed, words, ids, rules, unchecked: unrecognised(part) };
  });
}

function medicinesIn(entry) {
  return subjectsIn(entry, 'medication', findMedicines, MEDICINE_RULES);
}

function conditionsIn(entry) {
  const kind = 'condition';
  if (!CONDITIONS.includes(entry)) return subjectsIn(entry, kind, findConditions, CONDITION_RULES);
  return [
    { kind, name: entry, words: [], ids: [entry], rules: CONDITION_RULES[entry], unchecked: [] },
  ];
}

/**
 * Each medicine and condition of a profile: its `name` as typed, its `words` without the dose,
 * the `ids` that it was recognised as, their `rules`, and whatever in it stays `unchecked`.
 */
export function subjectsOf({ medications = [], conditions = [] }) {
  const subjects = [...medications.flatMap(medicinesIn), ...conditions.flatMap(conditionsIn)];
  const isSame = (one) => (other) => one.kind === other.kind && one.name === other.name;
  return subjects.filter((subject, index) => subjects.findIndex(isSame(subject)) === index);
}
