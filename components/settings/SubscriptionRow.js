import { useAppState, useI18n } from '../../contexts/AppContext.js';
import ListRow from '../ListRow.js';
import { useHasPremium } from '../useHasPremium.js';
import { usePaywall } from '../usePaywall.js';

export default function SubscriptionRow() {
  const { t, format } = useI18n();
  const { openPaywall } = usePaywall();
  const hasPremium = useHasPremium();
  const { onTrial, expiresAt } = useAppState((state) => state.subscription);

  if (!hasPremium)
    return (
      <ListRow
        icon="creation"
        label={t('subscription.title')}
        value={t('subscription.free')}
        onPress={openPaywall}
      />
    );

  const until =
    expiresAt &&
    t(onTrial ? 'subscription.trialEnds' : 'subscription.activeUntil', {
      date: format.date(expiresAt),
    });
  return <ListRow icon="creation" tone="accent" label={t('subscription.premium')} value={until} />;
}
