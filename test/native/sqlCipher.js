import { File } from 'expo-file-system';
import { writeFile } from './phoneFiles.js';

/**
 * A connection that treats keys as SQLCipher does: opening makes an empty file, any key is
 * accepted, and a wrong one fails at the first read. The file holds the key it was written with.
 */
export function sqlCipherConnection(name, directory) {
  const file = name === ':memory:' ? null : new File(directory, name);
  if (file && !file.exists) writeFile(file, '');
  let key = 'no key';

  return {
    file,
    async execAsync(sql) {
      const rawKey = sql.match(/^PRAGMA key = "x'([0-9a-f]{64})'"$/);
      if (rawKey) key = rawKey[1];
      else file.write(key);
    },
    async getFirstAsync(sql) {
      if (sql === 'PRAGMA cipher_version') return { cipher_version: '4.7.0 community' };
      if (!['', key].includes(file.textSync())) {
        throw new Error('Error code 26: file is not a database');
      }
      return { 'count(*)': 0 };
    },
    closeAsync: jest.fn(),
  };
}
