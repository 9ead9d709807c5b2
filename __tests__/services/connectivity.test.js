import { DeviceEventEmitter, NativeModules } from 'react-native';
import { connectivity } from '../../services/connectivity.js';

// NetInfo's own JavaScript runs, over a native side that starts on Wi-Fi.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

const phoneReports = (state) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

let listener;
let unsubscribe;

beforeEach(() => {
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
  listener = jest.fn();
  unsubscribe = connectivity.subscribe(listener);
});

afterEach(() => unsubscribe());

test('a new listener hears the present state', () => {
  phoneReports({ type: 'none', isConnected: false });
  const newListener = jest.fn();

  connectivity.subscribe(newListener);

  expect(newListener).toHaveBeenCalledWith(true);
});

test.each([
  { type: 'none', isConnected: false, isOffline: true },
  { type: 'cellular', isConnected: true, isOffline: false },
  { type: 'unknown', isConnected: null, isOffline: false },
])('a connection of type $type gives isOffline $isOffline', ({ isOffline, ...state }) => {
  phoneReports(state);

  expect(listener).toHaveBeenLastCalledWith(isOffline);
});

test('no address is polled', () => {
  phoneReports({ type: 'wifi', isConnected: true });

  expect(fetch).not.toHaveBeenCalled();
});

test('a second subscriber does not silence the first', () => {
  connectivity.subscribe(() => {});

  phoneReports({ type: 'none', isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('a listener hears nothing after unsubscribing', () => {
  unsubscribe();
  listener.mockClear();

  phoneReports({ type: 'none', isConnected: false });

  expect(listener).not.toHaveBeenCalled();
});
