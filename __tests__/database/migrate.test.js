import { migrate } from '../../database/migrate.js';
import { createSqliteStorage } from '../../test/createSqliteStorage.js';

const FIRST = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";
const SECOND = 'ALTER TABLE notes ADD COLUMN stars INTEGER DEFAULT 3';

let sql;
beforeEach(async () => {
  sql = await createSqliteStorage().open();
  await migrate(sql, [FIRST]);
});

test('only the migrations that are new run, and the data stays', async () => {
  await migrate(sql, [FIRST, SECOND]);
  expect(await sql.getAllAsync('SELECT * FROM notes')).toEqual([{ text: 'kept', stars: 3 }]);
});

test('a migration that fails halfway leaves the data as it was', async () => {
  await expect(migrate(sql, [FIRST, 'DELETE FROM notes; NOT SQL'])).rejects.toThrow();
  expect(await sql.getAllAsync('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
});

test('a database from a newer app is refused', async () => {
  await expect(migrate(sql, [])).rejects.toMatchObject({ code: 'tooNew' });
});
