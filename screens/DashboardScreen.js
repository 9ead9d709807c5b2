import { StyleSheet } from 'react-native';
import Button from '../components/Button.js';
import Callout from '../components/Callout.js';
import Card from '../components/Card.js';
import Column from '../components/Column.js';
import AthleteSection from '../components/dashboard/AthleteSection.js';
import DayLog from '../components/dashboard/DayLog.js';
import DayTotals from '../components/dashboard/DayTotals.js';
import DeficiencySection from '../components/dashboard/DeficiencySection.js';
import Icon from '../components/Icon.js';
import IconButton from '../components/IconButton.js';
import Screen from '../components/Screen.js';
import TabHeader from '../components/TabHeader.js';
import Text from '../components/Text.js';
import { useAppState, useI18n, useQuery, useTheme } from '../contexts/AppContext.js';
import { SIZE, SPACE } from '../theme/tokens.js';

export default function DashboardScreen({ navigation }) {
  const { t, format } = useI18n();
  const { colors } = useTheme();
  const today = useAppState((state) => state.today);
  const day = useQuery('day', today);

  const calendarButton = (
    <IconButton
      icon="calendar-month"
      label={t('calendar.title')}
      onPress={() => navigation.navigate('Calendar')}
    />
  );
  return (
    <Screen
      header={
        <TabHeader
          overline={format.longDay(today)}
          title={t('day.today')}
          action={calendarButton}
        />
      }
    >
      <Card
        label={t('analyze.prompt')}
        onPress={() => navigation.navigate('Analyze', { startTyping: true })}
        style={[styles.prompt, { borderColor: colors.accent }]}
      >
        <Icon name="creation" tone="accent" />
        <Column grow>
          <Text type="input" tone="secondary">
            {t('analyze.prompt')}
          </Text>
        </Column>
      </Card>
      {day && (
        <>
          <DayTotals eaten={day.eaten} targets={day.targets} />
          {day.targets.proteinG === null && (
            <Callout
              tone="check"
              icon="stethoscope"
              title={t('targets.clinician.title')}
              body={t('targets.clinician.body')}
            >
              <Button
                kind="inCard"
                label={t('targets.clinician.enter')}
                onPress={() => navigation.navigate('Targets')}
              />
            </Callout>
          )}
          <DayLog entries={day.entries} />
          <DeficiencySection today={today} targets={day.targets} />
          <AthleteSection />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.lg,
  },
});
