import { useState } from 'react';
import { useActions, useI18n } from '../../contexts/AppContext.js';
import Callout from '../Callout.js';
import ConfirmDialog from '../ConfirmDialog.js';
import ListRow from '../ListRow.js';

export default function DeleteDataRow() {
  const { t } = useI18n();
  const { eraseEverything } = useActions();
  // While the dialog is up, this lists what is known to remain if the user goes on.
  const [remains, setRemains] = useState(null);

  async function erase() {
    const obstacle = await eraseEverything(remains);
    if (obstacle) setRemains([...remains, obstacle]);
  }

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        tone="caution"
        label={t('settings.deleteAll')}
        onPress={() => setRemains([])}
      />
      {remains && (
        <ConfirmDialog
          question={remains.length === 0 ? 'ask.deleteAll' : 'ask.deleteAnyway'}
          onConfirm={erase}
          onClose={() => setRemains(null)}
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
