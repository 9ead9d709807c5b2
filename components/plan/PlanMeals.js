import { SLOTS } from '@bilberry/domain/meal.js';
import { sumOfPortions } from '@bilberry/domain/portions.js';
import { planShare } from '@bilberry/domain/shares.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useActions, useAppState, useI18n } from '../../contexts/AppContext.js';
import { SLOT_LOOK } from '../../theme/colors.js';
import Button from '../Button.js';
import Callout from '../Callout.js';
import ChoiceSheet from '../ChoiceSheet.js';
import ConfirmDialog from '../ConfirmDialog.js';
import IconTile from '../IconTile.js';
import Text from '../Text.js';
import { usePaywall } from '../usePaywall.js';
import MealCard from './MealCard.js';
import PlanFailure from './PlanFailure.js';

/** A day's meals, the slots that stayed empty, and what can be done with the whole plan. */
export default function PlanMeals({ plan, country, onGenerate }) {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const { addMeal, deletePlan } = useActions();
  const { withQuota } = usePaywall();
  const isOffline = useAppState((state) => state.isOffline);
  const targetKcal = useAppState((state) => state.targets.kcal);
  const [asking, setAsking] = useState(null);
  const stopAsking = () => setAsking(null);

  // New meals come from the country that is chosen now.
  const nextPlan = { ...plan, country };
  const add = (slot) => withQuota('plansUsed', () => addMeal(nextPlan, slot));
  const describeSlot = (slot) => ({
    label: t(`slot.${slot}`),
    leading: <IconTile {...SLOT_LOOK[slot]} />,
  });
  const total = {
    planned: format.nutrientNumber('kcal', sumOfPortions(plan.meals).kcal),
    target: format.nutrient('kcal', targetKcal),
  };

  return (
    <>
      <Text type="label" tone="secondary" align="center">
        {t('plan.total', total)}
      </Text>
      {plan.meals.map((meal, index) => (
        <MealCard key={meal.id} plan={nextPlan} meal={meal} order={index} />
      ))}
      {plan.unfilled.map(({ slot, reason }) => (
        <Callout
          key={slot}
          tone="check"
          icon={SLOT_LOOK[slot].icon}
          title={t(`slot.${slot}`)}
          body={t(`plan.unfilled.${reason}`)}
        >
          <Button
            kind="inCard"
            icon="refresh"
            label={t('common.retry')}
            disabled={isOffline}
            onPress={() => add(slot)}
          />
        </Callout>
      ))}
      <PlanFailure date={plan.date} />
      <Button
        icon="creation"
        label={t('plan.generateAgain')}
        disabled={isOffline}
        onPress={() => setAsking('replace')}
      />
      <Button
        kind="secondary"
        icon="plus"
        label={t('plan.addMeal')}
        disabled={isOffline}
        onPress={() => setAsking('slot')}
      />
      <Button
        kind="secondary"
        icon="qrcode"
        label={t('share.byQr')}
        disabled={plan.meals.length === 0}
        onPress={() => navigation.navigate('Share', { share: planShare(plan) })}
      />
      <Button
        kind="danger"
        icon="trash-can-outline"
        label={t('plan.delete')}
        onPress={() => setAsking('delete')}
      />

      {asking === 'slot' && (
        <ChoiceSheet
          icon="plus"
          title={t('plan.addMeal')}
          options={SLOTS}
          describe={describeSlot}
          onChoose={add}
          onClose={stopAsking}
        />
      )}
      {asking === 'replace' && (
        <ConfirmDialog question="ask.replacePlan" onConfirm={onGenerate} onClose={stopAsking} />
      )}
      {asking === 'delete' && (
        <ConfirmDialog
          question="ask.deletePlan"
          onConfirm={() => deletePlan(plan)}
          onClose={stopAsking}
        />
      )}
    </>
  );
}
