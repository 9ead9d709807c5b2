import { stemFinder } from './stemFinder.js';
import { en } from './words/en.js';

/*
 * Each language has five tables. The first four are keyed by food tags.
 *
 *   names        what the tag itself is called, and so what an allergy to it is called
 *   foods        its kinds, and the foods and dishes that usually hold it
 *   falseFriends foods whose name is an ordinary word elsewhere, so they count in this language only
 *   freeOf       substitutes made without the tag; `*` stands for the food that a label describes
 *   lookalikes   keyed by a stem: the phrases in which that stem means something else
 *
 * A stem matches anywhere inside a text, unless `_` ties it to the edge of a word.
 */
export const VOCABULARIES = { en };

function rowsOf(table) {
  return Object.entries(VOCABULARIES).flatMap(([language, vocabulary]) =>
    Object.entries(vocabulary[table]).map(([tags, stems]) => ({
      table,
      language,
      tags: tags.split(' '),
      stems,
    })),
  );
}

function labelRows({ tags, stems }) {
  return stems.split(',').map((written) => {
    const label = written.trim();
    return {
      tags,
      stems: label.replace('*', ''),
      describesNext: label.endsWith('*'),
      describesPrevious: label.startsWith('*'),
    };
  });
}

export const findFoodWords = stemFinder(
  ['names', 'foods', 'falseFriends'].flatMap(rowsOf),
  Object.values(VOCABULARIES).map(({ lookalikes }) => lookalikes),
);

export const findFreeOfLabels = stemFinder(rowsOf('freeOf').flatMap(labelRows));
