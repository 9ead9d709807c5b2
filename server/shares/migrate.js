import pg from 'pg';
import Postgrator from 'postgrator';

/** Brings the schema up to date, all or nothing. Instances that start together take turns. */
export async function migrate(connection) {
  const client = new pg.Client(connection);
  // A lost connection also fails the next query, which is where it is reported.
  client.on('error', () => {});
  try {
    await client.connect();
    await client.query('BEGIN');
    await client.query("SELECT pg_advisory_xact_lock(hashtext('bilberry migrations'))");
    await new Postgrator({
      driver: 'pg',
      migrationPattern: `${import.meta.dirname}/migrations/*.sql`,
      newline: 'LF',
      execQuery: (sql) => client.query(sql),
    }).migrate();
    await client.query('COMMIT');
  } finally {
    await client.end();
  }
}
