import initSqlJs from 'sql.js';

/** A sql.js database behind the calls of expo-sqlite that the app uses. */
function asExpoDatabase(sqlite) {
  async function getAllAsync(source, params) {
    const statement = sqlite.prepare(source, params);
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  }

  return {
    getAllAsync,
    getFirstAsync: async (source, params) => (await getAllAsync(source, params))[0] ?? null,
    runAsync: async (source, params) => ({ changes: sqlite.run(source, params).getRowsModified() }),
    execAsync: async (source) => sqlite.exec(source),
    async withTransactionAsync(work) {
      sqlite.exec('BEGIN');
      try {
        await work();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

/** Real SQLite in memory. Like a file, it keeps its data from one launch to the next. */
export function createSqliteStorage() {
  let database = null;
  return {
    async open() {
      const { Database } = await initSqlJs();
      database ??= asExpoDatabase(new Database());
      return database;
    },
    async destroy() {
      database = null;
    },
  };
}
