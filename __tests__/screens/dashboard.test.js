import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { translatorFor } from '../../i18n/translatorFor.js';
import { launch, renderApp, tap, type } from '../../test/renderApp.js';
import { startStore } from '../../test/startStore.js';

const A_DAY = 24 * 60 * 60 * 1000;
const withSoup = { before: ({ log }) => log({ title: 'Soup', kcal: 400 }) };

afterEach(() => jest.useRealTimers());

test("changing an entry's portion changes the day", async () => {
  await renderApp(withSoup);

  await tap('Soup');
  await tap('25%', 'radio');
  await tap('Done');

  expect(await screen.findByText('100 / 2,076 kcal')).toBeOnTheScreen();
});

test('removing the only entry empties the log', async () => {
  await renderApp(withSoup);

  await tap('Soup');
  await tap('Remove from log');

  expect(await screen.findByText('Nothing logged')).toBeOnTheScreen();
});

test('three logged days bring up the risks', async () => {
  await renderApp({
    before: ({ log }) => Promise.all([0, 1, 2].map((daysAgo) => log({ daysAgo }))),
  });
  expect(await screen.findByLabelText('Vitamin A')).toHaveTextContent(/High risk · 0%/);
});

test('an athlete gets a tip on protein', async () => {
  await renderApp({ profile: { athlete: true } });
  expect(await screen.findByText('Spread your protein')).toBeOnTheScreen();
});

test('an athlete with kidney disease gets no tip on protein', async () => {
  await renderApp({ profile: { athlete: true, conditions: ['kidneyDisease'] } });
  await screen.findByText('Training and recovery');
  expect(screen.queryByText('Spread your protein')).toBeNull();
});

test("with kidney disease the protein goal waits for the clinician's figure", async () => {
  await renderApp({ profile: { conditions: ['kidneyDisease'] } });
  expect(await screen.findByLabelText('Protein')).toHaveTextContent('Protein0 g');

  await tap('Enter my figure');
  await type('Protein', '45');
  await tap('Save');

  expect(await screen.findByText('0 / 45 g')).toBeOnTheScreen();
});

test('a day in the Calendar opens its log and its plan', async () => {
  const { today } = await renderApp({
    before: ({ log, plan }) => Promise.all([log({ title: 'Soup' }), plan()]),
  });

  await tap('Calendar');
  await tap(`${translatorFor('en').format.longDay(today)}, More than 25% under`);

  expect(await screen.findByText('Soup')).toBeOnTheScreen();
  expect(await screen.findByText('Planned dinner')).toBeOnTheScreen();
});

describe('a new day', () => {
  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2030, 0, 1, 23, 59), advanceTimers: true });
    await launch((await startStore()).phone);
  });

  test('begins at midnight', async () => {
    await act(async () => jest.advanceTimersByTime(60_000));
    expect(screen.getByText('Wednesday, January 2')).toBeOnTheScreen();
  });

  test('begins when the app wakes after midnight', async () => {
    const [, onChange] = AppState.addEventListener.mock.calls.findLast(
      ([event]) => event === 'change',
    );
    jest.setSystemTime(Date.now() + A_DAY);

    await act(async () => onChange('active'));

    expect(screen.getByText('Wednesday, January 2')).toBeOnTheScreen();
  });
});
