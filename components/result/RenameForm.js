import { MAX_TITLE_LENGTH } from '@bilberry/domain/limits.js';
import { useState } from 'react';
import { useI18n } from '../../contexts/AppContext.js';
import Button from '../Button.js';
import Field from '../Field.js';

export default function RenameForm({ title, onSave }) {
  const { t } = useI18n();
  const [typed, setTyped] = useState(title);
  const name = typed.trim();
  const save = () => name && onSave(name);
  return (
    <>
      <Field
        caption={t('result.name')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <Button label={t('common.save')} disabled={name === ''} onPress={save} />
    </>
  );
}
