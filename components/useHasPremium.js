import { isPremium } from '@bilberry/domain/quota.js';
import { useAppState } from '../contexts/AppContext.js';

export const useHasPremium = () =>
  useAppState((state) => isPremium(state.subscription, new Date()));
