import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useI18n } from '../../contexts/AppContext.js';
import Button from '../Button.js';
import ConfirmDialog from '../ConfirmDialog.js';

/** Saves `form` and goes back. Leaving any other way asks before it drops the user's changes. */
export default function SaveFormButton({ form }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const [isFinished, setFinished] = useState(false);

  usePreventRemove(form.isChanged && !isFinished, () => {
    Keyboard.dismiss();
    setAsking(true);
  });

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function save() {
    if (await form.save()) setFinished(true);
  }

  return (
    <>
      <Button label={t('common.save')} disabled={!form.isValid} onPress={save} />
      {isAsking && (
        <ConfirmDialog
          question="ask.discard"
          onConfirm={() => setFinished(true)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
