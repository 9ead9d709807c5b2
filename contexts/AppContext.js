import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext, useState } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { translatorFor } from '../i18n/translatorFor.js';
import { themeFor } from '../theme/themeFor.js';

/** Carries what `createAppStore` returns. Components reach it through the hooks below. */
export const AppContext = createContext(null);

export const useServices = () => useContext(AppContext).services;

export const useActions = () => useContext(AppContext).actions;

export const useAppState = (select) => useStore(useContext(AppContext).state, select);

export const useI18n = () => translatorFor(useAppState((state) => state.settings.language));

export function useTheme() {
  const fruit = useAppState((state) => state.settings.fruit);
  return themeFor(useColorScheme() === 'dark' ? 'dark' : 'light', fruit);
}

/**
 * The answer to one of the store's queries, or undefined until the first one comes. It is read
 * when its screen comes to the front, and after every write while it is there. A failed read goes
 * to the error boundary.
 */
export function useQuery(name, input) {
  const { queries, state } = useContext(AppContext);
  const [outcome, setOutcome] = useState({});

  // The database answers in turn, so an older answer never overtakes a newer one.
  useFocusEffect(
    useCallback(() => {
      const read = () =>
        queries[name](input).then(
          (answer) => setOutcome({ answer }),
          (error) => setOutcome({ error }),
        );
      read();
      return state.subscribe((now, before) => now.revision !== before.revision && read());
    }, [queries, state, name, input]),
  );

  if (outcome.error) throw outcome.error;
  return outcome.answer;
}

/** The view that sheets, dialogs and the veil blur. Android blurs nothing unless it is named. */
export const useBackdrop = () => useContext(AppContext).backdrop;
