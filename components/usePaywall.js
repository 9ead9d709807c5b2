import { freeUsesLeft, isPremium } from '@bilberry/domain/quota.js';
import { useNavigation } from '@react-navigation/native';
import { useActions, useAppState } from '../contexts/AppContext.js';

export function usePaywall() {
  const navigation = useNavigation();
  const { holdUntilPurchase } = useActions();
  const subscription = useAppState((state) => state.subscription);
  const usage = useAppState((state) => state.usage);

  /** `action`, if given, runs once after a purchase. */
  function openPaywall(action = null) {
    holdUntilPurchase(action);
    navigation.navigate('Paywall');
  }

  /** Runs `action` now if the counter has a free use left or the user has Premium. */
  function withQuota(counter, action) {
    if (isPremium(subscription, new Date()) || freeUsesLeft(usage, counter) > 0) action();
    else openPaywall(action);
  }

  return { openPaywall, withQuota };
}
