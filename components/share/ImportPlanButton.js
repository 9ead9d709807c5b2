import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useActions, useQuery } from '../../contexts/AppContext.js';
import { returnToTab } from '../../navigation/returnToTab.js';
import Button from '../Button.js';
import ConfirmDialog from '../ConfirmDialog.js';
import { useOnce } from '../useOnce.js';

export default function ImportPlanButton({ data, ...button }) {
  const navigation = useNavigation();
  const { importPlan } = useActions();
  const hasNoPlan = useQuery('plan', data.date) === null;
  const [isAsking, setAsking] = useState(false);

  const save = useOnce(async () => {
    const isSaved = await importPlan(data);
    if (isSaved) returnToTab(navigation, 'Plan', { date: data.date });
    return isSaved;
  });

  return (
    <>
      <Button {...button} onPress={hasNoPlan ? save : () => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          question="ask.replacePlan"
          onConfirm={save}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
