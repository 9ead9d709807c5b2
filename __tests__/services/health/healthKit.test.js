import { Platform } from 'react-native';
import { healthKit } from '../../../services/health/healthKit.js';
import { aHealthEntry } from '../../../test/native/aHealthEntry.js';
import { healthKitNative, iPhone } from '../../../test/native/healthKitNative.js';

jest.mock(
  'react-native-nitro-modules',
  () => jest.requireActual('../../../test/native/healthKitNative.js').nitroModules,
);

const ENERGY = 'HKQuantityTypeIdentifierDietaryEnergyConsumed';
const PROTEIN = 'HKQuantityTypeIdentifierDietaryProtein';
const CARBS = 'HKQuantityTypeIdentifierDietaryCarbohydrates';
const FAT = 'HKQuantityTypeIdentifierDietaryFatTotal';

const describeOnIos = Platform.OS === 'ios' ? describe : describe.skip;

const energyValues = () =>
  iPhone.samples.filter(({ type }) => type === ENERGY).map(({ value }) => value);

beforeEach(() => {
  jest.clearAllMocks();
  iPhone.reset();
});

describeOnIos('asking for access', () => {
  test('asks to write four types and to read none', async () => {
    expect(await healthKit.requestAccess()).toBe('granted');

    expect(healthKitNative.requestAuthorization).toHaveBeenCalledWith({
      toShare: [ENERGY, PROTEIN, CARBS, FAT],
    });
  });

  test('is denied when the user leaves a type switched off', async () => {
    iPhone.ownerAllows = (type) => type !== FAT;

    expect(await healthKit.requestAccess()).toBe('denied');
  });

  test('is unavailable on a device without Health', async () => {
    iPhone.hasHealth = false;

    expect(await healthKit.requestAccess()).toBe('unavailable');
  });
});

describeOnIos('with access from an earlier launch', () => {
  beforeEach(() => {
    iPhone.allowedTypes = [ENERGY, PROTEIN, CARBS, FAT];
  });

  test('an entry is written as kilocalories and grams', async () => {
    await healthKit.write(aHealthEntry());

    expect(iPhone.samples).toMatchObject([
      { type: ENERGY, unit: 'kcal', value: 520 },
      { type: PROTEIN, unit: 'g', value: 28 },
      { type: CARBS, unit: 'g', value: 70 },
      { type: FAT, unit: 'g', value: 14 },
    ]);
  });

  test("a sample carries the entry's time, id and title", async () => {
    await healthKit.write(aHealthEntry());

    expect(iPhone.samples[0]).toMatchObject({
      start: new Date('2026-03-14T12:30:00Z'),
      end: new Date('2026-03-14T12:30:00Z'),
      metadata: { HKExternalUUID: 'entry-1', HKFoodType: 'Lentil soup' },
    });
  });

  test('writing shows no prompt', async () => {
    await healthKit.write(aHealthEntry());

    expect(healthKitNative.requestAuthorization).not.toHaveBeenCalled();
  });

  test('writing an entry again replaces its samples', async () => {
    await healthKit.write(aHealthEntry({ kcal: 520 }));
    await healthKit.write(aHealthEntry({ kcal: 260 }));

    expect(iPhone.samples).toHaveLength(4);
    expect(energyValues()).toEqual([260]);
  });

  test('nothing is added when the earlier samples cannot be deleted', async () => {
    await healthKit.write(aHealthEntry({ kcal: 520 }));
    healthKitNative.deleteObjects.mockRejectedValueOnce(new Error('Health data is inaccessible'));

    await expect(healthKit.write(aHealthEntry({ kcal: 260 }))).rejects.toThrow(/inaccessible/);

    expect(energyValues()).toEqual([520]);
  });

  test('a sample that HealthKit does not save fails the write', async () => {
    healthKitNative.saveQuantitySample.mockResolvedValueOnce(undefined);

    await expect(healthKit.write(aHealthEntry())).rejects.toThrow(ENERGY);
  });

  test('removing an entry leaves the others', async () => {
    await healthKit.write(aHealthEntry({ id: 'soup', kcal: 520 }));
    await healthKit.write(aHealthEntry({ id: 'apple', kcal: 95 }));

    await healthKit.remove('soup');

    expect(iPhone.samples).toHaveLength(4);
    expect(energyValues()).toEqual([95]);
  });

  test('removing succeeds when HealthKit reports that nothing matched', async () => {
    healthKitNative.deleteObjects.mockRejectedValueOnce(
      new Error('Error Domain=com.apple.healthkit Code=11 "No data available"'),
    );

    await expect(healthKit.remove('unknown')).resolves.toBeUndefined();
  });

  test('a write is denied once permission is withdrawn', async () => {
    iPhone.allowedTypes = [];

    await expect(healthKit.write(aHealthEntry())).rejects.toMatchObject({ code: 'denied' });
  });

  test('with one type withdrawn, removing deletes the rest and is denied', async () => {
    await healthKit.write(aHealthEntry());
    iPhone.allowedTypes = [PROTEIN, CARBS, FAT];

    await expect(healthKit.remove('entry-1')).rejects.toMatchObject({ code: 'denied' });

    expect(iPhone.samples).toMatchObject([{ type: ENERGY }]);
  });
});
