import { randomBytes } from 'node:crypto';
import { ensureLocalDatabase, localDatabaseUrl, queryLocalDatabase } from '../dev/localDatabase.js';

/** A new, empty database on the local PostgreSQL. The caller drops it. */
export async function createTestDatabase() {
  const name = `bilberry_test_${randomBytes(6).toString('hex')}`;
  await ensureLocalDatabase(name);
  return {
    url: localDatabaseUrl(name),
    query: (sql, values) => queryLocalDatabase(name, sql, values),
    drop: () => queryLocalDatabase('postgres', `DROP DATABASE ${name} WITH (FORCE)`),

    /** Ends its connections and refuses new ones, as a PostgreSQL that is shutting down does. */
    async takeDown() {
      await queryLocalDatabase('postgres', `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      const sql = 'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1';
      await queryLocalDatabase('postgres', sql, [name]);
    },
    bringUp: () => queryLocalDatabase('postgres', `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
  };
}
