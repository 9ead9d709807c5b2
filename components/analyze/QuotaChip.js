import { freeUsesLeft } from '@bilberry/domain/quota.js';
import { useAppState, useI18n } from '../../contexts/AppContext.js';
import Badge from '../Badge.js';
import Chip from '../Chip.js';
import { useHasPremium } from '../useHasPremium.js';
import { usePaywall } from '../usePaywall.js';

export default function QuotaChip() {
  const { t, format } = useI18n();
  const { openPaywall } = usePaywall();
  const hasPremium = useHasPremium();
  const usesLeft = useAppState((state) => freeUsesLeft(state.usage, 'analysesUsed'));

  if (hasPremium) return <Badge icon="creation" label={t('subscription.premium')} />;
  const label =
    usesLeft > 0 ? format.count('analyze.freeLeft', usesLeft) : t('subscription.upgrade');
  return <Chip icon="creation" label={label} onPress={openPaywall} />;
}
