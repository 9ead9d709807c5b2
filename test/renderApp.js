import {
  act,
  configure,
  fireEventAsync,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import App from '../App.js';
import { camera } from './native/camera.js';
import { startStore } from './startStore.js';

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

const NEVER_ASKED = { ...camera };
beforeEach(() => {
  Object.assign(camera, NEVER_ASKED);
  // The app runs on real timers, SQLite and HTTP, so its updates arrive outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export const user = userEvent.setup();

/** Presses a control as soon as it is on the screen and enabled. */
export async function tap(name, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function openTab(name) {
  await fireEventAsync.press(await screen.findByTestId(`tab-${name}`));
}

export async function type(label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function switchOn(name) {
  await fireEventAsync(await screen.findByLabelText(name), 'valueChange', true);
}

/** Starts the app on a phone, with whatever that phone has stored. */
export async function launch(phone) {
  render(<App services={phone} />);
  await screen.findAllByRole('button');
}

export async function restart(phone) {
  screen.unmount();
  await launch(phone);
}

export function goOffline(phone) {
  act(() => phone.connectivity.setOffline(true));
}

/** Opens the app past onboarding. `before` gets the result of `startStore`, to give the user a past. */
export async function renderApp({ before, tab, ...options } = {}) {
  const store = await startStore(options);
  await before?.(store);
  await launch(store.phone);
  if (tab) await openTab(tab);
  return store;
}

export const freshInstall = (options) => renderApp({ ...options, profile: { isOnboarded: false } });

/** The tab has the same name, and comes after it. */
export const analyzeButton = () => screen.getAllByRole('button', { name: 'Analyze' })[0];

export async function analyzeText(text) {
  await openTab('Analyze');
  await type('What did you eat?', text);
  await fireEventAsync.press(analyzeButton());
}

export async function openResult(analysis, options) {
  const app = await renderApp({ ...options, before: ({ addResult }) => addResult(analysis) });
  await openTab('History');
  await tap(analysis.title);
  await screen.findByLabelText('Calories');
  return app;
}
