import { useAppState, useI18n } from '../contexts/AppContext.js';
import Callout from './Callout.js';

/** `feature` names what has to wait: analyze, plan or share. */
export default function OfflineBanner({ feature }) {
  const { t } = useI18n();
  const isOffline = useAppState((state) => state.isOffline);
  if (!isOffline) return null;
  return (
    <Callout
      tone="check"
      icon="wifi-off"
      title={t('offline.title')}
      body={t(`offline.${feature}`)}
    />
  );
}
