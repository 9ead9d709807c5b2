import pLimit from 'p-limit';
import { migrate } from './migrate.js';

/**
 * One connection, used by one caller at a time. A second connection would lack the encryption
 * key, and a transaction absorbs any query that runs beside it.
 *
 * `read` and `write` hand the connection to `work`, which passes it to the table modules.
 */
export function createDatabase(storage) {
  const inTurn = pLimit(1);
  let sql;

  async function open() {
    sql = await storage.open();
    await sql.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
    await migrate(sql);
  }

  async function transact(work) {
    let result;
    await sql.withTransactionAsync(async () => {
      result = await work(sql);
    });
    return result;
  }

  return {
    open: () => inTurn(open),
    read: (work) => inTurn(() => work(sql)),
    write: (work) => inTurn(() => transact(work)),
    erase: () => inTurn(() => storage.destroy()),
    idle: () => inTurn(() => {}),
  };
}
