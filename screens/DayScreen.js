import Button from '../components/Button.js';
import DayLog from '../components/dashboard/DayLog.js';
import DayTotals from '../components/dashboard/DayTotals.js';
import Header from '../components/Header.js';
import MealCard from '../components/plan/MealCard.js';
import Screen from '../components/Screen.js';
import Section from '../components/Section.js';
import { useI18n, useQuery } from '../contexts/AppContext.js';
import { returnToTab } from '../navigation/returnToTab.js';

export default function DayScreen({ navigation, route }) {
  const { t, format } = useI18n();
  const { date } = route.params;
  const day = useQuery('day', date);
  const plan = useQuery('plan', date);

  return (
    <Screen header={<Header title={format.longDay(date)} />}>
      {day && <DayTotals eaten={day.eaten} targets={day.targets} />}
      {day && <DayLog entries={day.entries} />}
      <Section title={t('plan.title')}>
        {plan?.meals.map((meal) => (
          <MealCard key={meal.id} plan={plan} meal={meal} />
        ))}
        <Button
          kind="secondary"
          icon="chef-hat"
          label={plan ? t('calendar.openPlan') : t('calendar.planDay')}
          onPress={() => returnToTab(navigation, 'Plan', { date })}
        />
      </Section>
    </Screen>
  );
}
