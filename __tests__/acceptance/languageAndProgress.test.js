import { screen, waitFor } from '@testing-library/react-native';
import ar from '../../i18n/locales/ar.json';
import { openTab, renderApp, tap } from '../../test/renderApp.js';

test('9. Right-to-left layout', async () => {
  const { phone } = await renderApp();

  await openTab('Settings');
  await tap('Language');
  await tap('العربية', 'radio');

  await waitFor(() => expect(phone.direction.set).toHaveBeenLastCalledWith(true));
  expect(screen.getByRole('heading', { name: ar.settings.title })).toHaveStyle({
    writingDirection: 'rtl',
  });
  for (const tab of screen.getAllByTestId(/^tab-/)) {
    expect(tab).toHaveAccessibleName(/^[\p{Script=Arabic}\p{M} ]+$/u);
  }
});

test('10. Deficiency risk data threshold', async () => {
  await renderApp({
    async before({ log }) {
      await log({ daysAgo: 1 });
      await log({ daysAgo: 0 });
    },
  });

  expect(await screen.findByText('Not enough data')).toBeOnTheScreen();
});
