import { SLOTS } from '@bilberry/domain/meal.js';
import { useI18n } from '../../contexts/AppContext.js';
import Segments from '../Segments.js';

export default function SlotPicker({ slot, onChange }) {
  const { t } = useI18n();
  return (
    <Segments
      label={t('log.meal')}
      options={SLOTS}
      labelOf={(option) => t(`slot.${option}`)}
      value={slot}
      onChange={onChange}
    />
  );
}
