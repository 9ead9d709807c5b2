// Targets are kept by the day they began, so that a new goal leaves past days as they were.

export function saveTargets(sql, since, targets) {
  return sql.runAsync('REPLACE INTO targets (since, json) VALUES (?, ?)', [
    since,
    JSON.stringify(targets),
  ]);
}

/** A day from before the user began is held to their first targets. */
export async function findTargetsOn(sql, day) {
  const row = await sql.getFirstAsync(
    `SELECT json FROM targets
     WHERE since <= max(?, (SELECT min(since) FROM targets))
     ORDER BY since DESC LIMIT 1`,
    [day],
  );
  return row ? JSON.parse(row.json) : null;
}
