// The log entries whose samples in the health store are out of date.

/** Queueing an entry again gives it a new position, so a change made during a write is not lost. */
export function queueForHealth(sql, entryId) {
  return sql.runAsync('REPLACE INTO healthQueue (entryId) VALUES (?)', [entryId]);
}

export function listHealthQueue(sql) {
  return sql.getAllAsync('SELECT position, entryId FROM healthQueue ORDER BY position');
}

export function leaveHealthQueue(sql, position) {
  return sql.runAsync('DELETE FROM healthQueue WHERE position = ?', [position]);
}
