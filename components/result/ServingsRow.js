import { wholeNutrients } from '@bilberry/domain/analysis.js';
import { MAX_SERVINGS } from '@bilberry/domain/limits.js';
import { useActions, useI18n } from '../../contexts/AppContext.js';
import Card from '../Card.js';
import Column from '../Column.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';
import Text from '../Text.js';

export default function ServingsRow({ analysis }) {
  const { t, format } = useI18n();
  const { changeServings } = useActions();
  const { id, servings } = analysis;
  const fewer = Math.ceil(servings) - 1;
  const more = Math.floor(servings) + 1;
  return (
    <Card>
      <Row>
        <Column grow>
          <Text type="strong">{format.count('result.makes', servings)}</Text>
          <Text type="note" tone="secondary">
            {t('result.whole', { amount: format.nutrient('kcal', wholeNutrients(analysis).kcal) })}
          </Text>
        </Column>
        <IconButton
          icon="minus"
          fill="row"
          label={t('result.fewerServings')}
          disabled={fewer < 1}
          onPress={() => changeServings(id, fewer)}
        />
        <IconButton
          icon="plus"
          fill="row"
          label={t('result.moreServings')}
          disabled={more > MAX_SERVINGS}
          onPress={() => changeServings(id, more)}
        />
      </Row>
    </Card>
  );
}
