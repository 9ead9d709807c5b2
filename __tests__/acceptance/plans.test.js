import { screen, waitFor, within } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { devServerForFile } from '../../test/devServerForFile.js';
import { camera } from '../../test/native/camera.js';
import { openTab, renderApp, restart, switchOn, tap, user } from '../../test/renderApp.js';
import { startStore } from '../../test/startStore.js';

const server = devServerForFile();

async function mealTitles() {
  const buttons = await screen.findAllByRole('button', { name: /^Remove / });
  return buttons.map((button) => button.props.accessibilityLabel.replace('Remove ', ''));
}

test('4. Allergen in a generated meal', async () => {
  await renderApp({
    server,
    premium: true,
    profile: { allergens: ['peanut'], cuisines: ['thai'] },
  });

  await openTab('Plan');
  await tap('Generate plan');

  const titles = await mealTitles();
  expect(titles).toHaveLength(4);
  for (const title of titles) {
    await user.press(screen.getByText(title));
    const badge = await screen.findByRole('summary', { name: 'Peanuts' });
    expect(within(badge).getByText('OK')).toBeOnTheScreen();
    expect(screen.getAllByText(/peanut/i)).toHaveLength(1);
    await tap('Back');
  }
});

test('5. Regenerate one meal', async () => {
  await renderApp({ server, premium: true, before: ({ plan }) => plan() });
  await openTab('Plan');
  const [breakfast, lunch, dinner, snack] = await mealTitles();

  await tap(`Regenerate ${lunch}`);

  await waitFor(async () => expect(await mealTitles()).not.toContain(lunch));
  expect(await mealTitles()).toEqual([breakfast, expect.any(String), dinner, snack]);
});

test('6. Consume and undo', async () => {
  await renderApp({ before: ({ plan }) => plan() });

  await openTab('Plan');
  await tap('Eaten: Planned dinner', 'checkbox');
  await openTab('Dashboard');

  expect(await screen.findByText('500 / 2,076 kcal')).toBeOnTheScreen();

  await openTab('Plan');
  await tap('Eaten: Planned dinner', 'checkbox');
  await openTab('Dashboard');

  expect(await screen.findByText('0 / 2,076 kcal')).toBeOnTheScreen();
});

test('8. Share and import', async () => {
  const recipient = await startStore({ server });
  const sharer = await renderApp({ server, before: ({ plan }) => plan() });
  await openTab('Plan');
  const titles = await mealTitles();
  await tap('Share by QR');
  await tap('Create QR code');
  await screen.findByLabelText('QR code');
  camera.inView = screen.UNSAFE_getByType(QRCode).props.value;

  await restart(recipient.phone);
  await openTab('Plan');
  await tap('Scan share');
  for (const title of titles) expect(await screen.findByText(title)).toBeOnTheScreen();
  await tap('Import');
  expect(await mealTitles()).toEqual(titles);

  await restart(sharer.phone);
  await openTab('Settings');
  await tap('Manage shares');
  await tap(/^Plan for/);
  await tap('Revoke');
  await screen.findByText('Share revoked');

  await restart(recipient.phone);
  await openTab('History');
  await tap('Scan share');
  expect(await screen.findByText('Share no longer available')).toBeOnTheScreen();
});

test('12. Health sync', async () => {
  const { phone } = await renderApp({ before: ({ plan }) => plan() });
  await openTab('Settings');
  await switchOn('Health sync');

  await openTab('Plan');
  await tap('Eaten: Planned lunch', 'checkbox');

  await waitFor(() => expect(phone.health.samples()).toMatchObject([{ kcal: 500 }]));
});
