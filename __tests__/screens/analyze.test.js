import { screen } from '@testing-library/react-native';
import { anAnalysis, anItem } from '../../test/foods.js';
import { camera } from '../../test/native/camera.js';
import {
  analyzeButton,
  analyzeText,
  goOffline,
  renderApp,
  tap,
  type,
} from '../../test/renderApp.js';

const openAnalyze = (options) => renderApp({ ...options, tab: 'Analyze' });

test('before the first analysis a line names the provider', async () => {
  await openAnalyze();
  expect(screen.getByText(/is sent to Example AI/)).toBeOnTheScreen();
});

test('Retry after a timeout leads to the Result', async () => {
  const { server } = await renderApp();
  server.fail('POST /analyze', 'timeout');
  await analyzeText('rice');
  await screen.findByText('That took too long');
  server.recover('POST /analyze');

  await tap('Retry');

  expect(await screen.findByLabelText('Calories')).toBeOnTheScreen();
});

test('text with no food in it stays for editing', async () => {
  const { server } = await renderApp();
  server.fail('POST /analyze', 'noFood');

  await analyzeText('my bicycle');

  expect(await screen.findByText('No food detected')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('my bicycle')).toBeOnTheScreen();
});

test('Cancel lifts the veil and keeps the text', async () => {
  const { server } = await renderApp();
  server.delay('POST /analyze');
  await analyzeText('rice');

  await tap('Cancel');

  expect(await screen.findByDisplayValue('rice')).toBeOnTheScreen();
});

test('a text that is too long is refused, not cut', async () => {
  await openAnalyze();

  await type('What did you eat?', 'a'.repeat(8001));

  expect(screen.getByText(/^Too long: 8,001 of 8,000/)).toBeOnTheScreen();
  expect(analyzeButton()).toBeDisabled();
});

test('offline, the text cannot be sent', async () => {
  const { phone } = await openAnalyze();
  await type('What did you eat?', 'rice');

  goOffline(phone);

  expect(analyzeButton()).toBeDisabled();
});

test('a recent result is logged again in two taps, with no request', async () => {
  const { server } = await openAnalyze({
    before: ({ addResult }) => addResult(anAnalysis({ title: 'Oats' })),
  });

  await tap('Oats');
  await tap(/^Log as/);

  expect(await screen.findByText('400 / 2,076 kcal')).toBeOnTheScreen();
  expect(server.requests).toHaveLength(1);
});

test('a photo from the camera is sent in the chosen mode', async () => {
  const { server } = await openAnalyze();

  await tap('Ingredients', 'radio');
  await tap('Camera');
  await tap('Take photo');

  await screen.findByLabelText('Calories');
  expect(server.bodiesSentTo('POST /analyze')).toMatchObject([
    { mode: 'raw', image: 'base64 of file:///shot.jpg' },
  ]);
});

test('refusing the camera brings up the explanation', async () => {
  camera.answer = 'denied';
  await openAnalyze();

  await tap('Camera');

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
});

describe('on the Paywall', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({ before: ({ analyze }) => analyze('first') });
    await analyzeText('second');
  });

  test('a trial runs the waiting analysis once', async () => {
    await tap('Start 3-day free trial');

    await screen.findByLabelText('Calories');
    expect(app.server.bodiesSentTo('POST /analyze')).toMatchObject([
      { text: 'first' },
      { text: 'second' },
    ]);
  });

  test.each([
    ['cancelled', /weren’t charged/],
    ['network', /couldn’t be reached/],
  ])('a purchase that ends as %s stays there', async (failure, message) => {
    app.phone.billing.failNext(failure);

    await tap('Start 3-day free trial');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('going back finds the text still there', async () => {
    await tap('Back');
    expect(await screen.findByDisplayValue('second')).toBeOnTheScreen();
  });
});

test('a fridge logs only the items that are ticked', async () => {
  const { server } = await openAnalyze();
  const items = [anItem({ name: 'Milk', kcal: 600 }), anItem({ name: 'Apple', kcal: 95 })];
  server.answer('POST /analyze', anAnalysis({ items, suggestions: ['Apple porridge'] }));
  await tap('Fridge', 'radio');
  await tap('Gallery');
  await screen.findByText('Apple porridge');

  await tap('Apple', 'checkbox');
  await tap(/^Log as/);

  expect(await screen.findByText('95 / 2,076 kcal')).toBeOnTheScreen();
});
