import { useI18n } from '../contexts/AppContext.js';
import MonthGrid from './MonthGrid.js';

export default function DayPicker({ day, lastDay, onChange }) {
  const { t } = useI18n();
  const marks = { [day]: { tone: 'accent', icon: 'check', label: t('calendar.chosen') } };
  return <MonthGrid startDay={day} lastDay={lastDay} marks={marks} onChooseDay={onChange} />;
}
