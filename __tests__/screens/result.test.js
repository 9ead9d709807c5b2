import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { anAnalysis, anItem } from '../../test/foods.js';
import { openResult, tap, type, user } from '../../test/renderApp.js';

const eggs = anItem({ name: 'Eggs', quantity: 2, unit: 'piece', state: 'boiled', kcal: 140 });
const toast = anItem({ name: 'Toast', unit: 'slice', grams: 30, assumed: true, kcal: 80 });
const breakfast = anAnalysis({
  title: 'Eggs on toast',
  inputText: '2 eggs on toast',
  items: [eggs, toast],
});

const findCalories = (kcal) => screen.findByText(`${kcal} kcal`);

test('each item shows its amount, grams and state', async () => {
  await openResult(breakfast);
  expect(screen.getByRole('button', { name: 'Eggs' })).toHaveTextContent(
    /2 pieces · 100 g · boiled/,
  );
});

test('an assumed amount is marked', async () => {
  await openResult(breakfast);
  expect(screen.getByRole('button', { name: 'assumed' })).toHaveTextContent(/^Toast/);
});

test('words that were not understood are listed', async () => {
  await openResult(anAnalysis({ unread: ['glorp', 'fnord'] }));
  expect(screen.getByText('glorp, fnord')).toBeOnTheScreen();
});

test('a quantity with a decimal comma changes the total', async () => {
  await openResult(breakfast);

  await tap('Eggs');
  await type('Quantity', '1,5');
  await tap('Save');

  expect(await findCalories(185)).toBeOnTheScreen();
});

test('one more piece brings its grams along', async () => {
  await openResult(breakfast);

  await tap('Eggs');
  await tap('Quantity: more');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('150');
});

test('a weight of nothing cannot be saved', async () => {
  await openResult(breakfast);

  await tap('Eggs');
  await type('Weight', '0');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a removed item leaves the total until Undo', async () => {
  await openResult(breakfast);

  await tap('Toast');
  await tap('Remove');
  expect(await findCalories(140)).toBeOnTheScreen();

  await tap('Undo');
  expect(await findCalories(220)).toBeOnTheScreen();
});

test('a result can be renamed', async () => {
  await openResult(breakfast);

  await tap('Rename Eggs on toast');
  await type('Name', 'My usual');
  await tap('Save');

  expect(await screen.findByLabelText('Rename My usual')).toBeOnTheScreen();
});

test('more servings make each smaller and leave the whole as it was', async () => {
  await openResult(anAnalysis({ kcal: 1200, servings: 3 }));

  await tap('More servings');

  expect(await findCalories(300)).toBeOnTheScreen();
  expect(screen.getByText('1,200 kcal in all')).toBeOnTheScreen();
});

test('Edit text returns to Analyze with the text', async () => {
  await openResult(breakfast);
  await tap('Edit text');
  expect(await screen.findByDisplayValue('2 eggs on toast')).toBeOnTheScreen();
});

test('a double tap on Log makes one entry', async () => {
  const { queries, today } = await openResult(breakfast);
  const button = screen.getByRole('button', { name: /^Log as/ });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText(/^Logged as/);
  expect((await queries.day(today)).entries).toHaveLength(1);
});

test('a result can be logged to an earlier day', async () => {
  const { queries, today } = await openResult(breakfast);

  await tap('Choose meal and day');
  await tap('Dinner', 'radio');
  await tap('Previous month');
  await tap(/ 15$/);
  await tap('Log as dinner');

  await screen.findByText('Logged as dinner');
  const [entry] = await queries.recentEntries(`${today.slice(0, 7)}-01`);
  expect(entry).toMatchObject({ slot: 'dinner', date: expect.stringMatching(/-15$/) });
});

test('the chosen slot outlasts the keyboard', async () => {
  await openResult(breakfast);
  await tap('Choose meal and day');
  const [otherSlot] = screen.getAllByRole('radio', { checked: false });
  await user.press(otherSlot);
  await tap('Close');
  const chosen = screen.getByText(/^Log as/).props.children;

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));

  expect(screen.getByText(chosen)).toBeOnTheScreen();
});

test('benefits stay locked until the user has Premium', async () => {
  await openResult(anAnalysis({ benefits: ['Rich in fibre.'] }));
  expect(screen.queryByText('Rich in fibre.')).toBeNull();

  await tap('Benefits and bioactive compounds');
  await tap('Start 3-day free trial');

  expect(await screen.findByText('Rich in fibre.')).toBeOnTheScreen();
});

test('adding an allergy changes an old result, with no request', async () => {
  const { server } = await openResult(
    anAnalysis({ items: [anItem({ name: 'Hummus', contains: ['sesame'] })] }),
  );

  await tap('Set your allergies');
  await tap('Sesame', 'checkbox');
  await tap('Done');

  expect(await screen.findByRole('alert', { name: 'Contains sesame' })).toHaveTextContent(
    /Found in Hummus/,
  );
  expect(server.requests).toHaveLength(1);
});

test('a free user sees a caution with its source', async () => {
  const grapefruit = anAnalysis({
    items: [anItem({ name: 'Grapefruit', contains: ['grapefruit'] })],
  });
  await openResult(grapefruit, { profile: { medications: ['Simvastatin'] } });
  expect(screen.getByRole('alert', { name: 'Simvastatin' })).toHaveTextContent(/Source: (NHS|FDA)/);
});

test('a medicine that no rule covers is shown as not checked', async () => {
  await openResult(breakfast, { profile: { medications: ['Foozol'] } });
  expect(screen.getByText('Not checked: Foozol')).toBeOnTheScreen();
});

test("Android's back button closes a sheet before it leaves the screen", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openResult(breakfast);
  await tap('Eggs');
  const [, pressBack] = listen.mock.lastCall;

  await act(async () => pressBack());

  expect(screen.getByLabelText('Rename Eggs on toast')).toBeOnTheScreen();
});
