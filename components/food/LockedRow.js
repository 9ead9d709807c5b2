import { useI18n } from '../../contexts/AppContext.js';
import CardRow from '../CardRow.js';
import Column from '../Column.js';
import Icon from '../Icon.js';
import Text from '../Text.js';

export default function LockedRow({ label, onUnlock }) {
  const { t } = useI18n();
  return (
    <CardRow onPress={onUnlock}>
      <Icon name="lock" tone="accent" />
      <Column grow>
        <Text type="label">{label}</Text>
        <Text type="note" tone="accent">
          {t('result.unlock')}
        </Text>
      </Column>
      <Icon name="chevron-right" tone="secondary" />
    </CardRow>
  );
}
