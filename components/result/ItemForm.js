import { resizedItem } from '@bilberry/domain/corrections.js';
import { MAX_ITEM_GRAMS } from '@bilberry/domain/limits.js';
import { isWithin } from '@bilberry/domain/parseNumber.js';
import { useState } from 'react';
import { useI18n } from '../../contexts/AppContext.js';
import Button from '../Button.js';
import Column from '../Column.js';
import NutrientCards from '../food/NutrientCards.js';
import NutrientTable from '../food/NutrientTable.js';
import NumberField from '../NumberField.js';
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

  function type(field, text) {
    const weight = format.parse(text) * gramsIn[field];
    setGrams(weight);
    setTyped({ ...textsFor(weight), [field]: text });
  }

  const isValid = isWithin(grams, GRAMS);
  const { nutrients } = isValid ? resizedItem(item, grams) : item;
  return (
    <>
      <Row wrap align="stretch">
        {item.unit !== 'g' && (
          <NumberField
            label={t('result.quantity')}
            unit={t(`unit.${item.unit}`)}
            value={typed.quantity}
            onChangeText={(text) => type('quantity', text)}
          />
        )}
        <NumberField
          label={t('result.weight')}
          unit={t('unit.g')}
          range={GRAMS}
          value={typed.grams}
          onChangeText={(text) => type('grams', text)}
        />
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
