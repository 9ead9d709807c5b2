// An entry keeps its own title and nutrients, already scaled by its portion, so that it outlives
// its source. It is `mirrored` when it was made while health sync was on.

function entryFrom(row) {
  return { ...row, mirrored: row.mirrored === 1, nutrients: JSON.parse(row.nutrients) };
}

/** Saves nothing when the entry is a second one for the same meal. */
export function saveEntry(sql, entry) {
  const { id, date, slot, eatenAt, sourceType, sourceId, title, portion, mirrored, nutrients } =
    entry;
  return sql.runAsync(
    `INSERT INTO logEntries
       (id, date, slot, eatenAt, sourceType, sourceId, title, portion, mirrored, nutrients)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE
       SET slot = excluded.slot, portion = excluded.portion, nutrients = excluded.nutrients
     ON CONFLICT DO NOTHING`,
    [
      id,
      date,
      slot,
      eatenAt,
      sourceType,
      sourceId,
      title,
      portion,
      Number(mirrored),
      JSON.stringify(nutrients),
    ],
  );
}

export async function findEntry(sql, id) {
  const row = await sql.getFirstAsync('SELECT * FROM logEntries WHERE id = ?', [id]);
  return row ? entryFrom(row) : null;
}

export async function listEntriesOn(sql, day) {
  const rows = await sql.getAllAsync('SELECT * FROM logEntries WHERE date = ? ORDER BY eatenAt', [
    day,
  ]);
  return rows.map(entryFrom);
}

/** The entries of the last `count` days that have any, up to and including `lastDay`. */
export async function listEntriesOfLoggedDays(sql, lastDay, count) {
  const rows = await sql.getAllAsync(
    `SELECT * FROM logEntries WHERE date IN
       (SELECT DISTINCT date FROM logEntries WHERE date <= ? ORDER BY date DESC LIMIT ?)`,
    [lastDay, count],
  );
  return rows.map(entryFrom);
}

/** `month` is `YYYY-MM`. */
export function listDailyKcal(sql, month) {
  return sql.getAllAsync(
    `SELECT date, sum(json_extract(nutrients, '$.kcal')) AS kcal
     FROM logEntries WHERE date BETWEEN ? AND ? GROUP BY date`,
    [`${month}-01`, `${month}-31`],
  );
}

export async function listMirroredEntryIds(sql) {
  const rows = await sql.getAllAsync('SELECT id FROM logEntries WHERE mirrored = 1');
  return rows.map((row) => row.id);
}

export function eraseEntry(sql, id) {
  return sql.runAsync('DELETE FROM logEntries WHERE id = ?', [id]);
}
