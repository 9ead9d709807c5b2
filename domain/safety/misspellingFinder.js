import editDistance from 'damerau-levenshtein';
import { foldStems } from './searchable.js';

// Shorter names are too often one slip from another medicine, as Avil is from Advil.
const SHORTEST_NAME = 7;
const ENDING = /[aeo]$/;

function longNames(rows) {
  return rows
    .flatMap((row) => foldStems(row.stems).map((stem) => ({ row, stem: stem.trim() })))
    .filter(({ stem }) => stem.length >= SHORTEST_NAME);
}

/** One letter after the first is wrong, missing, extra, or swapped with the next. */
function isOneSlipFrom(stem, word) {
  if (word[0] !== stem[0] || Math.abs(word.length - stem.length) > 1) return false;
  return editDistance(word, stem).steps === 1;
}

/**
 * Makes a function that gives the rows whose name a folded word plainly misspells. `otherNames`
 * lists the real names that only look like a misspelling. A stem has no ending, so "diazapam" and
 * "amlodapine" are both one slip away.
 */
export function misspellingFinder(rows, otherNames) {
  let names;
  return (word) => {
    if (foldStems(otherNames).some((name) => word.startsWith(name))) return [];
    names ??= longNames(rows);
    const forms = [word, word.replace(ENDING, '')];
    return names
      .filter(({ stem }) => forms.some((form) => isOneSlipFrom(stem, form)))
      .map(({ row }) => row);
  };
}
