import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { emptyThePhone, filesUnder, writeFile } from '../../test/native/phoneFiles.js';
import { sqlCipherConnection } from '../../test/native/sqlCipher.js';
import { encryptedStorage } from '../../services/encryptedStorage.js';

jest.mock('expo-crypto', () => jest.requireActual('../../test/native/expoCrypto.js').expoCrypto);
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-secure-store');

const OLD_KEY = 'a'.repeat(64);
const OTHER_KEY = 'b'.repeat(64);

let storedKey;

const anOldDatabase = () => writeFile(new File(Paths.document, 'database/bilberry.db'), OLD_KEY);

function connectWith(overrides) {
  openDatabaseAsync.mockImplementation(async (name, options, directory) => ({
    ...sqlCipherConnection(name, directory),
    ...overrides,
  }));
}

beforeEach(() => {
  storedKey = null;
  SecureStore.getItemAsync.mockImplementation(async () => storedKey);
  SecureStore.setItemAsync.mockImplementation(async (name, key) => (storedKey = key));
  SecureStore.deleteItemAsync.mockImplementation(async () => (storedKey = null));
  connectWith({});
  emptyThePhone();
});

afterEach(() => encryptedStorage.destroy());

describe('open', () => {
  test('a first launch writes with a new 256-bit key that secure store keeps', async () => {
    const database = await encryptedStorage.open();
    await database.execAsync('CREATE TABLE notes (text)');

    expect(storedKey).toMatch(/^[0-9a-f]{64}$/);
    expect(database.file.textSync()).toBe(storedKey);
  });

  test('a later launch opens the database with the key it has', async () => {
    const file = anOldDatabase();
    storedKey = OLD_KEY;

    const database = await encryptedStorage.open();

    expect(database.file.uri).toBe(file.uri);
    expect(storedKey).toBe(OLD_KEY);
  });

  test('two calls at once share one connection', async () => {
    const [first, second] = await Promise.all([encryptedStorage.open(), encryptedStorage.open()]);

    expect(second).toBe(first);
  });

  test('no new key is made over a database whose key is missing', async () => {
    const file = anOldDatabase();

    await expect(encryptedStorage.open()).rejects.toMatchObject({ code: 'keyLost' });

    expect(storedKey).toBeNull();
    expect(file.textSync()).toBe(OLD_KEY);
  });

  test('a wrong key counts as lost', async () => {
    anOldDatabase();
    storedKey = OTHER_KEY;

    await expect(encryptedStorage.open()).rejects.toMatchObject({ code: 'keyLost' });
  });

  test('a retry succeeds once secure store answers again', async () => {
    anOldDatabase();
    storedKey = OLD_KEY;
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed.'));

    await expect(encryptedStorage.open()).rejects.toMatchObject({ code: 'keyLost' });
    await expect(encryptedStorage.open()).resolves.toHaveProperty('execAsync');
  });

  test('a disk error is not taken for a lost key', async () => {
    const diskError = new Error('Error code 10: disk I/O error');
    const getFirstAsync = jest.fn().mockResolvedValueOnce({ cipher_version: '4.7.0 community' });
    connectWith({ getFirstAsync: getFirstAsync.mockRejectedValue(diskError) });

    await expect(encryptedStorage.open()).rejects.toBe(diskError);
  });

  test('a build without SQLCipher is refused before any file is made', async () => {
    connectWith({ getFirstAsync: async () => null });

    await expect(encryptedStorage.open()).rejects.toThrow(/SQLCipher/);

    expect(filesUnder(Paths.document)).toEqual([]);
  });

  test('no database is made when its key cannot be saved', async () => {
    SecureStore.setItemAsync.mockRejectedValueOnce(new Error('The keystore is busy.'));

    await expect(encryptedStorage.open()).rejects.toThrow('The keystore is busy.');

    expect(filesUnder(Paths.document)).toEqual([]);
  });
});

describe('destroy', () => {
  test('closes the connection', async () => {
    const database = await encryptedStorage.open();

    await encryptedStorage.destroy();

    expect(database.closeAsync).toHaveBeenCalledTimes(1);
  });

  test('removes the database, its side files and the key', async () => {
    const { file } = await encryptedStorage.open();
    writeFile(new File(`${file.uri}-wal`), 'recent writes');

    await encryptedStorage.destroy();

    expect(filesUnder(Paths.document)).toEqual([]);
    expect(storedKey).toBeNull();
  });

  test('lets a phone that lost its key start afresh', async () => {
    anOldDatabase();
    await expect(encryptedStorage.open()).rejects.toMatchObject({ code: 'keyLost' });

    await encryptedStorage.destroy();
    const database = await encryptedStorage.open();

    expect(database.file.size).toBe(0);
  });
});
