import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { devServices } from '../devServices.js';
import { previewPhotos } from './previewPhotos.js';

const DATABASE = 'bilberry.db';

function unencryptedStorage() {
  let connection = null;
  return {
    async open() {
      connection ??= await openDatabaseAsync(DATABASE);
      return connection;
    },
    async destroy() {
      await connection?.closeAsync();
      connection = null;
      await deleteDatabaseAsync(DATABASE);
    },
  };
}

// Like a phone, it turns round at the next load.
const direction = {
  isRightToLeft: () => localStorage.getItem('direction') === 'rtl',
  async set(rightToLeft) {
    if (rightToLeft === direction.isRightToLeft()) return;
    localStorage.setItem('direction', rightToLeft ? 'rtl' : 'ltr');
    // Nothing more may run on a page that is going away.
    await new Promise(() => window.location.reload());
  },
};

export function previewServices() {
  const services = devServices(window.location.hostname);
  const openSettings = () => window.alert('On a phone, this opens the system settings.');
  return {
    ...services,
    storage: unencryptedStorage(),
    photos: previewPhotos,
    direction,
    device: { ...services.device, openSettings },
  };
}
