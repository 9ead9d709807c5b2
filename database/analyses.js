import { titleOf } from '@bilberry/domain/corrections.js';
import { foldText } from '@bilberry/domain/foldText.js';

const RECENT_LOOKED_AT = 100;

function searchTextOf({ title, ownTitle, inputText, items = [] }) {
  return foldText([title, ownTitle, inputText, ...items.map((item) => item.name)].join(' '));
}

export function saveAnalysis(sql, analysis) {
  const {
    id,
    createdAt,
    mode,
    status,
    error = null,
    photo = null,
    inputText = null,
    ...result
  } = analysis;
  const title = titleOf(result) ?? null;
  const kcal = result.nutrients?.kcal ?? null;
  return sql.runAsync(
    `REPLACE INTO analyses
       (id, createdAt, mode, status, error, photo, inputText, title, kcal, searchText, result)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      createdAt,
      mode,
      status,
      error,
      photo,
      inputText,
      title,
      kcal,
      searchTextOf(analysis),
      JSON.stringify(result),
    ],
  );
}

export async function findAnalysis(sql, id) {
  const row = await sql.getFirstAsync(
    `SELECT id, createdAt, mode, status, error, photo, inputText, result
     FROM analyses WHERE id = ? AND deleted = 0`,
    [id],
  );
  if (!row) return null;
  const { result, ...columns } = row;
  return { ...JSON.parse(result), ...columns };
}

/** Summaries, newest first, of the analyses that hold every word of `search`. */
export function listAnalyses(sql, { search, limit }) {
  const words = foldText(search).split(' ').filter(Boolean);
  const conditions = ['deleted = 0', ...words.map(() => 'instr(searchText, ?) > 0')];
  return sql.getAllAsync(
    `SELECT id, createdAt, mode, status, error, photo, inputText, title, kcal
     FROM analyses WHERE ${conditions.join(' AND ')}
     ORDER BY createdAt DESC LIMIT ?`,
    [...words, limit],
  );
}

/** The newest finished analyses, one for each title. */
export function listRecentResults(sql, limit) {
  return sql.getAllAsync(
    `SELECT id, title, kcal, max(createdAt) AS createdAt
     FROM (SELECT id, title, kcal, createdAt FROM analyses
           WHERE deleted = 0 AND status = 'done' AND mode != 'fridge'
           ORDER BY createdAt DESC LIMIT ?)
     GROUP BY title ORDER BY createdAt DESC LIMIT ?`,
    [RECENT_LOOKED_AT, limit],
  );
}

export function failPendingAnalyses(sql) {
  return sql.runAsync(
    "UPDATE analyses SET status = 'failed', error = 'interrupted' WHERE status = 'pending'",
  );
}

/** A deleted analysis is only hidden until `eraseAnalysis`, so that the user can undo. */
export function markAnalysisDeleted(sql, id, deleted) {
  return sql.runAsync('UPDATE analyses SET deleted = ? WHERE id = ?', [Number(deleted), id]);
}

export function listDeletedAnalyses(sql) {
  return sql.getAllAsync('SELECT id, photo FROM analyses WHERE deleted = 1');
}

export function eraseAnalysis(sql, id) {
  return sql.runAsync('DELETE FROM analyses WHERE id = ?', [id]);
}
