import { PORTIONS } from '@bilberry/domain/portions.js';
import { useI18n } from '../../contexts/AppContext.js';
import Segments from '../Segments.js';

export default function PortionPicker({ portion, onChange }) {
  const { t, format } = useI18n();
  return (
    <Segments
      label={t('result.portion')}
      options={PORTIONS}
      labelOf={(option) => format.percent(option / 100)}
      value={portion}
      onChange={onChange}
    />
  );
}
