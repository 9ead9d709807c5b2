import { createFakeBilling } from '../dev/fakeBilling.js';
import { createFakeHealth } from '../dev/fakeHealth.js';
import { createApi } from '../services/api.js';
import { createSqliteStorage } from './createSqliteStorage.js';

function createSmallStore() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  };
}

/** `files` maps the name of each stored photo to where it came from. */
function createPhotos() {
  const files = new Map();
  let count = 0;

  async function keep(source) {
    count += 1;
    files.set(`${count}.jpg`, source);
    return `${count}.jpg`;
  }

  return {
    files,
    keep,
    download: keep,
    pick: async () => 'file:///picked.jpg',
    read: async (name) => `base64 of ${files.get(name)}`,
    uri: (name) => `file:///photos/${name}`,
    remove: async (name) => files.delete(name),
    removeAll: async () => files.clear(),
  };
}

function createConnectivity() {
  let listener = null;
  return {
    setOffline: (isOffline) => listener(isOffline),
    subscribe(onChange) {
      listener = onChange;
      return () => (listener = null);
    },
  };
}

/** The services of a phone with a fresh install, which talks to the server at `url`. */
export function createPhone(url, { premium = false, language = 'en', units = 'metric' } = {}) {
  return {
    api: createApi(url),
    storage: createSqliteStorage(),
    smallStore: createSmallStore(),
    photos: createPhotos(),
    billing: createFakeBilling({ premium }),
    health: createFakeHealth(),
    connectivity: createConnectivity(),
    direction: { set: jest.fn() },
    device: { language: () => language, units: () => units, openSettings: jest.fn() },
    providerName: 'Example AI',
  };
}
