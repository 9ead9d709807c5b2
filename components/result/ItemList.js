import { useState } from 'react';
import { useActions, useI18n } from '../../contexts/AppContext.js';
import Card from '../Card.js';
import Column from '../Column.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';
import Sheet from '../Sheet.js';
import Text from '../Text.js';
import { usePaywall } from '../usePaywall.js';
import ItemForm from './ItemForm.js';
import ItemRow from './ItemRow.js';

function Tick({ label, isTicked, onPress }) {
  const look = isTicked
    ? { icon: 'checkbox-marked', tone: 'accent' }
    : { icon: 'checkbox-blank-outline', tone: 'secondary' };
  return (
    <IconButton role="checkbox" label={label} checked={isTicked} onPress={onPress} {...look} />
  );
}

/** The items, each opening to its corrections. With `ticked`, each also has a checkbox. */
export default function ItemList({ analysis: { id, items, servings }, ticked, onTick }) {
  const { t, format } = useI18n();
  const { changeItemGrams, removeItem, restoreItem } = useActions();
  const { openPaywall } = usePaywall();
  const [openIndex, setOpenIndex] = useState(null);
  const close = () => setOpenIndex(null);

  async function save(grams) {
    if (await changeItemGrams(id, openIndex, grams)) close();
  }

  function remove() {
    close();
    removeItem(id, openIndex);
  }

  function unlock() {
    close();
    openPaywall();
  }

  return (
    <Card holdsRows>
      <Text type="badge" tone="secondary" align="center">
        {servings === 1 ? t('result.tapToCorrect') : t('result.wholeRecipe')}
      </Text>
      {items.map((item, index) => (
        <Row key={index} gap="xs">
          {ticked && (
            <Tick
              label={item.name}
              isTicked={ticked.includes(index) && !item.removed}
              onPress={() => onTick(index)}
            />
          )}
          <Column grow>
            <ItemRow
              item={item}
              onPress={() => (item.removed ? restoreItem(id, index) : setOpenIndex(index))}
            />
          </Column>
        </Row>
      ))}
      {openIndex !== null && (
        <Sheet icon="scale" title={format.capitalized(items[openIndex].name)} onClose={close}>
          <ItemForm item={items[openIndex]} onSave={save} onRemove={remove} onUnlock={unlock} />
        </Sheet>
      )}
    </Card>
  );
}
