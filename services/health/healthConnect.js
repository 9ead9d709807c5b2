import { addSeconds } from 'date-fns/addSeconds';
import {
  deleteRecordsByUuids,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  MealType,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { accessDenied } from './accessDenied.js';

const RECORD_TYPE = 'Nutrition';
const MEAL_TYPES = {
  breakfast: MealType.BREAKFAST,
  lunch: MealType.LUNCH,
  dinner: MealType.DINNER,
  snack: MealType.SNACK,
};

function allowsWriting(permissions) {
  return permissions.some(
    ({ accessType, recordType }) => accessType === 'write' && recordType === RECORD_TYPE,
  );
}

async function requireAccess() {
  await initialize();
  if (!allowsWriting(await getGrantedPermissions())) throw accessDenied();
}

function saveRecord(entryId, time, fields) {
  return insertRecords([
    {
      recordType: RECORD_TYPE,
      startTime: time.toISOString(),
      // A record has to end after it starts.
      endTime: addSeconds(time, 1).toISOString(),
      metadata: {
        // A higher version under the same id replaces the record.
        clientRecordId: entryId,
        clientRecordVersion: Date.now(),
        recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
      },
      ...fields,
    },
  ]);
}

function deleteRecord(entryId) {
  return deleteRecordsByUuids(RECORD_TYPE, [], [entryId]);
}

async function requestAccess() {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';
  await initialize();
  const granted = await requestPermission([{ accessType: 'write', recordType: RECORD_TYPE }]);
  return allowsWriting(granted) ? 'granted' : 'denied';
}

async function write({ id, title, slot, eatenAt, nutrients }) {
  await requireAccess();
  await saveRecord(id, new Date(eatenAt), {
    name: title,
    mealType: MEAL_TYPES[slot],
    // The library takes a unit that it does not know, such as 'kcal', for small calories.
    energy: { value: nutrients.kcal, unit: 'kilocalories' },
    protein: { value: nutrients.proteinG, unit: 'grams' },
    totalCarbohydrate: { value: nutrients.carbsG, unit: 'grams' },
    totalFat: { value: nutrients.fatG, unit: 'grams' },
  });
}

async function remove(entryId) {
  await requireAccess();
  try {
    await deleteRecord(entryId);
  } catch {
    // A missing record can fail just as an outage does, and we have no permission to look it up.
    // With an empty record under its id, only an outage can fail again.
    await saveRecord(entryId, new Date(), {});
    await deleteRecord(entryId);
  }
}

/** Android's Health Connect. A log entry is one Nutrition record, under the entry's id. */
export const healthConnect = { requestAccess, write, remove };
