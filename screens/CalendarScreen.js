import { useState } from 'react';
import Card from '../components/Card.js';
import Column from '../components/Column.js';
import Header from '../components/Header.js';
import Icon from '../components/Icon.js';
import MonthGrid from '../components/MonthGrid.js';
import Row from '../components/Row.js';
import Screen from '../components/Screen.js';
import Text from '../components/Text.js';
import { useAppState, useI18n, useQuery } from '../contexts/AppContext.js';

const CLOSENESS_LOOK = {
  onTarget: { tone: 'good', icon: 'check' },
  near: { tone: 'check', icon: 'approximately-equal' },
  under: { tone: 'secondary', icon: 'arrow-down' },
  over: { tone: 'caution', icon: 'arrow-up' },
};

export default function CalendarScreen({ navigation }) {
  const { t } = useI18n();
  const today = useAppState((state) => state.today);
  const [month, setMonth] = useState(today.slice(0, 7));
  const closenessByDay = useQuery('month', month) ?? {};

  const markOf = (closeness) => ({
    ...CLOSENESS_LOOK[closeness],
    label: t(`calendar.${closeness}`),
  });
  const marks = Object.fromEntries(
    Object.entries(closenessByDay).map(([day, closeness]) => [day, markOf(closeness)]),
  );
  const legend = Object.keys(CLOSENESS_LOOK).map(markOf);

  return (
    <Screen header={<Header title={t('calendar.title')} />}>
      <MonthGrid
        startDay={today}
        marks={marks}
        onChangeMonth={setMonth}
        onChooseDay={(date) => navigation.navigate('Day', { date })}
      />
      <Card>
        {legend.map(({ icon, tone, label }) => (
          <Row key={icon} gap="md">
            <Icon name={icon} tone={tone} />
            <Column grow>
              <Text type="note">{label}</Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}
