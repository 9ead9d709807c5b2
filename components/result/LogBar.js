import { slotAt } from '@bilberry/domain/days.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppState, useI18n, useQuery } from '../../contexts/AppContext.js';
import { RADIUS, SIZE, TEXT_GROWTH } from '../../theme/tokens.js';
import Button from '../Button.js';
import Column from '../Column.js';
import DayPicker from '../DayPicker.js';
import SlotPicker from '../food/SlotPicker.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';
import Sheet from '../Sheet.js';
import Text from '../Text.js';

function CaloriesLeft({ kcal }) {
  const { t, format } = useI18n();
  const day = useQuery(
    'day',
    useAppState((state) => state.today),
  );
  if (!day) return null;

  const left = day.targets.kcal - day.eaten.kcal - kcal;
  const amount = format.nutrient('kcal', Math.abs(left));
  return (
    <Text type="note" tone="secondary" align="center" maxFontSizeMultiplier={TEXT_GROWTH.bounded}>
      {left >= 0 ? t('log.leaves', { amount }) : t('log.exceeds', { amount })}
    </Text>
  );
}

/** One tap logs for today, in the slot of this hour. The sheet offers another slot or day. */
export default function LogBar({ kcal, disabled, onLog }) {
  const { t } = useI18n();
  const today = useAppState((state) => state.today);
  const [slot, setSlot] = useState(() => slotAt(new Date()));
  const [sheetDay, setSheetDay] = useState(null);
  const close = () => setSheetDay(null);

  function log() {
    close();
    onLog({ slot, date: sheetDay ?? today });
  }

  const logButton = <Button label={t(`log.as.${slot}`)} disabled={disabled} onPress={log} />;
  return (
    <>
      <CaloriesLeft kcal={kcal} />
      <Row gap="xs" align="stretch">
        <Column grow>{logButton}</Column>
        <IconButton
          icon="chevron-down"
          fill="text"
          tone="page"
          label={t('log.choose')}
          disabled={disabled}
          onPress={() => setSheetDay(today)}
          style={styles.more}
        />
      </Row>
      {sheetDay && (
        <Sheet icon="calendar-check" title={t('log.choose')} footer={logButton} onClose={close}>
          <SlotPicker slot={slot} onChange={setSlot} />
          <DayPicker day={sheetDay} lastDay={today} onChange={setSheetDay} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  more: { width: SIZE.button, borderRadius: RADIUS.button },
});
