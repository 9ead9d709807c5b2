import { resizedItem } from '@bilberry/domain/corrections.js';
import { MAX_ITEM_GRAMS } from '@bilberry/domain/limits.js';
import { nudge } from '@bilberry/domain/nudge.js';
import { isWithin } from '@bilberry/domain/parseNumber.js';
import { useState } from 'react';
import { useI18n } from '../../contexts/AppContext.js';
import { SIZE } from '../../theme/tokens.js';
import Button from '../Button.js';
import Column from '../Column.js';
import NutrientCards from '../food/NutrientCards.js';
import NutrientTable from '../food/NutrientTable.js';
import NumberField from '../NumberField.js';
import PlusMinus from '../PlusMinus.js';
import Row from '../Row.js';

const GRAMS = { min: 0.01, max: MAX_ITEM_GRAMS };

/** Quantity and grams follow each other as either is typed, and the nutrients follow both. */
export default function ItemForm({ item, onSave, onRemove, onUnlock }) {
  const { t, format } = useI18n();
  const gramsIn = { quantity: item.grams / item.quantity, grams: 1 };
  const textsFor = (weight) => ({
    quantity: format.forTyping(weight / gramsIn.quantity),
    grams: format.forTyping(weight),
  });
  const [grams, setGrams] = useState(item.grams);
  const [typed, setTyped] = useState(textsFor(item.grams));
  const isValid = isWithin(grams, GRAMS);

  function type(field, text) {
    const weight = format.parse(text) * gramsIn[field];
    setGrams(weight);
    setTyped({ ...textsFor(weight), [field]: text });
  }

  function step(field, direction) {
    const amount = (isValid ? grams : item.grams) / gramsIn[field];
    type(field, format.forTyping(nudge(amount, direction)));
  }

  const weightField = { field: 'grams', label: t('result.weight'), unit: 'g', range: GRAMS };
  const quantityField = { field: 'quantity', label: t('result.quantity'), unit: item.unit };
  const fields = item.unit === 'g' ? [weightField] : [quantityField, weightField];
  const { nutrients } = isValid ? resizedItem(item, grams) : item;
  return (
    <>
      <Row wrap>
        {fields.map(({ field, label, unit, range }) => (
          <NumberField
            key={field}
            label={label}
            unit={t(`unit.${unit}`)}
            range={range}
            width={SIZE.fullField}
            value={typed[field]}
            onChangeText={(text) => type(field, text)}
          >
            <PlusMinus
              lessLabel={t('common.less', { name: label })}
              moreLabel={t('common.more', { name: label })}
              onStep={(direction) => step(field, direction)}
            />
          </NumberField>
        ))}
      </Row>
      <Row>
        <Column grow>
          <Button kind="danger" label={t('common.remove')} onPress={onRemove} />
        </Column>
        <Column grow>
          <Button label={t('common.save')} disabled={!isValid} onPress={() => onSave(grams)} />
        </Column>
      </Row>
      <NutrientCards nutrients={nutrients} />
      <NutrientTable nutrients={nutrients} onUnlock={onUnlock} />
    </>
  );
}
