import AsyncStorage from '@react-native-async-storage/async-storage';
import { connectivity } from './connectivity.js';
import { device } from './device.js';
import { direction } from './direction.js';
import { encryptedStorage } from './encryptedStorage.js';
import { photos } from './photos.js';

/** The services that every build has on a phone. None of them touches the phone until called. */
export const phoneServices = {
  storage: encryptedStorage,
  photos,
  connectivity,
  direction,
  device,
  smallStore: AsyncStorage,
};
