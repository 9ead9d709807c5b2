import { shiftDay } from '@bilberry/domain/days.js';
import { useState } from 'react';
import { useAppState, useI18n } from '../../contexts/AppContext.js';
import Chip from '../Chip.js';
import DayPicker from '../DayPicker.js';
import Sheet from '../Sheet.js';
import Stepper from '../Stepper.js';

export default function PlanDayStepper({ day, onChange }) {
  const { t, format } = useI18n();
  const today = useAppState((state) => state.today);
  const [isPicking, setPicking] = useState(false);

  function pick(picked) {
    setPicking(false);
    onChange(picked);
  }

  return (
    <Stepper
      backLabel={t('plan.previousDay')}
      forwardLabel={t('plan.nextDay')}
      onStep={(days) => onChange(shiftDay(day, days))}
    >
      <Chip
        icon="calendar"
        label={format.relativeDay(day, today)}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <Sheet icon="calendar" title={t('plan.chooseDay')} onClose={() => setPicking(false)}>
          <DayPicker day={day} onChange={pick} />
        </Sheet>
      )}
    </Stepper>
  );
}
