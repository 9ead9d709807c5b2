import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import Button from '../components/Button.js';
import ConsentLine from '../components/ConsentLine.js';
import EmptyState from '../components/EmptyState.js';
import ListRow from '../components/ListRow.js';
import OfflineBanner from '../components/OfflineBanner.js';
import PlanDayStepper from '../components/plan/PlanDayStepper.js';
import PlanFailure from '../components/plan/PlanFailure.js';
import PlanMeals from '../components/plan/PlanMeals.js';
import Screen from '../components/Screen.js';
import ScanShareButton from '../components/share/ScanShareButton.js';
import TabHeader from '../components/TabHeader.js';
import { usePaywall } from '../components/usePaywall.js';
import { useActions, useAppState, useI18n, useQuery } from '../contexts/AppContext.js';
import { countryName } from '../i18n/countries.js';

export default function PlanScreen({ navigation, route: { params = {} } }) {
  const { t, language } = useI18n();
  const { generatePlan, fetchMealImages } = useActions();
  const { withQuota } = usePaywall();
  const today = useAppState((state) => state.today);
  const isOffline = useAppState((state) => state.isOffline);

  // Until the user picks a country, or picks none, the day's plan supplies it.
  const date = params.date ?? today;
  const plan = useQuery('plan', date);
  const { country = plan?.country ?? null } = params;

  useFocusEffect(
    useCallback(() => {
      if (!isOffline) fetchMealImages(date);
    }, [fetchMealImages, date, isOffline]),
  );

  const showDay = (day) => navigation.setParams({ date: day === today ? undefined : day });
  const generate = () => withQuota('plansUsed', () => generatePlan({ date, country }));

  return (
    <Screen header={<TabHeader title={t('plan.title')} action={<ScanShareButton />} />}>
      <OfflineBanner feature="plan" />
      <PlanDayStepper day={date} onChange={showDay} />
      <ListRow
        icon="airplane"
        label={t('plan.travel')}
        value={country ? countryName(country, language) : t('common.off')}
        onPress={() => navigation.navigate('Country', { date: params.date, country })}
      />
      {plan && <PlanMeals plan={plan} country={country} onGenerate={generate} />}
      {plan === null && (
        <>
          <EmptyState icon="chef-hat" title={t('plan.empty.title')} body={t('plan.empty.body')} />
          <PlanFailure date={date} />
          <Button
            icon="creation"
            label={t('plan.generate')}
            disabled={isOffline}
            onPress={generate}
          />
        </>
      )}
      <ConsentLine counter="plansUsed" message="plan.consent" />
    </Screen>
  );
}
