import { listMeals } from './meals.js';

export function savePlan(sql, { date, country, unfilled, createdAt }) {
  return sql.runAsync(
    `INSERT INTO plans (date, country, unfilled, createdAt) VALUES (?, ?, ?, ?)
     ON CONFLICT (date) DO UPDATE SET country = excluded.country, unfilled = excluded.unfilled`,
    [date, country, JSON.stringify(unfilled), createdAt],
  );
}

export async function findPlan(sql, date) {
  const row = await sql.getFirstAsync('SELECT * FROM plans WHERE date = ?', [date]);
  if (!row) return null;
  return { ...row, unfilled: JSON.parse(row.unfilled), meals: await listMeals(sql, date) };
}

export function erasePlan(sql, date) {
  return sql.runAsync('DELETE FROM plans WHERE date = ?', [date]);
}
