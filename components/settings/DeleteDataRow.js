import { useState } from 'react';
import { useActions, useI18n } from '../../contexts/AppContext.js';
import Callout from '../Callout.js';
import ConfirmDialog from '../ConfirmDialog.js';
import ListRow from '../ListRow.js';

export default function DeleteDataRow() {
  const { t } = useI18n();
  const { eraseEverything, erasePhoneData } = useActions();
  const [isAsking, setAsking] = useState(false);
  const [remains, setRemains] = useState([]);

  async function erase() {
    setRemains((await eraseEverything()) ?? []);
  }

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        tone="caution"
        label={t('settings.deleteAll')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          question="ask.deleteAll"
          onConfirm={erase}
          onClose={() => setAsking(false)}
        />
      )}
      {remains.length > 0 && (
        <ConfirmDialog
          question="ask.deleteAnyway"
          onConfirm={erasePhoneData}
          onClose={() => setRemains([])}
        >
          {remains.map((what) => (
            <Callout
              key={what}
              tone="check"
              icon="alert"
              title={t(`remains.${what}.title`)}
              body={t(`remains.${what}.body`)}
            />
          ))}
        </ConfirmDialog>
      )}
    </>
  );
}
