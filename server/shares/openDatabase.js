import pg from 'pg';
import { ApiError } from '../ApiError.js';
import { migrate } from './migrate.js';

const TIMEOUT_MS = 5000;

/**
 * PostgreSQL, which may be down at any time, even at the start. The first query that reaches it
 * migrates it, and a query that fails throws `sharesUnavailable`.
 */
export function openDatabase(url, log) {
  const connection = { connectionString: url, connectionTimeoutMillis: TIMEOUT_MS };
  const pool = new pg.Pool({ ...connection, query_timeout: TIMEOUT_MS });
  pool.on('error', ({ code }) => log.warn({ code }, 'PostgreSQL closed an idle connection.'));
  let migration = null;

  function migrateOnce() {
    migration ??= migrate(connection).catch((error) => {
      migration = null;
      throw error;
    });
    return migration;
  }

  return {
    async query(sql, values) {
      try {
        await migrateOnce();
        return await pool.query(sql, values);
      } catch (error) {
        const detail = `Shares are unavailable (${error.code ?? error.message}). Set DATABASE_URL \
to a database on a running PostgreSQL.`;
        throw new ApiError('sharesUnavailable', { detail });
      }
    },

    close: () => pool.end(),
  };
}
