import { useState } from 'react';
import Button from '../components/Button.js';
import ConfirmDialog from '../components/ConfirmDialog.js';
import EmptyState from '../components/EmptyState.js';
import Screen from '../components/Screen.js';
import { useActions, useI18n } from '../contexts/AppContext.js';

/** The database would not open. Nothing is replaced unless the user asks for it. */
export default function StorageErrorScreen({ reason }) {
  const { t } = useI18n();
  const { start, notify, erasePhoneData } = useActions();
  const [isAsking, setAsking] = useState(false);

  async function retry() {
    if (!(await start())) notify({ message: 'storage.stillLocked' });
  }

  return (
    <Screen>
      <EmptyState
        icon="database-lock-outline"
        title={t('storage.title')}
        body={t(`storage.${reason}`)}
      >
        <Button label={t('common.retry')} onPress={retry} />
        <Button kind="danger" label={t('storage.reset')} onPress={() => setAsking(true)} />
      </EmptyState>
      {isAsking && (
        <ConfirmDialog
          question="ask.reset"
          onConfirm={erasePhoneData}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
