import { createContext, useContext, useEffect, useState } from 'react';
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
 * The answer to one of the store's queries, read again after every write. It is undefined until
 * the first answer comes. A failed read goes to the error boundary.
 */
export function useQuery(name, input) {
  const query = useContext(AppContext).queries[name];
  const revision = useAppState((state) => state.revision);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    let isWanted = true;
    query(input).then(
      (answer) => isWanted && setOutcome({ answer }),
      (error) => isWanted && setOutcome({ error }),
    );
    return () => {
      isWanted = false;
    };
  }, [query, input, revision]);

  if (outcome.error) throw outcome.error;
  return outcome.answer;
}

/** The view that sheets, dialogs and the veil blur. Android blurs nothing unless it is named. */
export const useBackdrop = () => useContext(AppContext).backdrop;
