import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

/** The rows of a CSV file in tables/. The cells of `listColumns` are split at each "|". */
export function readTable(name, listColumns) {
  return parse(readFileSync(new URL(`tables/${name}.csv`, import.meta.url)), {
    columns: true,
    on_record: (row) => ({
      ...row,
      ...Object.fromEntries(listColumns.map((key) => [key, row[key].split('|').filter(Boolean)])),
    }),
  });
}
