import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { codedError } from './codedError.js';
import { databaseKey } from './databaseKey.js';
import { deleteIfPresent } from './deleteIfPresent.js';

const FILE_NAME = 'bilberry.db';

// The database has a folder to itself, so that its journal and log files go when it does.
const folder = () => new Directory(Paths.document, 'database');

const keyLost = (cause) => codedError('keyLost', 'The database key is missing or wrong.', cause);

// Plain SQLite accepts a key and then ignores it.
async function requireSqlCipher() {
  const probe = await openDatabaseAsync(':memory:');
  const version = await probe.getFirstAsync('PRAGMA cipher_version');
  await probe.closeAsync();
  if (!version) throw new Error('This build lacks SQLCipher, so it cannot encrypt the database.');
}

async function findOrCreateKey() {
  const key = await databaseKey.read().catch((error) => {
    throw keyLost(error);
  });
  if (key) return key;
  // Secure store also answers null for a key that it can no longer decrypt.
  if (new File(folder(), FILE_NAME).exists) throw keyLost();
  return databaseKey.create();
}

async function connect() {
  await requireSqlCipher();
  const key = await findOrCreateKey();
  const database = await openDatabaseAsync(FILE_NAME, { useNewConnection: true }, folder().uri);
  try {
    await database.execAsync(`PRAGMA key = "x'${key}'"`);
    // A wrong key shows only at the first read.
    await database.getFirstAsync('SELECT count(*) FROM sqlite_master');
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error.message.includes('file is not a database') ? keyLost(error) : error;
  }
}

let connection = null;

export const encryptedStorage = {
  /**
   * Resolves to the one connection that holds the key. Never call its
   * `withExclusiveTransactionAsync`, which opens a second connection without the key.
   * Rejects with the code 'keyLost' when the key is missing or does not open the database.
   */
  open() {
    connection ??= connect().catch((error) => {
      connection = null;
      throw error;
    });
    return connection;
  },

  async destroy() {
    const database = await connection?.catch(() => null);
    connection = null;
    await database?.closeAsync();
    // The key goes last, so that an interruption never leaves a database without one.
    deleteIfPresent(folder());
    await databaseKey.remove();
  },
};
