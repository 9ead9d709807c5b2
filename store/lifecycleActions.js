import { dayOf } from '@bilberry/domain/days.js';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { AppState } from 'react-native';
import { failPendingAnalyses } from '../database/analyses.js';

const EXPLAINED_FAILURES = ['keyLost', 'tooNew'];

export function lifecycleActions({ get, set, services, database, actions }) {
  function catchUp() {
    set({ today: dayOf(new Date()) });
    if (get().launch !== 'ready') return;
    actions.refreshSubscription();
    actions.syncHealth();
  }

  async function start() {
    try {
      await actions.loadSettings();
      await database.open();
      await database.write(failPendingAnalyses);
      await Promise.all([actions.loadProfile(), actions.loadDraft(), actions.loadUsage()]);
    } catch (error) {
      const isExplained = EXPLAINED_FAILURES.includes(error.code);
      if (!isExplained) console.error(error);
      set({ launch: isExplained ? error.code : 'failed' });
      return false;
    }
    set({ launch: 'ready' });
    catchUp();
    await actions.eraseDeletedAnalyses();
    return true;
  }

  let midnight;
  let appState;
  let stopConnectivity;

  function waitForMidnight() {
    clearTimeout(midnight);
    midnight = setTimeout(wake, startOfTomorrow() - new Date());
  }

  function wake() {
    catchUp();
    waitForMidnight();
  }

  /** Follows the clock, the network and the app's return to the foreground. */
  function watchPhone() {
    waitForMidnight();
    appState = AppState.addEventListener('change', (next) => next === 'active' && wake());
    stopConnectivity = services.connectivity.subscribe((isOffline) => set({ isOffline }));
  }

  function stopWatchingPhone() {
    clearTimeout(midnight);
    appState.remove();
    stopConnectivity();
  }

  return { start, watchPhone, stopWatchingPhone };
}
