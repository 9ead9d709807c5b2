import Button from '../components/Button.js';
import EmptyState from '../components/EmptyState.js';
import Screen from '../components/Screen.js';
import { useI18n } from '../contexts/AppContext.js';

export default function CrashScreen({ resetErrorBoundary }) {
  const { t } = useI18n();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('error.unexpected.title')}
        body={t('error.unexpected.body')}
      >
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
