import { screen } from '@testing-library/react-native';
import { aMeal, anIngredient } from '../../test/foods.js';
import { goOffline, renderApp, tap, type } from '../../test/renderApp.js';

const openPlan = (options) => renderApp({ ...options, tab: 'Plan' });

const withPlan = { before: ({ plan }) => plan() };

test('a country found by search goes into the request', async () => {
  const { server } = await openPlan();

  await tap('Travel mode');
  await type('Search countries', 'MÉX');
  await tap('Mexico', 'radio');
  await tap('Generate plan');

  await screen.findByText('Planned lunch');
  expect(server.bodiesSentTo('POST /plan')).toMatchObject([{ country: 'MX' }]);
});

test('travel mode stays on for the next day', async () => {
  await openPlan();
  await tap('Travel mode');
  await tap('Albania', 'radio');

  await tap('Next day');

  expect(screen.getByRole('button', { name: 'Travel mode' })).toHaveTextContent(/Albania/);
});

test('a slot that stayed empty says why', async () => {
  const { server } = await openPlan();
  server.answer('POST /plan', {
    meals: [aMeal()],
    unfilled: [{ slot: 'dinner', reason: 'allergen' }],
  });

  await tap('Generate plan');

  expect(await screen.findByRole('alert', { name: 'Dinner' })).toHaveTextContent(/your allergens/);
});

test('a second generation opens the Paywall', async () => {
  await openPlan(withPlan);

  await tap('Generate again');
  await tap('Replace');

  expect(await screen.findByText('Bilberry Premium')).toBeOnTheScreen();
});

test('an added meal joins the others', async () => {
  await openPlan({ ...withPlan, premium: true });

  await tap('Add a meal');
  await tap('Snack', 'radio');

  expect(await screen.findByText('Another snack')).toBeOnTheScreen();
  expect(screen.getByText('Planned snack')).toBeOnTheScreen();
});

test("regenerating on a meal's page shows the new meal there", async () => {
  await openPlan({ ...withPlan, premium: true });
  await tap('Planned lunch');

  await tap('Regenerate Planned lunch');

  expect(await screen.findByRole('heading', { name: 'Another lunch' })).toBeOnTheScreen();
});

test('offline, a saved meal opens but cannot be regenerated', async () => {
  const { phone } = await openPlan(withPlan);
  goOffline(phone);

  await tap('Planned lunch');

  expect(await screen.findByText('Boil the rice.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Regenerate Planned lunch' })).toBeDisabled();
});

test('a saved meal warns of an allergy that was added later', async () => {
  await openPlan({
    async before({ actions, plan, server }) {
      const meal = aMeal({ ingredients: [anIngredient({ contains: ['soy'] })] });
      server.answer('POST /plan', { meals: [meal], unfilled: [] });
      await plan();
      await actions.addToProfile('allergens', ['soy']);
    },
  });

  expect(await screen.findByText('Soy · Contains')).toBeOnTheScreen();
});
