import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveQuantitySample,
} from '@kingstinct/react-native-healthkit';
import { accessDenied } from './accessDenied.js';

const SAMPLES = [
  { nutrient: 'kcal', type: 'HKQuantityTypeIdentifierDietaryEnergyConsumed', unit: 'kcal' },
  { nutrient: 'proteinG', type: 'HKQuantityTypeIdentifierDietaryProtein', unit: 'g' },
  { nutrient: 'carbsG', type: 'HKQuantityTypeIdentifierDietaryCarbohydrates', unit: 'g' },
  { nutrient: 'fatG', type: 'HKQuantityTypeIdentifierDietaryFatTotal', unit: 'g' },
];
const TYPES = SAMPLES.map(({ type }) => type);
const ENTRY_ID_KEY = 'HKExternalUUID';

// HealthKit's errorNoData, which says that nothing matched. Its errors reach us as text.
const NO_DATA_ERROR = /com\.apple\.healthkit Code=11\b/;

function mayWrite(type) {
  return authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;
}

async function deleteSamples(type, entryId) {
  try {
    await deleteObjects(type, { metadata: { withMetadataKey: ENTRY_ID_KEY, value: entryId } });
  } catch (error) {
    if (!NO_DATA_ERROR.test(error.message)) throw error;
  }
}

async function requestAccess() {
  if (!isHealthDataAvailable()) return 'unavailable';
  // This resolves to true whatever the user chose.
  await requestAuthorization({ toShare: TYPES });
  return TYPES.every(mayWrite) ? 'granted' : 'denied';
}

async function remove(entryId) {
  // Permission is withdrawn type by type, so delete what still can be.
  for (const type of TYPES.filter(mayWrite)) await deleteSamples(type, entryId);
  if (!TYPES.every(mayWrite)) throw accessDenied();
}

async function write({ id, title, eatenAt, nutrients }) {
  await remove(id);
  const time = new Date(eatenAt);
  const metadata = { [ENTRY_ID_KEY]: id, HKFoodType: title };
  for (const { nutrient, type, unit } of SAMPLES) {
    const saved = await saveQuantitySample(type, unit, nutrients[nutrient], time, time, metadata);
    if (!saved) throw new Error(`HealthKit did not save ${type}.`);
  }
}

/** Apple Health. A log entry is four samples, each marked with the entry's id. */
export const healthKit = { requestAccess, write, remove };
