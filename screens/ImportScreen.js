import Header from '../components/Header.js';
import OfflineBanner from '../components/OfflineBanner.js';
import Screen from '../components/Screen.js';
import ImportPlanButton from '../components/share/ImportPlanButton.js';
import ImportResultButton from '../components/share/ImportResultButton.js';
import SharePreview from '../components/share/SharePreview.js';
import { useAppState, useI18n } from '../contexts/AppContext.js';

export default function ImportScreen({ route }) {
  const { t } = useI18n();
  const isOffline = useAppState((state) => state.isOffline);
  const { share } = route.params;
  const ImportButton = share.kind === 'plan' ? ImportPlanButton : ImportResultButton;
  const footer = (
    <ImportButton
      data={share.data}
      icon="tray-arrow-down"
      label={t('scan.import')}
      disabled={isOffline}
    />
  );
  return (
    <Screen header={<Header title={t(`shares.kind.${share.kind}`)} />} footer={footer}>
      <OfflineBanner feature="share" />
      <SharePreview share={share} isReceived />
    </Screen>
  );
}
