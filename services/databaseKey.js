import { getRandomBytesAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

const NAME = 'databaseKey';
const KEY_BYTES = 32;

/** The database's key, as 64 hex digits, kept in the iOS Keychain or behind the Android Keystore. */
export const databaseKey = {
  read: () => SecureStore.getItemAsync(NAME),

  async create() {
    const bytes = await getRandomBytesAsync(KEY_BYTES);
    const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    await SecureStore.setItemAsync(NAME, key, {
      // iOS may start the app ahead of time, while the phone is locked.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    return key;
  },

  remove: () => SecureStore.deleteItemAsync(NAME),
};
