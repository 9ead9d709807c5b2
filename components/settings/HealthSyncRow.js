import { Switch } from 'react-native-paper';
import { useActions, useAppState, useI18n } from '../../contexts/AppContext.js';
import ListRow from '../ListRow.js';

export default function HealthSyncRow() {
  const { t } = useI18n();
  const { switchHealthSync } = useActions();
  const isOn = useAppState((state) => state.profile.healthSync);
  return (
    <ListRow icon="heart-outline" label={t('settings.healthSync')}>
      <Switch aria-label={t('settings.healthSync')} value={isOn} onValueChange={switchHealthSync} />
    </ListRow>
  );
}
