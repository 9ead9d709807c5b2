import { CONDITIONS } from '../restrictions.js';
import { subjectsOf } from './subjectsOf.js';

/** The ids of a profile's conditions, whether they were picked or typed in the user's own words. */
export function conditionsOf({ conditions }) {
  const ids = subjectsOf({ conditions }).flatMap((subject) => subject.ids);
  return CONDITIONS.filter((id) => ids.includes(id));
}
