import { Platform } from 'react-native';
import { healthConnect } from '../../../services/health/healthConnect.js';
import { aHealthEntry } from '../../../test/native/aHealthEntry.js';
import { androidPhone, healthConnectNative } from '../../../test/native/healthConnectNative.js';

jest.mock('react-native-health-connect', () => {
  const native = jest.requireActual('../../../test/native/healthConnectNative.js');
  jest.requireActual('react-native').NativeModules.HealthConnect = native.healthConnectNative;
  return jest.requireActual('react-native-health-connect');
});

const WRITE_NUTRITION = { accessType: 'write', recordType: 'Nutrition' };

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

const records = () => [...androidPhone.records.values()];

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  androidPhone.reset();
});

describeOnAndroid('asking for access', () => {
  test('asks only to write nutrition', async () => {
    expect(await healthConnect.requestAccess()).toBe('granted');

    expect(androidPhone.permissions).toEqual([WRITE_NUTRITION]);
  });

  test('is denied when the user refuses', async () => {
    androidPhone.ownerAllows = false;

    expect(await healthConnect.requestAccess()).toBe('denied');
  });

  test.each([
    ['missing', 1],
    ['out of date', 2],
  ])('is unavailable when Health Connect is %s', async (state, sdkStatus) => {
    androidPhone.sdkStatus = sdkStatus;

    expect(await healthConnect.requestAccess()).toBe('unavailable');
  });
});

describeOnAndroid('with access from an earlier launch', () => {
  beforeEach(() => {
    androidPhone.permissions = [WRITE_NUTRITION];
  });

  test('an entry is written as kilocalories and grams', async () => {
    await healthConnect.write(aHealthEntry());

    expect(records()).toMatchObject([
      {
        recordType: 'Nutrition',
        name: 'Lentil soup',
        energy: { value: 520, unit: 'kilocalories' },
        protein: { value: 28, unit: 'grams' },
        totalCarbohydrate: { value: 70, unit: 'grams' },
        totalFat: { value: 14, unit: 'grams' },
      },
    ]);
  });

  test('a record starts at the meal, in UTC, and ends after it', async () => {
    await healthConnect.write(aHealthEntry({ eatenAt: '2026-03-14T13:30:00+01:00' }));

    expect(records()[0]).toMatchObject({
      startTime: '2026-03-14T12:30:00.000Z',
      endTime: '2026-03-14T12:30:01.000Z',
    });
  });

  test.each([
    ['breakfast', 1],
    ['lunch', 2],
    ['dinner', 3],
    ['snack', 4],
  ])('%s is meal type %i', async (slot, mealType) => {
    await healthConnect.write(aHealthEntry({ slot }));

    expect(records()[0].mealType).toBe(mealType);
  });

  test('writing shows no prompt', async () => {
    await healthConnect.write(aHealthEntry());

    expect(healthConnectNative.requestPermission).not.toHaveBeenCalled();
  });

  test('writing an entry again replaces its record', async () => {
    await healthConnect.write(aHealthEntry({ kcal: 520 }));
    jest.advanceTimersByTime(1);

    await healthConnect.write(aHealthEntry({ kcal: 260 }));

    expect(records()).toMatchObject([{ energy: { value: 260 } }]);
  });

  test('removing an entry leaves the others', async () => {
    await healthConnect.write(aHealthEntry({ id: 'soup' }));
    await healthConnect.write(aHealthEntry({ id: 'apple', title: 'Apple' }));

    await healthConnect.remove('soup');

    expect(records()).toMatchObject([{ name: 'Apple' }]);
  });

  test('removing an entry that was never written succeeds and leaves nothing', async () => {
    await healthConnect.remove('unknown');

    expect(records()).toEqual([]);
  });

  test('removing fails while Health Connect is not answering', async () => {
    await healthConnect.write(aHealthEntry());
    androidPhone.answering = false;

    await expect(healthConnect.remove('entry-1')).rejects.toThrow('Binding died');
  });

  test('a write is denied once permission is withdrawn', async () => {
    androidPhone.permissions = [];

    await expect(healthConnect.write(aHealthEntry())).rejects.toMatchObject({ code: 'denied' });
  });

  test('a removal is denied once permission is withdrawn', async () => {
    androidPhone.permissions = [];

    await expect(healthConnect.remove('entry-1')).rejects.toMatchObject({ code: 'denied' });
  });
});
