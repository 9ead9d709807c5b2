import { useState } from 'react';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import Header from '../components/Header.js';
import InfoRow from '../components/InfoRow.js';
import OfflineBanner from '../components/OfflineBanner.js';
import Screen from '../components/Screen.js';
import ShareCode from '../components/share/ShareCode.js';
import SharePreview from '../components/share/SharePreview.js';
import { useActions, useAppState, useI18n } from '../contexts/AppContext.js';

/** Shows what will be sent, and once the user agrees, the QR code. */
export default function ShareScreen({ navigation, route }) {
  const { t } = useI18n();
  const { publishShare } = useActions();
  const isOffline = useAppState((state) => state.isOffline);
  const [record, setRecord] = useState(null);
  const { share } = route.params;
  const header = <Header title={t('share.byQr')} />;

  async function publish() {
    const published = await publishShare(share);
    if (published) setRecord(published);
  }

  if (record) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <ShareCode record={record} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button icon="qrcode" label={t('share.create')} disabled={isOffline} onPress={publish} />
      }
    >
      <OfflineBanner feature="share" />
      <Card>
        <InfoRow
          icon="shield-lock"
          title={t('share.sent.title')}
          body={t(`share.sent.${share.kind}`)}
        />
      </Card>
      <SharePreview share={share} />
    </Screen>
  );
}
