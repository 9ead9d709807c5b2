import { useActions, useI18n } from '../../contexts/AppContext.js';
import Button from '../Button.js';
import NutrientCards from '../food/NutrientCards.js';
import PortionPicker from '../food/PortionPicker.js';
import SlotPicker from '../food/SlotPicker.js';
import Sheet from '../Sheet.js';

export default function EntrySheet({ entry, onClose }) {
  const { t } = useI18n();
  const { changeEntry, removeEntry } = useActions();

  function remove() {
    onClose();
    removeEntry(entry.id);
  }

  return (
    <Sheet
      icon="pencil"
      title={entry.title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <NutrientCards nutrients={entry.nutrients} />
      <PortionPicker
        portion={entry.portion}
        onChange={(portion) => changeEntry(entry.id, { portion })}
      />
      <SlotPicker slot={entry.slot} onChange={(slot) => changeEntry(entry.id, { slot })} />
      <Button kind="danger" label={t('log.remove')} onPress={remove} />
    </Sheet>
  );
}
