import { useNavigation } from '@react-navigation/native';
import { useI18n } from '../../contexts/AppContext.js';
import IconButton from '../IconButton.js';

export default function ScanShareButton() {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="qrcode-scan"
      label={t('scan.title')}
      onPress={() => navigation.navigate('ScanShare')}
    />
  );
}
