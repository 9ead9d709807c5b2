import { useState } from 'react';
import Button from '../components/Button.js';
import EmptyState from '../components/EmptyState.js';
import Header from '../components/Header.js';
import ListRow from '../components/ListRow.js';
import OfflineBanner from '../components/OfflineBanner.js';
import Screen from '../components/Screen.js';
import ShareCode from '../components/share/ShareCode.js';
import Sheet from '../components/Sheet.js';
import { useActions, useAppState, useI18n, useQuery } from '../contexts/AppContext.js';

const KIND_ICONS = { plan: 'calendar-text-outline', analysis: 'food-apple-outline' };

export default function SharesScreen() {
  const { t, format } = useI18n();
  const { revokeShare } = useActions();
  const isOffline = useAppState((state) => state.isOffline);
  const records = useQuery('shares');
  const [openRecord, setOpenRecord] = useState(null);

  const nameOf = ({ kind, label }) =>
    kind === 'plan' ? t('shares.planFor', { date: format.date(label) }) : label;

  function revoke() {
    setOpenRecord(null);
    revokeShare(openRecord);
  }

  return (
    <Screen header={<Header title={t('shares.title')} />}>
      <OfflineBanner feature="share" />
      {records?.length === 0 && (
        <EmptyState icon="qrcode" title={t('shares.empty.title')} body={t('shares.empty.body')} />
      )}
      {records?.map((record) => (
        <ListRow
          key={record.shareCode}
          icon={KIND_ICONS[record.kind]}
          label={nameOf(record)}
          value={t('shares.until', { date: format.date(record.expiresAt) })}
          onPress={() => setOpenRecord(record)}
        />
      ))}
      {openRecord && (
        <Sheet icon="qrcode" title={nameOf(openRecord)} onClose={() => setOpenRecord(null)}>
          <ShareCode record={openRecord} />
          <Button kind="danger" label={t('shares.revoke')} disabled={isOffline} onPress={revoke} />
        </Sheet>
      )}
    </Screen>
  );
}
