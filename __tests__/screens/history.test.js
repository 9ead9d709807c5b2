import { analysisShare, shareLink } from '@bilberry/domain/shares.js';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { aMeal, anAnalysis } from '../../test/foods.js';
import { camera } from '../../test/native/camera.js';
import { goOffline, renderApp, tap, type } from '../../test/renderApp.js';

const openHistory = (options) => renderApp({ ...options, tab: 'History' });

const withOneResult = { before: ({ addResult }) => addResult() };

test('a search with no match says so', async () => {
  await openHistory(withOneResult);
  await type('Search your history', 'pizza');
  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('a swipe deletes a result until Undo', async () => {
  await openHistory(withOneResult);

  await fireEventAsync(await screen.findByText('Bowl of rice'), 'swipeableWillOpen');
  expect(await screen.findByText('No analyses yet')).toBeOnTheScreen();

  await tap('Undo');
  expect(await screen.findByText('Bowl of rice')).toBeOnTheScreen();
});

test('a failed analysis can be retried from its row', async () => {
  await openHistory({
    async before({ server, analyze }) {
      server.fail('POST /analyze', 'busy');
      await analyze();
      server.recover('POST /analyze');
    },
  });

  await tap('Retry');

  expect(await screen.findByLabelText('Calories')).toBeOnTheScreen();
});

describe('scanning a share', () => {
  beforeEach(() => {
    camera.inView = shareLink('code');
  });

  test("someone else's QR code is never followed", async () => {
    const { server } = await openHistory();
    camera.inView = `${server.url}/shares/code`;

    await tap('Scan share');

    expect(await screen.findByText('That isn’t a Bilberry code')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test('offline, the banner stands in for the camera', async () => {
    const { phone, server } = await openHistory();
    goOffline(phone);

    await tap('Scan share');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test("an allergen in the sharer's text still warns after the import", async () => {
    const { server } = await openHistory({ profile: { allergens: ['sesame'] } });
    server.answer(
      'GET /shares/code',
      analysisShare(anAnalysis({ inputText: 'rice, may contain sesame' })),
    );
    await tap('Scan share');

    await tap('Import');

    await screen.findByLabelText('Rename Bowl of rice');
    expect(screen.getByText('Check for sesame')).toBeOnTheScreen();
  });

  test('a plan replaces another only after a question', async () => {
    const { server, today } = await openHistory({ before: ({ plan }) => plan() });
    server.answer('GET /shares/code', {
      kind: 'plan',
      data: { date: today, meals: [aMeal({ title: 'Paella' })] },
    });
    await tap('Scan share');

    await tap('Import');
    await tap('Replace');

    expect(await screen.findByRole('button', { name: /^Remove / })).toHaveAccessibleName(
      'Remove Paella',
    );
  });
});
