import { screen } from '@testing-library/react-native';
import { Switch } from 'react-native';
import { openTab, renderApp, restart, switchOn, tap, type } from '../../test/renderApp.js';

const openSettings = (options) => renderApp({ ...options, tab: 'Settings' });

test('a changed goal changes the calorie target', async () => {
  await openSettings();

  await tap('Goal and body');
  await tap('Gain', 'radio');
  await tap('Save');

  expect(await screen.findByText('2,376 kcal')).toBeOnTheScreen();
});

test('going back from a changed form asks before it drops the change', async () => {
  await openSettings();
  await tap('Daily targets');
  await type('Calories', '1800');

  await tap('Back');
  await tap('Discard');

  expect(await screen.findByText('2,076 kcal')).toBeOnTheScreen();
});

test('a typed calorie target takes over from the formula', async () => {
  await openSettings();

  await tap('Daily targets');
  await type('Calories', '1800');
  await tap('Save');

  expect(await screen.findByText('1,800 kcal')).toBeOnTheScreen();
});

test('a calorie target under 1,200 cannot be saved', async () => {
  await openSettings();

  await tap('Daily targets');
  await type('Calories', '900');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the chosen theme is still there after a restart', async () => {
  const { phone } = await openSettings();
  await tap('Theme');
  await tap('Mango', 'radio');

  await restart(phone);
  await openTab('Settings');

  expect(await screen.findByText('Mango')).toBeOnTheScreen();
});

test('a refused health permission leaves the toggle off, with a notice', async () => {
  const { phone } = await openSettings();
  phone.health.refuseAccess();

  await switchOn('Health sync');

  expect(await screen.findByText(/permission was refused/)).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(false);
});

test('a build that takes no money says so on the Paywall', async () => {
  const { phone } = await openSettings();
  phone.billing.getOffer = async () => ({ trialDays: 0, price: null });

  await tap('Subscription');

  expect(await screen.findByText('Purchases are not available in this build')).toBeOnTheScreen();
});

test('when something would remain, deleting names it and lets the user go on', async () => {
  const { phone } = await openSettings({
    profile: { healthSync: true },
    before: ({ log }) => log(),
  });
  phone.health.setFailing(true);

  await tap('Delete all data');
  await tap('Delete everything');
  await screen.findByText('Health samples');
  await tap('Delete anyway');

  expect(await screen.findByText('Get started')).toBeOnTheScreen();
});
