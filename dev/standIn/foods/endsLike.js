import pluralize from 'pluralize';
import { readTable } from '../readTable.js';

const ENDINGS = Object.fromEntries(
  readTable('nameEndings', ['words']).map(({ role, words }) => [
    role,
    words.map(pluralize.singular),
  ]),
);

/** Whether a name ends in one of the words that tables/nameEndings.csv gives this role. */
export function endsLike(name, role) {
  const singular = ` ${pluralize.singular(name.toLowerCase())}`;
  return ENDINGS[role].some((ending) => singular.endsWith(` ${ending}`));
}
