import { useI18n } from '../../contexts/AppContext.js';
import Column from '../Column.js';
import Text from '../Text.js';

export default function FoodFootnote({ model }) {
  const { t } = useI18n();
  return (
    <Column>
      <Text type="note" tone="secondary" align="center">
        {t('result.notMedicalAdvice')}
      </Text>
      {Boolean(model) && (
        <Text type="note" tone="secondary" align="center">
          {t('result.answeredBy', { model })}
        </Text>
      )}
    </Column>
  );
}
