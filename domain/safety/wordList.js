import { stemFinder } from './stemFinder.js';
import { ar } from './words/ar.js';
import { de } from './words/de.js';
import { en } from './words/en.js';
import { es } from './words/es.js';
import { fr } from './words/fr.js';
import { hi } from './words/hi.js';
import { it } from './words/it.js';
import { ja } from './words/ja.js';
import { ko } from './words/ko.js';
import { pt } from './words/pt.js';
import { ru } from './words/ru.js';
import { zh } from './words/zh.js';

/*
 * Each language has five tables. The first four are keyed by food tags.
 *
 *   names        what the tag itself is called, and so what an allergy to it is called
 *   foods        its kinds, and the foods and dishes that usually hold it
 *   falseFriends foods whose name is an ordinary word elsewhere, so they count in this language only
 *   freeOf       substitutes made without the tag; `*` stands for the food that a label describes
 *   lookalikes   keyed by a stem: the phrases in which that stem means something else
 *
 * A stem matches anywhere inside a text, unless `_` ties it to the edge of a word. A phrase that
 * can also mean the real thing is never cleared: "yogur de coco" is usually dairy.
 */
export const VOCABULARIES = { ar, de, en, es, fr, hi, it, ja, ko, pt, ru, zh };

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

function labelRows(row) {
  return row.stems.split(',').map((written) => {
    const label = written.trim();
    return {
      ...row,
      stems: label.replace('*', ''),
      describesNext: label.endsWith('*'),
      describesPrevious: label.startsWith('*'),
    };
  });
}

const find = stemFinder(
  [...['names', 'foods', 'falseFriends'].flatMap(rowsOf), ...rowsOf('freeOf').flatMap(labelRows)],
  Object.values(VOCABULARIES).map(({ lookalikes }) => lookalikes),
);

/** Every language's `foods` and free-of `labels` that stand in a folded text. */
export function searchWordList(folded) {
  const matches = find(folded);
  return {
    foods: matches.filter(({ row }) => row.table !== 'freeOf'),
    labels: matches.filter(({ row }) => row.table === 'freeOf'),
  };
}
