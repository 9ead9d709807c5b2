import { useNavigation } from '@react-navigation/native';
import { useI18n } from '../../contexts/AppContext.js';
import Button from '../Button.js';

export default function SaveFormButton({ form }) {
  const { t } = useI18n();
  const navigation = useNavigation();

  async function save() {
    if (await form.save()) navigation.goBack();
  }

  return <Button label={t('common.save')} disabled={!form.isValid} onPress={save} />;
}
