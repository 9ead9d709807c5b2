// Things there is only one of: the `profile` and the `draft`.

export async function findDocument(sql, name) {
  const row = await sql.getFirstAsync('SELECT json FROM documents WHERE name = ?', [name]);
  return row ? JSON.parse(row.json) : null;
}

export function saveDocument(sql, name, value) {
  return sql.runAsync('REPLACE INTO documents (name, json) VALUES (?, ?)', [
    name,
    JSON.stringify(value),
  ]);
}
