import { screen, waitFor } from '@testing-library/react-native';
import de from '../../i18n/locales/de.json';
import { camera } from '../../test/native/camera.js';
import { freshInstall, launch, openTab, tap, type } from '../../test/renderApp.js';
import { startStore } from '../../test/startStore.js';

async function openBasics(options) {
  const app = await freshInstall(options);
  await tap('Get started');
  return app;
}

test("Welcome speaks the phone's language", async () => {
  await freshInstall({ language: 'de' });
  expect(screen.getByRole('button', { name: de.welcome.start })).toBeOnTheScreen();
});

test('choosing Arabic on Welcome saves it before the layout turns round', async () => {
  const { phone } = await freshInstall();
  let savedAtReload;
  phone.direction.set.mockImplementation(
    () => (savedAtReload = phone.smallStore.items.get('settings')),
  );

  await tap('Language');
  await tap('العربية', 'radio');

  await waitFor(() => expect(savedAtReload).toContain('"language":"ar"'));
});

test('the text box is three taps away, with no request and no permission prompt', async () => {
  const { server } = await openBasics();

  await tap('Start now');
  await tap('What did you eat?');

  expect(await screen.findByPlaceholderText(/^2 eggs/)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
  expect(camera.status).toBe('undetermined');
});

test('the calorie target follows the weight as it is typed', async () => {
  await openBasics();
  await type('Weight', '80,5');
  expect(screen.getByText('2,220 kcal a day')).toBeOnTheScreen();
});

test('pounds give the same target as the kilograms they equal', async () => {
  await openBasics({ units: 'imperial' });
  await type('Weight', '177.5');
  expect(screen.getByText('2,220 kcal a day')).toBeOnTheScreen();
});

test('an impossible height is explained and holds the start back', async () => {
  await openBasics();

  await type('Height', '17');

  expect(screen.getByText('Enter 100 to 250')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start now' })).toBeDisabled();
});

test('Lose is not offered under 18', async () => {
  await openBasics();
  await type('Age', '16');
  expect(screen.queryByRole('radio', { name: 'Lose' })).toBeNull();
});

test('a medicine that is typed but not added still reaches the profile', async () => {
  await openBasics();
  for (const button of [/^Add allergies/, 'Continue', 'Skip', 'Skip', 'Skip']) await tap(button);

  await type('Medicine name', 'Warfarin 5 mg');
  await tap('Continue');
  await tap('Start now');
  await openTab('Settings');

  expect(await screen.findByText('Warfarin 5 mg')).toBeOnTheScreen();
});

describe('when the database key is lost', () => {
  beforeEach(async () => {
    const { phone, log } = await startStore();
    await log({ title: 'Lentil soup' });
    jest.spyOn(phone.storage, 'open').mockRejectedValueOnce({ code: 'keyLost' });
    await launch(phone);
  });

  test('a retry that works finds the data whole', async () => {
    await tap('Retry');
    expect(await screen.findByText('Lentil soup')).toBeOnTheScreen();
  });

  test('a confirmed reset starts from Welcome', async () => {
    await tap('Start again');
    await tap('Erase and start again');
    expect(await screen.findByText('Get started')).toBeOnTheScreen();
  });
});
