import { useNavigation } from '@react-navigation/native';
import { useActions, useI18n } from '../../contexts/AppContext.js';
import Button from '../Button.js';

export default function DeleteResultButton({ id }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { deleteAnalysis } = useActions();

  function remove() {
    navigation.goBack();
    deleteAnalysis(id);
  }

  return (
    <Button kind="danger" icon="trash-can-outline" label={t('common.delete')} onPress={remove} />
  );
}
