import { useActions, useAppState, useI18n } from '../../contexts/AppContext.js';
import Button from '../Button.js';
import { useAnalyze } from './useAnalyze.js';

export default function RetryButton({ id }) {
  const { t } = useI18n();
  const { retryAnalysis } = useActions();
  const analyze = useAnalyze();
  const isOffline = useAppState((state) => state.isOffline);
  return (
    <Button
      kind="inCard"
      icon="refresh"
      label={t('common.retry')}
      disabled={isOffline}
      onPress={() => analyze(() => retryAnalysis(id))}
    />
  );
}
