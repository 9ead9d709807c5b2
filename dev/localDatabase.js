import { userInfo } from 'node:os';
import pg from 'pg';

/** A database's address on the local PostgreSQL. PGHOST, PGPORT, PGUSER and PGPASSWORD apply. */
export function localDatabaseUrl(name) {
  const user = process.env.PGUSER ?? userInfo().username;
  return `postgres:///${name}?${new URLSearchParams({ user })}`;
}

/** Runs one statement on its own connection, and resolves to the rows. */
export async function queryLocalDatabase(name, sql, values) {
  const client = new pg.Client({
    connectionString: localDatabaseUrl(name),
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function ensureLocalDatabase(name) {
  const sql = 'SELECT FROM pg_database WHERE datname = $1';
  const existing = await queryLocalDatabase('postgres', sql, [name]);
  if (existing.length > 0) return;
  await queryLocalDatabase('postgres', `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}
