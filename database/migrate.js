import { codedError } from '../services/codedError.js';
import { firstTables } from './migrations/001-firstTables.js';

// Migration n takes the database to format n. Add new ones at the end; never edit a released one.
const MIGRATIONS = [firstTables];

export async function migrate(sql, migrations = MIGRATIONS) {
  const { user_version: stored } = await sql.getFirstAsync('PRAGMA user_version');
  if (stored > migrations.length) {
    throw codedError('tooNew', `Format ${stored} is newer than this app.`);
  }

  for (let format = stored + 1; format <= migrations.length; format += 1) {
    await sql.withTransactionAsync(async () => {
      await sql.execAsync(migrations[format - 1]);
      await sql.execAsync(`PRAGMA user_version = ${format}`);
    });
  }
}
