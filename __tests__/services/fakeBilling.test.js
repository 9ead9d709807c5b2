import { createFakeBilling } from '../../dev/fakeBilling.js';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 5, 1) });
});

test('the first purchase starts the trial', async () => {
  const billing = createFakeBilling();

  await billing.purchase();

  expect(await billing.getStatus()).toMatchObject({ premium: true, onTrial: true });
});

test('a purchase after the trial buys a month', async () => {
  const billing = createFakeBilling();
  await billing.purchase();
  jest.setSystemTime(new Date(2026, 5, 10));

  await billing.purchase();

  expect(await billing.getStatus()).toMatchObject({
    premium: true,
    onTrial: false,
    expiresAt: new Date(2026, 6, 10).toISOString(),
  });
});

test('a cancelled purchase changes nothing', async () => {
  const billing = createFakeBilling();
  billing.failNext('cancelled');

  expect(await billing.purchase()).toBe('cancelled');
  expect(await billing.getStatus()).toMatchObject({ premium: false, trialEligible: true });
});

test('a network error strikes only the next call', async () => {
  const billing = createFakeBilling();
  billing.failNext('network');

  await expect(billing.purchase()).rejects.toThrow();
  expect(await billing.purchase()).toBe('purchased');
});

test.each([
  [true, 'purchased'],
  [false, 'nothingToRestore'],
])('with premium %s, a restore gives %s', async (premium, outcome) => {
  expect(await createFakeBilling({ premium }).restore()).toBe(outcome);
});
