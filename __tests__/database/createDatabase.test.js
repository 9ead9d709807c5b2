import { createDatabase } from '../../database/createDatabase.js';
import { findDocument, saveDocument } from '../../database/documents.js';
import { createSqliteStorage } from '../../test/createSqliteStorage.js';

test('a write that fails undoes itself, and not the write beside it', async () => {
  const database = createDatabase(createSqliteStorage());
  await database.open();

  await Promise.allSettled([
    database.write(async (sql) => {
      await saveDocument(sql, 'failing', 1);
      throw new Error('The disk is full.');
    }),
    database.write((sql) => saveDocument(sql, 'beside', 2)),
  ]);

  expect(await database.read((sql) => findDocument(sql, 'failing'))).toBeNull();
  expect(await database.read((sql) => findDocument(sql, 'beside'))).toBe(2);
});
