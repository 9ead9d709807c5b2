import { wholeNutrients } from '@bilberry/domain/analysis.js';
import { MAX_SERVINGS } from '@bilberry/domain/limits.js';
import { useActions, useI18n } from '../../contexts/AppContext.js';
import Card from '../Card.js';
import Column from '../Column.js';
import PlusMinus from '../PlusMinus.js';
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
        <PlusMinus
          lessLabel={t('result.fewerServings')}
          moreLabel={t('result.moreServings')}
          canLessen={fewer >= 1}
          canAdd={more <= MAX_SERVINGS}
          onStep={(direction) => changeServings(id, direction > 0 ? more : fewer)}
        />
      </Row>
    </Card>
  );
}
