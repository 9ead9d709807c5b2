import { CONDITIONS } from '../restrictions.js';
import { CONDITION_RULES, MEDICINE_RULES } from './cautionRules.js';
import { misspellingFinder } from './misspellingFinder.js';
import { CONDITION_LOOKALIKES, CONDITION_NAMES } from './names/conditions.js';
import { CONDITION_FILLERS, DOSE_FILLERS, MEDICINE_QUALIFIERS } from './names/fillers.js';
import { MEDICINE_LOOKALIKES, MEDICINE_NAMES, NOT_MISSPELLINGS } from './names/medicines.js';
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

const findMisspelt = misspellingFinder(nameRows(MEDICINE_NAMES), NOT_MISSPELLINGS);

const findConditions = stemFinder(
  [...nameRows(CONDITION_NAMES), { isFiller: true, stems: CONDITION_FILLERS }],
  [CONDITION_LOOKALIKES],
);

function subjectOf(part, kind, rulesById, guessedRows = []) {
  const ids = [...new Set([...part.rows, ...guessedRows].flatMap((row) => row.ids))];
  const rules = ids.flatMap((id) => rulesById[id]);
  const words = part.words.map((word) => word.folded);
  return { kind, name: part.typed, words, ids, rules, unchecked: unrecognised(part) };
}

/** A misspelt name gets its rules but stays unchecked too, because the guess may be wrong. */
function medicinesIn(entry) {
  return readList(entry, findMedicines).map((part) => {
    const guessedRows = part.unknownWords.flatMap((word) => findMisspelt(word.folded));
    return subjectOf(part, 'medication', MEDICINE_RULES, guessedRows);
  });
}

function conditionsIn(entry) {
  const kind = 'condition';
  if (!CONDITIONS.includes(entry)) {
    return readList(entry, findConditions).map((part) => subjectOf(part, kind, CONDITION_RULES));
  }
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
