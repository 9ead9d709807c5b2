import { shiftDay } from '@bilberry/domain/days.js';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useI18n } from '../contexts/AppContext.js';
import { SPACE, TEXT_GROWTH } from '../theme/tokens.js';
import Column from './Column.js';
import MonthGridDay from './MonthGridDay.js';
import Row from './Row.js';
import Stepper from './Stepper.js';
import Text from './Text.js';

const A_SUNDAY = '2023-01-01';
const MONDAY = 1;
const WEEK_STARTS_ON = { en: 0, pt: 0, ja: 0, ko: 0, hi: 0, ar: 6 };
const GRID_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: SPACE.xs / 2,
  'stylesheet.calendar.main': { container: {} },
};

function MonthHeader({ month, addMonth, firstDay }) {
  const { t, format } = useI18n();
  const weekdays = [0, 1, 2, 3, 4, 5, 6].map((offset) => shiftDay(A_SUNDAY, firstDay + offset));
  return (
    <Column gap="sm">
      <Stepper
        backLabel={t('calendar.previousMonth')}
        forwardLabel={t('calendar.nextMonth')}
        onStep={addMonth}
      >
        <Text type="row" role="heading" align="center">
          {format.month(month.toString('yyyy-MM-dd'))}
        </Text>
      </Stepper>
      <Row aria-hidden gap="none" style={styles.weekdays}>
        {weekdays.map((day) => (
          <Text
            key={day}
            type="badge"
            tone="secondary"
            align="center"
            maxFontSizeMultiplier={TEXT_GROWTH.bounded}
            style={styles.weekday}
          >
            {format.weekdayInitial(day)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

/** `marks` maps a day to its `{ tone, icon, label }`. */
export default function MonthGrid({ startDay, marks, lastDay, onChooseDay, onChangeMonth }) {
  const { language } = useI18n();
  return (
    <Calendar
      current={startDay}
      maxDate={lastDay}
      markedDates={marks}
      firstDay={WEEK_STARTS_ON[language] ?? MONDAY}
      hideExtraDays
      theme={GRID_THEME}
      customHeader={MonthHeader}
      dayComponent={MonthGridDay}
      onDayPress={({ dateString }) => onChooseDay(dateString)}
      onMonthChange={({ dateString }) => onChangeMonth?.(dateString.slice(0, 7))}
    />
  );
}

const styles = StyleSheet.create({
  weekdays: { marginBottom: SPACE.xs },
  weekday: { flex: 1 },
});
