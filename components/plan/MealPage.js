import { atPortion } from '@bilberry/domain/portions.js';
import { StyleSheet } from 'react-native';
import { useActions, useAppState, useI18n } from '../../contexts/AppContext.js';
import { SLOT_LOOK, TINT, tint } from '../../theme/colors.js';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Column from '../Column.js';
import ComplianceSection from '../food/ComplianceSection.js';
import FoodFootnote from '../food/FoodFootnote.js';
import FoodPhoto from '../food/FoodPhoto.js';
import NutrientCards from '../food/NutrientCards.js';
import NutrientTable from '../food/NutrientTable.js';
import PortionPicker from '../food/PortionPicker.js';
import SafetyAlerts from '../food/SafetyAlerts.js';
import { useSafety } from '../food/useSafety.js';
import Header from '../Header.js';
import IconButton from '../IconButton.js';
import IconTile from '../IconTile.js';
import Row from '../Row.js';
import Screen from '../Screen.js';
import Text from '../Text.js';
import { usePaywall } from '../usePaywall.js';
import Recipe from './Recipe.js';

function MealPicture({ meal: { photo, title, slot } }) {
  const { t } = useI18n();
  if (photo) return <FoodPhoto photo={photo} description={title} label={t('meal.aiImage')} />;
  return (
    <Card
      style={[styles.placeholder, { backgroundColor: tint(SLOT_LOOK[slot].color, TINT.badge) }]}
    >
      <IconTile {...SLOT_LOOK[slot]} size={SIZE.shutter} />
    </Card>
  );
}

export default function MealPage({ meal, onRegenerate }) {
  const { t, format } = useI18n();
  const { toggleConsumed, changeMealPortion } = useActions();
  const { openPaywall, withQuota } = usePaywall();
  const isOffline = useAppState((state) => state.isOffline);
  const safety = useSafety(meal);
  const nutrients = atPortion(meal.nutrients, meal.portion);

  const minutes = (count) => ({ time: format.count('amount.minutes', count) });
  const facts = [
    t(`slot.${meal.slot}`),
    t('meal.prep', minutes(meal.prepMin)),
    t('meal.cook', minutes(meal.cookMin)),
  ];
  const consume = meal.consumed
    ? { kind: 'secondary', icon: 'undo', label: t('meal.markUneaten') }
    : { kind: 'primary', icon: 'check', label: t('meal.markEaten') };

  const footer = (
    <Row align="stretch">
      <Column grow>
        <Button {...consume} onPress={() => toggleConsumed(meal)} />
      </Column>
      <IconButton
        icon="refresh"
        label={t('meal.regenerateNamed', { title: meal.title })}
        disabled={isOffline || meal.consumed}
        onPress={() => withQuota('plansUsed', onRegenerate)}
        style={styles.regenerate}
      />
    </Row>
  );

  return (
    <Screen header={<Header title={meal.title} />} footer={footer}>
      <SafetyAlerts safety={safety} />
      <MealPicture meal={meal} />
      <Text type="label" tone="secondary" align="center">
        {format.details(facts)}
      </Text>
      <NutrientCards nutrients={nutrients} />
      <PortionPicker
        portion={meal.portion}
        onChange={(portion) => changeMealPortion(meal, portion)}
      />
      <Recipe meal={meal} />
      <ComplianceSection food={meal} compliance={safety.compliance} />
      <NutrientTable nutrients={nutrients} onUnlock={openPaywall} />
      <FoodFootnote />
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    padding: SPACE.xxl,
    borderRadius: RADIUS.photo,
    borderWidth: 0,
  },
  regenerate: { width: SIZE.button, borderRadius: RADIUS.button },
});
